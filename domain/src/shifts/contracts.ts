import { z } from 'zod';

import type { CallableContract } from '../common/contract';
import {
  commentSchema,
  daySchema,
  idSchema,
  instantSchema,
  shortTextSchema,
} from '../common/schemas';

export const correctionReasonSchema = commentSchema.min(1);
export const dayOffFieldsSchema = z.object({ date: daySchema, note: shortTextSchema.nullish() });

const shiftChangeSchema = z.object({
  // A tapped shift's id joins several UUIDs, so it is not a UUID itself.
  shiftId: z.string().regex(/^[\da-f][\da-f_-]{35,127}$/i),
  memberId: idSchema,
  reason: correctionReasonSchema,
});

export const shiftContracts = {
  syncShiftTap: {
    access: 'member',
    payload: z.object({ clientId: idSchema, kind: z.enum(['start', 'end']), at: instantSchema }),
  },
  correctShift: {
    access: 'manager',
    payload: shiftChangeSchema.extend({ startAt: instantSchema, endAt: instantSchema.nullable() }),
  },
  voidShift: { access: 'manager', payload: shiftChangeSchema },
  saveDayOff: { access: 'manager', payload: dayOffFieldsSchema.extend({ memberId: idSchema }) },
  deleteDayOff: { access: 'manager', payload: z.object({ memberId: idSchema, date: daySchema }) },
} satisfies Record<string, CallableContract>;
