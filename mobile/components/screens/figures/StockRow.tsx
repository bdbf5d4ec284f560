import type { Product } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';

export function StockRow({ product }: { product: Product }): ReactElement {
  const { formatMoney, formatLine } = useTeamFormat();
  const { id, name, unit, stock, price, stockValue, archived } = product;
  return (
    <ListRow
      title={name}
      value={formatMoney(stockValue)}
      detail={formatLine({ qty: stock, price }, unit)}
      badges={[
        archived && { label: t('catalogue.filters.archived'), tone: 'muted' },
        price === 0 && { label: t('figures.noPrice'), tone: 'warning' },
      ]}
      onPress={() => router.navigate(`/products/${id}`)}
    />
  );
}
