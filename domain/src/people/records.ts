import type { ClockTime, Day, EffectiveDated } from '../calendar/calendar';
import type { Instant } from '../common/instants';

export const ASSIGNABLE_ROLES = ['employee', 'manager'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];
export type Role = AssignableRole | 'owner';

export interface ShiftPolicy {
  shiftHours: number;
  graceMinutes: number;
  timeZone: string;
}

export interface Team extends ShiftPolicy {
  id: string;
  name: string;
  /** Identifies the team to people. It is not an invite code. */
  code: string;
  currency: string;
  policyHistory: (ShiftPolicy & EffectiveDated)[];
  /** A member id. */
  ownerId: string;
  /** Lets a repeated `transferOwnership` succeed. */
  previousOwnerId: string | null;
  createdAt: Instant;
  isDeleting: boolean;
}

export interface Schedule {
  workDays: number[];
  startTime: ClockTime | null;
}

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The only fields that a client may write, and only in its own member document. */
export interface MemberContact {
  name: string;
  phone: string | null;
  sortName: string;
  searchKeys: string[];
}

export interface Member extends Schedule, MemberContact {
  id: string;
  teamId: string;
  userId: string | null;
  email: string | null;
  role: Role;
  canReceive: boolean;
  /** Empty until a manager sets a schedule; there is no lateness or absence before that. */
  scheduleHistory: (Schedule & EffectiveDated)[];
  active: boolean;
  joinedAt: Instant;
  leftDay: Day | null;
  isOnShift: boolean;
  openShiftId: string | null;
  openShiftStartAt: Instant | null;
  /** Incremented by every change to the member's shifts, which serializes those changes. */
  shiftsVersion: number;
}

export interface Membership {
  teamId: string;
  memberId: string;
}

export interface Invite {
  code: string;
  teamId: string;
  role: AssignableRole;
  canReceive: boolean;
  requestId: string | null;
  createdBy: string;
  expiresAt: Instant;
  usedBy: string | null;
}
