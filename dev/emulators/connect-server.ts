import type { CallableName, CallablePayload, CallableReply, Instant } from '@tallybay/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './settings';
import type { CodeDelivery, Services } from '../../functions/src/core/services';
import { handleRequest } from '../../functions/src/handle-request';

export type CallHandler = <Name extends CallableName>(
  name: Name,
  data: CallablePayload<Name>,
  now?: Instant,
) => Promise<CallableReply<Name>>;

export interface ServerConnection extends Pick<Services, 'db' | 'auth'> {
  /** Returns a function that runs the real handlers in this process, as a user and at a time. */
  createCaller(userId: string | undefined): CallHandler;
}

export function connectServer(ports: EmulatorPorts, delivery: CodeDelivery): ServerConnection {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  const app = initializeApp({ projectId: PROJECT_ID });
  const db = getFirestore(app);
  const auth = getAuth(app);

  function createCaller(userId: string | undefined): CallHandler {
    return async <Name extends CallableName>(
      name: Name,
      data: CallablePayload<Name>,
      now = Date.now(),
    ) => {
      const reply: unknown = await handleRequest(
        { db, auth, delivery, now: () => now },
        { name, userId, data },
      );
      return reply as CallableReply<Name>;
    };
  }
  return { db, auth, createCaller };
}
