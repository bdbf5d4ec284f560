import type { Order, OrderStatus, ReceivedQuantities } from './records';
import { sumQuantitiesByProduct, type LineInput } from '../notes/lines';
import { addQuantities, subtractQuantities } from '../numbers/quantity';

/** 1 applies a posting; -1 reverses it. */
export type PostingSign = 1 | -1;

export function addReceivedQuantities(
  received: ReceivedQuantities,
  noteLines: readonly LineInput[],
  sign: PostingSign,
): ReceivedQuantities {
  const quantities = new Map(Object.entries(received));
  for (const { productId, qty } of noteLines) {
    quantities.set(productId, addQuantities(quantities.get(productId) ?? 0, sign * qty));
  }
  return Object.fromEntries([...quantities].filter(([, quantity]) => quantity !== 0));
}

/** Returns the unreceived part of each order line. Receipts fill a product's lines in order. */
export function listOutstandingLines(
  orderLines: readonly LineInput[],
  received: ReceivedQuantities,
): LineInput[] {
  const unallocated = { ...received };
  return orderLines.flatMap((line) => {
    const available = unallocated[line.productId] ?? 0;
    const allocated = Math.min(available, line.qty);
    unallocated[line.productId] = subtractQuantities(available, allocated);
    return allocated < line.qty ? [{ ...line, qty: subtractQuantities(line.qty, allocated) }] : [];
  });
}

export interface OrderProgress {
  orderedProductCount: number;
  completeProductCount: number;
}

/** Counts the ordered products that posted notes and `draftLines` together cover in full. */
export function getOrderProgress(
  order: Pick<Order, 'lines' | 'received'>,
  draftLines: readonly LineInput[] = [],
): OrderProgress {
  const ordered = sumQuantitiesByProduct(order.lines);
  const drafted = sumQuantitiesByProduct(draftLines);
  let completeProductCount = 0;
  for (const [productId, orderedQuantity] of ordered) {
    const received = addQuantities(order.received[productId] ?? 0, drafted.get(productId) ?? 0);
    if (received >= orderedQuantity) completeProductCount++;
  }
  return { orderedProductCount: ordered.size, completeProductCount };
}

export function getOrderStatus(
  order: Pick<Order, 'lines' | 'received' | 'isClosedShort'>,
): OrderStatus {
  const { orderedProductCount, completeProductCount } = getOrderProgress(order);
  if (order.isClosedShort || completeProductCount === orderedProductCount) return 'closed';
  return order.lines.some(({ productId }) => productId in order.received) ? 'partial' : 'open';
}
