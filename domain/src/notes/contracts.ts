import { z } from 'zod';

import { lineInputsSchema } from './lines';
import { DRAFT_CONFLICT_CODES } from './records';
import type { CallableContract } from '../common/contract';
import { commentSchema, idSchema, shortTextSchema } from '../common/schemas';

export const noteContracts = {
  saveDraft: {
    access: 'receiver',
    payload: z.object({
      noteId: idSchema,
      supplierId: idSchema,
      orderId: idSchema.nullish(),
      lines: lineInputsSchema,
      revision: idSchema,
      baseRevision: idSchema.nullable(),
      supplierDocumentNumber: shortTextSchema.nullish(),
      comment: commentSchema.nullish(),
      forkedFrom: z.object({ noteId: idSchema, cause: z.enum(DRAFT_CONFLICT_CODES) }).nullish(),
    }),
  },
  discardDraft: {
    access: 'receiver',
    payload: z.object({ noteId: idSchema, revision: idSchema }),
  },
  postNote: {
    access: 'receiver',
    payload: z.object({
      noteId: idSchema,
      revision: idSchema,
      comment: commentSchema.nullish(),
      /** Set when the poster has not seen the reconciliation. A differing note is then refused. */
      requireOrderMatch: z.boolean().nullish(),
    }),
    reply: z.object({ number: z.string() }),
  },
  cancelNote: {
    access: 'manager',
    payload: z.object({ noteId: idSchema, reason: commentSchema.nullish() }),
  },
} satisfies Record<string, CallableContract>;
