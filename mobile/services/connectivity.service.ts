import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { combineUnsubscribes, type Unsubscribe } from '@/utils/async';
import { logBackgroundError } from '@/utils/errors';

import { restartFirestoreConnection } from './firestore-connection.service';

const RETRY_INTERVAL_MS = 10_000;

export function startConnectivityTracking(): void {
  onlineManager.setEventListener((setOnline) => {
    const applyNetworkState = ({ isConnected = true }: NetworkState): void => {
      if (isConnected && !onlineManager.isOnline())
        restartFirestoreConnection().catch(logBackgroundError);
      setOnline(isConnected);
    };
    getNetworkStateAsync().then(applyNetworkState, logBackgroundError);
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Calls `retry` on reconnect, on returning to the foreground, and on a timer. */
export function subscribeToRetryTriggers(retry: () => void): Unsubscribe {
  const retryIfTrue = (isAvailable: boolean): void => {
    if (isAvailable) retry();
  };
  const timer = setInterval(retry, RETRY_INTERVAL_MS);
  return combineUnsubscribes(
    onlineManager.subscribe(retryIfTrue),
    focusManager.subscribe(retryIfTrue),
    () => clearInterval(timer),
  );
}
