import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { Unsubscribe } from '@/utils/async';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Subscribes only while the screen is in view, so that a scan does not re-render covered screens. */
export function useFocusedStore<State>(store: StoreApi<State>): State {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
}
