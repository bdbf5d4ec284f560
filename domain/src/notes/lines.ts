import { z } from 'zod';

import { priceSchema } from '../catalogue/contracts';
import { LIMITS } from '../common/limits';
import { describeIssue, idSchema } from '../common/schemas';
import { addAmounts, calculateAmount } from '../numbers/money';
import { addQuantities, hasQuantityPrecision } from '../numbers/quantity';

export const lineInputSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: z
    .number()
    .positive()
    .max(LIMITS.quantity)
    .refine(hasQuantityPrecision, describeIssue('invalid_value', 'Expected at most 3 decimals')),
  price: priceSchema,
});

// The length is checked first, so that an oversized array is refused without parsing its items.
export const lineInputsSchema = z
  .array(z.unknown())
  .max(LIMITS.lineCount)
  .pipe(
    z
      .array(lineInputSchema)
      .refine(
        (lines) => new Set(lines.map(({ id }) => id)).size === lines.length,
        describeIssue('invalid_value', 'Expected unique line ids'),
      ),
  );

export type LineInput = z.infer<typeof lineInputSchema>;

export interface Line extends LineInput {
  amount: number;
}

export function createLine({ id, productId, qty, price }: LineInput): Line {
  return { id, productId, qty, price, amount: calculateAmount(qty, price) };
}

export function calculateTotal(lines: readonly Line[]): number {
  return lines.reduce((total, line) => addAmounts(total, line.amount), 0);
}

export function sumQuantitiesByProduct(lines: readonly LineInput[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, addQuantities(quantities.get(productId) ?? 0, qty));
  }
  return quantities;
}
