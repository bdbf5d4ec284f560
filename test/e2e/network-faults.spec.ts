import {
  getButton,
  getText,
  pressAndConfirm,
  pressButton,
  saveSheet,
  scanWithKeyboard,
  getSheet,
} from '../browser/actions';
import { expect, test } from '../browser/fixtures';
import {
  createDraft,
  createPostedNote,
  createProduct,
  createWarehouse,
} from '../support/factories';
import { listDocuments } from '../support/server';

const LONGEST_TIMEOUT_MS = 31_000;

/** Each fault applies to the first request of an operation. */
const FAULTS = {
  'a lost request': { handleRequest: (route) => route.abort(), isRequestLost: true },
  'a lost reply': { handleRequest: (route) => route.fetch().then(() => route.abort()) },
  'a stalled network': {
    handleRequest: () => undefined,
    isRequestLost: true,
    afterRequest: (page) => page.clock.fastForward(LONGEST_TIMEOUT_MS),
  },
  'a restart before the reply': {
    handleRequest: (route) => route.fetch(),
    afterRequest: (page) => page.reload(),
  },
  // The emulator does not verify tokens, so the request is sent without one to get the same refusal.
  'an expired token': {
    handleRequest: (route) => route.continue({ headers: { 'content-type': 'application/json' } }),
  },
};

const createDraftPath = async (team, product) =>
  `/notes/${(await createDraft(team, [[product, 5]])).noteId}`;

/** An operation with `retry` is repeated by the user. The others are repeated by the outbox. */
const OPERATIONS = {
  syncShiftTap: {
    createPath: () => '/shift',
    perform: (page) => pressButton(page, 'Start shift'),
    getResult: (page) => getButton(page, 'End shift'),
    expectedDocuments: { shifts: [{ status: 'open' }] },
    expectedEvents: ['shift_start'],
  },
  saveDraft: {
    createPath: createDraftPath,
    perform: (page) => scanWithKeyboard(page, 'A'),
    getResult: (page) => getText(page, '1 lineSaved online'),
    expectedDocuments: { notes: [{ total: 6000 }] },
    expectedEvents: [],
  },
  saveProduct: {
    createPath: createDraftPath,
    async perform(page) {
      await scanWithKeyboard(page, 'B');
      await saveSheet(page, { Name: 'Tea', 'Price, RUB': '1' });
    },
    getResult: (page) => getText(page, '2 linesSaved online'),
    expectedDocuments: { notes: [{ total: 5100 }], products: [{ stock: 0 }, { stock: 0 }] },
    expectedEvents: [],
  },
  postNote: {
    createPath: createDraftPath,
    perform: (page) => pressAndConfirm(page, 'Post'),
    retry: (page) => pressAndConfirm(page, 'Post'),
    getResult: (page) => page.getByRole('heading', { name: 'Note No. 1' }),
    expectedDocuments: { notes: [{ status: 'posted', number: '1' }], products: [{ stock: 5 }] },
    expectedEvents: ['note_posted'],
  },
  cancelNote: {
    createPath: async (team, product) =>
      `/notes/${(await createPostedNote(team, [[product, 5]])).noteId}`,
    perform: (page) => pressAndConfirm(page, 'Cancel note'),
    retry: (page) => pressButton(getSheet(page), 'Cancel note'),
    getResult: (page) => getButton(page, 'Copy to a new draft'),
    expectedDocuments: { notes: [{ status: 'cancelled' }], products: [{ stock: 0 }] },
    expectedEvents: ['note_posted', 'note_cancelled'],
  },
};

const countOutboxEntries = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/outbox/')).length);

for (const [callableName, operation] of Object.entries(OPERATIONS)) {
  for (const [faultName, fault] of Object.entries(FAULTS)) {
    test(`${callableName} takes effect once after ${faultName}`, async ({ openPhone }) => {
      const team = await createWarehouse();
      const path = await operation.createPath(team, await createProduct(team, { barcode: 'A' }));
      const page = await openPhone(team.owner, { path, clockTime: Date.now(), hasCamera: false });
      let isFaultInjected = false;
      const injectFault = async (route) => {
        await fault.handleRequest(route);
        isFaultInjected = true;
      };
      await page.route(`**/${callableName}`, injectFault, { times: 1 });

      await operation.perform(page);
      await expect.poll(() => isFaultInjected).toBe(true);
      await fault.afterRequest?.(page);
      if (!operation.retry) {
        await page.clock.fastForward(10_000);
      } else if (fault.isRequestLost) {
        await expect(getText(page, /server didn’t answer/)).toBeVisible();
        await operation.retry(page);
      }

      await expect.poll(() => countOutboxEntries(page)).toBe(0);
      await expect(operation.getResult(page)).toBeVisible();
      for (const [collection, expected] of Object.entries(operation.expectedDocuments)) {
        expect(await listDocuments(team, collection)).toMatchObject(expected);
      }
      const events = await listDocuments(team, 'activity', 'recordedAt');
      expect(events.map(({ kind }) => kind)).toEqual([
        'member_joined',
        ...operation.expectedEvents,
      ]);
    });
  }
}
