import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { QueuedTaps } from '@/components/screens/shift/QueuedTaps';
import { ShiftButton } from '@/components/screens/shift/ShiftButton';
import { ShiftSummary } from '@/components/screens/shift/ShiftSummary';
import { TimerCard } from '@/components/screens/shift/TimerCard';
import { SyncNotices } from '@/components/screens/system/SyncNotices';
import { Banner, ListRow, Screen, ScrollBody, TabHeader } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useShiftTimer } from '@/hooks/useShiftTimer';
import { formatDayWithWeekday } from '@/utils/format';

export default function ShiftRoute(): ReactElement {
  const { member } = useMemberAccount();
  const { openShift, isOverLimit, lastResult, today, clockLeadMs, queuedTaps, toggleShift } =
    useShiftTimer();
  const status = t(openShift ? 'team.statuses.onShift' : 'team.statuses.offDuty');
  return (
    <Screen
      header={
        <TabHeader
          leadIn={member.name}
          title={t('tabs.shift')}
          subtitle={formatDayWithWeekday(today.day)}
          status={status}
        />
      }
    >
      <ScrollBody>
        {isOverLimit && <Banner tone="warning" text={t('shift.overLimit')} />}
        <TimerCard openShift={openShift} today={today} clockLeadMs={clockLeadMs} />
        <ShiftButton isOnShift={openShift !== undefined} onPress={toggleShift} />
        <SyncNotices />
        <QueuedTaps taps={queuedTaps} />
        {lastResult && <ShiftSummary {...lastResult} />}
        <ListRow
          icon="calendar"
          title={t('history.title')}
          detail={t('history.description')}
          onPress={() => router.navigate('/history')}
        />
      </ScrollBody>
    </Screen>
  );
}
