import AsyncStorage from '@react-native-async-storage/async-storage';

import storageVersion1 from './storage-v1.json';
import { SCOPE } from '../../../test/support/mobile-fixtures';
import { getDraft } from '../drafts/drafts';
import { openSyncedDrafts } from '../drafts/synced-drafts.store';
import { getOutboxEntries, openOutbox } from '../outbox/outbox.store';
// Phones in use hold data in this format. If a test here fails, add a migration; keep the file.

jest.mock('@/services/firestore.service', () => ({ watchRecord: () => () => undefined }));

beforeAll(async () => {
  await AsyncStorage.multiSet(
    Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await openOutbox(SCOPE);
  await openSyncedDrafts(SCOPE);
});

test('a version 1 outbox opens in sending order', () => {
  expect(getOutboxEntries().map(({ name }) => name)).toEqual(['syncShiftTap', 'saveDraft']);
});

test('a version 1 draft opens with its unsent edit', () => {
  expect(getDraft('note')).toMatchObject({
    syncState: 'changed',
    createdBy: 'member',
    supplierDocumentNumber: 'INV-42',
    lines: [{ qty: 2.5, amount: 2500 }],
  });
});
