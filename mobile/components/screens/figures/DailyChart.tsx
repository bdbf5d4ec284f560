import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  LoadPlaceholder,
  Row,
  ScrollBody,
  StaleBanner,
  Text,
  Touchable,
} from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { useDailyValues, type DayBar } from '@/hooks/useTrends';
import { useColors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/tokens';
import { formatDayWithWeekday, joinDetails } from '@/utils/format';

import { TotalsCard, describeNoteCounts } from './TotalsCard';

function Bar({ bar }: { bar: DayBar }): ReactElement {
  const colors = useColors();
  const { formatAmount, formatMoney } = useTeamFormat();
  const { day, value, ratio } = bar;
  const date = formatDayWithWeekday(day);
  return (
    <Touchable
      aria-label={joinDetails(date, formatMoney(value), describeNoteCounts(bar))}
      onPress={() => router.navigate(`/days/${day}`)}
      style={styles.row}
    >
      <Row spread wrap>
        <Text size="detail" color="secondaryText">
          {date}
        </Text>
        <Text size="detail" weight="semibold" color={value > 0 ? 'text' : 'muted'} isNumeric>
          {formatAmount(value)}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.mutedTint }]}>
        {value > 0 && (
          <View
            style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors.primary }]}
          />
        )}
      </View>
    </Touchable>
  );
}

/** The bars are horizontal, because 30 vertical ones would be too narrow to tap on a phone. */
export function DailyChart({ header }: { header: ReactNode }): ReactElement {
  const { bars, totals } = useDailyValues();
  return (
    <ScrollBody>
      <StaleBanner source={bars} />
      {header}
      {totals && <TotalsCard label={t('figures.last30Days')} totals={totals} />}
      {bars.data ? (
        <Card style={styles.chart}>
          {bars.data.map((bar) => (
            <Bar key={bar.id} bar={bar} />
          ))}
        </Card>
      ) : (
        <LoadPlaceholder source={bars} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 0, paddingVertical: spacing.sm },
  row: { minHeight: sizes.target, justifyContent: 'center', gap: 2 },
  bar: { height: spacing.md, minWidth: spacing.xs, borderRadius: spacing.xs },
});
