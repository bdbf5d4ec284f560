import type { LineInput } from './lines';
import { groupItems, removeDuplicates } from '../common/arrays';
import { calculateAmount, sumAmounts } from '../numbers/money';
import { addQuantities, subtractQuantities, sumQuantities } from '../numbers/quantity';
import { listOutstandingLines } from '../orders/order-progress';
import type { Order } from '../orders/records';

export interface ReconciliationRow {
  productId: string;
  ordered: number;
  /** Received by earlier posted notes. */
  earlier: number;
  received: number;
  /** `received` less what was still outstanding. */
  difference: number;
  /** The missing quantity at the order's prices. */
  shortageAmount: number;
  priceChange: { ordered: number; received: number } | null;
}

/** In display order, problems first. */
const ROW_OUTCOMES = ['shortage', 'surplus', 'notOrdered', 'priceChanged', 'match'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export function getRowOutcome(row: ReconciliationRow): RowOutcome {
  if (row.ordered === 0) return 'notOrdered';
  if (row.difference < 0) return 'shortage';
  if (row.difference > 0) return 'surplus';
  return row.priceChange ? 'priceChanged' : 'match';
}

function reconcileProduct(
  productId: string,
  orderLines: LineInput[],
  noteLines: LineInput[],
  earlier: number,
): ReconciliationRow {
  const ordered = sumQuantities(orderLines.map(({ qty }) => qty));
  const received = sumQuantities(noteLines.map(({ qty }) => qty));
  const outstanding = Math.max(0, subtractQuantities(ordered, earlier));
  const missingLines = listOutstandingLines(orderLines, {
    [productId]: addQuantities(earlier, received),
  });
  const [firstOrderLine] = orderLines;
  const repricedLine = noteLines.find((line) =>
    orderLines.every(({ price }) => price !== line.price),
  );
  return {
    productId,
    ordered,
    earlier,
    received,
    difference: subtractQuantities(received, outstanding),
    shortageAmount: sumAmounts(missingLines.map(({ qty, price }) => calculateAmount(qty, price))),
    priceChange:
      firstOrderLine && repricedLine
        ? { ordered: firstOrderLine.price, received: repricedLine.price }
        : null,
  };
}

/** Compares a note with what its order still lacks. Returns one row per product. */
export function reconcileNote(
  noteLines: readonly LineInput[],
  order: Pick<Order, 'lines' | 'received'>,
): ReconciliationRow[] {
  const orderGroups = groupItems(order.lines, (line) => line.productId);
  const noteGroups = groupItems(noteLines, (line) => line.productId);
  const getRank = (row: ReconciliationRow): number => ROW_OUTCOMES.indexOf(getRowOutcome(row));
  return removeDuplicates([...orderGroups.keys(), ...noteGroups.keys()])
    .map((productId) =>
      reconcileProduct(
        productId,
        orderGroups.get(productId) ?? [],
        noteGroups.get(productId) ?? [],
        order.received[productId] ?? 0,
      ),
    )
    .sort((left, right) => getRank(left) - getRank(right));
}

/** A changed price is not a discrepancy. */
export function hasDiscrepancy(rows: readonly ReconciliationRow[]): boolean {
  return rows.some((row) => row.difference !== 0);
}

/** Whether every quantity and every price equals the order's. */
export function matchesOrder(rows: readonly ReconciliationRow[]): boolean {
  return rows.every((row) => getRowOutcome(row) === 'match');
}

export function calculateShortageAmount(rows: readonly ReconciliationRow[]): number {
  return sumAmounts(rows.map((row) => row.shortageAmount));
}
