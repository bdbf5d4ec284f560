import { randomUUID } from 'node:crypto';

import {
  ALL_WEEKDAYS,
  RefusalError,
  createMemberContact,
  isManager,
  type Member,
  type Membership,
} from '@tallybay/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { recordActivity } from '../core/activity';
import type { UserContext } from '../core/context';
import { getRef, getRootRef } from '../core/database';
import { ignoreMissingUser } from '../core/errors';

/** An ID token outlives its account by up to an hour, so the token alone is not enough. */
export async function requireUser({ auth, userId }: UserContext): Promise<UserRecord> {
  const user = await ignoreMissingUser(auth.getUser(userId));
  if (!user || user.disabled)
    throw new RefusalError('account_deleted', `User ${userId} is deleted or disabled`);
  return user;
}

export function enrolMember(
  transaction: Transaction,
  { db, now }: UserContext,
  user: UserRecord,
  { teamId, name, role, canReceive }: Pick<Member, 'teamId' | 'name' | 'role' | 'canReceive'>,
): Membership {
  const memberId = randomUUID();
  transaction.set(getRef({ db, teamId }, 'members', memberId), {
    id: memberId,
    teamId,
    userId: user.uid,
    ...createMemberContact(name, user.phoneNumber ?? null),
    email: user.email ?? null,
    role,
    canReceive: canReceive || isManager({ role }),
    workDays: ALL_WEEKDAYS,
    startTime: null,
    scheduleHistory: [],
    active: true,
    joinedAt: now,
    leftDay: null,
    isOnShift: false,
    openShiftId: null,
    openShiftStartAt: null,
    shiftsVersion: 0,
  });
  transaction.set(getRootRef(db, 'memberships', user.uid), { teamId, memberId });
  recordActivity(
    transaction,
    { db, teamId, now },
    { kind: 'member_joined', memberId, refId: memberId, at: now },
  );
  return { teamId, memberId };
}
