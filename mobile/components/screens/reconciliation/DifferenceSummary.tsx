import {
  calculateShortageAmount,
  hasDiscrepancy,
  matchesOrder,
  type ReconciliationRow,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';

export function DifferenceSummary({ rows }: { rows: ReconciliationRow[] }): ReactElement {
  const { formatMoney } = useTeamFormat();
  if (matchesOrder(rows)) return <Banner tone="success" text={t('reconciliation.matches')} />;
  if (!hasDiscrepancy(rows)) return <Banner tone="primary" text={t('reconciliation.onlyPrices')} />;

  const differenceText = t('reconciliation.differences', {
    count: rows.filter((row) => row.difference !== 0).length,
  });
  const shortageText = t('reconciliation.shortageTotal', {
    amount: formatMoney(calculateShortageAmount(rows)),
  });
  const hasShortage = rows.some((row) => row.difference < 0);
  return (
    <Banner
      tone={hasShortage ? 'danger' : 'warning'}
      text={hasShortage ? `${differenceText} ${shortageText}` : differenceText}
    />
  );
}
