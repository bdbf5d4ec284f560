import { create } from 'zustand';

import { readStoredValues, removeStoredValues, writeStoredValue } from '@/services/storage.service';
import { createSerialQueue } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { CACHE_KEY_PREFIX } from './storage-keys';

interface StorageState {
  /** Storage filled up, so caches are kept in memory only until the next start. */
  isCacheDisabled: boolean;
  /** Some of the user's work exists in memory only. */
  hasUnsavedData: boolean;
}

export const useStorageStore = create<StorageState>(() => ({
  isCacheDisabled: false,
  hasUnsavedData: false,
}));

const enqueueOperation = createSerialQueue();
const unsavedValues = new Map<string, unknown>();

async function evictCaches(): Promise<void> {
  useStorageStore.setState({ isCacheDisabled: true });
  await removeStoredValues(CACHE_KEY_PREFIX).catch(logBackgroundError);
}

async function writeUnsavedValues(): Promise<boolean> {
  const results = await Promise.allSettled(
    [...unsavedValues].map(async ([key, value]) => {
      await writeStoredValue(key, value);
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

/** Never rejects. Values that cannot be written stay queued, and `hasUnsavedData` reports it. */
export function flushUnsavedData(): Promise<void> {
  return enqueueOperation(async () => {
    let isSaved = await writeUnsavedValues();
    if (!isSaved) {
      await evictCaches();
      isSaved = await writeUnsavedValues();
    }
    useStorageStore.setState({ hasUnsavedData: !isSaved });
  });
}

/** Stores the user's work, evicting the caches if it does not fit. `null` removes the key. */
export function saveData(key: string, value: unknown): Promise<void> {
  unsavedValues.set(key, value);
  return flushUnsavedData();
}

/** Reads after all earlier writes, and includes values that are still waiting for space. */
export function loadData<Value extends { id: string }>(keyPrefix: string): Promise<Value[]> {
  return enqueueOperation(async () => {
    const storedValues = await readStoredValues<Value>(keyPrefix);
    const waitingValues = [...unsavedValues].filter(
      ([key, value]) => key.startsWith(keyPrefix) && value !== null,
    );
    return [
      ...storedValues.filter(({ id }) => !unsavedValues.has(keyPrefix + id)),
      ...waitingValues.map(([, value]) => value as Value),
    ];
  });
}

export function saveCache(key: string, value: unknown): Promise<void> {
  return enqueueOperation(async () => {
    if (!useStorageStore.getState().isCacheDisabled)
      await writeStoredValue(key, value).catch(evictCaches);
  });
}

export function clearCaches(): Promise<void> {
  return removeKeys(CACHE_KEY_PREFIX);
}

export function removeKeys(keyPrefix: string): Promise<void> {
  return enqueueOperation(() => removeStoredValues(keyPrefix).catch(logBackgroundError));
}
