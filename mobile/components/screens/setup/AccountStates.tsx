import type { Team } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, ListRow, Skeleton } from '@/components/ui';
import { useDeparture } from '@/hooks/useAccountActions';

import { DeleteAccountButton, SignOutButton } from '../profile/AccountButtons';
import { BrandPanel } from '../sign-in/BrandPanel';

export function Connecting(): ReactElement {
  return (
    <BrandPanel title={t('setup.connectingTitle')} text={t('setup.connectingText')}>
      <Skeleton rowCount={2} />
      <SignOutButton />
    </BrandPanel>
  );
}

export function TeamChoice(): ReactElement {
  return (
    <BrandPanel title={t('setup.title')}>
      <ListRow
        icon="business"
        title={t('setup.createTeam')}
        detail={t('setup.createTeamText')}
        onPress={() => router.navigate('/create-team')}
      />
      <ListRow
        icon="key"
        tone="success"
        title={t('setup.joinTeam')}
        detail={t('setup.joinTeamText')}
        onPress={() => router.navigate('/join-team')}
      />
      <SignOutButton />
      <DeleteAccountButton />
    </BrandPanel>
  );
}

export function TeamDeletion({ team, isOwner }: { team: Team; isOwner: boolean }): ReactElement {
  const deletion = useDeparture('deleteTeam');
  return (
    <BrandPanel
      title={t('setup.deletingTitle', { name: team.name })}
      text={t('setup.deletingText')}
    >
      {isOwner && (
        <Button
          tone="danger"
          label={t('setup.finishDeleting')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ teamId: team.id })}
        />
      )}
      <SignOutButton />
    </BrandPanel>
  );
}
