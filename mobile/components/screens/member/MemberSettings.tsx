import { formatPhone, type Member } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { DetailGroup } from '@/components/ui';
import { WEEKDAYS_FROM_MONDAY, formatWeekday, joinDetails } from '@/utils/format';
import { openContactLink } from '@/utils/navigation';

import { RightsSheet } from './RightsSheet';
import { ScheduleSheet } from './ScheduleSheet';

function describeSchedule({ scheduleHistory, workDays, startTime }: Member): string {
  if (scheduleHistory.length === 0) return t('common.notSet');
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => workDays.includes(weekday));
  return joinDetails(weekdays.map(formatWeekday).join(', ') || t('member.noWorkDays'), startTime);
}

export function MemberSettings({ member }: { member: Member }): ReactElement {
  const { id, phone, email, role, canReceive } = member;
  const [openSheet, setOpenSheet] = useState<'rights' | 'schedule' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRights = role === 'owner' ? undefined : () => setOpenSheet('rights');
  return (
    <>
      <DetailGroup
        details={[
          {
            label: t('common.phone'),
            value: phone ? formatPhone(phone) : t('common.notSet'),
            onPress: phone ? () => openContactLink('tel', phone) : undefined,
          },
          email !== null && {
            label: t('common.email'),
            value: email,
            onPress: () => openContactLink('mailto', email),
          },
          { label: t('team.role'), value: t(`team.roles.${role}`), onPress: openRights },
          {
            label: t('team.canReceive'),
            value: t(canReceive ? 'common.yes' : 'common.no'),
            onPress: openRights,
          },
          {
            label: t('member.schedule'),
            value: describeSchedule(member),
            onPress: () => setOpenSheet('schedule'),
          },
        ]}
      />
      {openSheet === 'rights' && role !== 'owner' && (
        <RightsSheet memberId={id} initialRights={{ role, canReceive }} onClose={closeSheet} />
      )}
      {openSheet === 'schedule' && <ScheduleSheet member={member} onClose={closeSheet} />}
    </>
  );
}
