import type { CollectionName, CollectionRecords, QuerySpec } from '@tallybay/domain';
import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import {
  fetchAllPages,
  fetchPage,
  fetchRecord,
  type Cursor,
  type Page,
} from '@/services/firestore.service';

import { useMemberAccount } from '../useAccount';
import { useLoadable, type ListSource, type Loadable } from './loadable';

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

/** Fetches only while its screen is in view, and again whenever the screen returns to view. */
export function useTeamQuery<Data>(
  key: QueryKey,
  fetchData: (teamId: string) => Promise<Data>,
  options?: QueryOptions,
): Loadable<Data> {
  const teamId = useMemberAccount().team.id;
  const query = useQuery({
    queryKey: [teamId, ...key],
    queryFn: () => fetchData(teamId),
    subscribed: useIsFocused(),
    ...options,
  });
  return useLoadable(query, query.data);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  options?: QueryOptions,
): Loadable<CollectionRecords[Name] | null> {
  return useTeamQuery([collection, id], (teamId) => fetchRecord(teamId, collection, id), options);
}

export function useAllRecords<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): Loadable<CollectionRecords[Name][]> {
  return useTeamQuery([spec.collection, spec], (teamId) => fetchAllPages(teamId, spec));
}

export function usePagedQuery<Item>(
  key: QueryKey,
  fetchItems: (teamId: string, cursor: Cursor | null) => Promise<Page<Item>>,
): ListSource<Item> {
  const teamId = useMemberAccount().team.id;
  const query = useInfiniteQuery({
    queryKey: [teamId, 'pages', ...key],
    queryFn: ({ pageParam }) => fetchItems(teamId, pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => (page.hasMore ? page.endCursor : null),
    subscribed: useIsFocused(),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const loadMore = (): void => {
    if (!query.isFetchingNextPage) void query.fetchNextPage();
  };
  return { ...useLoadable(query, items), loadMore: query.hasNextPage ? loadMore : undefined };
}

/** `summarize` drops the fields that a row does not show, which keeps the cache small. */
export function usePagedRecords<Name extends CollectionName, Item = CollectionRecords[Name]>(
  spec: QuerySpec<Name>,
  {
    key = [spec],
    summarize,
  }: { key?: QueryKey; summarize?: (record: CollectionRecords[Name]) => Item } = {},
): ListSource<Item> {
  return usePagedQuery(key, async (teamId, cursor) => {
    const page = await fetchPage(teamId, spec, { cursor });
    return { ...page, items: summarize ? page.items.map(summarize) : (page.items as Item[]) };
  });
}
