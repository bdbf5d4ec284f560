import { searchRecords, type Order } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Column, SectionTitle, Sheet, SheetSearchList } from '@/components/ui';
import { useOpenOrders, useSuppliers } from '@/hooks/queries/useCatalogue';
import { useNoteStarter } from '@/hooks/useDrafts';

import { OrderRow } from '../orders/OrderRow';

const VISIBLE_ORDER_COUNT = 3;

interface OrderPickerSheetProps {
  title: string;
  orders: Order[];
  header?: ReactNode;
  onPick: (order: Order) => void;
  onClose: () => void;
}

export function OrderPickerSheet({
  title,
  orders,
  header,
  onPick,
  onClose,
}: OrderPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const supplierNames = new Map(useSuppliers().data?.map(({ id, name }) => [id, name]));
  const searchableOrders = orders.map((order) => ({
    ...order,
    name: `${order.number} ${supplierNames.get(order.supplierId)}`,
  }));
  const pickOrder = (order: Order): void => {
    onClose();
    onPick(order);
  };
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <SheetSearchList
        searchLabel={t('orders.search')}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        shouldFocusSearch={false}
        header={header}
        source={{ data: searchRecords(searchableOrders, searchText) }}
        renderItem={(order) => <OrderRow order={order} onPress={() => pickOrder(order)} />}
      />
    </Sheet>
  );
}

export function ExpectedOrders(): ReactElement | null {
  const orders = useOpenOrders();
  const { receiveOrder } = useNoteStarter();
  const [isPicking, setIsPicking] = useState(false);
  if (orders.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={t('receiving.expected')} />
      {orders.slice(0, VISIBLE_ORDER_COUNT).map((order) => (
        <OrderRow key={order.id} order={order} onPress={() => receiveOrder(order)} />
      ))}
      {orders.length > VISIBLE_ORDER_COUNT && (
        <Button
          variant="tinted"
          label={t('receiving.allExpected', { total: orders.length })}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <OrderPickerSheet
          title={t('receiving.expected')}
          orders={orders}
          onPick={receiveOrder}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
