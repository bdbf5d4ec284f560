import { daySchema } from '@tallybay/domain';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { MemberDetail } from '@/components/screens/member/MemberDetail';
import { PlaceholderScreen } from '@/components/ui';
import { useRecord } from '@/hooks/queries/useTeamQuery';

export default function MemberRoute(): ReactElement {
  const { id, day } = useLocalSearchParams<{ id: string; day?: string }>();
  const member = useRecord('members', id);
  return member.data ? (
    <MemberDetail key={id} member={member.data} initialDay={daySchema.safeParse(day).data} />
  ) : (
    <PlaceholderScreen title={t('team.roles.employee')} source={member} />
  );
}
