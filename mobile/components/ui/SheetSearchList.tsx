import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ListSource } from '@/hooks/queries/loadable';
import { spacing } from '@/styles/tokens';

import { getNoMatchesState } from './EmptyState';
import { Column } from './Layout';
import { PagedList } from './PagedList';
import { SearchField } from './TextField';

interface SheetSearchListProps<Item> {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  source: ListSource<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  shouldFocusSearch?: boolean;
}

/** The content of a tall sheet that picks one item. */
export function SheetSearchList<Item extends { id: string }>({
  searchLabel,
  searchText,
  onSearchTextChange,
  source,
  renderItem,
  header,
  shouldFocusSearch = true,
}: SheetSearchListProps<Item>): ReactElement {
  return (
    <>
      <Column style={styles.search}>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={onSearchTextChange}
          autoFocus={shouldFocusSearch}
        />
      </Column>
      <PagedList
        source={source}
        renderItem={renderItem}
        header={header}
        empty={getNoMatchesState()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
