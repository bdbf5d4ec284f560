import {
  RESCAN_DELAY_MS,
  fillFields,
  getButton,
  getSheet,
  getText,
  getTotal,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  saveSheet,
  scanWithKeyboard,
  selectChip,
  startNote,
} from '../browser/actions';
import { clearCameraView, showBarcode } from '../browser/camera';
import { expect, test } from '../browser/fixtures';
import { addMember, createOrder, createProduct, createWarehouse } from '../support/factories';
import { db, listDocuments, readDocument } from '../support/server';

const BARCODE = '4600823094017';
const getActiveLine = (page) => page.getByTestId('active-line');

let team, receiver, product;
test.beforeEach(async () => {
  team = await createWarehouse();
  receiver = await addMember(team, 'receiver');
  product = await createProduct(team, { barcode: BARCODE });
});

async function openEditor(openPhone, member = receiver) {
  const page = await openPhone(member);
  await startNote(page);
  return page;
}

test('the camera decodes all five formats', async ({ openPhone }) => {
  const codesByFormat = {
    ean13: '2000000000015',
    ean8: '96385074',
    upca: '036000291452',
    code128: 'AB-12',
    qrcode: 'https://example.test/item/7',
  };
  for (const [name, barcode] of Object.entries(codesByFormat))
    await createProduct(team, { name, barcode });
  const page = await openEditor(openPhone);
  for (const [format, barcode] of Object.entries(codesByFormat)) {
    await showBarcode(page, barcode, format);
    await expect(getActiveLine(page)).toContainText(format);
  }
});

test('a code counts once while it stays in view, and again after it leaves', async ({
  openPhone,
}) => {
  const page = await openEditor(openPhone);
  await showBarcode(page, BARCODE);
  await expect(getActiveLine(page)).toBeVisible();
  await page.waitForTimeout(5000);
  await clearCameraView(page);
  await expect(getButton(page, 'Quantity: 1 pcs')).toBeVisible();
  await page.waitForTimeout(RESCAN_DELAY_MS);
  await showBarcode(page, BARCODE);
  await expect(getButton(page, 'Quantity: 2 pcs')).toBeVisible();
});

test('a new product saved with its code still in view counts once', async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await showBarcode(page, '2000000000015');
  await saveSheet(page, { Name: 'Tea' });
  await page.waitForTimeout(RESCAN_DELAY_MS);
  await expect(getButton(page, 'Quantity: 1 pcs')).toBeVisible();
  await expect(getText(page, 'A code must leave the view to count again')).toBeVisible();
});

test('the camera can be put away', async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await expect(page.locator('video')).toHaveCount(1);
  await pressButton(page, 'Hide camera');
  await expect(page.locator('video')).toHaveCount(0);
});

test('a keyboard scan repeated at once is already counted', async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await scanWithKeyboard(page, BARCODE);
  await expect(getActiveLine(page)).toBeVisible();
  await scanWithKeyboard(page, BARCODE);
  await expect(getText(page, 'Already counted')).toBeVisible();
  await expect(getButton(page, 'Quantity: 1 pcs')).toBeVisible();
});

test('a scanner that ends with Tab keeps the focus', async ({ openPhone }) => {
  await createProduct(team, { barcode: 'B' });
  const page = await openEditor(openPhone);
  await scanWithKeyboard(page, BARCODE, 'Tab');
  await scanWithKeyboard(page, 'B', 'Tab');
  await expect(getTotal(page)).toHaveText('20.00 RUB');
});

test('a GS1 label typed on the Russian layout finds its product', async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await scanWithKeyboard(page, `ъС1010${BARCODE}10ДЩЕ7`);
  await expect(getActiveLine(page)).toContainText('Buckwheat');
});

test('an unordered product is counted with a warning', async ({ openPhone }) => {
  await createOrder(team, [[await createProduct(team, { name: 'Tea' }), 1]]);
  const page = await openPhone(receiver);
  await openTab(page, 'Receiving');
  await pressButton(page, /PO-1/);
  await scanWithKeyboard(page, BARCODE);
  await expect(getText(page, 'Counted, but not ordered: Buckwheat')).toBeVisible();
});

test('an archived product is named, and a manager restores it in place', async ({ openPhone }) => {
  await team.owner.call('saveProduct', { ...product, archived: true });
  const page = await openEditor(openPhone, team.owner);
  await scanWithKeyboard(page, BARCODE);
  await expect(getText(page, '“Buckwheat” is archived')).toBeVisible();
  await pressButton(page, 'Restore');
  await expect(getActiveLine(page)).toContainText('Buckwheat');
  expect(await listDocuments(team, 'products')).toMatchObject([{ archived: false }]);
});

test('a scan into the open New product form is undone and reported', async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await scanWithKeyboard(page, '417');
  await fillFields(getSheet(page), { Name: 'Tea' });
  await page.waitForTimeout(300);
  await page.keyboard.type(`${BARCODE}\n`);
  await expect(getSheet(page)).toContainText('That scan wasn’t counted');
  await expect(getSheet(page).getByLabel('Name')).toHaveValue('Tea');
});

test("a code missing from the phone's copy is found on the server", async ({ openPhone }) => {
  const page = await openEditor(openPhone);
  await expect(getText(page, 'Saved online')).toBeVisible();
  // This write keeps updatedAt, so the phone's copy does not receive it.
  await db
    .doc(`teams/${team.id}/products/${product.productId}`)
    .update({ barcode: '417', barcodeKey: '417' });
  await scanWithKeyboard(page, '417');
  await expect(getActiveLine(page)).toContainText('Buckwheat');
});

test('an unlabelled product is added by name', async ({ openPhone }) => {
  await createProduct(team, { name: 'Шоколад тёмный с фундуком' });
  const page = await openEditor(openPhone);
  await pressButton(page, 'Add by name');
  await fillFields(page, { 'Name or code': 'шоколад темн' });
  await expect(getButton(page, /Buckwheat/)).toBeHidden();
  await pressButton(page, /Шоколад тёмный/);
  await expect(getActiveLine(page)).toContainText('Шоколад тёмный');
});

test('an unknown code is given to a product that has none', async ({ openPhone }) => {
  const { productId } = await createProduct(team, { name: 'Tea' });
  const page = await openEditor(openPhone);
  await scanWithKeyboard(page, '417');
  await pressButton(page, 'Existing product');
  await pressButton(page, /Tea/);
  await expect(getActiveLine(page)).toContainText('Tea');
  await expect
    .poll(() => readDocument(team, `products/${productId}`))
    .toMatchObject({ barcode: '417' });
});

test('a code that another phone created first keeps the line and reports the other unit', async ({
  openPhone,
}) => {
  const page = await openEditor(openPhone);
  await goOffline(page);
  await scanWithKeyboard(page, '417');
  await selectChip(page, 'box');
  await saveSheet(page, { Name: 'Tea, case' });
  const { productId } = await createProduct(team, { name: 'Tea', barcode: '417' });
  await goOnline(page);

  await expect(getText(page, 'as “Tea”, counted in pcs, not box')).toBeVisible();
  await expect
    .poll(() => listDocuments(team, 'notes'))
    .toMatchObject([{ lines: [{ productId, qty: 1 }] }]);
  expect(await listDocuments(team, 'products')).toHaveLength(2);
});
