import {
  REPLICATED_COLLECTIONS,
  RefusalError,
  decodeInstants,
  encodeFieldValue,
  encodeInstants,
  getCollectionPath,
  type CollectionName,
  type CollectionRecords,
  type QuerySpec,
  type RootCollectionName,
  type TeamCollectionName,
} from '@tallybay/domain';
import {
  FieldValue,
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { hasErrorCode } from './errors';

/** Every post in a team writes the same figures, so simultaneous posts abort and retry. */
const MAX_TRANSACTION_ATTEMPTS = 25;

export interface TeamScope {
  db: Firestore;
  teamId: string;
}

function encodeFields(collection: CollectionName, fields: object): Record<string, unknown> {
  const data = encodeInstants(fields);
  if (REPLICATED_COLLECTIONS.some((name) => name === collection))
    data.updatedAt = FieldValue.serverTimestamp();
  return data;
}

function getCollection<Name extends CollectionName>(
  db: Firestore,
  path: string,
  name: Name,
): CollectionReference<CollectionRecords[Name]> {
  return db.collection(path).withConverter<CollectionRecords[Name]>({
    toFirestore: (record: object) => encodeFields(name, record),
    fromFirestore: (snapshot) => decodeInstants(snapshot.data()),
  });
}

export function getRootRef<Name extends RootCollectionName>(
  db: Firestore,
  collection: Name,
  id: string,
): DocumentReference<CollectionRecords[Name]> {
  return getCollection(db, collection, collection).doc(id);
}

export function getRef<Name extends TeamCollectionName>(
  { db, teamId }: TeamScope,
  collection: Name,
  id: string,
): DocumentReference<CollectionRecords[Name]> {
  return getCollection(db, getCollectionPath(teamId, collection), collection).doc(id);
}

export function getRefs<Name extends TeamCollectionName>(
  { db, teamId }: TeamScope,
  collection: Name,
  ids: readonly string[],
): DocumentReference<CollectionRecords[Name]>[] {
  const collectionRef = getCollection(db, getCollectionPath(teamId, collection), collection);
  return ids.map((id) => collectionRef.doc(id));
}

/** Sends only the top-level fields in which `next` differs from `current`. */
export function updateRecord<Name extends TeamCollectionName>(
  transaction: Transaction,
  { db, teamId }: TeamScope,
  collection: Name,
  { current, next }: Record<'current' | 'next', CollectionRecords[Name] & { id: string }>,
): void {
  const changedFields = Object.entries(next).filter(
    ([field, value]) => current[field as keyof typeof current] !== value,
  );
  transaction.update(
    db.doc(`${getCollectionPath(teamId, collection)}/${next.id}`),
    encodeFields(collection, Object.fromEntries(changedFields)),
  );
}

export function buildQuery<Name extends CollectionName>(
  { db, teamId }: TeamScope,
  { collection, filters, orders }: QuerySpec<Name>,
): Query<CollectionRecords[Name]> {
  let query: Query<CollectionRecords[Name]> = getCollection(
    db,
    getCollectionPath(teamId, collection),
    collection,
  );
  for (const [field, operator, value] of filters) {
    query = query.where(field, operator, encodeFieldValue(value, field));
  }
  for (const [field, direction] of orders) query = query.orderBy(field, direction);
  return query;
}

/** Always runs outside a transaction: a transactional query also locks out unrelated writers. */
export async function queryRecords<Name extends CollectionName>(
  scope: TeamScope,
  spec: QuerySpec<Name>,
  maxCount?: number,
): Promise<CollectionRecords[Name][]> {
  const query = buildQuery(scope, spec);
  const snapshot = await (maxCount === undefined ? query : query.limit(maxCount)).get();
  return snapshot.docs.map((document) => document.data());
}

type RecordOf<Ref> = Ref extends DocumentReference<infer Value> ? Value | undefined : undefined;

/** Reads in one round trip. A missing document or a null reference yields `undefined`. */
export async function readRecords<const Refs extends readonly (DocumentReference | null)[]>(
  reader: Firestore | Transaction,
  refs: Refs,
): Promise<{ -readonly [Index in keyof Refs]: RecordOf<Refs[Index]> }> {
  // Locking in a consistent order reduces deadlocks between transactions.
  const sortedRefs = refs
    .filter((ref) => ref !== null)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  const snapshots = sortedRefs.length > 0 ? await reader.getAll(...sortedRefs) : [];
  const snapshotsByRef = new Map(sortedRefs.map((ref, index) => [ref, snapshots[index]]));
  return refs.map((ref) => (ref ? snapshotsByRef.get(ref)?.data() : undefined)) as {
    -readonly [Index in keyof Refs]: RecordOf<Refs[Index]>;
  };
}

export async function readRecord<Value extends object>(
  reader: Firestore | Transaction,
  ref: DocumentReference<Value>,
): Promise<Value | undefined> {
  const [snapshot] = await reader.getAll(ref);
  return snapshot?.data() as Value | undefined;
}

export function requireRecord<Value>(record: Value | undefined, description: string): Value {
  if (record === undefined) throw new RefusalError('not_found', `${description} does not exist`);
  return record;
}

export async function readRequiredRecord<Value extends object>(
  reader: Firestore | Transaction,
  ref: DocumentReference<Value>,
): Promise<Value> {
  return requireRecord(await readRecord(reader, ref), `${ref.parent.id}/${ref.id}`);
}

export async function runTransaction<Result>(
  db: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ABORTED)) throw error;
    throw new RefusalError('server_busy', `Transaction aborted ${MAX_TRANSACTION_ATTEMPTS} times`);
  }
}
