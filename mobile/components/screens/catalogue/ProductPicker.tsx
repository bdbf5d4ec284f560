import type { ProductSummary } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button, SheetSearchList } from '@/components/ui';
import { useProductSearch, type ProductFilter } from '@/hooks/queries/useCatalogue';

import { ProductRow } from './ProductRow';

interface ProductPickerProps {
  filter: ProductFilter;
  onPick: (product: ProductSummary) => void;
  onCreate: (name: string) => void;
}

export function ProductPicker({ filter, onPick, onCreate }: ProductPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const products = useProductSearch(searchText, filter);
  return (
    <SheetSearchList
      searchLabel={t('catalogue.search')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      // Picking is meant to work offline, so a loaded copy is not marked as stale.
      source={products.data ? { data: products.data } : products}
      header={
        <Button
          isLarge
          variant="tinted"
          icon="add"
          label={t('catalogue.newProduct')}
          onPress={() => onCreate(searchText.trim())}
        />
      }
      renderItem={(product) => <ProductRow product={product} onPress={onPick} />}
    />
  );
}
