import { fillOutstandingLines, incrementProductLine, upsertLine } from '../edit-lines';
import { buildLines } from './builders';

const PRODUCT = { id: 'A', price: 500 };
const ORDER = { lines: buildLines(['A', 10, 450], ['B', 5]), received: { A: 6 } };

test("a new line takes the order's price", () => {
  expect(incrementProductLine([], PRODUCT, ORDER, 'new')).toMatchObject({ qty: 1, price: 450 });
});

test("a new line without an order takes the catalogue's price", () => {
  expect(incrementProductLine([], PRODUCT, null, 'new')).toMatchObject({ qty: 1, price: 500 });
});

test('a repeated product adds 1 to its line and keeps the edited price', () => {
  expect(incrementProductLine(buildLines(['A', 0.1, 7]), PRODUCT, ORDER, 'new')).toMatchObject({
    id: 'line-0',
    qty: 1.1,
    price: 7,
  });
});

test('filling adds only what earlier notes and the draft leave outstanding', () => {
  expect(
    fillOutstandingLines(buildLines(['A', 1, 450]), ORDER, {
      keepCounts: false,
      createId: () => 'new',
    }),
  ).toMatchObject([
    { productId: 'A', qty: 4 },
    { productId: 'B', qty: 5 },
  ]);
});

test('a 501st line is refused', () => {
  const lines = buildLines(...Array(500).fill(['A', 1]));
  expect(() => upsertLine(lines, { ...lines[0], id: 'new' })).toThrow('500');
});

test('a quantity above the limit is refused', () => {
  const lines = buildLines(['A', 100_000]);
  expect(() => upsertLine(lines, incrementProductLine(lines, PRODUCT, null, 'new'))).toThrow(
    '100000',
  );
});
