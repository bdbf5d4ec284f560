import type { Order } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useSupplier } from '@/hooks/queries/useCatalogue';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatDay, joinDetails } from '@/utils/format';

const STATUS_TONES = { open: 'primary', partial: 'warning', closed: 'muted' } as const;

export function getOrderStatusLabel({ status, isClosedShort }: Order): string {
  return t(isClosedShort ? 'orders.closedShort' : `orders.statuses.${status}`);
}

/** Opens the order unless `onPress` is given. */
export function OrderRow({ order, onPress }: { order: Order; onPress?: () => void }): ReactElement {
  const { formatMoney } = useTeamFormat();
  return (
    <ListRow
      title={useSupplier(order.supplierId)?.name ?? t('orders.order')}
      status={{ label: getOrderStatusLabel(order), tone: STATUS_TONES[order.status] }}
      detail={joinDetails(order.number, formatDay(order.date), formatMoney(order.total))}
      onPress={onPress ?? (() => router.navigate(`/orders/${order.id}`))}
    />
  );
}
