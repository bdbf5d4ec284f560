import { getDay, type Day, type Instant } from '@tallybay/domain';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { combineUnsubscribes, type Unsubscribe } from '@/utils/async';

import { useMemberAccount } from './useAccount';

/** Below one second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 500;

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers stop in the background, so returning to the foreground ticks at once.
  return combineUnsubscribes(focusManager.subscribe(onTick), () => clearInterval(timer));
}

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  derive: (now: Instant) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => derive(Date.now()));
}

export function useToday(): Day {
  const { timeZone } = useMemberAccount().team;
  return useClockValue((now) => getDay(now, timeZone));
}
