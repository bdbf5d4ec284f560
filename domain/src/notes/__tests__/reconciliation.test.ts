import { addReceivedQuantities, getOrderStatus } from '../../orders/order-progress';
import {
  calculateShortageAmount,
  getRowOutcome,
  hasDiscrepancy,
  reconcileNote,
} from '../reconciliation';
import { getSupplierDocumentKey } from '../records';
import { buildLines } from './builders';

function receiveLines(orderLines, noteLines, received = {}) {
  const order = { lines: orderLines, received, isClosedShort: false };
  const rows = reconcileNote(noteLines, order);
  return {
    outcomes: rows.map((row) => [row.productId, row.difference, getRowOutcome(row)]),
    hasDiscrepancy: hasDiscrepancy(rows),
    shortageAmount: calculateShortageAmount(rows),
    status: getOrderStatus({ ...order, received: addReceivedQuantities(received, noteLines, 1) }),
  };
}

const TWO_PRODUCTS = buildLines(['A', 10], ['B', 10]);

test('a surplus covers no other product, and problems come first', () => {
  expect(receiveLines(TWO_PRODUCTS, buildLines(['A', 12], ['B', 8], ['C', 1]))).toEqual({
    outcomes: [
      ['B', -2, 'shortage'],
      ['A', 2, 'surplus'],
      ['C', 1, 'notOrdered'],
    ],
    hasDiscrepancy: true,
    shortageAmount: 200,
    status: 'partial',
  });
});

test('an earlier surplus is no discrepancy of the next note', () => {
  expect(receiveLines(TWO_PRODUCTS, buildLines(['B', 2]), { A: 12, B: 8, C: 1 })).toMatchObject({
    hasDiscrepancy: false,
    status: 'closed',
  });
});

test('unordered goods alone leave the order open', () => {
  expect(receiveLines(TWO_PRODUCTS, buildLines(['C', 1])).status).toBe('open');
});

test('two order lines of one product make one row', () => {
  expect(receiveLines(buildLines(['A', 4], ['A', 6]), buildLines(['A', 10]))).toMatchObject({
    outcomes: [['A', 0, 'match']],
    status: 'closed',
  });
});

test('0.7 and 0.1 kg close an order of 0.8 kg', () => {
  expect(receiveLines(buildLines(['A', 0.8]), buildLines(['A', 0.1]), { A: 0.7 })).toMatchObject({
    hasDiscrepancy: false,
    status: 'closed',
  });
});

test('a changed price is reported but is no discrepancy', () => {
  expect(receiveLines(buildLines(['A', 10]), buildLines(['A', 10, 120]))).toMatchObject({
    outcomes: [['A', 0, 'priceChanged']],
    hasDiscrepancy: false,
  });
});

test('a shortage is valued at the price of each unfilled order line', () => {
  expect(
    receiveLines(buildLines(['A', 4, 100], ['A', 6, 200]), buildLines(['A', 3])).shortageAmount,
  ).toBe(1300);
});

test('spellings of a supplier document number have one key', () => {
  expect(['№ inv-042', 'INV 042'].map(getSupplierDocumentKey)).toEqual(['inv042', 'inv042']);
});
