import { calculateTotal, removeDuplicates, type Order } from '@tallybay/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { createDraft, selectDraft, type Draft } from '@/store/drafts/drafts';
import { useSyncedDraftsStore, type SyncedDraft } from '@/store/drafts/synced-drafts.store';
import { filterEntries, type OutboxEntry } from '@/store/outbox/outbox-entry';
import { getOutboxEntries, useOutboxStore } from '@/store/outbox/outbox.store';

import { useMemberAccount } from './useAccount';
import { useFocusedStore } from './useFocusedStore';

export type { Draft };
export type OwnDraft = Draft & { total: number };

export function useDraft(noteId: string): Draft | null {
  const entries = useOutboxStore((state) => state.entries);
  const syncedDraft = useSyncedDraftsStore(({ drafts }) => drafts.get(noteId));
  return useMemo(() => selectDraft(noteId, entries, syncedDraft), [noteId, entries, syncedDraft]);
}

/** Lists the drafts that the member created or has unsent changes to, newest first. */
function listOwnDrafts(
  memberId: string,
  entries: OutboxEntry[],
  syncedDrafts: ReadonlyMap<string, SyncedDraft>,
): OwnDraft[] {
  const queuedNoteIds = filterEntries(entries, 'saveDraft').map(({ payload }) => payload.noteId);
  return removeDuplicates([...queuedNoteIds, ...syncedDrafts.keys()])
    .flatMap((noteId) => selectDraft(noteId, entries, syncedDrafts.get(noteId)) ?? [])
    .filter((draft) => draft.syncState !== 'synced' || draft.createdBy === memberId)
    .map((draft) => ({ ...draft, total: calculateTotal(draft.lines) }))
    .sort((left, right) => right.createdAt - left.createdAt);
}

export function useOwnDrafts(): { drafts: OwnDraft[]; discardedNoteIds: string[] } {
  const { member } = useMemberAccount();
  const { entries } = useFocusedStore(useOutboxStore);
  const syncedDrafts = useFocusedStore(useSyncedDraftsStore).drafts;
  const pendingDiscards = filterEntries(entries, 'discardDraft').filter(({ refusal }) => !refusal);
  return {
    drafts: listOwnDrafts(member.id, entries, syncedDrafts),
    discardedNoteIds: pendingDiscards.map(({ payload }) => payload.noteId),
  };
}

interface NoteStarter {
  startNote(content: Parameters<typeof createDraft>[0]): void;
  /** Continues the member's draft for the order, if there is one. */
  receiveOrder(order: Order): void;
}

export function useNoteStarter(navigationMethod: 'navigate' | 'replace' = 'navigate'): NoteStarter {
  const { member } = useMemberAccount();
  const openNote = (noteId: string): void => router[navigationMethod](`/notes/${noteId}`);
  return {
    startNote: (content) => openNote(createDraft(content)),
    receiveOrder({ id: orderId, supplierId }) {
      const drafts = listOwnDrafts(
        member.id,
        getOutboxEntries(),
        useSyncedDraftsStore.getState().drafts,
      );
      openNote(
        drafts.find((draft) => draft.orderId === orderId)?.id ??
          createDraft({ supplierId, orderId }),
      );
    },
  };
}
