import {
  fillFields,
  getButton,
  getSheet,
  getText,
  pressAndConfirm,
  pressButton,
  saveSheet,
  selectChip,
} from '../browser/actions';
import { countReceivedDocuments, installDocumentCounter } from '../browser/document-counter';
import { expect, test } from '../browser/fixtures';
import { cloneProducts } from '../support/bulk-records';
import { createOrder, createProduct, createWarehouse } from '../support/factories';
import { listDocuments } from '../support/server';

let team, product;
test.beforeEach(async () => {
  team = await createWarehouse();
  product = await createProduct(team, { barcode: '036000291452' });
});

test('a new supplier appears in the list', async ({ openPhone }) => {
  const page = await openPhone(team.owner, { path: '/suppliers' });
  await pressButton(page, 'Add supplier');
  await saveSheet(page, { Name: 'Ural Packaging', 'Tax ID': '0000000000' });
  await expect(getButton(page, /Ural Packaging/)).toContainText('0000000000');
});

test('a taken barcode is refused with its product, and the form keeps its input', async ({
  openPhone,
}) => {
  const page = await openPhone(team.owner, { path: '/products' });
  await pressButton(page, 'Add product');
  await fillFields(getSheet(page), { Name: 'Tea', Barcode: '0036000291452' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'This code already belongs to “Buckwheat”')).toBeVisible();
  await expect(getSheet(page).getByLabel('Name')).toHaveValue('Tea');
});

test('a product is archived and restored', async ({ openPhone }) => {
  const page = await openPhone(team.owner, { path: '/products' });
  await pressButton(page, /Buckwheat/);
  await pressButton(page, 'Archive');
  await expect(getText(page, 'No products yet')).toBeVisible();
  await selectChip(page, 'Archived');
  await pressButton(page, /Buckwheat/);
  await pressButton(page, 'Restore');
  await expect(getText(page, 'Nothing found')).toBeVisible();
});

test('the catalogue downloads once, and afterwards only its changes', async ({ openPhone }) => {
  await cloneProducts(team, 1200);
  await createProduct(team, { name: 'Added last' });
  const page = await openPhone(team.owner, { path: '/products' });
  await expect(getButton(page, /Added last/)).toBeVisible();
  await page.goto('about:blank');
  await team.owner.call('saveProduct', { ...product, name: 'Bulgur' });
  await installDocumentCounter(page);
  await page.goto('/products');
  await expect(getButton(page, /Bulgur/)).toBeVisible();
  expect((await countReceivedDocuments(page)).products).toBe(1);
});

test('an order is created with its lines', async ({ openPhone }) => {
  const page = await openPhone(team.owner, { path: '/orders' });
  await pressButton(page, 'New order');
  await pressButton(page, /^Supplier/);
  await pressButton(page, 'Volga Grocery');
  await fillFields(page, { 'Order number': 'PO-7' });
  await pressButton(page, 'Add product');
  await pressButton(page, /Buckwheat/);
  await saveSheet(page, { 'Quantity, pcs': '1,5', 'Price, RUB': '1 250,50' });
  await pressButton(page, 'Save order');
  await expect(getButton(page, /PO-7/)).toContainText('1,875.75 RUB');
});

test('leaving an edited order asks first', async ({ openPhone }) => {
  const { orderId } = await createOrder(team, [[product, 10]]);
  const page = await openPhone(team.owner, { path: `/orders/${orderId}` });
  await pressButton(page, 'Edit order');
  await pressButton(page, 'Add 1');
  await pressButton(page, 'Back');
  await pressButton(page, 'Don’t save');
  await expect(getText(page, '0 of 10')).toBeVisible();
});

test('an order is closed short and reopened', async ({ openPhone }) => {
  const { orderId } = await createOrder(team, [[product, 10]]);
  const page = await openPhone(team.owner, { path: `/orders/${orderId}` });
  await pressAndConfirm(page, 'Close short');
  await expect(getText(page, 'Closed short')).toBeVisible();
  await pressButton(page, 'Reopen');
  await expect.poll(() => listDocuments(team, 'orders')).toMatchObject([{ status: 'open' }]);
});
