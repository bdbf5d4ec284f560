import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, Column, FigureCard, Row } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import type { DashboardFigures } from '@/hooks/useDashboard';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatNumber, formatShortDay } from '@/utils/format';

import { StockUnitsCard, StockValueCard } from '../figures/StockCards';

function describeOnShift({ onShiftCount, onShiftNames }: DashboardFigures): string {
  if (onShiftCount === 0) return t('dashboard.noOneOnShift');
  const names = onShiftNames.join(', ');
  const unlistedCount = onShiftCount - onShiftNames.length;
  return unlistedCount > 0 ? t('dashboard.namesAndMore', { names, more: unlistedCount }) : names;
}

export function FigureCards({ figures }: { figures: DashboardFigures }): ReactElement {
  const { currency } = useMemberAccount().team;
  const { formatAmount } = useTeamFormat();
  const { day, today, yesterday, stock } = figures;
  // Figures cached before midnight are labelled with their date, not as today's.
  const period = useToday() === day ? 'today' : 'earlier';
  const date = formatShortDay(day);
  const describePreviousDay = (value: string): string =>
    t(`dashboard.${period}.previous`, { value });
  const previousNotes = describePreviousDay(formatNumber(yesterday.notes));
  const openDay = (): void => router.navigate(`/days/${day}`);
  const openStock = (): void => router.navigate('/stock');

  return (
    <Column gap="sm">
      <Row align="stretch">
        <FigureCard
          icon="people"
          tone="success"
          label={t('dashboard.onShift')}
          value={formatNumber(figures.onShiftCount)}
          caption={describeOnShift(figures)}
          onPress={() => router.navigate('/on-shift')}
        />
        <FigureCard
          icon="document-text"
          tone="primary"
          label={t(`dashboard.${period}.notes`, { date })}
          value={formatNumber(today.notes)}
          caption={
            today.notes === 0 && period === 'today'
              ? `${t('dashboard.noNotesToday')}\n${previousNotes}`
              : previousNotes
          }
          onPress={openDay}
        />
      </Row>
      <Row align="stretch">
        <FigureCard
          icon="download"
          tone="primary"
          label={t(`dashboard.${period}.received`, { date })}
          value={formatAmount(today.value)}
          unit={currency}
          caption={describePreviousDay(formatAmount(yesterday.value))}
          onPress={openDay}
        />
        <StockUnitsCard stock={stock} onPress={openStock} />
      </Row>
      <Row>
        <StockValueCard stock={stock} onPress={openStock} />
      </Row>
      <Button
        variant="tinted"
        icon="bar-chart"
        label={t('dashboard.trends')}
        onPress={() => router.navigate('/trends')}
      />
    </Column>
  );
}
