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
  const { shifts: recentShifts, clockLead } = useRecentShiftsStore();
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
  // The lead holds only for the shift that it was measured on: the clock may be corrected later.
  const leadMs = clockLead?.leadMs ?? 0;
  const leadShift = serverShifts.find(
    ({ id, status }) => id === clockLead?.shiftId && status === 'open',
  );
  const pendingTaps = queuedTaps
    .filter(({ refusal }) => !refusal)
    .map((tap, index) => {
      const endsLeadShift = leadShift && index === 0 && tap.kind === 'end';
      return endsLeadShift ? { ...tap, at: Math.max(leadShift.startAt, tap.at - leadMs) } : tap;
    });
  const isLeadShiftRunning = leadShift && pendingTaps.every(({ kind }) => kind === 'start');
  return {
    shifts: projectPendingTaps(serverShifts, pendingTaps, { team, member }),
    queuedTaps,
    clockLeadMs: isLeadShiftRunning ? leadMs : 0,
  };
}
