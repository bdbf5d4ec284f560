import { UNITS, sumQuantities, type StockFigures } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { FigureCard } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatNumber, formatUnitQuantity, joinDetails } from '@/utils/format';

interface StockCardProps {
  stock: StockFigures;
  onPress?: () => void;
}

export function StockUnitsCard({ stock: { units }, onPress }: StockCardProps): ReactElement {
  const breakdown = joinDetails(
    ...UNITS.map((unit) => units[unit] > 0 && formatUnitQuantity(units[unit], unit)),
  );
  return (
    <FigureCard
      icon="cube"
      tone="warning"
      label={t('dashboard.stockUnits')}
      value={formatNumber(sumQuantities(Object.values(units)))}
      caption={breakdown || t('figures.noStockTitle')}
      onPress={onPress}
    />
  );
}

export function StockValueCard({ stock, onPress }: StockCardProps): ReactElement {
  const { currency } = useMemberAccount().team;
  const { formatAmount } = useTeamFormat();
  return (
    <FigureCard
      icon="wallet"
      tone="warning"
      label={t('dashboard.stockValue')}
      value={formatAmount(stock.value)}
      unit={currency}
      caption={t('dashboard.stockCaption')}
      onPress={onPress}
    />
  );
}
