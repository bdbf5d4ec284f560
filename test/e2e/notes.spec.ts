import {
  fillFields,
  getButton,
  getSheet,
  getText,
  getTotal,
  goOffline,
  goOnline,
  openTab,
  pressAndConfirm,
  pressButton,
  saveSheet,
  scanWithKeyboard,
  scrollUntilVisible,
  selectChip,
  startNote,
} from '../browser/actions';
import { expect, test } from '../browser/fixtures';
import {
  addMember,
  createBarcode,
  createDraft,
  createMany,
  createOrder,
  createPostedNote,
  createProduct,
  createProducts,
  createWarehouse,
} from '../support/factories';
import { listDocuments } from '../support/server';

const getNoteHeading = (page, number) => page.getByRole('heading', { name: `Note No. ${number}` });

let team, receiver, product;
test.beforeEach(async () => {
  team = await createWarehouse();
  receiver = await addMember(team, 'receiver');
  product = await createProduct(team, { barcode: 'A' });
});

async function openDraft(openPhone, items, fields = {}) {
  const { noteId } = await createDraft(team, items, { member: receiver, ...fields });
  return openPhone(receiver, { path: `/notes/${noteId}` });
}

test('a matching order of 10 products is received in 4 taps', async ({ openPhone }) => {
  await createOrder(
    team,
    (await createProducts(team, 10)).map((item) => [item, 12]),
  );
  const page = await openPhone(receiver);
  await openTab(page, 'Receiving');
  await pressButton(page, /PO-1/);
  await pressButton(page, 'Fill in what is outstanding');
  await pressButton(page, 'Post');

  await expect(getNoteHeading(page, 1)).toBeVisible();
  expect(await listDocuments(team, 'orders')).toMatchObject([{ status: 'closed' }]);
});

test('60 lines scanned offline survive a restart and post later', async ({ openPhone }) => {
  await createProducts(team, 54);
  await createProduct(team, { name: 'Downloaded last', barcode: createBarcode(54) });
  const page = await openPhone(receiver);
  await goOffline(page, 'Downloaded last');
  await page.reload();
  await startNote(page);
  for (let index = 0; index < 60; index++) {
    await scanWithKeyboard(page, createBarcode(index));
    if (index >= 55) await saveSheet(page, { Name: `New ${index}`, 'Price, RUB': '0,01' });
  }
  await page.reload();
  await expect(getText(page, '60 linesOnly on this phone')).toBeVisible();

  await goOnline(page);
  await pressAndConfirm(page, 'Post');
  await expect(getNoteHeading(page, 1)).toBeVisible();
  expect(await listDocuments(team, 'notes')).toMatchObject([{ status: 'posted', total: 55_005 }]);
  expect((await listDocuments(team, 'products')).filter(({ stock }) => stock === 1)).toHaveLength(
    60,
  );
});

