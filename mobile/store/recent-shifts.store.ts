import { DAY_MS, queries, type Shift } from '@tallybay/domain';
import { create } from 'zustand';

import { subscribeToRetryTriggers } from '@/services/connectivity.service';
import { fetchAllPages } from '@/services/firestore.service';
import { readStoredValue } from '@/services/storage.service';
import { combineUnsubscribes, createSerialQueue, type Unsubscribe } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { useAccountStore } from './account.store';
import { filterEntries } from './outbox/outbox-entry';
import { getOutboxEntries } from './outbox/outbox.store';
import { getDataKey, type AccountScope } from './storage-keys';
import { saveData } from './storage.store';

/** Covers today and the whole day on which an overnight shift started. */
const RECENT_PERIOD_MS = 2 * DAY_MS;

interface RecentShiftsState {
  shifts: Shift[];
  /** The member's `shiftsVersion` that `shifts` reflects. */
  version: number;
  /** How far the device clock ran ahead of the server's when this phone last started a shift. */
  clockLead: { shiftId: string; leadMs: number } | null;
}

const INITIAL_STATE: RecentShiftsState = { shifts: [], version: 0, clockLead: null };

/** The signed-in member's latest shifts, as the server has them. */
export const useRecentShiftsStore = create<RecentShiftsState>(() => INITIAL_STATE);

const enqueueRefresh = createSerialQueue();

function measureClockLead(shifts: Shift[]): RecentShiftsState['clockLead'] {
  const shift = shifts.find(({ status, source }) => status === 'open' && source === 'tap');
  const startEntry = filterEntries(getOutboxEntries(), 'syncShiftTap').find(
    ({ payload }) => payload.clientId === shift?.clientId,
  );
  return shift && startEntry
    ? { shiftId: shift.id, leadMs: Date.parse(startEntry.payload.at) - shift.startAt }
    : null;
}

/** Runs before a tap leaves the outbox, so that the screen never shows the state without it. */
export function refreshRecentShifts(): Promise<void> {
  return enqueueRefresh(async () => {
    const { account } = useAccountStore.getState();
    if (account.status !== 'member') return;
    const { id: memberId, teamId, openShiftStartAt, shiftsVersion } = account.member;
    const from = Math.min(Date.now(), openShiftStartAt ?? Infinity) - RECENT_PERIOD_MS;
    const shifts = await fetchAllPages(teamId, queries.selectShiftsSince(memberId, from));

    const latestAccount = useAccountStore.getState().account;
    if (latestAccount.status !== 'member' || latestAccount.member.id !== memberId) return;
    const clockLead = measureClockLead(shifts) ?? useRecentShiftsStore.getState().clockLead;
    useRecentShiftsStore.setState({ shifts, version: shiftsVersion, clockLead });
  });
}

export async function openRecentShifts(scope: AccountScope): Promise<Unsubscribe> {
  // Stored as data, not as a cache, because the shift button needs it even when storage is full.
  const key = getDataKey(scope, 'recentShifts');
  useRecentShiftsStore.setState((await readStoredValue<RecentShiftsState>(key)) ?? INITIAL_STATE);

  let requestedVersion: number | null = null;
  const refreshIfOutdated = (): void => {
    const { account } = useAccountStore.getState();
    if (account.status !== 'member') return;
    const { shiftsVersion } = account.member;
    if ([useRecentShiftsStore.getState().version, requestedVersion].includes(shiftsVersion)) return;
    requestedVersion = shiftsVersion;
    void refreshRecentShifts()
      .catch(logBackgroundError)
      .finally(() => (requestedVersion = null));
  };
  return combineUnsubscribes(
    useRecentShiftsStore.subscribe((state) => void saveData(key, state)),
    useAccountStore.subscribe(refreshIfOutdated),
    subscribeToRetryTriggers(refreshIfOutdated),
    () => useRecentShiftsStore.setState(INITIAL_STATE),
    () => void saveData(key, null),
  );
}
