import { getOrderProgress, type Line } from '@tallybay/domain';
import { t } from 'i18next';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { Banner, Button, ConfirmButton, DetailHeader, Row, Screen } from '@/components/ui';
import { useOrder, useSupplier } from '@/hooks/queries/useCatalogue';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Draft } from '@/hooks/useDrafts';
import { useLineRemarks } from '@/hooks/useLineRemarks';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import { useNotePosting } from '@/hooks/useNotePosting';
import { getRefusalMessage } from '@/utils/error-message';

import { EditorSheet } from './EditorSheet';
import { ForkBanner } from './ForkBanner';
import { PostButton } from './PostButton';
import { ScannerSection } from './ScannerSection';
import { CatalogueProgress } from '../catalogue/CatalogueProgress';
import { LineList } from '../lines/LineList';
import { LinesTotal } from '../lines/LinesTotal';
import { SyncNotices } from '../system/SyncNotices';

export function NoteEditor({ draft }: { draft: Draft }): ReactElement {
  const { lines, refusal, forkedFrom } = draft;
  const supplier = useSupplier(draft.supplierId);
  const order = useOrder(draft.orderId).data ?? null;
  const posting = useNotePosting(draft, order, false);
  const isLocked = posting.isPosting || posting.question !== null;
  const editor = useNoteEditor(draft, order, isLocked);
  const getRemark = useLineRemarks(order, forkedFrom);
  const [isCameraOpen, setIsCameraOpen] = useState(true);

  const { setSheet } = editor;
  const openLine = useCallback(
    (line: Line, focusedField: 'qty' | 'price') => setSheet({ kind: 'line', line, focusedField }),
    [setSheet],
  );
  // Debounced, because it reads every line and a scan must not wait for it.
  const debouncedLines = useDebouncedValue(lines);
  const progress = useMemo(
    () => order && getOrderProgress(order, debouncedLines),
    [order, debouncedLines],
  );
  const hasOutstanding = progress && progress.completeProductCount < progress.orderedProductCount;

  const header = (
    <DetailHeader
      title={supplier?.name ?? t('note.title')}
      subtitle={
        progress
          ? t('editor.progress', { ...progress, number: order?.number })
          : t('note.statuses.draft')
      }
      actions={[
        {
          icon: isCameraOpen ? 'camera' : 'camera-outline',
          label: t(isCameraOpen ? 'scanner.hideCamera' : 'scanner.showCamera'),
          onPress: () => setIsCameraOpen(!isCameraOpen),
        },
        {
          icon: 'document-text-outline',
          label: t('editor.details'),
          onPress: () => setSheet({ kind: 'details' }),
        },
      ]}
    />
  );
  const footer = (
    <>
      <LinesTotal lines={lines} status={t(`note.syncStates.${draft.syncState}`)} />
      <Row align="stretch">
        {draft.orderId !== null && (
          <Button
            fill
            isLarge
            variant="tinted"
            label={t('editor.checkAgainstOrder')}
            onPress={posting.openReconciliation}
          />
        )}
        <PostButton posting={posting} isDisabled={lines.length === 0} />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScannerSection editor={editor} isCameraOpen={isCameraOpen} isPaused={isLocked} />
      <LineList
        lines={lines}
        editing={editor.editing}
        isLocked={isLocked}
        getRemark={getRemark}
        onOpenLine={openLine}
        emptyText={t('editor.emptyText')}
        notices={
          <>
            {forkedFrom && <ForkBanner fork={forkedFrom} />}
            {refusal && (
              <Banner
                tone="danger"
                text={t('sync.draftRefused', { reason: getRefusalMessage(refusal) })}
              />
            )}
            <SyncNotices />
            <CatalogueProgress />
          </>
        }
        footer={
          <>
            {hasOutstanding && (
              <Button
                isLarge
                variant="tinted"
                icon="checkmark-done"
                label={t('editor.fillOutstanding')}
                onPress={editor.requestFill}
              />
            )}
            <ConfirmButton
              isLarge
              variant="plain"
              tone="danger"
              label={t('editor.discard')}
              title={t('editor.discardTitle')}
              text={t('editor.discardText')}
              onConfirm={editor.discardNote}
            />
          </>
        }
      />
      {editor.sheet && (
        <EditorSheet sheet={editor.sheet} editor={editor} draft={draft} order={order} />
      )}
    </Screen>
  );
}
