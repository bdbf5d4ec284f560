import type { Day, Member, Shift } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { DetailHeader, Screen, SectionTitle } from '@/components/ui';
import { useMemberAttendance } from '@/hooks/useAttendance';
import { formatDay, formatMemberName } from '@/utils/format';

import { DaysOff } from './DaysOff';
import { MemberSettings } from './MemberSettings';
import { RemoveMemberButton } from './RemoveMemberButton';
import { ShiftCorrectionSheet } from './ShiftCorrectionSheet';
import { AttendanceList } from '../history/AttendanceList';

export function MemberDetail({
  member,
  initialDay,
}: {
  member: Member;
  initialDay?: Day;
}): ReactElement {
  const attendance = useMemberAttendance(member, initialDay);
  const [correction, setCorrection] = useState<{ shift?: Shift } | null>(null);
  const subtitle = member.leftDay
    ? t('team.leftOn', { date: formatDay(member.leftDay) })
    : undefined;
  return (
    <Screen header={<DetailHeader title={formatMemberName(member)} subtitle={subtitle} />}>
      <AttendanceList
        attendance={attendance}
        onPressShift={(shift) => setCorrection({ shift })}
        header={
          <>
            {member.active && <MemberSettings member={member} />}
            {member.active && <DaysOff memberId={member.id} fromMonth={attendance.month} />}
            <SectionTitle
              title={t('member.shifts')}
              action={{ label: t('member.addShift'), onPress: () => setCorrection({}) }}
            />
          </>
        }
        footer={<RemoveMemberButton member={member} />}
      />
      {correction && (
        <ShiftCorrectionSheet
          member={member}
          shift={correction.shift}
          onClose={() => setCorrection(null)}
        />
      )}
    </Screen>
  );
}
