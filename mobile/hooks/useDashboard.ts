import type { Activity } from '@tallybay/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import {
  MAX_ATTENTION_COUNT,
  fetchAttentionCounts,
  fetchDashboardFigures,
  type AttentionKind,
  type DashboardFigures,
} from '@/services/figures.service';

import { combineLoadStates, type Loadable } from './queries/loadable';
import { useLiveFeed } from './queries/useLiveFeed';
import { useTeamQuery } from './queries/useTeamQuery';
import { useMemberAccount } from './useAccount';
import { useToday } from './useClock';
import { useLatestCallback } from './useLatestCallback';

export type { DashboardFigures };

const REFRESH_OPTIONS = { refetchInterval: 30_000 };

export interface AttentionItem {
  kind: AttentionKind;
  countText: string;
}

interface Dashboard {
  figures: Loadable<DashboardFigures>;
  attentionItems: AttentionItem[];
  feed: Loadable<Activity[]>;
  refresh(): Promise<unknown> | void;
}

export function useDashboard(): Dashboard {
  const { team } = useMemberAccount();
  const figures = useTeamQuery(['dashboard'], () => fetchDashboardFigures(team), REFRESH_OPTIONS);
  const attention = useTeamQuery(['attention'], () => fetchAttentionCounts(team), REFRESH_OPTIONS);
  const loadState = combineLoadStates(figures, attention);
  const refresh = useLatestCallback(() => loadState.refresh?.());

  const today = useToday();
  const isPastMidnight = useIsFocused() && figures.data !== undefined && figures.data.day !== today;
  useEffect(() => {
    if (isPastMidnight) void refresh();
  }, [isPastMidnight, refresh]);

  return {
    figures: { ...loadState, data: figures.data },
    attentionItems: (attention.data ?? []).map(({ kind, count }) => ({
      kind,
      countText: count < MAX_ATTENTION_COUNT ? String(count) : `${MAX_ATTENTION_COUNT - 1}+`,
    })),
    feed: useLiveFeed(refresh),
    refresh,
  };
}
