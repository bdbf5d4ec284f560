import { formatPhone } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/ui';
import type { MemberListItem } from '@/hooks/useTeamList';
import { formatDay, formatMemberName, joinDetails } from '@/utils/format';

const STATUS_TONES = { onShift: 'success', dayOff: 'warning', offDuty: 'muted' } as const;

export function MemberRow({ member }: { member: MemberListItem }): ReactElement {
  const { id, role, phone, status, leftDay } = member;
  const name = formatMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={joinDetails(
        t(`team.roles.${role}`),
        phone && formatPhone(phone).replace(/ /g, '\u00a0'),
        leftDay && t('team.leftOn', { date: formatDay(leftDay) }),
      )}
      status={
        status === 'former'
          ? undefined
          : { label: t(`team.statuses.${status}`), tone: STATUS_TONES[status] }
      }
      onPress={() => router.navigate(`/members/${id}`)}
    />
  );
}
