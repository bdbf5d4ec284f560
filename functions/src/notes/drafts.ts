import {
  RefusalError,
  calculateTotal,
  canEditDraft,
  createLine,
  getSupplierDocumentKey,
  type DraftNote,
  type Member,
  type Note,
} from '@tallybay/domain';

import type { Handler } from '../core/context';
import { getRef, readRecords, requireRecord, runTransaction } from '../core/database';

const MAX_RECENT_REVISION_COUNT = 100;

export function assertCanEditNote(caller: Member, note: Note): void {
  if (!canEditDraft(caller, note)) {
    throw new RefusalError(
      'permission_denied',
      `Only the creator or a manager can change note ${note.id}`,
    );
  }
}

export function assertDraftAtRevision(
  note: Note,
  revision: string | null,
): asserts note is DraftNote {
  if (note.status !== 'draft')
    throw new RefusalError('draft_posted', `Note ${note.id} is ${note.status}`);
  if (note.revision !== revision) {
    throw new RefusalError('draft_changed', `Note ${note.id} is no longer at revision ${revision}`);
  }
}

export const saveDraft: Handler<'saveDraft'> = (payload, context) => {
  const { noteId, supplierId, revision, baseRevision } = payload;
  const lines = payload.lines.map(createLine);
  const total = calculateTotal(lines);
  const noteRef = getRef(context, 'notes', noteId);

  return runTransaction(context.db, async (transaction) => {
    const [current, tombstone, supplier] = await readRecords(transaction, [
      noteRef,
      getRef(context, 'discardedDrafts', noteId),
      getRef(context, 'suppliers', supplierId),
    ]);
    if (current) assertCanEditNote(context.caller, current);
    if ((current ?? tombstone)?.recentRevisions.includes(revision)) return;
    if (current) assertDraftAtRevision(current, baseRevision);
    else if (tombstone || baseRevision !== null) {
      throw new RefusalError('draft_discarded', `Note ${noteId} was discarded`);
    }

    const createdAt = current?.createdAt ?? context.now;
    transaction.set(noteRef, {
      id: noteId,
      teamId: context.teamId,
      status: 'draft',
      number: null,
      supplierId,
      supplierName: requireRecord(supplier, `Supplier ${supplierId}`).name,
      orderId: payload.orderId ?? null,
      supplierDocumentNumber: payload.supplierDocumentNumber || null,
      supplierDocumentKey: getSupplierDocumentKey(payload.supplierDocumentNumber),
      createdBy: current?.createdBy ?? context.caller.id,
      createdAt,
      listedAt: createdAt,
      lines,
      total,
      comment: payload.comment || null,
      hasDiscrepancy: false,
      revision,
      recentRevisions: [...(current?.recentRevisions ?? []), revision].slice(
        -MAX_RECENT_REVISION_COUNT,
      ),
      version: (current?.version ?? 0) + 1,
      forkedFrom: payload.forkedFrom ?? null,
    });
  });
};

export const discardDraft: Handler<'discardDraft'> = ({ noteId, revision }, context) =>
  runTransaction(context.db, async (transaction) => {
    const noteRef = getRef(context, 'notes', noteId);
    const tombstoneRef = getRef(context, 'discardedDrafts', noteId);
    const [storedNote, tombstone] = await readRecords(transaction, [noteRef, tombstoneRef]);
    if (tombstone) return;
    const note = requireRecord(storedNote, `Note ${noteId}`);
    assertCanEditNote(context.caller, note);
    assertDraftAtRevision(note, revision);
    transaction.delete(noteRef);
    // The tombstone keeps a delayed first save from recreating the draft.
    transaction.set(tombstoneRef, { recentRevisions: note.recentRevisions });
  });
