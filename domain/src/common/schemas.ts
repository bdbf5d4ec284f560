import { z } from 'zod';

import { LIMITS } from './limits';

export type ValidationReason =
  | 'too_long'
  | 'invalid_value'
  | 'invalid_phone'
  | 'invalid_invite_code'
  | 'invalid_sign_in_code'
  | 'name_is_barcode';

export interface IssueParams {
  reason: ValidationReason;
  message: string;
  limit?: number;
}

/** Options for `refine`. The app translates `params.reason`; callables return `message`. */
export function describeIssue(
  reason: ValidationReason,
  message: string,
  limit?: number,
): { params: IssueParams } {
  return { params: { reason, message, limit } };
}

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .trim()
      // Counts UTF-16 units, unlike zod's max(), which bounds each unit at 3 stored bytes.
      .refine(
        (text) => text.length <= maxLength,
        describeIssue('too_long', `Expected at most ${maxLength} characters`, maxLength),
      )
      .refine(
        (text) => !LONE_SURROGATE_PATTERN.test(text),
        describeIssue('invalid_value', 'Expected well-formed Unicode'),
      )
  );
}

export const idSchema = z.guid();
export const shortTextSchema = createTextSchema(LIMITS.nameLength);
export const nameSchema = shortTextSchema.min(1);
export const commentSchema = createTextSchema(LIMITS.commentLength);

const SUPPORTED_YEAR_PATTERN = /^2\d{3}-/;
export const instantSchema = z.iso.datetime({ offset: true }).regex(SUPPORTED_YEAR_PATTERN);
export const daySchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
