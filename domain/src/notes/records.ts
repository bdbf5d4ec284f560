import type { Line } from './lines';
import type { ReconciliationRow } from './reconciliation';
import type { Day } from '../calendar/calendar';
import type { Unit } from '../catalogue/records';
import type { Instant } from '../common/instants';
import { normalizeSearchText } from '../common/search';

export const NOTE_STATUSES = ['draft', 'posted', 'cancelled'] as const;
export type NoteStatus = (typeof NOTE_STATUSES)[number];

export const DRAFT_CONFLICT_CODES = ['draft_changed', 'draft_posted', 'draft_discarded'] as const;
export type DraftConflictCode = (typeof DRAFT_CONFLICT_CODES)[number];

/** Links a draft to the note that it was split from after a conflicting offline edit. */
export interface DraftFork {
  noteId: string;
  cause: DraftConflictCode;
}

export interface ProductLabel {
  name: string;
  unit: Unit;
}

interface NoteBase {
  id: string;
  teamId: string;
  supplierId: string;
  supplierName: string;
  orderId: string | null;
  supplierDocumentNumber: string | null;
  supplierDocumentKey: string | null;
  createdBy: string;
  createdAt: Instant;
  /** The list's sort key: creation time of a draft, posting time afterwards. */
  listedAt: Instant;
  lines: Line[];
  total: number;
  comment: string | null;
  hasDiscrepancy: boolean;
  revision: string;
  /** Lets a repeated save succeed after later saves. */
  recentRevisions: string[];
  /** The number of saves. Lets the phone ignore a snapshot older than its own copy. */
  version: number;
  forkedFrom: DraftFork | null;
}

export interface DraftNote extends NoteBase {
  status: 'draft';
  number: null;
}

export interface PostedNote extends NoteBase {
  status: 'posted' | 'cancelled';
  number: string;
  postedBy: string;
  postedAt: Instant;
  postedDay: Day;
  orderNumber: string | null;
  productIds: string[];
  /** Names and units at posting time, by product id, for lines and reconciliation rows alike. */
  productLabels: Record<string, ProductLabel>;
  reconciliation: ReconciliationRow[];
  cancellation: { memberId: string; at: Instant; reason: string | null } | null;
}

export type Note = DraftNote | PostedNote;

/** `№ inv-042` and `INV 042` have the same key. */
export function getSupplierDocumentKey(documentNumber: string | null | undefined): string | null {
  return normalizeSearchText(documentNumber ?? '').replace(/[\s#№-]/g, '') || null;
}
