import { z } from 'zod';

import type { CallableContract } from '../common/contract';
import { daySchema, describeIssue, idSchema, nameSchema } from '../common/schemas';
import { lineInputsSchema } from '../notes/lines';

export const orderFieldsSchema = z.object({
  supplierId: idSchema,
  number: nameSchema,
  date: daySchema,
});

export const orderContracts = {
  saveOrder: {
    access: 'manager',
    payload: orderFieldsSchema.extend({
      orderId: idSchema,
      lines: lineInputsSchema.refine(
        (lines) => lines.length > 0,
        describeIssue('invalid_value', 'Expected at least 1 line'),
      ),
    }),
  },
  setOrderClosedShort: {
    access: 'manager',
    payload: z.object({ orderId: idSchema, isClosedShort: z.boolean() }),
  },
} satisfies Record<string, CallableContract>;
