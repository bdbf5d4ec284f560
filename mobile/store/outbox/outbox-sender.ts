import { RefusalError, isFinalRefusal } from '@tallybay/domain';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/config/query-client';
import { callFunction } from '@/services/callable.service';
import { subscribeToRetryTriggers } from '@/services/connectivity.service';
import { combineUnsubscribes, type Unsubscribe } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { settleProductRefusal } from '../catalogue/product-outcomes';
import { productReplica } from '../catalogue/replicas';
import { settleDraftRefusal, settleDraftSuccess } from '../drafts/draft-outcomes';
import { refreshRecentShifts } from '../recent-shifts.store';
import {
  OUTBOX_LANES,
  getLane,
  isSendable,
  listDraftDependencies,
  type OutboxEntry,
  type OutboxLane,
  type Refusal,
} from './outbox-entry';
import {
  getOutboxEntries,
  putEntry,
  removeEntry,
  retryRefusedEntries,
  useOutboxStore,
} from './outbox.store';

/** Receiving waits for a pause in scanning, so that a run of scans becomes one save. */
const SEND_DELAYS_MS: Record<OutboxLane, number> = { shifts: 0, receiving: 2000 };

const inFlightSends = new Map<string, Promise<void>>();

/** Fetches what the screen needs once the entry is gone. A failure here retries the entry. */
async function loadServerState(entry: OutboxEntry, refusal: Refusal | null): Promise<void> {
  if (entry.name === 'syncShiftTap' && !refusal) await refreshRecentShifts();
  if (entry.name === 'discardDraft') await queryClient.invalidateQueries();
  if (entry.name === 'saveProduct' || entry.name === 'assignBarcode') {
    const productId = refusal ? refusal.details.productId : entry.payload.productId;
    if (productId) await productReplica.fetchById(productId);
  }
}

function settleEntry(entry: OutboxEntry, refusal: Refusal | null): void {
  if (entry.name === 'saveDraft' || entry.name === 'discardDraft') {
    if (refusal) settleDraftRefusal(entry, refusal);
    else settleDraftSuccess(entry);
  } else if (!refusal) removeEntry(entry);
  else if (entry.name === 'saveProduct') settleProductRefusal(entry, refusal);
  else void putEntry({ ...entry, refusal });
}

async function deliverEntry(queuedEntry: OutboxEntry): Promise<void> {
  const { scope } = useOutboxStore.getState();
  const entry = { ...queuedEntry, isAttempted: true };
  if (!queuedEntry.isAttempted) await putEntry(entry);

  let refusal: Refusal | null = null;
  try {
    const payload = { ...entry.payload, expectedTeamId: scope?.teamId };
    if (!entry.isDelivered) await callFunction(entry.name, payload, scope?.userId);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    refusal = { code: error.code, details: error.details };
  }
  // After a sign-out the entry stays stored. Sending it again later has the same result.
  const isScopeOpen = (): boolean => useOutboxStore.getState().scope === scope;
  if (!isScopeOpen()) return;
  if (entry.name === 'syncShiftTap' && !refusal) void putEntry({ ...entry, isDelivered: true });
  await loadServerState(entry, refusal);
  if (isScopeOpen()) settleEntry(entry, refusal);
}

/** Rejects if the entry has to be retried. Concurrent calls for one entry share a request. */
function sendEntry(entry: OutboxEntry): Promise<void> {
  const send =
    inFlightSends.get(entry.id) ??
    deliverEntry(entry).finally(() => inFlightSends.delete(entry.id));
  inFlightSends.set(entry.id, send);
  return send;
}

function findSendableEntry(candidates: OutboxEntry[]): OutboxEntry | undefined {
  return candidates.find((entry) => isSendable(entry, getOutboxEntries()));
}

/** Sends a draft and its new products now. Rejects unless all of them have left the outbox. */
export async function flushDraft(noteId: string): Promise<void> {
  const listRemainingEntries = (): OutboxEntry[] =>
    listDraftDependencies(getOutboxEntries(), noteId);
  retryRefusedEntries((entry) => listRemainingEntries().includes(entry));
  let entry = findSendableEntry(listRemainingEntries());
  while (entry) {
    await sendEntry(entry);
    entry = findSendableEntry(listRemainingEntries());
  }
  const refusal = listRemainingEntries().find((remaining) => remaining.refusal)?.refusal;
  if (refusal)
    throw new RefusalError(refusal.code, `Note ${noteId} could not be saved`, refusal.details);
}

function startLane(lane: OutboxLane): Unsubscribe {
  // An entry that fails is skipped for the rest of a pass, so that it blocks only its dependants.
  const failedIds = new Set<string>();
  let isDraining = false;
  let isRerunRequested = false;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  const findNextEntry = (): OutboxEntry | undefined =>
    findSendableEntry(
      getOutboxEntries().filter((entry) => getLane(entry) === lane && !failedIds.has(entry.id)),
    );

  async function drainLane(): Promise<void> {
    if (sendTimer !== undefined) return;
    isRerunRequested = isDraining;
    if (isDraining) return;
    isDraining = true;
    failedIds.clear();
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await sendEntry(entry);
      } catch (error) {
        failedIds.add(entry.id);
        logBackgroundError(error);
      }
    }
    isDraining = false;
    if (isRerunRequested) void drainLane();
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(({ entries }, previous) => {
    const hasNewWork = entries.some(
      (entry) => getLane(entry) === lane && !entry.isAttempted && !previous.entries.includes(entry),
    );
    if (!hasNewWork || !onlineManager.isOnline()) return;
    clearTimeout(sendTimer);
    sendTimer = setTimeout(() => {
      sendTimer = undefined;
      void drainLane();
    }, SEND_DELAYS_MS[lane]);
  });
  void drainLane();
  return combineUnsubscribes(unsubscribeFromOutbox, subscribeToRetryTriggers(drainLane), () =>
    clearTimeout(sendTimer),
  );
}

export function startOutboxSender(): Unsubscribe {
  return combineUnsubscribes(...OUTBOX_LANES.map(startLane));
}
