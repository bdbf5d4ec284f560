import { queries } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Avatar, DetailHeader, ListRow, PagedList, Screen } from '@/components/ui';
import { usePagedRecords } from '@/hooks/queries/useTeamQuery';
import { useTeamFormat } from '@/hooks/useTeamFormat';

export default function OnShiftRoute(): ReactElement {
  const { formatRecentTime } = useTeamFormat();
  const members = usePagedRecords(queries.selectMembersOnShift(), {
    summarize: ({ id, name, openShiftStartAt }) => ({ id, name, openShiftStartAt }),
  });
  return (
    <Screen header={<DetailHeader title={t('dashboard.onShift')} />}>
      <PagedList
        source={members}
        empty={{
          icon: 'people-outline',
          title: t('dashboard.noOneOnShift'),
          text: t('figures.noOneOnShiftText'),
        }}
        renderItem={({ id, name, openShiftStartAt }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            detail={
              openShiftStartAt
                ? t('shift.since', { time: formatRecentTime(openShiftStartAt) })
                : undefined
            }
            onPress={() => router.navigate(`/members/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
