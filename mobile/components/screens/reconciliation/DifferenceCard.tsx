import {
  getRowOutcome,
  type ProductLabel,
  type ReconciliationRow,
  type RowOutcome,
} from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import type { ColorName, Tone } from '@/styles/colors';
import { spacing } from '@/styles/tokens';
import { formatNumber, formatSignedNumber } from '@/utils/format';

const OUTCOME_TONES: Record<RowOutcome, Tone> = {
  shortage: 'danger',
  surplus: 'warning',
  notOrdered: 'primary',
  priceChanged: 'muted',
  match: 'success',
};

function Cell({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Column accessible style={styles.cell}>
      <Text size="caption" color="muted" align="right">
        {label}
      </Text>
      <Text size="large" weight="semibold" color={color} align="right" isNumeric>
        {value}
      </Text>
    </Column>
  );
}

export function DifferenceCard({
  row,
  product,
}: {
  row: ReconciliationRow;
  product: ProductLabel | undefined;
}): ReactElement {
  const { formatAmount, formatMoney } = useTeamFormat();
  const { ordered, earlier, received, difference, shortageAmount, priceChange } = row;
  const outcome = getRowOutcome(row);
  return (
    <Card testID="difference" style={styles.card}>
      <Row wrap align="flex-start">
        <Text weight="semibold" style={styles.name}>
          {product ? `${product.name}, ${t(`units.${product.unit}`)}` : t('lines.unknownProduct')}
        </Text>
        <Badge tone={OUTCOME_TONES[outcome]} label={t(`reconciliation.outcomes.${outcome}`)} />
      </Row>
      <Row wrap>
        <Cell label={t('reconciliation.ordered')} value={formatNumber(ordered)} />
        {earlier > 0 && <Cell label={t('reconciliation.earlier')} value={formatNumber(earlier)} />}
        <Cell label={t('reconciliation.received')} value={formatNumber(received)} />
        <Cell
          label={t('reconciliation.difference')}
          value={formatSignedNumber(difference)}
          color={OUTCOME_TONES[outcome]}
        />
      </Row>
      {shortageAmount > 0 && (
        <Text size="detail" color="danger">
          {t('reconciliation.shortageAmount', { amount: formatMoney(shortageAmount) })}
        </Text>
      )}
      {priceChange && (
        <Text size="detail" color="secondaryText">
          {t('reconciliation.priceChange', {
            ordered: formatAmount(priceChange.ordered),
            received: formatAmount(priceChange.received),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 0 },
  cell: { flexGrow: 1 },
});
