import {
  queries,
  type CollectionRecords,
  type Instant,
  type QuerySpec,
  type ReplicatedCollectionName,
} from '@tallybay/domain';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { subscribeToRetryTriggers } from '@/services/connectivity.service';
import {
  countRecords,
  fetchAllPages,
  fetchPage,
  fetchRecord,
  watchChanges,
  type Cursor,
} from '@/services/firestore.service';
import type { Unsubscribe } from '@/utils/async';
import { NetworkError, logBackgroundError } from '@/utils/errors';

import { getCacheKey, type AccountScope } from '../storage-keys';
import { createReplicaLog } from './replica-log';

/** A page of a replica is much larger than a page of a list. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface ReplicaOptions<
  Name extends ReplicatedCollectionName,
  Field extends keyof CollectionRecords[Name],
> {
  collection: Name;
  /** The stored row format. Changing it needs a new cache key version. */
  fields: readonly Field[];
  pageSize: number;
  /** Limits the replica to some records. Changes are still fetched unfiltered, to see removals. */
  subset?: {
    query: QuerySpec<Name>;
    includes(record: Pick<CollectionRecords[Name], Field>): boolean;
  };
  /** Builds a secondary index. */
  getLookupKey?(record: Pick<CollectionRecords[Name], Field>): string | null;
}

export interface ReplicaState<Item> {
  records: ReadonlyMap<string, Item>;
  /** When the copy was last known to be current, or `null` if it never was. */
  updatedAt: Instant | null;
  /** The expected record count, during a download of several pages. */
  downloadTotal: number | null;
  error: unknown;
}

interface ReplicaSession<Source> {
  restoration: Promise<void>;
  teamId: string;
  putRecords(records: Source[]): void;
  synchronizeRecords(): Promise<void>;
}

export interface Replica<Item> {
  useStore: UseBoundStore<StoreApi<ReplicaState<Item>>>;
  startSync(scope: AccountScope): Unsubscribe;
  findByLookupKey(key: string): Item | undefined;
  /** Resolves once the stored copy is in memory. */
  waitUntilRestored(): Promise<void>;
  /** Fetches one record ahead of the change listener. */
  fetchById(id: string): Promise<void>;
  retrySync(): void;
}

/** A local copy of a collection, downloaded once and then kept current by commit time. */
export function createReplica<
  Name extends ReplicatedCollectionName,
  Field extends keyof CollectionRecords[Name],
>(
  options: ReplicaOptions<Name, Field | 'id'>,
): Replica<Pick<CollectionRecords[Name], Field | 'id'>> & {
  fetchByQuery(spec: QuerySpec<Name>): Promise<void>;
} {
  type Item = Pick<CollectionRecords[Name], Field | 'id'>;
  const { collection, fields, pageSize, subset, getLookupKey } = options;
  const changesQuery = queries.selectChanges(collection);
  const initialState: ReplicaState<Item> = {
    records: new Map(),
    updatedAt: null,
    downloadTotal: null,
    error: null,
  };
  const useStore = create<ReplicaState<Item>>(() => initialState);
  const idsByLookupKey = new Map<string, string>();
  let activeSession: ReplicaSession<CollectionRecords[Name]> | null = null;

  function mergeRecords(items: Item[]): ReadonlyMap<string, Item> {
    const records = new Map(useStore.getState().records);
    for (const item of items) {
      if (subset?.includes(item) === false) records.delete(item.id);
      else records.set(item.id, item);
      const lookupKey = getLookupKey?.(item);
      if (lookupKey) idsByLookupKey.set(lookupKey, item.id);
    }
    useStore.setState({ records });
    return records;
  }

  function startSync(scope: AccountScope): Unsubscribe {
    const { teamId } = scope;
    const log = createReplicaLog<Item>(getCacheKey(scope, `${collection}/`), fields, pageSize);
    const pageOptions = { pageSize, timeoutMs: DOWNLOAD_TIMEOUT_MS };
    let cursor: Cursor | null = null;
    let isDownloading = false;
    let isStopped = false;
    let stopListening: Unsubscribe | undefined;

    function setState(state: Partial<ReplicaState<Item>>): void {
      if (!isStopped) useStore.setState(state);
    }

    function applyChanges(items: Item[], endCursor: Cursor | null = null): void {
      if (isStopped || (items.length === 0 && !endCursor)) return;
      cursor = endCursor ?? cursor;
      log.append(items, cursor, mergeRecords(items));
    }

    async function restoreLog(): Promise<void> {
      const stored = await log.load();
      if (isStopped) return;
      cursor = stored.cursor;
      // Without a cursor a subset is downloaded again, and stored records may have left it.
      if (cursor || !subset) mergeRecords(stored.items);
      setState({ updatedAt: stored.savedAt });
    }

    async function downloadChanges(): Promise<void> {
      if (subset && !cursor) {
        // The cursor is read first, so that a change during the download is fetched afterwards.
        const { endCursor } = await fetchPage(teamId, queries.selectLatestChanges(collection), {
          pageSize: 1,
        });
        applyChanges(await fetchAllPages(teamId, subset.query, pageOptions), endCursor);
      }
      while (!isStopped) {
        const page = await fetchPage(teamId, changesQuery, { ...pageOptions, cursor });
        applyChanges(page.items, page.endCursor);
        if (!page.hasMore) return;
        if (useStore.getState().downloadTotal === null)
          setState({ downloadTotal: await countRecords(teamId, changesQuery) });
      }
    }

    async function synchronizeRecords(): Promise<void> {
      if (isDownloading || stopListening) return;
      isDownloading = true;
      try {
        await restoration;
        await downloadChanges();
        if (isStopped) return;
        stopListening = watchChanges(
          teamId,
          changesQuery,
          { cursor },
          {
            onChanges({ items, endCursor }) {
              applyChanges(items, endCursor);
              setState({ updatedAt: Date.now(), downloadTotal: null, error: null });
            },
            onDisconnect: () =>
              setState({
                updatedAt: Date.now(),
                error: new NetworkError(`The ${collection} listener is offline`),
              }),
          },
        );
      } catch (error) {
        setState({ error });
      } finally {
        isDownloading = false;
      }
    }

    const restoration = restoreLog().catch(logBackgroundError);
    activeSession = { restoration, teamId, putRecords: applyChanges, synchronizeRecords };
    const stopRetrying = subscribeToRetryTriggers(synchronizeRecords);
    void synchronizeRecords();
    return () => {
      isStopped = true;
      activeSession = null;
      stopRetrying();
      stopListening?.();
      idsByLookupKey.clear();
      useStore.setState(initialState);
    };
  }

  async function fetchAndPutRecords(
    fetchRecords: (teamId: string) => Promise<(CollectionRecords[Name] | null)[]>,
  ): Promise<void> {
    const session = activeSession;
    if (!session) return;
    await session.restoration;
    session.putRecords((await fetchRecords(session.teamId)).filter((record) => record !== null));
  }

  return {
    useStore,
    startSync,
    findByLookupKey(key) {
      // Index entries are not removed when a key changes, so the match is verified here.
      const record = useStore.getState().records.get(idsByLookupKey.get(key) ?? '');
      return record && getLookupKey?.(record) === key ? record : undefined;
    },
    waitUntilRestored: async () => activeSession?.restoration,
    fetchById: (id) =>
      fetchAndPutRecords(async (teamId) => [await fetchRecord(teamId, collection, id)]),
    fetchByQuery: (spec) => fetchAndPutRecords((teamId) => fetchAllPages(teamId, spec)),
    retrySync: () => void activeSession?.synchronizeRecords(),
  };
}
