import { queries } from '@tallybay/domain';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ActivityRow, getEmptyFeedState } from '@/components/screens/dashboard/ActivityRow';
import { DetailHeader, PagedList, Screen } from '@/components/ui';
import { usePagedRecords } from '@/hooks/queries/useTeamQuery';

export default function ActivityRoute(): ReactElement {
  const events = usePagedRecords(queries.selectActivity());
  return (
    <Screen header={<DetailHeader title={t('activity.title')} />}>
      <PagedList
        source={events}
        renderItem={(event) => <ActivityRow event={event} />}
        empty={getEmptyFeedState()}
      />
    </Screen>
  );
}
