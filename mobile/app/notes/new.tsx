import type { Supplier } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { OrderPickerSheet } from '@/components/screens/receiving/ExpectedOrders';
import { SupplierList } from '@/components/screens/suppliers/SupplierList';
import { Button, DetailHeader, Screen } from '@/components/ui';
import { useOpenOrders } from '@/hooks/queries/useCatalogue';
import { useNoteStarter } from '@/hooks/useDrafts';

export default function NewNoteRoute(): ReactElement {
  const orders = useOpenOrders();
  const { startNote, receiveOrder } = useNoteStarter('replace');
  const [supplier, setSupplier] = useState<Supplier | null>(null);
  const pickSupplier = (picked: Supplier): void => {
    if (orders.some(({ supplierId }) => supplierId === picked.id)) setSupplier(picked);
    else startNote({ supplierId: picked.id });
  };
  const startWithoutOrder = (supplierId: string): void => {
    setSupplier(null);
    startNote({ supplierId });
  };

  return (
    <Screen
      header={
        <DetailHeader title={t('receiving.newNote')} subtitle={t('receiving.pickSupplier')} />
      }
    >
      <SupplierList onPick={pickSupplier} />
      {supplier && (
        <OrderPickerSheet
          title={t('receiving.pickOrder')}
          orders={orders.filter(({ supplierId }) => supplierId === supplier.id)}
          header={
            <Button
              isLarge
              variant="tinted"
              label={t('receiving.withoutOrder')}
              onPress={() => startWithoutOrder(supplier.id)}
            />
          }
          onPick={receiveOrder}
          onClose={() => setSupplier(null)}
        />
      )}
    </Screen>
  );
}
