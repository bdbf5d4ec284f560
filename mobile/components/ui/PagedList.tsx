import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListSource } from '@/hooks/queries/loadable';
import { spacing } from '@/styles/tokens';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { LoadPlaceholder, StaleBanner } from './LoadStates';
import { Skeleton } from './Motion';
import { SCROLL_VIEW_PROPS } from './Screen';

interface PagedListProps<Item> {
  source: ListSource<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps | null;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** Every list in the app, with its loading, empty, stale and failed states. */
export function PagedList<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  footer,
  ref,
}: PagedListProps<Item>): ReactElement {
  const { data, refresh, loadMore } = source;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshByPull = async (): Promise<void> => {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  };

  return (
    <FlashList
      ref={ref}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <Column
          gap="md"
          style={[styles.header, Boolean(header || source.error) && styles.filledHeader]}
        >
          <StaleBanner source={source} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          {data ? empty && <EmptyState {...empty} /> : <LoadPlaceholder source={source} />}
        </View>
      }
      ListFooterComponent={
        <Column gap="sm" style={[styles.item, { paddingBottom }]}>
          {loadMore &&
            (source.error ? (
              <StaleBanner source={source} />
            ) : (
              <View testID="next-page">
                <Skeleton rowCount={1} />
              </View>
            ))}
          {footer}
        </Column>
      }
      onEndReached={loadMore}
      onRefresh={refresh && refreshByPull}
      refreshing={isRefreshing}
      {...SCROLL_VIEW_PROPS}
      // New rows appear at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  filledHeader: { paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
