import AsyncStorage from '@react-native-async-storage/async-storage';

import { createReplicaLog } from '../catalogue/replica-log';
import { flushUnsavedData } from '../storage.store';

const CHUNK_SIZE = 2;
const ITEMS = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, stock: 0 }));
const openLog = () => createReplicaLog('cache/products/', ['id', 'stock'], CHUNK_SIZE);

async function appendBatches(...batches) {
  const log = openLog();
  const itemsById = new Map();
  for (const [index, batch] of batches.entries()) {
    for (const item of batch) itemsById.set(item.id, item);
    log.append(batch, [index], itemsById);
  }
  await flushUnsavedData();
}

beforeEach(() => AsyncStorage.clear());

test('items and the latest cursor load back from their chunks', async () => {
  await appendBatches(ITEMS.slice(0, 3), ITEMS.slice(3));
  expect(await openLog().load()).toMatchObject({ items: ITEMS, cursor: [1] });
});

test('repeated changes are compacted', async () => {
  await appendBatches(ITEMS, ...Array.from({ length: 50 }, (_, stock) => [{ id: 'a', stock }]));
  const { items } = await openLog().load();
  expect(items.length).toBeLessThanOrEqual(ITEMS.length + CHUNK_SIZE);
  expect(items.findLast(({ id }) => id === 'a').stock).toBe(49);
});

test('a batch whose last chunk was not written leaves the previous cursor', async () => {
  await appendBatches(ITEMS.slice(0, 2), ITEMS.slice(2));
  await AsyncStorage.removeItem('cache/products/2');
  expect((await openLog().load()).cursor).toEqual([0]);
});

test('a log with a gap is discarded', async () => {
  await appendBatches(ITEMS);
  await AsyncStorage.removeItem('cache/products/1');
  expect(await openLog().load()).toEqual({ items: [], cursor: null, savedAt: null });
});
