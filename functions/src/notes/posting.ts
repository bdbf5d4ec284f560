import {
  RefusalError,
  getDay,
  hasDiscrepancy,
  matchesOrder,
  reconcileNote,
  type PostedNote,
  type Product,
  type ReconciliationRow,
} from '@tallybay/domain';

import { assertCanEditNote, assertDraftAtRevision } from './drafts';
import { readRelatedRecords, writeNoteEffect } from './note-effect';
import type { Handler, MemberContext } from '../core/context';
import {
  getRef,
  getRefs,
  readRecords,
  readRequiredRecord,
  runTransaction,
  updateRecord,
} from '../core/database';

async function loadProductLabels(
  context: MemberContext,
  receivedProducts: Product[],
  rows: ReconciliationRow[],
): Promise<PostedNote['productLabels']> {
  // Only the name and unit of these products are needed, so they are read without a lock.
  const unreceivedProducts = await readRecords(
    context.db,
    getRefs(
      context,
      'products',
      rows.filter((row) => row.received === 0).map((row) => row.productId),
    ),
  );
  return Object.fromEntries(
    [...receivedProducts, ...unreceivedProducts]
      .filter((product) => product !== undefined)
      .map(({ id, name, unit }) => [id, { name, unit }]),
  );
}

export const postNote: Handler<'postNote'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const note = await readRequiredRecord(transaction, getRef(context, 'notes', payload.noteId));
    assertCanEditNote(context.caller, note);
    if (note.status !== 'draft' && note.revision === payload.revision)
      return { number: note.number };
    assertDraftAtRevision(note, payload.revision);
    if (note.lines.length === 0)
      throw new RefusalError('note_empty', `Note ${note.id} has no lines`);

    const postedDay = getDay(context.now, context.team.timeZone);
    const related = await readRelatedRecords(transaction, context, note, postedDay);
    const { order, supplier, products } = related;
    if (order && order.supplierId !== note.supplierId) {
      throw new RefusalError(
        'order_supplier_mismatch',
        `Order ${order.id} belongs to another supplier`,
      );
    }
    const reconciliation = order ? reconcileNote(note.lines, order) : [];
    if (payload.requireOrderMatch && !matchesOrder(reconciliation)) {
      throw new RefusalError('order_differs', `Note ${note.id} differs from order ${note.orderId}`);
    }

    const postedNote: PostedNote = {
      ...note,
      status: 'posted',
      number: String(related.lastNoteNumber + 1),
      supplierName: supplier.name,
      orderNumber: order?.number ?? null,
      comment: (payload.comment ?? note.comment) || null,
      hasDiscrepancy: hasDiscrepancy(reconciliation),
      reconciliation,
      productIds: products.map(({ id }) => id),
      productLabels: await loadProductLabels(context, products, reconciliation),
      postedBy: context.caller.id,
      postedAt: context.now,
      listedAt: context.now,
      postedDay,
      cancellation: null,
    };
    transaction.set(getRef(context, 'counters', 'notes'), {
      lastNumber: Number(postedNote.number),
    });
    updateRecord(transaction, context, 'notes', { current: note, next: postedNote });
    writeNoteEffect(transaction, context, postedNote, related);
    return { number: postedNote.number };
  });

export const cancelNote: Handler<'cancelNote'> = ({ noteId, reason }, context) =>
  runTransaction(context.db, async (transaction) => {
    const note = await readRequiredRecord(transaction, getRef(context, 'notes', noteId));
    if (note.status === 'cancelled') return;
    if (note.status === 'draft')
      throw new RefusalError('note_not_posted', `Note ${noteId} is a draft`);

    const related = await readRelatedRecords(transaction, context, note, note.postedDay);
    const cancellation = { memberId: context.caller.id, at: context.now, reason: reason || null };
    const cancelledNote: PostedNote = { ...note, status: 'cancelled', cancellation };
    updateRecord(transaction, context, 'notes', { current: note, next: cancelledNote });
    writeNoteEffect(transaction, context, cancelledNote, related);
  });
