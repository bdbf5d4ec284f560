import { getShiftDurationMs, type DaySummary, type Shift } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Banner, DetailGroup } from '@/components/ui';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import { formatDuration } from '@/utils/format';

export function ShiftSummary({ shift, day }: { shift: Shift; day: DaySummary }): ReactElement {
  const { formatTime } = useTeamFormat();
  if (shift.endAt === null) return <Banner tone="primary" text={t('shift.awaitingManager')} />;
  return (
    <DetailGroup
      details={[
        {
          label: t('shift.ended'),
          value: `${formatTime(shift.startAt)}–${formatTime(shift.endAt)}`,
        },
        { label: t('shift.duration'), value: formatDuration(getShiftDurationMs(shift)) },
        { label: t('shift.dayOvertime'), value: formatDuration(day.overtimeMs) },
      ]}
    />
  );
}
