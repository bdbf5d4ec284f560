import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, IconButton, Row, type BannerProps } from '@/components/ui';
import { useHasAccess } from '@/hooks/useAccount';
import type { NoteEditorState } from '@/hooks/useNoteEditor';
import type { ScanOutcome } from '@/hooks/useScanFeedback';
import { spacing } from '@/styles/tokens';

import { BarcodeField } from './BarcodeField';
import { CameraPanel } from './CameraPanel';

const OUTCOME_STYLES: Record<ScanOutcome, Pick<BannerProps, 'tone' | 'icon'>> = {
  matched: { tone: 'success' },
  created: { tone: 'success' },
  notOrdered: { tone: 'warning' },
  alreadyCounted: { tone: 'primary', icon: 'repeat' },
  unknown: { tone: 'danger', icon: 'help-circle' },
  archived: { tone: 'danger', icon: 'archive' },
  notCounted: { tone: 'danger' },
  tooLong: { tone: 'danger' },
  overLimit: { tone: 'danger' },
};

interface ScannerSectionProps {
  editor: NoteEditorState;
  isCameraOpen: boolean;
  isPaused: boolean;
}

export function ScannerSection({
  editor,
  isCameraOpen,
  isPaused,
}: ScannerSectionProps): ReactElement {
  const { feedback, sheet, setSheet, handleScan, restoreProduct } = editor;
  const isFocused = useIsFocused();
  const restorableProduct =
    useHasAccess('manager') && feedback?.outcome === 'archived' ? feedback.product : undefined;
  return (
    <Column gap="sm" style={styles.section}>
      {isCameraOpen && isFocused && <CameraPanel onScan={handleScan} />}
      <Row>
        <Column fill>
          <BarcodeField
            isActive={isFocused && !sheet && !isPaused}
            onSubmit={(text) => handleScan(text, 'keyboard')}
          />
        </Column>
        <IconButton
          isLarge
          icon="search"
          background="primaryTint"
          label={t('scanner.addByName')}
          onPress={() => setSheet({ kind: 'pickProduct' })}
        />
      </Row>
      {feedback && (
        <Banner
          isLarge
          {...OUTCOME_STYLES[feedback.outcome]}
          text={feedback.text}
          action={
            restorableProduct && {
              label: t('catalogue.restore'),
              onPress: () => restoreProduct(restorableProduct),
            }
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
