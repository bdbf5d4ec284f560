export const QUANTITY_DECIMALS = 3;
const QUANTITY_SCALE = 10 ** QUANTITY_DECIMALS;

/** Adds as integer thousandths, so that 0.1 + 0.2 is exactly 0.3. */
export function addQuantities(left: number, right: number): number {
  return (Math.round(left * QUANTITY_SCALE) + Math.round(right * QUANTITY_SCALE)) / QUANTITY_SCALE;
}

export function subtractQuantities(left: number, right: number): number {
  return addQuantities(left, -right);
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce(addQuantities, 0);
}

export function hasQuantityPrecision(quantity: number): boolean {
  return addQuantities(quantity, 0) === quantity;
}
