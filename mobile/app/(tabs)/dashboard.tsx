import { PAGE_SIZE } from '@tallybay/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { ActivityRow, getEmptyFeedState } from '@/components/screens/dashboard/ActivityRow';
import { AttentionSection } from '@/components/screens/dashboard/AttentionSection';
import { FigureCards } from '@/components/screens/dashboard/FigureCards';
import { Shortcuts } from '@/components/screens/dashboard/Shortcuts';
import {
  Button,
  LoadPlaceholder,
  PagedList,
  Screen,
  SectionTitle,
  StaleBanner,
  TabHeader,
} from '@/components/ui';
import { useMemberAccount } from '@/hooks/useAccount';
import { useDashboard } from '@/hooks/useDashboard';
import { useTeamFormat } from '@/hooks/useTeamFormat';

export default function DashboardRoute(): ReactElement {
  const { team } = useMemberAccount();
  const { formatRecentTime } = useTeamFormat();
  const { figures, attentionItems, feed, refresh } = useDashboard();
  const subtitle = figures.updatedAt
    ? t('dashboard.updated', { time: formatRecentTime(figures.updatedAt) })
    : t('dashboard.notLoaded');

  return (
    <Screen
      header={
        <TabHeader
          leadIn={team.name}
          title={t('tabs.dashboard')}
          subtitle={subtitle}
          actions={[{ icon: 'refresh', label: t('dashboard.refresh'), onPress: refresh }]}
        />
      }
    >
      <PagedList
        source={{ data: feed.data, error: feed.data ? null : feed.error, refresh }}
        renderItem={(event) => <ActivityRow event={event} />}
        empty={getEmptyFeedState()}
        header={
          <>
            <StaleBanner source={figures} />
            {figures.data ? (
              <FigureCards figures={figures.data} />
            ) : (
              <LoadPlaceholder source={figures} rowHeight={120} />
            )}
            <AttentionSection items={attentionItems} />
            <Shortcuts />
            <SectionTitle title={t('activity.latest')} />
          </>
        }
        footer={
          feed.data?.length === PAGE_SIZE && (
            <Button
              variant="tinted"
              label={t('activity.older')}
              onPress={() => router.navigate('/activity')}
            />
          )
        }
      />
    </Screen>
  );
}
