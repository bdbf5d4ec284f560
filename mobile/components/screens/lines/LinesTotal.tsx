import { calculateTotal, type Line } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';

export function LinesTotal({ lines, status }: { lines: Line[]; status?: string }): ReactElement {
  const { formatMoney } = useTeamFormat();
  return (
    <Row wrap style={styles.row}>
      <Column style={styles.count}>
        <Text size="detail" weight="semibold">
          {t('lines.count', { count: lines.length })}
        </Text>
        {status ? (
          <Text size="caption" color="muted">
            {status}
          </Text>
        ) : null}
      </Column>
      <Text size="subheading" weight="bold" isNumeric testID="total" style={styles.total}>
        {formatMoney(calculateTotal(lines))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  count: { flexGrow: 1, flexBasis: 96 },
  total: { flexShrink: 1 },
});
