import { formatPhone } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import {
  DeleteAccountButton,
  LeaveTeamButton,
  SignOutButton,
} from '@/components/screens/profile/AccountButtons';
import { ContactSheet } from '@/components/screens/profile/ContactSheet';
import { IdentityHeader } from '@/components/screens/profile/IdentityHeader';
import { OwnerSection } from '@/components/screens/profile/OwnerSection';
import { DetailGroup, Screen, ScrollBody, Text } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';

export default function ProfileRoute(): ReactElement {
  const { team, member } = useMemberAccount();
  const [isEditing, setIsEditing] = useState(false);
  const openContactSheet = (): void => setIsEditing(true);
  const isOwner = member.role === 'owner';
  return (
    <Screen header={<IdentityHeader member={member} />}>
      <ScrollBody>
        <DetailGroup
          details={[
            {
              icon: 'person-outline',
              label: t('profile.name'),
              value: member.name,
              onPress: openContactSheet,
            },
            {
              icon: 'call-outline',
              label: t('common.phone'),
              value: member.phone ? formatPhone(member.phone) : t('common.notSet'),
              onPress: openContactSheet,
            },
            {
              icon: 'calendar-outline',
              label: t('history.title'),
              onPress: () => router.navigate('/history'),
            },
          ]}
        />
        <DetailGroup
          details={[
            { icon: 'business-outline', label: t('tabs.team'), value: team.name },
            { icon: 'pricetag-outline', label: t('profile.teamCode'), value: team.code },
          ]}
        />
        <Text size="caption" color="muted">
          {t('profile.teamCodeHint')}
        </Text>
        {isOwner && <OwnerSection team={team} />}
        <SignOutButton />
        {isOwner ? (
          <Text size="caption" color="muted">
            {t('profile.ownerCannotLeave')}
          </Text>
        ) : (
          <>
            <LeaveTeamButton teamName={team.name} />
            <DeleteAccountButton />
          </>
        )}
      </ScrollBody>
      {isEditing && <ContactSheet member={member} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
