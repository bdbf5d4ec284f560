import { randomUUID } from 'expo-crypto';

import { pickDraftContent, useSyncedDraftsStore, type SyncedDraft } from './synced-drafts.store';
import {
  filterEntries,
  listDraftDependencies,
  listNoteEntries,
  type DraftContent,
  type OutboxEntry,
  type Refusal,
} from '../outbox/outbox-entry';
import { enqueueCall, getOutboxEntries, putEntry, removeEntry } from '../outbox/outbox.store';

/** A draft as the user last left it: the newest queued save, or else the server's version. */
export interface Draft extends DraftContent {
  id: string;
  revision: string;
  createdAt: number;
  /** `null` for a draft that was made on this phone and that the server does not have. */
  createdBy: string | null;
  syncState: 'localOnly' | 'changed' | 'synced';
  refusal: Refusal | null;
}

export function selectDraft(
  noteId: string,
  entries: readonly OutboxEntry[],
  syncedDraft: SyncedDraft | undefined,
): Draft | null {
  const latestEntry = listNoteEntries(entries, noteId).at(-1);
  if (latestEntry?.name === 'saveDraft') {
    return {
      ...pickDraftContent(latestEntry.payload),
      id: noteId,
      revision: latestEntry.payload.revision,
      createdAt: syncedDraft?.createdAt ?? latestEntry.createdAt,
      createdBy: syncedDraft?.createdBy ?? null,
      syncState: syncedDraft ? 'changed' : 'localOnly',
      refusal:
        listDraftDependencies(entries, noteId).find((entry) => entry.refusal)?.refusal ?? null,
    };
  }
  const isDiscarded = latestEntry !== undefined && !latestEntry.refusal;
  return syncedDraft && !isDiscarded
    ? { ...syncedDraft, syncState: 'synced', refusal: null }
    : null;
}

export function getDraft(noteId: string): Draft | null {
  return selectDraft(
    noteId,
    getOutboxEntries(),
    useSyncedDraftsStore.getState().drafts.get(noteId),
  );
}

/** Returns the new note's id. */
export function createDraft(
  content: Partial<DraftContent> & Pick<DraftContent, 'supplierId'>,
): string {
  const noteId = randomUUID();
  const emptyContent = {
    orderId: null,
    supplierDocumentNumber: null,
    comment: null,
    forkedFrom: null,
    lines: [],
  };
  enqueueCall({
    name: 'saveDraft',
    payload: {
      ...pickDraftContent({ ...emptyContent, ...content }),
      noteId,
      revision: randomUUID(),
      baseRevision: null,
    },
  });
  return noteId;
}

/** An entry can be replaced if the server has not applied it and never will. */
function isReplaceable(entry: OutboxEntry): boolean {
  return !entry.isAttempted || entry.refusal !== null;
}

export function updateDraft(
  noteId: string,
  getChanges: (draft: Draft) => Partial<DraftContent>,
): void {
  const draft = getDraft(noteId);
  if (!draft) return;
  const payload = {
    ...pickDraftContent(draft),
    ...getChanges(draft),
    noteId,
    revision: randomUUID(),
  };
  const replaceableEntries = listNoteEntries(getOutboxEntries(), noteId).filter(isReplaceable);
  const [mergedSave] = filterEntries(replaceableEntries, 'saveDraft');
  if (mergedSave) {
    const { baseRevision } = mergedSave.payload;
    void putEntry({
      ...mergedSave,
      payload: { ...payload, baseRevision },
      isAttempted: false,
      refusal: null,
    });
  } else {
    enqueueCall({ name: 'saveDraft', payload: { ...payload, baseRevision: draft.revision } });
  }
  replaceableEntries.filter((entry) => entry !== mergedSave).forEach(removeEntry);
}

export function discardDraft(noteId: string): void {
  listNoteEntries(getOutboxEntries(), noteId).filter(isReplaceable).forEach(removeEntry);
  // What remains is the version that the server has, or may have.
  const revision = getDraft(noteId)?.revision;
  if (revision) enqueueCall({ name: 'discardDraft', payload: { noteId, revision } });
}
