import { LIMITS, reconcileNote, type Order, type ReconciliationRow } from '@tallybay/domain';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';

import { DetailHeader, PagedList, Row, Screen, TextField } from '@/components/ui';
import { useProduct } from '@/hooks/queries/useCatalogue';
import type { Draft } from '@/hooks/useDrafts';
import { useNotePosting } from '@/hooks/useNotePosting';

import { DifferenceCard } from './DifferenceCard';
import { DifferenceSummary } from './DifferenceSummary';
import { LinesTotal } from '../lines/LinesTotal';
import { ForkBanner } from '../note-editor/ForkBanner';
import { PostButton } from '../note-editor/PostButton';
import { SyncNotices } from '../system/SyncNotices';

function LiveDifferenceCard({ row }: { row: ReconciliationRow }): ReactElement {
  return <DifferenceCard row={row} product={useProduct(row.productId)} />;
}

export function Reconciliation({ draft, order }: { draft: Draft; order: Order }): ReactElement {
  const posting = useNotePosting(draft, order, true);
  const rows = useMemo(
    () => reconcileNote(draft.lines, order).map((row) => ({ ...row, id: row.productId })),
    [draft.lines, order],
  );
  const [initialComment] = useState(draft.comment ?? '');
  const footer = (
    <>
      <TextField
        label={t('reconciliation.comment')}
        isLabelHidden
        // Uncontrolled, because the server's trimmed copy would remove a space being typed.
        defaultValue={initialComment}
        maxLength={LIMITS.commentLength}
        readOnly={posting.isPosting}
        onChangeText={posting.saveComment}
      />
      <LinesTotal lines={draft.lines} />
      <Row>
        <PostButton posting={posting} isDisabled={draft.lines.length === 0} />
      </Row>
    </>
  );
  return (
    <Screen
      header={
        <DetailHeader
          title={t('reconciliation.title')}
          subtitle={t('orders.numbered', { number: order.number })}
        />
      }
      footer={footer}
    >
      <PagedList
        source={{ data: rows }}
        renderItem={(row) => <LiveDifferenceCard row={row} />}
        empty={null}
        header={
          <>
            {draft.forkedFrom && <ForkBanner fork={draft.forkedFrom} />}
            <SyncNotices />
            <DifferenceSummary rows={rows} />
          </>
        }
      />
    </Screen>
  );
}
