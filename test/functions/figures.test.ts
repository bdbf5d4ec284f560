import { createRandom } from '../../dev/demo/random';
import {
  createDraft,
  createMany,
  createOrder,
  createPostedNote,
  createProduct,
  createSupplier,
  createWarehouse,
  parseTeamTime,
} from '../support/factories';
import { listDocuments, readDocument } from '../support/server';

const UNITS = ['pcs', 'kg', 'l', 'box'];
const readStockValue = async () => (await readDocument(team, 'figures/stock')).value;

let team, product;
beforeEach(async () => {
  team = await createWarehouse();
  product = await createProduct(team);
});

test('a note counts on the day it was posted, in the team time zone', async () => {
  const draft = await createDraft(team, [[product, 5]], { now: parseTeamTime('2026-05-31 23:50') });
  await team.owner.call('postNote', draft, parseTeamTime('2026-06-01 00:10'));
  expect(await listDocuments(team, 'days')).toEqual([
    { day: '2026-06-01', notes: 1, value: 5000, discrepancies: 0 },
  ]);
  expect(await listDocuments(team, 'supplierMonths')).toMatchObject([
    { month: '2026-06', value: 5000 },
  ]);
});

test("cancelling yesterday's note lowers yesterday's figures only", async () => {
  const { noteId } = await createPostedNote(team, [[product, 5]], {
    now: parseTeamTime('2026-06-01 12:00'),
  });
  await team.owner.call('cancelNote', { noteId }, parseTeamTime('2026-06-02 12:00'));
  expect(await listDocuments(team, 'days')).toEqual([
    { day: '2026-06-01', notes: 0, value: 0, discrepancies: 0 },
  ]);
});

test('the stock value follows the catalogue price, and returns to 0 after a cancel', async () => {
  const { noteId } = await createPostedNote(team, [[product, 5]]);
  await team.owner.call('saveProduct', { ...product, price: 1200 });
  expect(await readStockValue()).toBe(6000);
  await team.owner.call('cancelNote', { noteId });
  expect(await readStockValue()).toBe(0);
});

test('an archived product stays in the stock value', async () => {
  await createPostedNote(team, [[product, 5]]);
  await team.owner.call('saveProduct', { ...product, archived: true });
  expect(await readStockValue()).toBe(5000);
});

async function runRandomOperations(operationCount) {
  const getRandomInteger = createRandom(20260601);
  const pickItem = (items) => items[getRandomInteger(0, items.length - 1)];
  const products = await createMany(8, (index) =>
    createProduct(team, { unit: UNITS[index % 4], price: getRandomInteger(0, 99_999) }),
  );
  const createItems = () =>
    Array.from({ length: getRandomInteger(1, 4) }, () => [
      pickItem(products),
      getRandomInteger(1, 50_000) / 1000,
      getRandomInteger(0, 99_999),
    ]);
  const orders = [];
  for (let index = 0; index < 3; index++) {
    orders.push(await createOrder(team, createItems(), { supplierId: await createSupplier(team) }));
  }

  const notes = [];
  let now = parseTeamTime('2026-05-20 00:00');
  for (let index = 0; index < operationCount; index++) {
    now += getRandomInteger(1, 480) * 60_000;
    const operation =
      notes.length === 0
        ? 'post'
        : pickItem(['post', 'post', 'post', 'cancel', 'reprice', 'archive']);
    if (operation === 'post') {
      const { supplierId, orderId } = pickItem(orders);
      notes.push(
        await createPostedNote(team, createItems(), {
          now,
          supplierId,
          orderId: pickItem([orderId, null]),
        }),
      );
    } else if (operation === 'cancel') {
      await team.owner.call('cancelNote', pickItem(notes), now);
    } else {
      const change =
        operation === 'reprice'
          ? { price: getRandomInteger(0, 99_999) }
          : { archived: pickItem([true, false]) };
      await team.owner.call('saveProduct', Object.assign(pickItem(products), change), now);
    }
  }
}

// The recount uses BigInt and Intl, and shares no code with the domain.
const convertToThousandths = (quantity) => BigInt(quantity.toFixed(3).replace('.', ''));
const multiplyHalfUp = (thousandths, price) => Number((thousandths * BigInt(price) + 500n) / 1000n);
const formatPostingDay = (note) =>
  new Date(note.postedAt).toLocaleDateString('sv', { timeZone: 'Europe/Moscow' });

function recountTotals(notes, getKey) {
  const totalsByKey = {};
  for (const note of notes) {
    const totals = (totalsByKey[getKey(note)] ??= { notes: 0, value: 0, discrepancies: 0 });
    totals.notes++;
    totals.discrepancies += Number(note.reconciliation.some((row) => row.difference !== 0));
    for (const line of note.lines)
      totals.value += multiplyHalfUp(convertToThousandths(line.qty), line.price);
  }
  return totalsByKey;
}

function recountStock(notes, products) {
  const lines = notes.flatMap((note) => note.lines);
  const sumThousandths = (selectedProducts) =>
    lines
      .filter((line) => selectedProducts.some(({ id }) => id === line.productId))
      .reduce((sum, line) => sum + convertToThousandths(line.qty), 0n);
  return {
    units: Object.fromEntries(
      UNITS.map((unit) => [
        unit,
        Number(sumThousandths(products.filter((item) => item.unit === unit))) / 1000,
      ]),
    ),
    value: products.reduce(
      (sum, item) => sum + multiplyHalfUp(sumThousandths([item]), item.price),
      0,
    ),
  };
}

async function readStoredTotals(collection, getKey) {
  return Object.fromEntries(
    (await listDocuments(team, collection))
      .filter((row) => row.notes !== 0 || row.value !== 0 || row.discrepancies !== 0)
      .map((row) => [
        getKey(row),
        { notes: row.notes, value: row.value, discrepancies: row.discrepancies },
      ]),
  );
}

test('every figure equals an independent recount after 300 random operations', async () => {
  await runRandomOperations(300);
  const notes = (await listDocuments(team, 'notes')).filter((note) => note.status === 'posted');
  const getPostingMonth = (note) => formatPostingDay(note).slice(0, 7);

  expect(new Set(notes.map(getPostingMonth)).size).toBe(3);
  expect(await readDocument(team, 'figures/stock')).toEqual(
    recountStock(notes, await listDocuments(team, 'products')),
  );
  expect(await readStoredTotals('days', (row) => row.day)).toEqual(
    recountTotals(notes, formatPostingDay),
  );
  expect(await readStoredTotals('supplierMonths', (row) => row.supplierId + row.month)).toEqual(
    recountTotals(notes, (note) => note.supplierId + getPostingMonth(note)),
  );
});
