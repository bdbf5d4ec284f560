import {
  RefusalError,
  isRefusalCode,
  type CallableName,
  type CallablePayload,
  type CallableReply,
  type RefusalDetails,
} from '@tallybay/domain';
import { FirebaseError } from 'firebase/app';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { getAppRuntime } from '@/config/runtime';
import { applyTimeout } from '@/utils/async';
import { NetworkError } from '@/utils/errors';

const DEFAULT_TIMEOUT_MS = 15_000;
const TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  postNote: 30_000,
  cancelNote: 30_000,
  updateTeam: 60_000,
  deleteTeam: 120_000,
};

/** Set when the server rejects a token that the device's clock still considers valid. */
let isTokenRejected = false;

function convertError(error: unknown): unknown {
  if (error instanceof FunctionsError) {
    const { code, ...details } = (error.details ?? {}) as RefusalDetails;
    if (error.code === 'functions/unauthenticated') isTokenRejected = true;
    if (isRefusalCode(code)) return new RefusalError(code, error.message, details);
  }
  return error instanceof FirebaseError ? new NetworkError(error.message) : error;
}

/** If its own refresh fails, the SDK sends the call without a token. This throws instead. */
async function refreshIdToken(expectedUserId: string | undefined): Promise<void> {
  const { auth } = getAppRuntime();
  await auth.authStateReady();
  await auth.currentUser?.getIdToken(isTokenRejected);
  isTokenRejected = false;
  if (expectedUserId !== undefined && auth.currentUser?.uid !== expectedUserId) {
    throw new RefusalError('signed_out', `User ${expectedUserId} is no longer signed in`);
  }
}

/** Rejects with a RefusalError or a NetworkError. `expectedUserId` pins a queued call to its user. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  payload: CallablePayload<Name>,
  expectedUserId?: string,
): Promise<CallableReply<Name>> {
  const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
  try {
    await applyTimeout(refreshIdToken(expectedUserId), DEFAULT_TIMEOUT_MS);
    const sendRequest = httpsCallable<CallablePayload<Name>, CallableReply<Name>>(
      getAppRuntime().functions,
      name,
      { timeout },
    );
    return (await sendRequest(payload)).data;
  } catch (error) {
    throw convertError(error);
  }
}
