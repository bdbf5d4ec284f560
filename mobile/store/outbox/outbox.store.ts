import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Unsubscribe } from '@/utils/async';

import { getDataKey, type AccountScope } from '../storage-keys';
import { loadData, saveData } from '../storage.store';
import type { OutboxCall, OutboxEntry } from './outbox-entry';

interface OutboxState {
  scope: AccountScope | null;
  /** In sending order. */
  entries: OutboxEntry[];
}

export const useOutboxStore = create<OutboxState>(() => ({ scope: null, entries: [] }));

function setEntries(entries: OutboxEntry[]): void {
  useOutboxStore.setState({
    entries: entries.sort((left, right) => left.sequence - right.sequence),
  });
}

export function getOutboxEntries(): OutboxEntry[] {
  return useOutboxStore.getState().entries;
}

export async function openOutbox(scope: AccountScope): Promise<Unsubscribe> {
  setEntries(await loadData<OutboxEntry>(getDataKey(scope, 'outbox/')));
  useOutboxStore.setState({ scope });
  return () => useOutboxStore.setState({ scope: null, entries: [] });
}

/** Updates the state synchronously, and resolves once the change is stored. */
function writeEntry(id: string, entry: OutboxEntry | null): Promise<void> {
  const { scope, entries } = useOutboxStore.getState();
  if (!scope) throw new Error('The outbox is not open');
  setEntries(entries.filter((other) => other.id !== id).concat(entry ?? []));
  return saveData(getDataKey(scope, `outbox/${id}`), entry);
}

export function putEntry(entry: OutboxEntry): Promise<void> {
  return writeEntry(entry.id, entry);
}

export function removeEntry({ id }: Pick<OutboxEntry, 'id'>): void {
  void writeEntry(id, null);
}

export function enqueueCall(call: OutboxCall): void {
  const sequence = (getOutboxEntries().at(-1)?.sequence ?? 0) + 1;
  void putEntry({
    ...call,
    id: randomUUID(),
    sequence,
    createdAt: Date.now(),
    isAttempted: false,
    refusal: null,
  });
}

export function retryRefusedEntries(shouldRetry: (entry: OutboxEntry) => boolean): void {
  for (const entry of getOutboxEntries()) {
    if (entry.refusal && shouldRetry(entry)) void putEntry({ ...entry, refusal: null });
  }
}
