import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expect-refusal';
import {
  TEAM_SETTINGS,
  addMember,
  createPostedNote,
  createProduct,
  createWarehouse,
} from '../support/factories';
import { listDocuments, readDocument } from '../support/server';

const readProduct = ({ productId }) => readDocument(team, `products/${productId}`);

let team, receiver, product;
beforeEach(async () => {
  team = await createWarehouse();
  receiver = await addMember(team, 'receiver');
  product = await createProduct(team, { name: 'Tissues', barcode: '036000291452' });
});

test.each(['036000291452', '0036000291452', '00036000291452'])(
  'barcode %s is refused with the name of its product',
  async (barcode) => {
    await expect(createProduct(team, { barcode })).rejects.toMatchObject({
      code: 'barcode_taken',
      details: { productId: product.productId, productName: 'Tissues' },
    });
  },
);

test('simultaneous creations with one barcode make one product', async () => {
  await Promise.allSettled([
    createProduct(team, { barcode: 'AB-12' }),
    createProduct(team, { barcode: 'AB-12' }),
  ]);
  expect(
    (await listDocuments(team, 'products')).filter(({ barcode }) => barcode === 'AB-12'),
  ).toHaveLength(1);
});

test('changing a barcode releases the old one', async () => {
  await team.owner.call('saveProduct', { ...product, barcode: 'https://example.test/a/b' });
  expect((await readProduct(await createProduct(team, { barcode: product.barcode }))).barcode).toBe(
    product.barcode,
  );
});

test("a repeated create-only call does not undo a manager's edit", async () => {
  await team.owner.call('saveProduct', { ...product, name: 'Napkins' });
  await receiver.call('saveProduct', { ...product, createOnly: true });
  expect((await readProduct(product)).name).toBe('Napkins');
});

test('a receiver creates a product, and cannot set its stock', async () => {
  const created = {
    productId: randomUUID(),
    name: 'Tea',
    barcode: '417',
    unit: 'pcs',
    price: 1,
    stock: 99,
  };
  await receiver.call('saveProduct', created);
  expect(await readProduct(created)).toMatchObject({ name: 'Tea', stock: 0 });
});

test('a receiver cannot edit a product', () =>
  expectRefusal(receiver.call('saveProduct', { ...product, price: 1 }), 'permission_denied'));

test('assigning a barcode changes no other field', async () => {
  const unlabelled = await createProduct(team);
  const before = await readProduct(unlabelled);
  await receiver.call('assignBarcode', { productId: unlabelled.productId, barcode: ' 00417 ' });
  expect(await readProduct(unlabelled)).toEqual({
    ...before,
    barcode: '00417',
    barcodeKey: '00417',
    updatedAt: expect.any(Number),
  });
});

test('an assigned barcode cannot replace an existing one', () =>
  expectRefusal(
    receiver.call('assignBarcode', { productId: product.productId, barcode: '417' }),
    'product_has_barcode',
  ));

test('the unit is fixed once the product is received', async () => {
  await createPostedNote(team, [[product, 1]]);
  await expectRefusal(team.owner.call('saveProduct', { ...product, unit: 'kg' }), 'unit_locked');
});

test("the team's currency is fixed once a note is posted", async () => {
  await createPostedNote(team, [[product, 1]]);
  await expectRefusal(
    team.owner.call('updateTeam', { ...TEAM_SETTINGS, currency: 'EUR' }),
    'currency_locked',
  );
});

test('a currency with other decimals cannot rescale existing prices', () =>
  expectRefusal(
    team.owner.call('updateTeam', { ...TEAM_SETTINGS, currency: 'JPY' }),
    'currency_decimals_differ',
  ));

test.each([
  ['name', 'x'.repeat(201), '200'],
  ['barcode', 'x'.repeat(1001), '1000'],
  ['price', 1e11 + 1, '100000000000'],
])('an oversized %s is refused with the limit in the message', async (field, value, limit) => {
  await expect(createProduct(team, { [field]: value })).rejects.toThrow(limit);
});
