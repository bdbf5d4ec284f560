import type { Supplier } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button, ListRow, PagedList, SearchField, getNoMatchesState } from '@/components/ui';
import { useSuppliers } from '@/hooks/queries/useCatalogue';
import { useHasAccess } from '@/hooks/useAccount';
import { joinDetails } from '@/utils/format';

import { SupplierSheet } from './SupplierSheet';

export function SupplierList({ onPick }: { onPick: (supplier: Supplier) => void }): ReactElement {
  const isManager = useHasAccess('manager');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const suppliers = useSuppliers(searchText);
  const emptyText = t(isManager ? 'suppliers.emptyText' : 'suppliers.askManager');
  return (
    <>
      <PagedList
        source={suppliers}
        renderItem={(supplier) => (
          <ListRow
            icon="business"
            title={supplier.name}
            detail={joinDetails(supplier.taxId, supplier.phone)}
            onPress={() => onPick(supplier)}
          />
        )}
        empty={
          searchText
            ? getNoMatchesState()
            : { icon: 'business-outline', title: t('suppliers.emptyTitle'), text: emptyText }
        }
        header={
          <>
            {isManager && (
              <Button
                variant="tinted"
                icon="add"
                label={t('suppliers.add')}
                onPress={() => setIsAdding(true)}
              />
            )}
            <SearchField
              label={t('suppliers.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
      />
      {isAdding && <SupplierSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
