import {
  PAGE_SIZE,
  decodeInstants,
  encodeFieldValue,
  getCollectionPath,
  type CollectionName,
  type CollectionRecords,
  type QuerySpec,
} from '@tallybay/domain';
import {
  Timestamp,
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { getAppRuntime } from '@/config/runtime';
import type { Unsubscribe } from '@/utils/async';

import { keepSubscribed, runFirestoreRequest } from './firestore-connection.service';

/** A document's sort values and id, in a form that survives JSON. */
export type Cursor = (string | number | { seconds: number; nanoseconds: number })[];

export interface Page<Item> {
  items: Item[];
  endCursor: Cursor | null;
  hasMore: boolean;
}

export interface PageOptions {
  cursor?: Cursor | null;
  pageSize?: number;
  timeoutMs?: number;
}

export function getDocumentRef(
  teamId: string,
  name: CollectionName,
  id: string,
): DocumentReference {
  return doc(getAppRuntime().firestore, getCollectionPath(teamId, name), id);
}

function buildQuery(teamId: string, spec: QuerySpec, { cursor, pageSize }: PageOptions): Query {
  const cursorValues = cursor?.map((value) =>
    typeof value === 'object' ? new Timestamp(value.seconds, value.nanoseconds) : value,
  );
  return query(
    collection(getAppRuntime().firestore, getCollectionPath(teamId, spec.collection)),
    ...spec.filters.map(([field, operator, value]) =>
      where(field, operator, encodeFieldValue(value, field)),
    ),
    ...spec.orders.map(([field, direction]) => orderBy(field, direction)),
    orderBy(documentId(), spec.orders.at(-1)?.[1]),
    ...(cursorValues ? [startAfter(...cursorValues)] : []),
    ...(pageSize ? [limit(pageSize)] : []),
  );
}

function getCursor(document: QueryDocumentSnapshot, spec: QuerySpec): Cursor {
  const sortValues = spec.orders.map(([field]) => {
    const value = document.get(field) as string | number | Timestamp;
    return value instanceof Timestamp
      ? { seconds: value.seconds, nanoseconds: value.nanoseconds }
      : value;
  });
  return [...sortValues, document.id];
}

function decodePage<Item>(
  documents: QueryDocumentSnapshot[],
  spec: QuerySpec,
  pageSize?: number,
): Page<Item> {
  const lastDocument = documents.at(-1);
  return {
    items: documents.map((document) => decodeInstants<Item>(document.data())),
    endCursor: lastDocument ? getCursor(lastDocument, spec) : null,
    hasMore: documents.length === pageSize,
  };
}

function decodeRecord<Value>(snapshot: DocumentSnapshot): Value | null {
  return snapshot.exists() ? decodeInstants<Value>(snapshot.data()) : null;
}

export async function fetchRecord<Name extends CollectionName>(
  teamId: string,
  name: Name,
  id: string,
): Promise<CollectionRecords[Name] | null> {
  return decodeRecord(
    await runFirestoreRequest(() => getDocFromServer(getDocumentRef(teamId, name, id))),
  );
}

/** Reads from the server only: offline, `getDocs` would succeed with an empty result. */
export async function fetchPage<Name extends CollectionName>(
  teamId: string,
  spec: QuerySpec<Name>,
  { cursor, pageSize = PAGE_SIZE, timeoutMs }: PageOptions = {},
): Promise<Page<CollectionRecords[Name]>> {
  const snapshot = await runFirestoreRequest(
    () => getDocsFromServer(buildQuery(teamId, spec, { cursor, pageSize })),
    timeoutMs,
  );
  return decodePage(snapshot.docs, spec, pageSize);
}

/** Reads every page. Only for queries whose result does not grow with the team's history. */
export async function fetchAllPages<Name extends CollectionName>(
  teamId: string,
  spec: QuerySpec<Name>,
  options: PageOptions = {},
): Promise<CollectionRecords[Name][]> {
  const { items, endCursor, hasMore } = await fetchPage(teamId, spec, options);
  return hasMore
    ? [...items, ...(await fetchAllPages(teamId, spec, { ...options, cursor: endCursor }))]
    : items;
}

export async function countRecords(
  teamId: string,
  spec: QuerySpec,
  maxCount?: number,
): Promise<number> {
  const snapshot = await runFirestoreRequest(() =>
    getCountFromServer(buildQuery(teamId, spec, { pageSize: maxCount })),
  );
  return snapshot.data().count;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reports server-confirmed states only: an empty cached snapshot does not mean "deleted". */
export function watchRecord<Name extends CollectionName>(
  teamId: string,
  name: Name,
  id: string,
  onRecord: (record: CollectionRecords[Name] | null) => void,
  onDenied?: () => void,
): Unsubscribe {
  const reportSnapshot = (snapshot: DocumentSnapshot): void => {
    if (!snapshot.metadata.fromCache) onRecord(decodeRecord(snapshot));
  };
  return keepSubscribed((onError) =>
    onSnapshot(getDocumentRef(teamId, name, id), LISTEN_OPTIONS, reportSnapshot, () => {
      onError();
      onDenied?.();
    }),
  );
}

interface QueryObserver<Item> {
  /** Receives the records added or changed since the previous call, in the query's order. */
  onChanges(page: Page<Item>): void;
  onDisconnect?(): void;
}

export function watchChanges<Name extends CollectionName>(
  teamId: string,
  spec: QuerySpec<Name>,
  options: PageOptions,
  observer: QueryObserver<CollectionRecords[Name]>,
): Unsubscribe {
  // A cached snapshot can be incomplete, so its changes wait for the server to confirm them.
  const changedIds = new Set<string>();
  let isConnected = false;
  return keepSubscribed((onError) =>
    onSnapshot(
      buildQuery(teamId, spec, options),
      LISTEN_OPTIONS,
      (snapshot) => {
        for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
        if (isConnected && snapshot.metadata.fromCache) observer.onDisconnect?.();
        isConnected = !snapshot.metadata.fromCache;
        if (!isConnected) return;
        const changedDocuments = snapshot.docs.filter(({ id }) => changedIds.has(id));
        changedIds.clear();
        observer.onChanges(decodePage(changedDocuments, spec));
      },
      onError,
    ),
  );
}
