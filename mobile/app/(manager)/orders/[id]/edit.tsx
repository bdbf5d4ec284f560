import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { OrderEditor } from '@/components/screens/orders/OrderEditor';
import { PlaceholderScreen } from '@/components/ui';
import { useRecord } from '@/hooks/queries/useTeamQuery';

export default function EditOrderRoute(): ReactElement {
  const order = useRecord('orders', useLocalSearchParams<{ id: string }>().id);
  return order.data ? (
    <OrderEditor order={order.data} />
  ) : (
    <PlaceholderScreen title={t('orders.edit')} source={order} />
  );
}
