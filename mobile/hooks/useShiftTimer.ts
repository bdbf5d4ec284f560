import {
  exceedsTapLimit,
  sortTimeline,
  summarizeDay,
  type DaySummary,
  type Shift,
} from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef } from 'react';

import { enqueueCall } from '@/store/outbox/outbox.store';
import { announceText, playHaptic } from '@/utils/feedback';

import { useClockValue, useToday } from './useClock';
import { useOwnShifts, type QueuedTap } from './useOwnShifts';

const DOUBLE_TAP_WINDOW_MS = 700;

export interface ShiftTimer {
  openShift: Shift | undefined;
  isOverLimit: boolean;
  /** The latest shift and its day, for some time after the shift was ended. */
  lastResult: { shift: Shift; day: DaySummary } | undefined;
  today: DaySummary;
  clockLeadMs: number;
  queuedTaps: QueuedTap[];
  toggleShift(): void;
}

export function useShiftTimer(): ShiftTimer {
  const { shifts, queuedTaps, clockLeadMs } = useOwnShifts();
  const lastTapTimeMs = useRef(-Infinity);
  const latestShift = sortTimeline(shifts).at(-1);
  const openShift = latestShift?.status === 'open' ? latestShift : undefined;
  const endedAt = latestShift?.endAt ?? latestShift?.lateEndTapAt;
  const isRecentlyEnded = useClockValue((now) => !exceedsTapLimit(endedAt ?? 0, now));

  function toggleShift(): void {
    if (performance.now() - lastTapTimeMs.current < DOUBLE_TAP_WINDOW_MS) return;
    lastTapTimeMs.current = performance.now();
    // A clock that was set back must not put the End before its Start.
    const at = new Date(Math.max(Date.now(), openShift?.startAt ?? 0)).toISOString();
    enqueueCall({
      name: 'syncShiftTap',
      payload: { clientId: randomUUID(), kind: openShift ? 'end' : 'start', at },
    });
    playHaptic('press');
    announceText(t(openShift ? 'shift.ended' : 'shift.started'));
  }

  return {
    openShift,
    isOverLimit: useClockValue(
      (now) => openShift !== undefined && exceedsTapLimit(openShift.startAt, now - clockLeadMs),
    ),
    lastResult:
      latestShift && isRecentlyEnded
        ? { shift: latestShift, day: summarizeDay(latestShift.day, shifts) }
        : undefined,
    today: summarizeDay(useToday(), shifts),
    clockLeadMs,
    queuedTaps,
    toggleShift,
  };
}
