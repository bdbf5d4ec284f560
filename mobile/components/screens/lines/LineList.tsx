import type { FlashListRef } from '@shopify/flash-list';
import type { Line } from '@tallybay/domain';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, PagedList, Text } from '@/components/ui';
import { useProduct } from '@/hooks/queries/useCatalogue';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { LineEditing } from '@/hooks/useLineEditing';
import { spacing } from '@/styles/tokens';

import { ActiveLineCard } from './ActiveLineCard';
import { LineRow, type LineProps } from './LineRow';

function UndoBanner({ line, onUndo }: { line: Line; onUndo: (line: Line) => void }): ReactElement {
  const name = useProduct(line.productId)?.name ?? t('lines.unknownProduct');
  return (
    <Banner
      isLarge
      tone="primary"
      icon="trash"
      text={t('lines.removed', { name })}
      action={{ label: t('lines.undo'), onPress: () => onUndo(line) }}
    />
  );
}

interface LineListProps extends Pick<LineProps, 'getRemark' | 'onOpenLine'> {
  lines: Line[];
  editing: LineEditing;
  isLocked: boolean;
  emptyText: string;
  header?: ReactNode;
  /** Shown below the active line, so that they never push it out of view. */
  notices?: ReactNode;
  footer?: ReactNode;
}

/** The editable lines of a note or an order: the active line on top, then the rest, newest first. */
export function LineList({
  lines,
  editing,
  isLocked,
  emptyText,
  header,
  notices,
  footer,
  ...lineProps
}: LineListProps): ReactElement {
  const { activeLineId, removedLine, actions } = editing;
  const listRef = useRef<FlashListRef<Line>>(null);
  const activeLine = lines.find(({ id }) => id === activeLineId) ?? lines.at(-1);
  // Debounced, so that a scan is on screen before the other rows move.
  const otherLines = useDebouncedValue(
    useMemo(() => lines.filter((line) => line !== activeLine).reverse(), [lines, activeLine]),
  );

  useEffect(() => {
    if (activeLine?.id === activeLineId) listRef.current?.scrollToTop({ animated: false });
  }, [activeLine?.id, activeLine?.qty, activeLineId]);

  return (
    <Column fill style={isLocked && styles.locked}>
      <PagedList
        ref={listRef}
        source={{ data: otherLines }}
        // Without the key, a recycled row would inherit an open swipe.
        renderItem={(line) => (
          <LineRow key={line.id} line={line} actions={actions} {...lineProps} />
        )}
        empty={null}
        header={
          <>
            {header}
            {activeLine ? (
              <ActiveLineCard line={activeLine} actions={actions} {...lineProps} />
            ) : (
              <Text color="muted" align="center">
                {emptyText}
              </Text>
            )}
            {notices}
          </>
        }
        footer={footer}
      />
      {removedLine && (
        <Column style={styles.undo}>
          <UndoBanner line={removedLine} onUndo={actions.restoreLine} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  undo: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
