import type { Note } from '@tallybay/domain';
import { create } from 'zustand';

import { queryClient } from '@/config/query-client';
import { watchRecord } from '@/services/firestore.service';
import type { Unsubscribe } from '@/utils/async';

import type { DraftContent } from '../outbox/outbox-entry';
import { getDataKey, type AccountScope } from '../storage-keys';
import { loadData, saveData } from '../storage.store';

/** The last version of a draft that the server is known to have. Newer edits are in the outbox. */
export type SyncedDraft = DraftContent &
  Pick<Note, 'id' | 'revision' | 'version' | 'createdBy' | 'createdAt'>;

interface SyncedDraftsState {
  scope: AccountScope | null;
  drafts: ReadonlyMap<string, SyncedDraft>;
}

export const useSyncedDraftsStore = create<SyncedDraftsState>(() => ({
  scope: null,
  drafts: new Map(),
}));

export function pickDraftContent({
  supplierId,
  orderId,
  supplierDocumentNumber,
  comment,
  forkedFrom,
  lines,
}: DraftContent): DraftContent {
  return { supplierId, orderId, supplierDocumentNumber, comment, forkedFrom, lines };
}

export function setSyncedDraft(noteId: string, draft: SyncedDraft | null): void {
  const { scope, drafts } = useSyncedDraftsStore.getState();
  if (!scope || (!draft && !drafts.has(noteId))) return;
  const nextDrafts = new Map(drafts);
  if (draft) nextDrafts.set(noteId, draft);
  else nextDrafts.delete(noteId);
  useSyncedDraftsStore.setState({ drafts: nextDrafts });
  void saveData(getDataKey(scope, `drafts/${noteId}`), draft);
}

/** Keeps a newer draft, and drops the copy of a note that was posted or discarded. */
export function applyServerNote(noteId: string, note: Note | null): void {
  const knownDraft = useSyncedDraftsStore.getState().drafts.get(noteId);
  if (note?.status !== 'draft') {
    // A loaded list still has the draft's row.
    if (knownDraft) void queryClient.invalidateQueries();
    setSyncedDraft(noteId, null);
    return;
  }
  const { id, revision, version, createdBy, createdAt } = note;
  if (version > (knownDraft?.version ?? 0))
    setSyncedDraft(noteId, {
      ...pickDraftContent(note),
      id,
      revision,
      version,
      createdBy,
      createdAt,
    });
}

function watchDraft(teamId: string, noteId: string, wasRestored: boolean): Unsubscribe {
  // A first save's reply can arrive before the stream knows the note. "Missing" is then outdated.
  let hasExisted = wasRestored;
  return watchRecord(teamId, 'notes', noteId, (note) => {
    hasExisted ||= note !== null;
    if (hasExisted) applyServerNote(noteId, note);
  });
}

export async function openSyncedDrafts(scope: AccountScope): Promise<Unsubscribe> {
  const storedDrafts = await loadData<SyncedDraft>(getDataKey(scope, 'drafts/'));
  const listeners = new Map<string, Unsubscribe>();
  const unsubscribe = useSyncedDraftsStore.subscribe(({ drafts }) => {
    for (const [noteId, stopListening] of listeners) {
      if (drafts.has(noteId)) continue;
      stopListening();
      listeners.delete(noteId);
    }
    for (const noteId of drafts.keys()) {
      if (listeners.has(noteId)) continue;
      const wasRestored = storedDrafts.some(({ id }) => id === noteId);
      listeners.set(noteId, watchDraft(scope.teamId, noteId, wasRestored));
    }
  });
  useSyncedDraftsStore.setState({
    scope,
    drafts: new Map(storedDrafts.map((draft) => [draft.id, draft])),
  });
  return () => {
    useSyncedDraftsStore.setState({ scope: null, drafts: new Map() });
    unsubscribe();
  };
}
