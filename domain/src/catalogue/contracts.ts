import { z } from 'zod';

import { UNITS } from './records';
import type { CallableContract } from '../common/contract';
import { LIMITS } from '../common/limits';
import {
  createTextSchema,
  describeIssue,
  idSchema,
  nameSchema,
  shortTextSchema,
} from '../common/schemas';

export const barcodeSchema = createTextSchema(LIMITS.barcodeLength);
export const priceSchema = z.int().min(0).max(LIMITS.price);
export const productNameSchema = nameSchema.refine(
  (name) => !/^\d{6,}$/.test(name),
  describeIssue('name_is_barcode', 'Expected a product name, received only digits'),
);

export const supplierFieldsSchema = z.object({
  name: nameSchema,
  taxId: shortTextSchema.nullish(),
  phone: shortTextSchema.nullish(),
});

export const catalogueContracts = {
  saveProduct: {
    access: 'receiver',
    payload: z.object({
      productId: idSchema,
      name: productNameSchema,
      barcode: barcodeSchema.nullish(),
      unit: z.enum(UNITS),
      price: priceSchema,
      archived: z.boolean().nullish(),
      /** Set on queued calls, which must not overwrite a newer edit. */
      createOnly: z.boolean().nullish(),
    }),
  },
  assignBarcode: {
    access: 'receiver',
    payload: z.object({ productId: idSchema, barcode: barcodeSchema.min(1) }),
  },
  saveSupplier: {
    access: 'manager',
    payload: supplierFieldsSchema.extend({ supplierId: idSchema }),
  },
} satisfies Record<string, CallableContract>;
