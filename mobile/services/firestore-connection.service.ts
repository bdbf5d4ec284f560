import { RefusalError } from '@tallybay/domain';
import { FirebaseError } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getAppRuntime } from '@/config/runtime';
import { applyTimeout, type Unsubscribe } from '@/utils/async';
import { NetworkError } from '@/utils/errors';

const REQUEST_TIMEOUT_MS = 10_000;
const RESUBSCRIBE_DELAY_MS = 10_000;

let latestRestart: Promise<void> = Promise.resolve();
let isDisconnected = false;

/** Skips the SDK's reconnection backoff, which can last 60 s. */
export function restartFirestoreConnection(): Promise<void> {
  const { firestore } = getAppRuntime();
  isDisconnected = false;
  latestRestart = disableNetwork(firestore).then(() => enableNetwork(firestore));
  return latestRestart;
}

/** Reconnects first if the previous request found no connection, and converts the SDK's errors. */
export async function runFirestoreRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const restart = isDisconnected ? restartFirestoreConnection() : latestRestart;
  try {
    await applyTimeout(restart, timeoutMs);
    return await applyTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    if (error.code === 'permission-denied')
      throw new RefusalError('permission_denied', error.message);
    if (error.code !== 'unavailable') throw error;
    // A request aborted by a later restart says nothing about the new connection.
    if (restart === latestRestart) isDisconnected = true;
    throw new NetworkError(error.message);
  }
}

/** A Firestore listener ends at its first error. This subscribes again until it is unsubscribed. */
export function keepSubscribed(subscribe: (onError: () => void) => Unsubscribe): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const scheduleRetry = (): void => {
    retryTimer = setTimeout(() => (unsubscribe = subscribe(scheduleRetry)), RESUBSCRIBE_DELAY_MS);
  };
  let unsubscribe = subscribe(scheduleRetry);
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
