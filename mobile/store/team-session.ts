import { queryClient } from '@/config/query-client';
import { subscribeToRetryTriggers } from '@/services/connectivity.service';
import { combineUnsubscribes, type Unsubscribe } from '@/utils/async';

import { startReplicas } from './catalogue/replicas';
import { openSyncedDrafts } from './drafts/synced-drafts.store';
import { startOutboxSender } from './outbox/outbox-sender';
import { openOutbox, retryRefusedEntries } from './outbox/outbox.store';
import { openQueryCache } from './query-cache';
import { openRecentShifts } from './recent-shifts.store';
import type { AccountScope } from './storage-keys';
import { clearCaches, flushUnsavedData } from './storage.store';

interface Rights {
  canReceive: boolean;
  canManage: boolean;
}

export interface TeamSession {
  memberId: string;
  applyRights(rights: Rights): void;
  close(): void;
}

/** Loads one member's local data and starts its synchronization. It never waits for the network. */
export async function openTeamSession(scope: AccountScope): Promise<TeamSession> {
  const closeStores = await Promise.all([
    openOutbox(scope),
    openSyncedDrafts(scope),
    openRecentShifts(scope),
    openQueryCache(scope),
  ]);
  let stopReplicas: Unsubscribe | undefined;
  let couldManage = false;

  return {
    memberId: scope.memberId,
    applyRights({ canReceive, canManage }) {
      if (canReceive && !stopReplicas) {
        stopReplicas = startReplicas(scope);
        retryRefusedEntries((entry) => entry.refusal?.code === 'permission_denied');
      }
      const hasLostReceiving = !canReceive && stopReplicas !== undefined;
      if (hasLostReceiving) {
        stopReplicas?.();
        stopReplicas = undefined;
        void clearCaches();
      }
      if (hasLostReceiving || (couldManage && !canManage)) void queryClient.resetQueries();
      couldManage = canManage;
    },
    close: combineUnsubscribes(
      startOutboxSender(),
      subscribeToRetryTriggers(() => void flushUnsavedData()),
      () => stopReplicas?.(),
      ...closeStores,
    ),
  };
}
