import { DRAFT_CONFLICT_CODES } from '@tallybay/domain';
import { create } from 'zustand';

import { createDraft } from './drafts';
import { pickDraftContent, setSyncedDraft, useSyncedDraftsStore } from './synced-drafts.store';
import { listNoteEntries, type OutboxEntry, type Refusal } from '../outbox/outbox-entry';
import { getOutboxEntries, putEntry, removeEntry } from '../outbox/outbox.store';

type DraftEntry = OutboxEntry<'saveDraft' | 'discardDraft'>;

/** The latest conflict, so that an open editor can follow its lines to the new draft. */
export const useLatestForkStore = create<{ originalNoteId?: string; forkNoteId?: string }>(
  () => ({}),
);

export function settleDraftSuccess(entry: DraftEntry): void {
  const { noteId, revision } = entry.payload;
  const { scope, drafts } = useSyncedDraftsStore.getState();
  const syncedDraft = drafts.get(noteId);
  if (entry.name === 'discardDraft') {
    setSyncedDraft(noteId, null);
  } else if (scope && (!syncedDraft || syncedDraft.revision === entry.payload.baseRevision)) {
    // Otherwise the listener has already delivered this version or a newer one.
    setSyncedDraft(noteId, {
      ...pickDraftContent(entry.payload),
      id: noteId,
      revision,
      version: (syncedDraft?.version ?? 0) + 1,
      createdBy: syncedDraft?.createdBy ?? scope.memberId,
      createdAt: syncedDraft?.createdAt ?? entry.createdAt,
    });
  }
  removeEntry(entry);
}

/** No refusal deletes scanned lines: after a conflict they continue as a separate draft. */
export function settleDraftRefusal(entry: DraftEntry, refusal: Refusal): void {
  const { noteId } = entry.payload;
  const cause = DRAFT_CONFLICT_CODES.find((code) => code === refusal.code);
  if (!cause || entry.name === 'discardDraft') {
    void putEntry({ ...entry, refusal });
    return;
  }
  const noteEntries = listNoteEntries(getOutboxEntries(), noteId);
  const latestEntry = noteEntries.at(-1);
  if (latestEntry?.name === 'saveDraft') {
    const forkNoteId = createDraft({ ...latestEntry.payload, forkedFrom: { noteId, cause } });
    useLatestForkStore.setState({ originalNoteId: noteId, forkNoteId });
  }
  noteEntries.forEach(removeEntry);
}
