import { MEMBER_STATUSES } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/screens/team/MemberRow';
import { Button, FilterChips, PagedList, Screen, SearchField, TabHeader } from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useTeamList } from '@/hooks/useTeamList';

const STATUS_FILTERS = ['all', ...MEMBER_STATUSES, 'former'] as const;

export default function TeamRoute(): ReactElement {
  const { team } = useMemberAccount();
  const { members, searchText, setSearchText, status, setStatus } = useTeamList();
  return (
    <Screen header={<TabHeader leadIn={team.name} title={t('tabs.team')} />}>
      <PagedList
        source={members}
        renderItem={(member) => <MemberRow member={member} />}
        empty={{ icon: 'people-outline', title: t('team.emptyTitle'), text: t('team.emptyText') }}
        header={
          <>
            <Button
              icon="person-add"
              label={t('team.invite')}
              onPress={() => router.navigate('/invites')}
            />
            <SearchField label={t('team.search')} value={searchText} onChangeText={setSearchText} />
            <FilterChips
              options={STATUS_FILTERS}
              getOptionLabel={(option) => t(`team.statuses.${option}`)}
              selected={status}
              onPress={setStatus}
            />
          </>
        }
      />
    </Screen>
  );
}
