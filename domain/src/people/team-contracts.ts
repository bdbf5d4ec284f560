import { z } from 'zod';

import { INVITE_CODE_LENGTH, normalizeInviteCode } from './invite-code';
import { ASSIGNABLE_ROLES } from './records';
import { isValidTimeZone } from '../calendar/calendar';
import { emptyPayloadSchema, type CallableContract } from '../common/contract';
import { LIMITS } from '../common/limits';
import { clockTimeSchema, describeIssue, idSchema, nameSchema } from '../common/schemas';
import { isValidCurrency } from '../numbers/money';

export const TEAM_DEFAULTS = { currency: 'RUB', shiftHours: 8, graceMinutes: 15 } as const;

export const teamSettingsSchema = z.object({
  name: nameSchema,
  currency: z
    .string()
    .refine(isValidCurrency, describeIssue('invalid_value', 'Expected an ISO 4217 code')),
  shiftHours: z.number().positive().max(LIMITS.shiftHours),
  graceMinutes: z.int().min(0).max(LIMITS.graceMinutes),
  timeZone: z
    .string()
    .refine(isValidTimeZone, describeIssue('invalid_value', 'Expected an IANA time zone')),
});

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .refine(
    (code) => /^[A-Z\d]+$/.test(code) && code.length === INVITE_CODE_LENGTH,
    describeIssue('invalid_invite_code', `Expected ${INVITE_CODE_LENGTH} letters or digits`),
  );

const membershipSchema = z.object({ teamId: idSchema, memberId: idSchema });
const memberPayloadSchema = z.object({ memberId: idSchema });

export const teamContracts = {
  createTeam: {
    access: 'signedIn',
    payload: teamSettingsSchema.omit({ graceMinutes: true }).extend({ memberName: nameSchema }),
    reply: membershipSchema,
  },
  updateTeam: { access: 'owner', payload: teamSettingsSchema },
  createInvite: {
    access: 'manager',
    payload: z.object({
      role: z.enum(ASSIGNABLE_ROLES),
      canReceive: z.boolean(),
      requestId: idSchema.nullish(),
    }),
    reply: z.object({ code: z.string() }),
  },
  revokeInvite: { access: 'manager', payload: z.object({ code: inviteCodeSchema }) },
  joinWithCode: {
    access: 'signedIn',
    payload: z.object({ code: inviteCodeSchema, memberName: nameSchema }),
    reply: membershipSchema,
  },
  updateMember: {
    access: 'manager',
    payload: memberPayloadSchema.extend({
      role: z.enum(ASSIGNABLE_ROLES).nullish(),
      canReceive: z.boolean().nullish(),
      workDays: z.array(z.int().min(0).max(6)).max(7).nullish(),
      /** `null` clears the start time; an absent field keeps it. */
      startTime: clockTimeSchema.nullish(),
    }),
  },
  removeMember: { access: 'manager', payload: memberPayloadSchema },
  // These four remove the right that they need, and a repeat must still succeed. Their handlers
  // therefore check the owner role or the membership themselves.
  transferOwnership: { access: 'manager', payload: memberPayloadSchema },
  leaveTeam: { access: 'signedIn', payload: emptyPayloadSchema },
  deleteAccount: { access: 'signedIn', payload: emptyPayloadSchema },
  deleteTeam: { access: 'signedIn', payload: z.object({ teamId: idSchema }) },
} satisfies Record<string, CallableContract>;
