import type { CallablePayload, Instant, Note, RefusalError } from '@tallybay/domain';

export type DraftContent = Pick<
  Note,
  'supplierId' | 'orderId' | 'supplierDocumentNumber' | 'comment' | 'forkedFrom' | 'lines'
>;

export type OutboxCall =
  | { name: 'syncShiftTap'; payload: CallablePayload<'syncShiftTap'> }
  | { name: 'saveProduct'; payload: CallablePayload<'saveProduct'> }
  | { name: 'assignBarcode'; payload: CallablePayload<'assignBarcode'> }
  | {
      name: 'saveDraft';
      payload: DraftContent & { noteId: string; revision: string; baseRevision: string | null };
    }
  | { name: 'discardDraft'; payload: CallablePayload<'discardDraft'> };

export type Refusal = Pick<RefusalError, 'code' | 'details'>;

export type OutboxEntry<Name extends OutboxCall['name'] = OutboxCall['name']> = Extract<
  OutboxCall,
  { name: Name }
> & {
  id: string;
  sequence: number;
  createdAt: Instant;
  /** An attempted call may have reached the server, so its payload must not change. */
  isAttempted: boolean;
  /** The server has this tap, and only reading its result remains. */
  isDelivered?: boolean;
  /** A final refusal. The entry is not sent again, and stays until the user has seen it. */
  refusal: Refusal | null;
};

export const OUTBOX_LANES = ['shifts', 'receiving'] as const;
export type OutboxLane = (typeof OUTBOX_LANES)[number];

export function getLane(call: OutboxCall): OutboxLane {
  return call.name === 'syncShiftTap' ? 'shifts' : 'receiving';
}

export function filterEntries<Name extends OutboxCall['name']>(
  entries: readonly OutboxEntry[],
  ...names: Name[]
): OutboxEntry<Name>[] {
  return entries.filter((entry) =>
    names.some((name) => name === entry.name),
  ) as OutboxEntry<Name>[];
}

export function listNoteEntries(
  entries: readonly OutboxEntry[],
  noteId: string,
): OutboxEntry<'saveDraft' | 'discardDraft'>[] {
  return filterEntries(entries, 'saveDraft', 'discardDraft').filter(
    ({ payload }) => payload.noteId === noteId,
  );
}

function dependsOn(entry: OutboxEntry, other: OutboxEntry): boolean {
  const isEarlier = other.sequence < entry.sequence;
  switch (entry.name) {
    case 'syncShiftTap':
      return other.name === 'syncShiftTap' && isEarlier && !other.refusal && !other.isDelivered;
    case 'saveProduct':
      return false;
    case 'assignBarcode':
      return other.name === 'saveProduct' && other.payload.productId === entry.payload.productId;
    case 'saveDraft':
      // A merged save keeps its position, so its new products can be later in the queue.
      if (other.name === 'saveProduct')
        return entry.payload.lines.some(({ productId }) => productId === other.payload.productId);
      return (
        other.name === 'saveDraft' && isEarlier && other.payload.noteId === entry.payload.noteId
      );
    case 'discardDraft':
      return other.name === 'saveDraft' && other.payload.noteId === entry.payload.noteId;
  }
}

export function isSendable(entry: OutboxEntry, entries: readonly OutboxEntry[]): boolean {
  return !entry.refusal && !entries.some((other) => dependsOn(entry, other));
}

/** Lists a draft's entries and those of its new products. */
export function listDraftDependencies(
  entries: readonly OutboxEntry[],
  noteId: string,
): OutboxEntry[] {
  const noteEntries: OutboxEntry[] = listNoteEntries(entries, noteId);
  return entries.filter((other) =>
    noteEntries.some((entry) => entry === other || dependsOn(entry, other)),
  );
}
