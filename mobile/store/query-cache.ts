import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { queryClient } from '@/config/query-client';
import { readStoredValue } from '@/services/storage.service';
import type { Unsubscribe } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { getCacheKey, type AccountScope } from './storage-keys';
import { saveCache } from './storage.store';

/** Keeps the value well below Android's limit of about 2 MB. */
const MAX_CACHE_LENGTH = 500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the last data and a list's first page. An error does not survive JSON, so it is dropped. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const firstPage = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: firstPage,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function serializeNewestQueries(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export async function openQueryCache(scope: AccountScope): Promise<Unsubscribe> {
  let isOpen = true;
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: getCacheKey(scope, 'queries'),
      serialize: serializeNewestQueries,
      storage: {
        getItem: readStoredValue<string>,
        // The persister throttles, so a write can be due after sign-out.
        setItem: (key, json) => (isOpen ? saveCache(key, json) : undefined),
        removeItem: (key) => saveCache(key, null),
      },
    }),
  });
  await restoration.catch(logBackgroundError);
  return () => {
    isOpen = false;
    unsubscribe();
    queryClient.clear();
  };
}
