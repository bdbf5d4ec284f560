import AsyncStorage from '@react-native-async-storage/async-storage';
import { RefusalError } from '@tallybay/domain';

import { callFunction } from '@/services/callable.service';
import { watchRecord } from '@/services/firestore.service';
import { combineUnsubscribes } from '@/utils/async';
import { NetworkError } from '@/utils/errors';

import { SCOPE } from '../../../test/support/mobile-fixtures';
import { createDraft, discardDraft, getDraft, updateDraft } from '../drafts/drafts';
import { openSyncedDrafts } from '../drafts/synced-drafts.store';
import { flushDraft, startOutboxSender } from '../outbox/outbox-sender';
import { enqueueCall, getOutboxEntries, openOutbox } from '../outbox/outbox.store';
import { refreshRecentShifts } from '../recent-shifts.store';

jest.mock('@/services/callable.service');
jest.mock('@/services/firestore.service', () => ({ watchRecord: jest.fn(() => () => undefined) }));
jest.mock('../recent-shifts.store');
jest.useFakeTimers();

const buildLines = (qty) => [{ id: 'line', productId: 'product', qty, price: 1, amount: qty }];
const startDraft = () => createDraft({ supplierId: 'supplier', lines: buildLines(1) });
const setQuantity = (noteId, qty) => updateDraft(noteId, () => ({ lines: buildLines(qty) }));
const enqueueTap = (kind) => enqueueCall({ name: 'syncShiftTap', payload: { kind } });
const enqueueProduct = () =>
  enqueueCall({ name: 'saveProduct', payload: { productId: 'product', unit: 'pcs' } });
const listSentNames = () => callFunction.mock.calls.map(([name]) => name);
const listSentPayloads = () => callFunction.mock.calls.map(([, payload]) => payload);
const runFirstAttempt = () => jest.advanceTimersByTimeAsync(2500);
const runRetry = () => jest.advanceTimersByTimeAsync(10_000);

let closeStores;
beforeEach(async () => {
  await AsyncStorage.clear();
  callFunction.mockReset();
  closeStores = combineUnsubscribes(
    await openOutbox(SCOPE),
    await openSyncedDrafts(SCOPE),
    startOutboxSender(),
  );
});
afterEach(() => closeStores());

test('an entry is stored before it is sent', async () => {
  let keysAtSendTime;
  callFunction.mockImplementation(async () => (keysAtSendTime = await AsyncStorage.getAllKeys()));
  enqueueTap('start');
  await runFirstAttempt();
  expect(keysAtSendTime).toEqual([expect.stringContaining('/outbox/')]);
});

test.each([
  new NetworkError(),
  new RefusalError('signed_out', 'signed_out'),
  new RefusalError('rate_limited', 'rate_limited'),
])('a Start that fails with %s is retried before its End is sent', async (error) => {
  callFunction.mockRejectedValueOnce(error);
  enqueueTap('start');
  enqueueTap('end');
  await runRetry();
  expect(listSentPayloads().map(({ kind }) => kind)).toEqual(['start', 'start', 'end']);
});

test('a refused tap stays in the outbox without blocking the next one', async () => {
  callFunction.mockRejectedValueOnce(new RefusalError('no_open_shift', ''));
  enqueueTap('end');
  enqueueTap('start');
  await runRetry();
  expect(listSentPayloads()).toHaveLength(2);
  expect(getOutboxEntries()).toMatchObject([{ refusal: { code: 'no_open_shift' } }]);
});

test("an End is sent even if its Start's result cannot be read", async () => {
  refreshRecentShifts.mockRejectedValueOnce(new NetworkError());
  enqueueTap('start');
  enqueueTap('end');
  await runFirstAttempt();
  expect(listSentPayloads().map(({ kind }) => kind)).toEqual(['start', 'end']);
});

test('a saved draft survives a snapshot from before its first save', async () => {
  const noteId = startDraft();
  await runFirstAttempt();
  const reportSnapshot = watchRecord.mock.lastCall[3];
  reportSnapshot(null);
  expect(getDraft(noteId)).toMatchObject({ syncState: 'synced' });
});

test('a stalled draft does not block a tap', async () => {
  callFunction.mockReturnValueOnce(new Promise(() => undefined));
  startDraft();
  await runFirstAttempt();
  enqueueTap('start');
  await runFirstAttempt();
  expect(listSentNames()).toEqual(['saveDraft', 'syncShiftTap']);
});

test('a failing draft does not block another draft', async () => {
  callFunction.mockRejectedValueOnce(new NetworkError());
  const noteIds = [startDraft(), startDraft()];
  await runFirstAttempt();
  expect(noteIds.map((noteId) => getDraft(noteId).syncState)).toEqual(['localOnly', 'synced']);
});

test('unattempted saves of a draft merge into one', async () => {
  setQuantity(startDraft(), 2);
  await runFirstAttempt();
  expect(listSentPayloads()).toMatchObject([{ baseRevision: null, lines: [{ qty: 2 }] }]);
});

test('an attempted save is resent unchanged, followed by the newer edit', async () => {
  callFunction.mockRejectedValueOnce(new NetworkError());
  const noteId = startDraft();
  await runFirstAttempt();
  setQuantity(noteId, 2);
  await runRetry();
  const [firstAttempt, secondAttempt, newerSave] = listSentPayloads();
  expect(secondAttempt).toEqual(firstAttempt);
  expect(newerSave).toMatchObject({ baseRevision: firstAttempt.revision, lines: [{ qty: 2 }] });
});

test('flushing a draft sends its new product first, and no other draft', async () => {
  createDraft({ supplierId: 'other' });
  const noteId = startDraft();
  enqueueProduct();
  await flushDraft(noteId);
  expect(listSentPayloads()).toMatchObject([{ productId: 'product' }, { noteId }]);
});

test('lines move to the product that already has the barcode', async () => {
  callFunction.mockRejectedValueOnce(
    new RefusalError('barcode_taken', '', { productId: 'existing', unit: 'pcs' }),
  );
  const noteId = startDraft();
  enqueueProduct();
  await runRetry();
  expect(getDraft(noteId)).toMatchObject({
    syncState: 'synced',
    lines: [{ productId: 'existing', qty: 1 }],
  });
});

test('a final refusal keeps the lines', async () => {
  callFunction.mockRejectedValue(new RefusalError('permission_denied', ''));
  const noteId = startDraft();
  await runRetry();
  expect(getDraft(noteId)).toMatchObject({
    lines: [{ qty: 1 }],
    refusal: { code: 'permission_denied' },
  });
});

test('a draft discarded before its first attempt is never sent', async () => {
  discardDraft(startDraft());
  await runRetry();
  expect(callFunction).not.toHaveBeenCalled();
});

test('a draft discarded after an unanswered attempt is discarded on the server too', async () => {
  callFunction.mockRejectedValueOnce(new NetworkError());
  const noteId = startDraft();
  await runFirstAttempt();
  discardDraft(noteId);
  await runRetry();
  expect(listSentNames()).toEqual(['saveDraft', 'saveDraft', 'discardDraft']);
  expect(getDraft(noteId)).toBeNull();
});
