import { z } from 'zod';

import { normalizePhone } from './phone';
import type { CallableContract } from '../common/contract';
import { describeIssue, shortTextSchema } from '../common/schemas';
import { LANGUAGES } from '../numbers/format-number';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export function createPhoneSchema(region?: string | null): z.ZodString {
  return shortTextSchema
    .refine(
      (input) => normalizePhone(input, region) !== null,
      describeIssue('invalid_phone', 'Expected a valid phone number with a country code'),
    )
    .overwrite((input) => normalizePhone(input, region) ?? input);
}

export const signInCodeSchema = z
  .string()
  .overwrite((input) => input.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH,
    describeIssue('invalid_sign_in_code', `Expected ${SIGN_IN_CODE_LENGTH} digits`),
  );

const codeRecipientSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('sms'), to: createPhoneSchema() }),
  z.object({ channel: z.literal('email'), to: emailSchema }),
]);

export type CodeRecipient = z.infer<typeof codeRecipientSchema>;

export const signInContracts = {
  requestSignInCode: {
    access: 'public',
    payload: codeRecipientSchema.and(z.object({ language: z.enum(LANGUAGES).nullish() })),
  },
  verifySignInCode: {
    access: 'public',
    payload: codeRecipientSchema.and(z.object({ code: signInCodeSchema })),
    reply: z.object({ token: z.string() }),
  },
} satisfies Record<string, CallableContract>;
