import { PAGE_SIZE, queries, type Activity } from '@tallybay/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { fetchPage, watchChanges } from '@/services/firestore.service';

import { useMemberAccount } from '../useAccount';
import { useLatestCallback } from '../useLatestCallback';
import type { Loadable } from './loadable';
import { FORMER_MEMBER_NAME } from './useMemberName';
import { useTeamQuery } from './useTeamQuery';

/** Events within this time of the first one cause one call of `onNewEvents`. */
const BURST_WINDOW_MS = 750;

function mergeEvents(knownEvents: Activity[], newEvents: Activity[]): Activity[] {
  const eventsById = new Map([...newEvents, ...knownEvents].map((event) => [event.id, event]));
  return [...eventsById.values()]
    .sort((left, right) => right.recordedAt - left.recordedAt)
    .slice(0, PAGE_SIZE);
}

/** The latest events, kept live while the screen is in view. */
export function useLiveFeed(onNewEvents: () => void): Loadable<Activity[]> {
  const teamId = useMemberAccount().team.id;
  const queryClient = useQueryClient();
  const notifyOfEvents = useLatestCallback(onNewEvents);

  useFocusEffect(
    useCallback(() => {
      let isInitialSnapshot = true;
      let burstTimer: ReturnType<typeof setTimeout> | undefined;
      const endBurst = (): void => {
        burstTimer = undefined;
        notifyOfEvents();
      };
      const unsubscribe = watchChanges(
        teamId,
        queries.selectActivity(),
        { pageSize: PAGE_SIZE },
        {
          onChanges({ items }) {
            queryClient.setQueryData<Activity[]>([teamId, 'feed'], (events = []) =>
              mergeEvents(events, items),
            );
            for (const { memberId } of items.filter(({ kind }) => kind === 'member_left')) {
              queryClient.setQueryData([teamId, 'memberName', memberId], FORMER_MEMBER_NAME);
            }
            if (!isInitialSnapshot && items.length > 0)
              burstTimer ??= setTimeout(endBurst, BURST_WINDOW_MS);
            isInitialSnapshot = false;
          },
        },
      );
      return () => {
        clearTimeout(burstTimer);
        unsubscribe();
      };
    }, [teamId, queryClient, notifyOfEvents]),
  );

  // The listener keeps the data fresh. The query adds the cache and reports a failed first load.
  return useTeamQuery(
    ['feed'],
    async () => (await fetchPage(teamId, queries.selectActivity())).items,
    { staleTime: Infinity },
  );
}
