import type { Activity } from './activity/records';
import type { BarcodeClaim, Product, Supplier } from './catalogue/records';
import type { Instant } from './common/instants';
import type { DayFigures, StockFigures, SupplierMonthFigures } from './figures/figures';
import type { Note } from './notes/records';
import type { Order } from './orders/records';
import type { Invite, Member, Membership, Team } from './people/records';
import type { DayOff, Shift, ShiftTap } from './shifts/records';

/** The record type of each Firestore collection. */
export interface CollectionRecords {
  teams: Team;
  memberships: Membership;
  invites: Invite;
  signInCodes: { salt: string; codeHash: string; failedAttemptCount: number; expiresAt: Instant };
  rateLimits: { count: number; expiresAt: Instant };

  members: Member;
  shifts: Shift;
  shiftTaps: ShiftTap & { memberId: string; receivedAt: Instant };
  dayOffs: DayOff;
  products: Product;
  barcodes: BarcodeClaim;
  suppliers: Supplier;
  orders: Order;
  notes: Note;
  discardedDrafts: { recentRevisions: string[] };
  counters: { lastNumber: number };
  activity: Activity;
  figures: StockFigures;
  days: DayFigures;
  supplierMonths: SupplierMonthFigures;
}

export type CollectionName = keyof CollectionRecords;

const ROOT_COLLECTIONS = ['teams', 'memberships', 'invites', 'signInCodes', 'rateLimits'] as const;
export type RootCollectionName = (typeof ROOT_COLLECTIONS)[number];
export type TeamCollectionName = Exclude<CollectionName, RootCollectionName>;

/** The phone keeps a full copy of these, so each write stamps `updatedAt` with the commit time. */
export const REPLICATED_COLLECTIONS = ['products', 'suppliers', 'orders'] as const;
export type ReplicatedCollectionName = (typeof REPLICATED_COLLECTIONS)[number];

export function getCollectionPath(teamId: string, collection: CollectionName): string {
  const isRootCollection = ROOT_COLLECTIONS.some((name) => name === collection);
  return isRootCollection ? collection : `teams/${teamId}/${collection}`;
}
