import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { OrderPage } from '@/components/screens/orders/OrderPage';
import { PlaceholderScreen } from '@/components/ui';
import { useRecord } from '@/hooks/queries/useTeamQuery';

export default function OrderRoute(): ReactElement {
  const order = useRecord('orders', useLocalSearchParams<{ id: string }>().id);
  return order.data ? (
    <OrderPage order={order.data} source={order} />
  ) : (
    <PlaceholderScreen title={t('orders.order')} source={order} />
  );
}
