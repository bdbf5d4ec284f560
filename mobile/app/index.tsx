import { isManager } from '@tallybay/domain';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Connecting, TeamChoice, TeamDeletion } from '@/components/screens/setup/AccountStates';
import { useAccount } from '@/hooks/useAccount';

export default function IndexRoute(): ReactElement {
  const account = useAccount();
  switch (account.status) {
    case 'restoring':
    case 'loading':
      return <Connecting />;
    case 'signedOut':
      return <Redirect href="/sign-in" />;
    case 'noTeam':
      return <TeamChoice />;
    case 'member':
      if (account.team.isDeleting)
        return <TeamDeletion team={account.team} isOwner={account.member.role === 'owner'} />;
      return <Redirect href={isManager(account.member) ? '/dashboard' : '/shift'} />;
  }
}
