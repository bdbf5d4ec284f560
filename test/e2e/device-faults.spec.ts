import {
  getButton,
  getSheet,
  getText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  scanWithKeyboard,
  startNote,
  waitUntilStored,
} from '../browser/actions';
import { expect, signIn, test } from '../browser/fixtures';
import { addMember, createProduct, createProducts, createWarehouse } from '../support/factories';
import { listDocuments } from '../support/server';

/** Runs in the page. */
function fillStorage() {
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(length);
    } catch {
      // The next iteration tries half the length.
    }
  }
}

let team, receiver;
test.beforeEach(async () => {
  team = await createWarehouse();
  receiver = await addMember(team, 'receiver');
  await createProducts(team, 20);
  await createProduct(team, { barcode: 'A' });
});

test('full storage evicts the caches to keep a draft', async ({ openPhone }) => {
  const page = await openPhone(receiver);
  await goOffline(page);
  await page.evaluate(fillStorage);
  await startNote(page);
  await scanWithKeyboard(page, 'A');
  await expect(getText(page, 'The catalogue and lists don’t fit on this phone')).toBeVisible();

  await page.reload();
  await goOnline(page);
  await expect.poll(() => listDocuments(team, 'notes')).toMatchObject([{ total: 1000 }]);
});

test('a tap that cannot be stored is reported and still sent', async ({ openPhone }) => {
  const page = await openPhone(await addMember(team));
  await goOffline(page, 'Employee 1');
  await page.evaluate(fillStorage);
  await pressButton(page, 'Start shift');
  await expect(getText(page, 'storage is full')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => listDocuments(team, 'shifts')).toMatchObject([{ status: 'open' }]);
});

test('a draft survives withdrawn receiving rights, and is sent when they return', async ({
  openPhone,
}) => {
  const setReceivingRight = (canReceive) =>
    team.owner.call('updateMember', { memberId: receiver.memberId, canReceive });
  const page = await openPhone(receiver);
  await goOffline(page);
  await page.reload();
  await startNote(page);
  await scanWithKeyboard(page, 'A');
  await setReceivingRight(false);
  await goOnline(page);
  await expect(getText(page, 'You can no longer receive goods')).toBeVisible();
  await waitUntilStored(page, 'permission_denied');
  expect(await listDocuments(team, 'notes')).toEqual([]);

  await setReceivingRight(true);
  await expect.poll(() => listDocuments(team, 'notes')).toMatchObject([{ total: 1000 }]);
});

test("a second user neither sees nor sends the first user's unsent work", async ({ openPhone }) => {
  const page = await openPhone(receiver);
  await page.route(/syncShiftTap|saveDraft/, (route) => route.abort());
  await pressButton(page, 'Start shift');
  await startNote(page);
  await scanWithKeyboard(page, 'A');
  await expect(page.getByTestId('active-line')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(getSheet(page)).toContainText('Some work is not sent yet');
  await pressButton(getSheet(page), 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, await addMember(team, 'receiver', 'Receiver 2'));
  await expect(getButton(page, 'Start shift')).toBeVisible();
  await openTab(page, 'Receiving');
  await expect(getText(page, 'No notes here')).toBeVisible();
  expect(await listDocuments(team, 'shifts')).toEqual([]);

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await signIn(page, receiver);
  await expect
    .poll(() => listDocuments(team, 'shifts'))
    .toMatchObject([{ memberId: receiver.memberId }]);
  await expect
    .poll(() => listDocuments(team, 'notes'))
    .toMatchObject([{ createdBy: receiver.memberId, total: 1000 }]);
});
