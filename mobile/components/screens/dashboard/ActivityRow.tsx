import { getDay, wasSentLater, type Activity } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';

import { ListRow, type EmptyStateProps, type IconName } from '@/components/ui';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useMemberAccount } from '@/hooks/useAccount';
import { useTeamFormat } from '@/hooks/useTeamFormat';
import type { Tone } from '@/styles/colors';
import { formatDuration, joinDetails } from '@/utils/format';

const KIND_STYLES: Record<Activity['kind'], { icon: IconName; tone: Tone }> = {
  shift_start: { icon: 'play', tone: 'success' },
  shift_end: { icon: 'stop', tone: 'muted' },
  shift_conflict: { icon: 'git-merge', tone: 'warning' },
  shift_corrected: { icon: 'create', tone: 'warning' },
  note_posted: { icon: 'cube', tone: 'primary' },
  note_cancelled: { icon: 'close-circle', tone: 'danger' },
  member_joined: { icon: 'person-add', tone: 'success' },
  member_left: { icon: 'person-remove', tone: 'muted' },
};

export function getEmptyFeedState(): EmptyStateProps {
  return { icon: 'pulse', title: t('activity.emptyTitle'), text: t('activity.emptyText') };
}

export const ActivityRow = memo(function ActivityRow({ event }: { event: Activity }): ReactElement {
  const { formatMoney, formatRecentTime } = useTeamFormat();
  const { timeZone } = useMemberAccount().team;
  const subjectMemberId = event.kind === 'shift_corrected' ? event.subjectMemberId : event.memberId;
  const name = useMemberName(event.memberId);
  const subject = useMemberName(subjectMemberId);

  function describeEvent(): string {
    switch (event.kind) {
      case 'note_posted':
      case 'note_cancelled':
        return t(`activity.kinds.${event.kind}`, {
          name,
          number: event.noteNumber,
          supplier: event.supplierName,
          amount: formatMoney(event.total),
        });
      case 'shift_end':
        if (event.durationMs === null) return t('activity.longShiftEnded', { name });
        return t('activity.kinds.shift_end', { name, duration: formatDuration(event.durationMs) });
      default:
        return t(`activity.kinds.${event.kind}`, { name, subject });
    }
  }

  return (
    <ListRow
      {...KIND_STYLES[event.kind]}
      title={describeEvent()}
      detail={joinDetails(
        formatRecentTime(event.at),
        wasSentLater(event.at, event.recordedAt) &&
          t('activity.sentLater', { time: formatRecentTime(event.recordedAt) }),
      )}
      onPress={() =>
        router.navigate(
          'noteNumber' in event
            ? `/notes/${event.refId}`
            : `/members/${subjectMemberId}?day=${getDay(event.at, timeZone)}`,
        )
      }
    />
  );
});
