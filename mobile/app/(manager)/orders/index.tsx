import { ORDER_STATUSES, queries } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { OrderRow } from '@/components/screens/orders/OrderRow';
import { Button, FilterChips, DetailHeader, PagedList, Screen } from '@/components/ui';
import { usePagedRecords } from '@/hooks/queries/useTeamQuery';

const FILTERS = ['all', ...ORDER_STATUSES] as const;

export default function OrdersRoute(): ReactElement {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const orders = usePagedRecords(
    filter === 'all' ? queries.selectOrders() : queries.selectOrdersByStatus([filter]),
  );
  return (
    <Screen header={<DetailHeader title={t('orders.title')} />}>
      <PagedList
        source={orders}
        renderItem={(order) => <OrderRow order={order} />}
        empty={{
          icon: 'clipboard-outline',
          title: t('orders.emptyTitle'),
          text: t('orders.emptyText'),
        }}
        header={
          <>
            <Button
              icon="add"
              label={t('orders.new')}
              onPress={() => router.navigate('/orders/new')}
            />
            <FilterChips
              options={FILTERS}
              getOptionLabel={(option) => t(`orders.statuses.${option}`)}
              selected={filter}
              onPress={setFilter}
            />
          </>
        }
      />
    </Screen>
  );
}
