import { projectPendingTaps, type Shift, type ShiftTap } from '@tallybay/domain';
import { useShallow } from 'zustand/shallow';

import { filterEntries, type Refusal } from '@/store/outbox/outbox-entry';
import { removeEntry, useOutboxStore } from '@/store/outbox/outbox.store';
import { useRecentShiftsStore } from '@/store/recent-shifts.store';

import { useMemberAccount } from './useAccount';

export interface QueuedTap extends ShiftTap {
  refusal: Refusal | null;
  dismiss(): void;
}

interface OwnShifts {
  /** The server's shifts with the pending taps applied. */
  shifts: Shift[];
  queuedTaps: QueuedTap[];
  clockLeadMs: number;
}

/** `olderShifts` extends the recent shifts that are always on the phone. */
export function useOwnShifts(olderShifts: Shift[] = []): OwnShifts {
  const { team, member } = useMemberAccount();
  const { shifts: recentShifts, clockLeadMs } = useRecentShiftsStore();
  const tapEntries = useOutboxStore(
    useShallow(({ entries }) => filterEntries(entries, 'syncShiftTap')),
  );

  const queuedTaps = tapEntries.map((entry) => ({
    ...entry.payload,
    at: Date.parse(entry.payload.at),
    refusal: entry.refusal,
    dismiss: () => removeEntry(entry),
  }));
  const serverShifts = [
    ...new Map([...olderShifts, ...recentShifts].map((shift) => [shift.id, shift])).values(),
  ];
  const pendingTaps = queuedTaps.filter(({ refusal }) => !refusal);
  return {
    shifts: projectPendingTaps(serverShifts, pendingTaps, { team, member }, clockLeadMs),
    queuedTaps,
    clockLeadMs,
  };
}
