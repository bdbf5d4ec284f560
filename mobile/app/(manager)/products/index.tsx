import type { ProductSummary } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { CatalogueProgress } from '@/components/screens/catalogue/CatalogueProgress';
import { ProductSheet } from '@/components/screens/catalogue/ProductEditor';
import { ProductRow } from '@/components/screens/catalogue/ProductRow';
import {
  Button,
  FilterChips,
  DetailHeader,
  PagedList,
  Screen,
  SearchField,
  getNoMatchesState,
  type EmptyStateProps,
} from '@/components/ui';
import { useProductSearch } from '@/hooks/queries/useCatalogue';

const FILTERS = ['active', 'archived'] as const;

export default function CatalogueRoute(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const [editing, setEditing] = useState<{ product?: ProductSummary } | null>(null);
  const products = useProductSearch(searchText, filter);
  const firstProductPrompt: EmptyStateProps = {
    icon: 'pricetags-outline',
    title: t('catalogue.emptyTitle'),
    text: t('catalogue.emptyText'),
    action: {
      variant: 'tinted',
      icon: 'barcode-outline',
      label: t('catalogue.scanFirst'),
      onPress: () => router.navigate('/notes/new'),
    },
  };

  return (
    <Screen header={<DetailHeader title={t('catalogue.title')} />}>
      <PagedList
        source={products}
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => setEditing({ product })} />
        )}
        empty={searchText || filter === 'archived' ? getNoMatchesState() : firstProductPrompt}
        header={
          <>
            <CatalogueProgress />
            <Button icon="add" label={t('catalogue.addProduct')} onPress={() => setEditing({})} />
            <SearchField
              label={t('catalogue.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <FilterChips
              options={FILTERS}
              getOptionLabel={(option) => t(`catalogue.filters.${option}`)}
              selected={filter}
              onPress={setFilter}
            />
          </>
        }
      />
      {editing && <ProductSheet product={editing.product} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
