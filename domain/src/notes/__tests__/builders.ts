import { createLine } from '../lines';

/** Builds lines from `[productId, qty, price?]` tuples. */
export function buildLines(...items) {
  return items.map(([productId, qty, price = 100], index) =>
    createLine({ id: `line-${index}`, productId, qty, price }),
  );
}
