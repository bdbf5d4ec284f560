import { randomUUID } from 'node:crypto';

import type { ActivityEvent, Instant } from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getRef, type TeamScope } from './database';

export function recordActivity(
  transaction: Transaction,
  context: TeamScope & { now: Instant },
  event: ActivityEvent,
): void {
  const id = randomUUID();
  transaction.set(getRef(context, 'activity', id), {
    ...event,
    id,
    teamId: context.teamId,
    recordedAt: context.now,
  });
}
