import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Card, Row, Text } from '@/components/ui';
import { useClockValue } from '@/hooks/useClock';
import type { ShiftTimer } from '@/hooks/useShiftTimer';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatDuration, formatElapsedTime } from '@/utils/format';

/** The only component that re-renders every second. */
export function TimerCard({
  openShift,
  today,
  clockLeadMs,
}: Pick<ShiftTimer, 'openShift' | 'today' | 'clockLeadMs'>): ReactElement {
  const { formatRecentTime } = useTeamFormat();
  const elapsedSeconds = useClockValue((now) =>
    openShift ? Math.max(0, Math.floor((now - clockLeadMs - openShift.startAt) / 1000)) : 0,
  );
  const runningTodayMs = openShift?.day === today.day ? elapsedSeconds * 1000 : 0;
  return (
    <Card>
      <Text size="detail" color="muted" align="center">
        {openShift
          ? t('shift.since', { time: formatRecentTime(openShift.startAt) })
          : t('shift.notStarted')}
      </Text>
      <Text
        size="timer"
        weight="bold"
        color={openShift ? 'text' : 'muted'}
        align="center"
        role="timer"
        isNumeric
      >
        {formatElapsedTime(elapsedSeconds)}
      </Text>
      <Row spread>
        <Text color="secondaryText">{t('shift.todayTotal')}</Text>
        <Text weight="semibold" isNumeric>
          {formatDuration(today.workedMs + runningTodayMs)}
        </Text>
      </Row>
    </Card>
  );
}
