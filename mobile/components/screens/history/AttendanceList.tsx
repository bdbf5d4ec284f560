import { addMonths, getMonth, type Shift } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';

import { Column, DetailGroup, FigureCard, IconButton, PagedList, Row, Text } from '@/components/ui';
import type { Attendance } from '@/hooks/useAttendance';
import { useToday } from '@/hooks/useClock';
import { formatDuration, formatMonth, formatShortDay, joinDetails } from '@/utils/format';

import { DayCard } from './DayCard';

function MonthPicker({ month, setMonth }: Attendance): ReactElement {
  const isCurrentMonth = month >= getMonth(useToday());
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        background="card"
        label={t('history.previousMonth')}
        onPress={() => setMonth(addMonths(month, -1))}
      />
      <Column fill>
        <Text size="large" weight="bold" align="center" aria-live="polite">
          {formatMonth(month)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        background="card"
        label={t('history.nextMonth')}
        isDisabled={isCurrentMonth}
        onPress={() => setMonth(addMonths(month, 1))}
      />
    </Row>
  );
}

function MonthFigures({
  workedMs,
  presentDayCount,
  overtimeMs,
  lateDayCount,
  absences,
}: NonNullable<Attendance['summary']['data']>): ReactElement {
  return (
    <>
      <Row gap="md" align="stretch">
        <FigureCard
          icon="time"
          tone="primary"
          label={t('history.hoursWorked')}
          value={formatDuration(workedMs)}
        />
        <FigureCard
          icon="calendar"
          tone="success"
          label={t('history.daysPresent')}
          value={String(presentDayCount)}
        />
      </Row>
      <DetailGroup
        details={[
          { label: t('history.overtime'), value: formatDuration(overtimeMs) },
          { label: t('history.lateArrivals'), value: String(lateDayCount) },
          absences !== undefined && {
            label: t('history.absences'),
            value: joinDetails(String(absences.length), absences.map(formatShortDay).join(', ')),
          },
        ]}
      />
    </>
  );
}

interface AttendanceListProps {
  attendance: Attendance;
  header: ReactNode;
  footer?: ReactNode;
  onPressShift?: (shift: Shift) => void;
}

export function AttendanceList({
  attendance,
  header,
  footer,
  onPressShift,
}: AttendanceListProps): ReactElement {
  const { summary } = attendance;
  return (
    <PagedList
      source={{ ...summary, data: summary.data?.days.map((day) => ({ ...day, id: day.day })) }}
      renderItem={(day) => <DayCard summary={day} onPressShift={onPressShift} />}
      empty={{ icon: 'time-outline', title: t('history.emptyTitle'), text: t('history.emptyText') }}
      header={
        <>
          {header}
          <MonthPicker {...attendance} />
          {summary.data && <MonthFigures {...summary.data} />}
        </>
      }
      footer={footer}
    />
  );
}
