import {
  CALLABLE_NAMES,
  FUNCTIONS_REGION,
  REFUSAL_STATUSES,
  RefusalError,
  type CallableName,
} from '@tallybay/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';

import type { Services } from './core/services';
import { handleRequest } from './handle-request';

interface FunctionsSetup extends Pick<Services, 'delivery' | 'now'> {
  /** Secrets that `delivery` reads at run time. */
  deliverySecrets?: CallableOptions['secrets'];
}

const TEAM_WIDE_TIMEOUT_SECONDS = 540;

export function createFunctions({
  delivery,
  now,
  deliverySecrets = [],
}: FunctionsSetup): Record<string, CallableFunction<unknown, unknown>> {
  const app = initializeApp();
  const services: Services = { db: getFirestore(app), auth: getAuth(app), delivery, now };
  const optionsByName: Partial<Record<CallableName, CallableOptions>> = {
    requestSignInCode: { secrets: deliverySecrets },
    updateTeam: { timeoutSeconds: TEAM_WIDE_TIMEOUT_SECONDS },
    deleteTeam: { timeoutSeconds: TEAM_WIDE_TIMEOUT_SECONDS },
  };

  const createCallable = (name: CallableName): CallableFunction<unknown, unknown> =>
    onCall({ region: FUNCTIONS_REGION, ...optionsByName[name] }, async ({ auth, data }) => {
      try {
        return await handleRequest(services, { name, userId: auth?.uid, data });
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        throw new HttpsError(REFUSAL_STATUSES[error.code], error.message, {
          ...error.details,
          code: error.code,
        });
      }
    });

  return Object.fromEntries(CALLABLE_NAMES.map((name) => [name, createCallable(name)]));
}
