import { calculateTotal, createLine, type Line, type LineInput } from './lines';
import { LIMITS } from '../common/limits';
import { RefusalError } from '../common/refusal';
import { addQuantities } from '../numbers/quantity';
import { addReceivedQuantities, listOutstandingLines } from '../orders/order-progress';
import type { Order } from '../orders/records';

/** Replaces the line with `input.id`, or appends it. Throws if the result exceeds a limit. */
export function upsertLine(lines: readonly Line[], input: LineInput): Line[] {
  if (input.qty > LIMITS.quantity) {
    throw new RefusalError('quantity_too_large', `qty ${input.qty} exceeds ${LIMITS.quantity}`);
  }
  const lineIndex = lines.findIndex(({ id }) => id === input.id);
  if (lineIndex === -1 && lines.length >= LIMITS.lineCount) {
    throw new RefusalError('too_many_lines', `Line count exceeds ${LIMITS.lineCount}`);
  }
  const nextLines = [...lines];
  nextLines[lineIndex === -1 ? lines.length : lineIndex] = createLine(input);
  // Throws amount_too_large before an inexact total can be stored.
  calculateTotal(nextLines);
  return nextLines;
}

/** Returns the line after one more unit of `product`: its latest line plus 1, or a new line. */
export function incrementProductLine(
  lines: readonly Line[],
  product: { id: string; price: number },
  order: Order | null,
  newLineId: string,
): LineInput {
  const existingLine = lines.findLast(({ productId }) => productId === product.id);
  if (existingLine) return { ...existingLine, qty: addQuantities(existingLine.qty, 1) };
  const price = (order && findOrderPrice(order, product.id)) ?? product.price;
  return { id: newLineId, productId: product.id, qty: 1, price };
}

function findOrderPrice(order: Order, productId: string): number | undefined {
  const productLines = order.lines.filter((line) => line.productId === productId);
  const [nextOutstandingLine] = listOutstandingLines(productLines, order.received);
  return (nextOutstandingLine ?? productLines.at(-1))?.price;
}

function listMissingLines(lines: readonly Line[], order: Order): LineInput[] {
  return listOutstandingLines(order.lines, addReceivedQuantities(order.received, lines, 1));
}

function hasProductLine(lines: readonly Line[], productId: string): boolean {
  return lines.some((line) => line.productId === productId);
}

export function hasPartlyCountedProduct(lines: readonly Line[], order: Order): boolean {
  return listMissingLines(lines, order).some(({ productId }) => hasProductLine(lines, productId));
}

/**
 * Adds what the order still lacks after earlier notes and `lines`, at the order's prices.
 * `keepCounts` skips the products that already have a line.
 */
export function fillOutstandingLines(
  lines: Line[],
  order: Order,
  { keepCounts, createId }: { keepCounts: boolean; createId: () => string },
): Line[] {
  const missingLines = listMissingLines(lines, order).filter(
    ({ productId }) => !keepCounts || !hasProductLine(lines, productId),
  );
  return missingLines.reduce((filledLines, outstanding) => {
    const existingLine = filledLines.find(
      ({ productId, price }) => productId === outstanding.productId && price === outstanding.price,
    );
    return upsertLine(filledLines, {
      ...outstanding,
      id: existingLine?.id ?? createId(),
      qty: addQuantities(existingLine?.qty ?? 0, outstanding.qty),
    });
  }, lines);
}

/** Moves lines to another product, keeping their quantities and prices. */
export function replaceLineProduct<Item extends LineInput>(
  lines: readonly Item[],
  oldProductId: string,
  newProductId: string,
): Item[] {
  return lines.map((line) =>
    line.productId === oldProductId ? { ...line, productId: newProductId } : line,
  );
}
