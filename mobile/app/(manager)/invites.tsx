import { t } from 'i18next';
import type { ReactElement } from 'react';

import { InviteCard } from '@/components/screens/team/InviteCard';
import { RightsFields } from '@/components/screens/team/RightsFields';
import { Button, DetailHeader, PagedList, Screen, SectionTitle } from '@/components/ui';
import { useInvites } from '@/hooks/useInvites';

export default function InvitesRoute(): ReactElement {
  const { invites, rights, setRights, isCreating, createInvite, copyCode, shareCode } =
    useInvites();
  return (
    <Screen header={<DetailHeader title={t('invites.title')} />}>
      <PagedList
        source={invites}
        renderItem={(invite) => (
          <InviteCard key={invite.code} invite={invite} onCopy={copyCode} onShare={shareCode} />
        )}
        empty={{
          icon: 'key-outline',
          title: t('invites.emptyTitle'),
          text: t('invites.emptyText'),
        }}
        header={
          <>
            <RightsFields rights={rights} onChange={setRights} />
            <Button label={t('invites.create')} isLoading={isCreating} onPress={createInvite} />
            <SectionTitle title={t('invites.unused')} />
          </>
        }
      />
    </Screen>
  );
}
