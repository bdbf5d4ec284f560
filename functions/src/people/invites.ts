import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  MINUTE_MS,
  RefusalError,
  isManager,
  queries,
  type Invite,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { enrolMember, requireUser } from './enrolment';
import type { Handler, MemberContext, UserContext } from '../core/context';
import { generateCode } from '../core/crypto';
import {
  getRef,
  getRootRef,
  queryRecords,
  readRecord,
  readRecords,
  runTransaction,
} from '../core/database';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';

const JOIN_LIMIT: RateLimit = { name: 'joinAttempts', maxCount: 10, windowMs: 15 * MINUTE_MS };

export const createInvite: Handler<'createInvite'> = async (
  { role, canReceive, requestId },
  context,
) => {
  const { db, teamId, caller, now } = context;
  if (requestId) {
    const [existing] = await queryRecords(
      context,
      queries.selectInvitesByRequest(caller.id, requestId),
      1,
    );
    if (existing) return { code: existing.code };
  }
  const code = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  await getRootRef(db, 'invites', code).create({
    code,
    teamId,
    role,
    canReceive,
    requestId: requestId ?? null,
    createdBy: caller.id,
    expiresAt: now + INVITE_LIFETIME_MS,
    usedBy: null,
  });
  return { code };
};

export const revokeInvite: Handler<'revokeInvite'> = ({ code }, { db, teamId }) =>
  runTransaction(db, async (transaction) => {
    const inviteRef = getRootRef(db, 'invites', code);
    const invite = await readRecord(transaction, inviteRef);
    // Another team's code gets the same reply as an unknown one, so that codes cannot be probed.
    if (invite?.teamId !== teamId || invite.usedBy !== null) {
      throw new RefusalError('invite_invalid', `Invite ${code} is unknown or already used`);
    }
    transaction.set(inviteRef, { ...invite, expiresAt: 0 });
  });

/** Expires the unused invites of a member who is no longer an active manager. */
export async function revokeInvitesOf(
  transaction: Transaction,
  context: MemberContext,
  memberId: string,
): Promise<void> {
  for (const invite of await queryRecords(
    context,
    queries.selectUnusedInvitesByCreator(memberId),
  )) {
    transaction.set(
      getRootRef(context.db, 'invites', invite.code),
      { expiresAt: 0 },
      { merge: true },
    );
  }
}

async function isInviteUsable(
  transaction: Transaction,
  { db, now }: UserContext,
  invite: Invite,
): Promise<boolean> {
  if (invite.usedBy !== null || invite.expiresAt <= now) return false;
  const [team, creator] = await readRecords(transaction, [
    getRootRef(db, 'teams', invite.teamId),
    getRef({ db, teamId: invite.teamId }, 'members', invite.createdBy),
  ]);
  return team?.isDeleting === false && creator?.active === true && isManager(creator);
}

export const joinWithCode: Handler<'joinWithCode'> = async ({ code, memberName }, context) => {
  const { db, userId } = context;
  const user = await requireUser(context);
  await consumeRateLimit(context, JOIN_LIMIT, userId);

  const inviteRef = getRootRef(db, 'invites', code);
  return runTransaction(db, async (transaction) => {
    const [invite, existing] = await readRecords(transaction, [
      inviteRef,
      getRootRef(db, 'memberships', userId),
    ]);
    if (existing && invite?.usedBy === existing.memberId) return existing;
    if (existing) throw new RefusalError('already_in_team', 'The caller already has a membership');
    if (!invite || !(await isInviteUsable(transaction, context, invite))) {
      throw new RefusalError(
        'invite_invalid',
        `Invite ${code} is unknown, used, expired or revoked`,
      );
    }
    const membership = enrolMember(transaction, context, user, { ...invite, name: memberName });
    transaction.set(inviteRef, { ...invite, usedBy: membership.memberId });
    return membership;
  });
};
