import { t } from 'i18next';
import type { ReactElement } from 'react';

import { AttendanceList } from '@/components/screens/history/AttendanceList';
import { QueuedTaps } from '@/components/screens/shift/QueuedTaps';
import { DetailHeader, Screen } from '@/components/ui';
import { useOwnAttendance } from '@/hooks/useAttendance';

export default function HistoryRoute(): ReactElement {
  const attendance = useOwnAttendance();
  return (
    <Screen header={<DetailHeader title={t('history.title')} />}>
      <AttendanceList
        attendance={attendance}
        header={<QueuedTaps taps={attendance.queuedTaps} />}
      />
    </Screen>
  );
}
