import { z } from 'zod';

/** `public` needs no token, `signedIn` needs no team, and the rest need an active member. */
export type AccessLevel = 'public' | 'signedIn' | MemberAccessLevel;
export type MemberAccessLevel = 'member' | 'receiver' | 'manager' | 'owner';

export interface CallableContract {
  access: AccessLevel;
  payload: z.ZodType;
  reply?: z.ZodType;
}

/** Any payload can name its team, so that a queued call never reaches a team joined since. */
export const queuedCallSchema = z.object({ expectedTeamId: z.string().optional() });

/** A callable invoked without data receives `null`. */
export const emptyPayloadSchema = z.object({}).nullish();
