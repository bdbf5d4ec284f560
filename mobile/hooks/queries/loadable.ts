import type { Instant } from '@tallybay/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { NetworkError } from '@/utils/errors';

import { useIsOnline } from '../useIsOnline';

export interface Loadable<Data> {
  /** `undefined` until the first successful load. A later failure keeps the last data. */
  data: Data | undefined;
  error?: unknown;
  updatedAt?: Instant | null;
  refresh?: () => Promise<unknown> | void;
}

export interface ListSource<Item> extends Loadable<Item[]> {
  /** Present while there are more pages. */
  loadMore?: () => void;
}

const OFFLINE_ERROR = new NetworkError('The device is offline');

/** Being offline marks data as stale at once, before any request has failed. */
export function useLoadError(error: unknown): unknown {
  return useIsOnline() ? error : OFFLINE_ERROR;
}

type QueryState = Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> };

export function useLoadable<Data>(query: QueryState, data: Data | undefined): Loadable<Data> {
  return {
    data,
    error: useLoadError(query.error),
    updatedAt: query.dataUpdatedAt,
    refresh: () => query.refetch(),
  };
}

/** The load state of a screen that shows several sources: the first error and the oldest time. */
export function combineLoadStates(...sources: Loadable<unknown>[]): Omit<Loadable<never>, 'data'> {
  const updateTimes = sources.flatMap(({ updatedAt }) => updatedAt || []);
  return {
    error: sources.find(({ error }) => error)?.error,
    updatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : null,
    refresh: () => Promise.all(sources.map((source) => source.refresh?.())),
  };
}
