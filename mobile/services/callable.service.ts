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
  deleteTeam: 540_000,
};

function convertError(error: unknown): unknown {
  if (error instanceof FunctionsError) {
    const { code, ...details } = (error.details ?? {}) as RefusalDetails;
    if (isRefusalCode(code)) return new RefusalError(code, error.message, details);
  }
  return error instanceof FirebaseError ? new NetworkError(error.message) : error;
}

/** If its own refresh fails, the SDK sends the call without a token. This throws instead. */
async function refreshIdToken(
  expectedUserId: string | undefined,
  forceRefresh: boolean,
): Promise<void> {
  const { auth } = getAppRuntime();
  await auth.authStateReady();
  await auth.currentUser?.getIdToken(forceRefresh);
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
  const callable = httpsCallable<CallablePayload<Name>, CallableReply<Name>>(
    getAppRuntime().functions,
    name,
    { timeout },
  );
  async function sendRequest({
    forceRefresh,
  }: {
    forceRefresh: boolean;
  }): Promise<CallableReply<Name>> {
    await applyTimeout(refreshIdToken(expectedUserId, forceRefresh), DEFAULT_TIMEOUT_MS);
    return (await callable(payload)).data;
  }
  try {
    return await sendRequest({ forceRefresh: false }).catch((error: unknown) => {
      // The server can reject a token that the device's clock still considers valid.
      const isTokenRejected =
        error instanceof FunctionsError && error.code === 'functions/unauthenticated';
      if (!isTokenRejected) throw error;
      return sendRequest({ forceRefresh: true });
    });
  } catch (error) {
    throw convertError(error);
  }
}
