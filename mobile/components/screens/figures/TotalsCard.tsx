import type { ReceiptTotals } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { FigureCard, Row } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { joinDetails } from '@/utils/format';

export function describeNoteCounts({ notes, discrepancies }: ReceiptTotals): string {
  return joinDetails(
    t('figures.noteCount', { count: notes }),
    t('figures.discrepancyCount', { total: discrepancies }),
  );
}

export function TotalsCard({
  label,
  totals,
}: {
  label: string;
  totals: ReceiptTotals;
}): ReactElement {
  const { formatMoney } = useTeamFormat();
  return (
    <Row>
      <FigureCard
        icon="download"
        tone="primary"
        label={label}
        value={formatMoney(totals.value)}
        caption={describeNoteCounts(totals)}
      />
    </Row>
  );
}