test('reconciliation works offline, and posting says that it needs a connection', async ({
  openPhone,
}) => {
  await createOrder(team, [[product, 10]]);
  const page = await openPhone(receiver, { path: '/receiving' });
  await expect(getButton(page, /PO-1/)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await pressButton(page, /PO-1/);
  await scanWithKeyboard(page, 'A');
  await pressButton(page, 'Check against order');
  await expect(getText(page, 'Total shortage: 90.00 RUB')).toBeVisible();
  await pressButton(page, 'Post');
  await expect(getText(page, 'Posting needs a connection')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => listDocuments(team, 'notes'))
    .toMatchObject([{ status: 'draft', total: 1000 }]);
});

test('Post opens Reconciliation first if the note differs from its order', async ({
  openPhone,
}) => {
  const { orderId } = await createOrder(team, [[product, 10]]);
  const page = await openDraft(openPhone, [[product, 8]], { orderId });
  await pressButton(page, 'Post');
  await expect(page.getByTestId('difference')).toContainText('Shortage');
  expect(await listDocuments(team, 'notes')).toMatchObject([{ status: 'draft' }]);
});

test('filling in the order can keep a counted shortage', async ({ openPhone }) => {
  const { orderId } = await createOrder(team, [
    [product, 10],
    [await createProduct(team), 5],
  ]);
  const page = await openDraft(openPhone, [[product, 8]], { orderId });
  await pressButton(page, 'Fill in what is outstanding');
  await pressButton(page, 'Keep my counts');
  await expect(getTotal(page)).toHaveText('130.00 RUB');
});

test('a swiped line is deleted, and Undo restores it', async ({ openPhone }) => {
  const page = await openDraft(openPhone, [
    [product, 3],
    [await createProduct(team, { name: 'Tea' }), 1],
  ]);
  const row = getButton(page, /Buckwheat/);
  await row.hover({ position: { x: 320, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(40, (await row.boundingBox()).y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(getTotal(page)).toHaveText('10.00 RUB');
  await pressButton(page, 'Undo');
  await expect(getTotal(page)).toHaveText('40.00 RUB');
});

test('typing replaces the quantity', async ({ openPhone }) => {
  const page = await openDraft(openPhone, [[product, 3]]);
  await pressButton(page, 'Quantity: 3 pcs');
  await expect(page.getByLabel('Quantity, pcs')).toHaveJSProperty('selectionStart', 0);
  await expect(page.getByLabel('Quantity, pcs')).toHaveJSProperty('selectionEnd', 1);
  await page.keyboard.type('48\n');
  await expect(getTotal(page)).toHaveText('480.00 RUB');
});

test('an ambiguous quantity names both readings, and the line keeps its value', async ({
  openPhone,
}) => {
  const page = await openDraft(openPhone, [[product, 3]]);
  await pressButton(page, 'Quantity: 3 pcs');
  await fillFields(page, { 'Quantity, pcs': '1,250' });
  await pressButton(page, 'Save');
  await expect(getSheet(page)).toContainText('Do you mean 1250 or 1.25?');
  await expect(getTotal(page)).toHaveText('30.00 RUB');
});

test("a repeated supplier's document number is pointed out before posting", async ({
  openPhone,
}) => {
  await createPostedNote(team, [[product, 1]], { supplierDocumentNumber: 'INV-42' });
  const page = await openDraft(openPhone, [[product, 1]]);
  await pressButton(page, 'Note details');
  await saveSheet(page, { 'Supplier’s document no.': 'inv 42' });
  await pressButton(page, 'Post');
  await expect(getSheet(page)).toContainText('already on note No. 1');
});

test('a discarded draft leaves the list and the server', async ({ openPhone }) => {
  await createDraft(team, [[product, 1]], { member: receiver });
  const page = await openPhone(receiver, { path: '/receiving' });
  await pressButton(page, /Volga Grocery/);
  await pressAndConfirm(page, 'Discard draft');
  await expect.poll(() => listDocuments(team, 'notes')).toEqual([]);
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes('outbox')),
  );
  await expect(getText(page, 'No notes here')).toBeVisible();
});

test("a colleague's draft is read-only and does not show their name", async ({ openPhone }) => {
  const page = await openDraft(openPhone, [[product, 1]], { member: team.owner });
  await expect(getText(page, 'Received byA colleague')).toBeVisible();
  await expect(getButton(page, 'Post')).toBeHidden();
});

test('a cancelled note is copied to a new draft', async ({ openPhone }) => {
  const { noteId } = await createPostedNote(team, [[product, 5]]);
  const page = await openPhone(team.owner, { path: `/notes/${noteId}` });
  await pressAndConfirm(page, 'Cancel note');
  await pressButton(page, 'Copy to a new draft');
  await pressButton(page, 'Subtract 1');
  await pressAndConfirm(page, 'Post');
  await expect(getNoteHeading(page, 2)).toBeVisible();
  expect(await listDocuments(team, 'products')).toMatchObject([{ stock: 4 }]);
});

test('printing sends the note, with markup as text, to the print dialog', async ({ openPhone }) => {
  const { noteId } = await createPostedNote(team, [[product, 5]], { comment: '<b>Wet</b>' });
  const page = await openPhone(receiver, { path: `/notes/${noteId}` });
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target.tagName !== 'IFRAME') return;
        target.contentWindow.print = () =>
          (window.printedText = target.contentDocument.body.textContent);
      },
      true,
    ),
  );
  await pressButton(page, 'Print');
  await expect
    .poll(() => page.evaluate(() => window.printedText))
    .toMatch(/Buckwheat.*50\.00 RUB.*<b>Wet<\/b>.*signature/);
});

test('the list pages past 50 notes', async ({ openPhone }) => {
  await createPostedNote(team, [[product, 7]]);
  await createMany(55, () => createDraft(team, [[product, 1]]));
  const page = await openPhone(receiver, { path: '/receiving' });
  const oldestNote = getButton(page, /70\.00 RUB/);
  await scrollUntilVisible(page, oldestNote);
  await expect(oldestNote).toContainText('No. 1');
});

test('the list filters by status', async ({ openPhone }) => {
  await createPostedNote(team, [[product, 7]]);
  await createDraft(team, [[product, 1]]);
  const page = await openPhone(receiver, { path: '/receiving' });
  await selectChip(page, 'Posted');
  await expect(getButton(page, /Volga Grocery/)).toHaveText([/70\.00 RUB/]);
});
