import type { Day, Month } from './calendar/calendar';
import type { ReplicatedCollectionName } from './collections';
import type { Instant } from './common/instants';
import { defineQuery, type QueryFilter } from './common/query';
import type { NoteStatus } from './notes/records';
import type { OrderStatus } from './orders/records';

const IS_ACTIVE: QueryFilter = ['active', '==', true];
const IS_ON_SHIFT: QueryFilter = ['isOnShift', '==', true];
const IS_NOT_VOID: QueryFilter = ['status', 'in', ['open', 'ended', 'awaitingEnd']];
const IS_POSTED: QueryFilter = ['status', '==', 'posted'];

/** Every query of the app and the functions. The index test checks each against the index file. */
export const queries = {
  selectActiveMembers: () => defineQuery('members', [IS_ACTIVE], ['sortName', 'asc']),
  selectMembersBySearchKey: (searchKey: string) =>
    defineQuery('members', [['searchKeys', 'array-contains', searchKey]], ['sortName', 'asc']),
  selectFormerMembers: () => defineQuery('members', [['active', '==', false]], ['leftDay', 'desc']),
  selectMembersOnShift: () => defineQuery('members', [IS_ON_SHIFT], ['sortName', 'asc']),
  selectTeamMemberships: (teamId: string) => defineQuery('memberships', [['teamId', '==', teamId]]),
  selectTeamInvites: (teamId: string) => defineQuery('invites', [['teamId', '==', teamId]]),
  selectUsableInvites: (teamId: string, now: Instant) =>
    defineQuery(
      'invites',
      [
        ['teamId', '==', teamId],
        ['usedBy', '==', null],
        ['expiresAt', '>', now],
      ],
      ['expiresAt', 'desc'],
    ),
  selectUnusedInvitesByCreator: (memberId: string) =>
    defineQuery('invites', [
      ['createdBy', '==', memberId],
      ['usedBy', '==', null],
    ]),
  selectInvitesByRequest: (memberId: string, requestId: string) =>
    defineQuery('invites', [
      ['createdBy', '==', memberId],
      ['requestId', '==', requestId],
    ]),

  selectShiftsSince: (memberId: string, from: Instant) =>
    defineQuery(
      'shifts',
      [['memberId', '==', memberId], IS_NOT_VOID, ['startAt', '>=', from]],
      ['startAt', 'asc'],
    ),
  selectShiftsBetween: (memberId: string, from: Instant, to: Instant) =>
    defineQuery(
      'shifts',
      [['memberId', '==', memberId], IS_NOT_VOID, ['startAt', '>=', from], ['startAt', '<', to]],
      ['startAt', 'asc'],
    ),
  selectShiftsBefore: (memberId: string, to: Instant) =>
    defineQuery(
      'shifts',
      [['memberId', '==', memberId], IS_NOT_VOID, ['startAt', '<', to]],
      ['startAt', 'desc'],
    ),
  selectShiftsByDays: (memberId: string, firstDay: Day, lastDay: Day) =>
    defineQuery(
      'shifts',
      [
        ['memberId', '==', memberId],
        ['day', '>=', firstDay],
        ['day', '<=', lastDay],
      ],
      ['day', 'asc'],
    ),
  selectTeamShiftsOnDay: (day: Day) => defineQuery('shifts', [['day', '==', day]]),
  selectShiftsAwaitingEnd: () =>
    defineQuery('shifts', [['status', '==', 'awaitingEnd']], ['startAt', 'asc']),
  selectOpenShiftsBefore: (to: Instant) =>
    defineQuery(
      'shifts',
      [
        ['status', '==', 'open'],
        ['startAt', '<', to],
      ],
      ['startAt', 'asc'],
    ),
  selectDaysOff: (memberId: string, firstDay: Day, lastDay: Day) =>
    defineQuery(
      'dayOffs',
      [
        ['memberId', '==', memberId],
        ['date', '>=', firstDay],
        ['date', '<=', lastDay],
      ],
      ['date', 'asc'],
    ),
  selectDaysOffSince: (memberId: string, firstDay: Day) =>
    defineQuery(
      'dayOffs',
      [
        ['memberId', '==', memberId],
        ['date', '>=', firstDay],
      ],
      ['date', 'asc'],
    ),
  selectDaysOffOnDay: (memberIds: string[], day: Day) =>
    defineQuery('dayOffs', [
      ['memberId', 'in', memberIds],
      ['date', '==', day],
    ]),

  selectChanges: <Name extends ReplicatedCollectionName>(collection: Name) =>
    defineQuery(collection, [], ['updatedAt', 'asc']),
  selectLatestChanges: <Name extends ReplicatedCollectionName>(collection: Name) =>
    defineQuery(collection, [], ['updatedAt', 'desc']),
  selectProductsByBarcodeKeys: (barcodeKeys: string[]) =>
    defineQuery('products', [['barcodeKey', 'in', barcodeKeys]]),
  selectProductsInStock: () =>
    defineQuery('products', [['isInStock', '==', true]], ['stockValue', 'desc']),
  selectUnpricedStock: () =>
    defineQuery('products', [
      ['isInStock', '==', true],
      ['price', '==', 0],
    ]),
  selectOrders: () => defineQuery('orders', [], ['date', 'desc']),
  selectOrdersByStatus: (statuses: OrderStatus[]) =>
    defineQuery('orders', [['status', 'in', statuses]], ['date', 'desc']),

  selectNotes: () => defineQuery('notes', [], ['listedAt', 'desc']),
  selectNotesByStatus: (status: NoteStatus) =>
    defineQuery('notes', [['status', '==', status]], ['listedAt', 'desc']),
  selectDraftsBefore: (to: Instant) =>
    defineQuery(
      'notes',
      [
        ['status', '==', 'draft'],
        ['listedAt', '<', to],
      ],
      ['listedAt', 'desc'],
    ),
  selectNotesPostedOnDay: (day: Day) =>
    defineQuery('notes', [IS_POSTED, ['postedDay', '==', day]], ['postedAt', 'desc']),
  selectDiscrepanciesOnDay: (day: Day) =>
    defineQuery(
      'notes',
      [IS_POSTED, ['postedDay', '==', day], ['hasDiscrepancy', '==', true]],
      ['postedAt', 'desc'],
    ),
  selectSupplierDeliveries: (supplierId: string) =>
    defineQuery('notes', [['supplierId', '==', supplierId]], ['postedAt', 'desc']),
  selectProductReceipts: (productId: string) =>
    defineQuery(
      'notes',
      [IS_POSTED, ['productIds', 'array-contains', productId]],
      ['postedAt', 'desc'],
    ),
  selectNotesBySupplierDocument: (supplierId: string, documentKey: string) =>
    defineQuery('notes', [
      IS_POSTED,
      ['supplierId', '==', supplierId],
      ['supplierDocumentKey', '==', documentKey],
    ]),

  selectActivity: () => defineQuery('activity', [], ['recordedAt', 'desc']),
  selectDayFigures: (firstDay: Day, lastDay: Day) =>
    defineQuery(
      'days',
      [
        ['day', '>=', firstDay],
        ['day', '<=', lastDay],
      ],
      ['day', 'asc'],
    ),
  selectFiguresOfSupplier: (supplierId: string) =>
    defineQuery('supplierMonths', [['supplierId', '==', supplierId]], ['month', 'desc']),
  selectSupplierFiguresByMonths: (months: Month[]) =>
    defineQuery('supplierMonths', [['month', 'in', months]]),
};
