import { groupItems, sumQuantities, type Line, type Order } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import {
  Button,
  ConfirmButton,
  DetailGroup,
  DetailHeader,
  ListRow,
  PagedList,
  Row,
  Screen,
  SectionTitle,
} from '@/components/ui';
import type { Loadable } from '@/hooks/queries/loadable';
import { useCallable } from '@/hooks/queries/useCallable';
import { useProduct, useSupplier } from '@/hooks/queries/useCatalogue';
import { useNoteStarter } from '@/hooks/useDrafts';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatDay, formatNumber, joinDetails } from '@/utils/format';

import { getOrderStatusLabel } from './OrderRow';
import { LinesTotal } from '../lines/LinesTotal';

function OrderedProductRow({
  productId,
  lines,
  received,
}: {
  productId: string;
  lines: Line[];
  received: number;
}): ReactElement {
  const { formatLine } = useTeamFormat();
  const product = useProduct(productId);
  const ordered = sumQuantities(lines.map(({ qty }) => qty));
  return (
    <ListRow
      title={product?.name ?? t('lines.unknownProduct')}
      detail={joinDetails(...lines.map((line) => formatLine(line, product?.unit)))}
      status={{
        label: t('orders.receivedOf', {
          received: formatNumber(received),
          ordered: formatNumber(ordered),
        }),
        tone: received >= ordered ? 'success' : 'muted',
      }}
    />
  );
}

function OrderActions({ order }: { order: Order }): ReactElement | null {
  const { receiveOrder } = useNoteStarter();
  const closing = useCallable('setOrderClosedShort');
  const setClosedShort = (isClosedShort: boolean): void =>
    closing.mutate({ orderId: order.id, isClosedShort });
  if (order.isClosedShort)
    return (
      <Button
        variant="tinted"
        label={t('orders.reopen')}
        isLoading={closing.isPending}
        onPress={() => setClosedShort(false)}
      />
    );
  if (order.status === 'closed') return null;
  return (
    <Row align="stretch">
      <ConfirmButton
        fill
        label={t('orders.closeShort')}
        title={t('orders.closeShortTitle')}
        text={t('orders.closeShortText')}
        isLoading={closing.isPending}
        onConfirm={() => setClosedShort(true)}
      />
      <Button fill label={t('orders.receive')} onPress={() => receiveOrder(order)} />
    </Row>
  );
}

export function OrderPage({
  order,
  source,
}: {
  order: Order;
  source: Loadable<unknown>;
}): ReactElement {
  const supplier = useSupplier(order.supplierId);
  const products = Array.from(
    groupItems(order.lines, (line) => line.productId),
    ([id, lines]) => ({ id, lines }),
  );
  return (
    <Screen
      header={
        <DetailHeader
          title={t('orders.numbered', { number: order.number })}
          actions={[
            {
              icon: 'create-outline',
              label: t('orders.edit'),
              onPress: () => router.navigate(`/orders/${order.id}/edit`),
            },
          ]}
        />
      }
      footer={
        <>
          <LinesTotal lines={order.lines} />
          <OrderActions order={order} />
        </>
      }
    >
      <PagedList
        source={{ ...source, data: products }}
        renderItem={({ id, lines }) => (
          <OrderedProductRow productId={id} lines={lines} received={order.received[id] ?? 0} />
        )}
        empty={null}
        header={
          <>
            <DetailGroup
              details={[
                {
                  label: t('suppliers.supplier'),
                  value: supplier?.name,
                  onPress: () => router.navigate(`/suppliers/${order.supplierId}`),
                },
                { label: t('common.date'), value: formatDay(order.date) },
                { label: t('common.status'), value: getOrderStatusLabel(order) },
              ]}
            />
            <SectionTitle title={t('orders.receivedSoFar')} />
          </>
        }
      />
    </Screen>
  );
}
