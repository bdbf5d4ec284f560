import { randomUUID } from 'node:crypto';

import {
  RefusalError,
  applyShiftTap,
  createMemberContact,
  getDay,
  type Member,
  type ShiftTap,
} from '@tallybay/domain';

import { revokeInvitesOf } from './invites';
import { recordActivity } from '../core/activity';
import { findMemberContext, type Handler, type MemberContext } from '../core/context';
import { getRef, getRootRef, readRequiredRecord, runTransaction } from '../core/database';
import { ignoreMissingUser } from '../core/errors';
import { updateMemberShifts } from '../shifts/update-shifts';

/** Ends a member's access, erases their personal data and ends their open shift. */
function deactivateMember(context: MemberContext, memberId: string): Promise<void> {
  const { db, team, now } = context;
  return runTransaction(db, async (transaction) => {
    const member = await readRequiredRecord(transaction, getRef(context, 'members', memberId));
    if (member.userId === null) return;
    if (member.role === 'owner') {
      throw new RefusalError(
        'owner_must_transfer',
        'The owner must transfer ownership or delete the team',
      );
    }

    const formerMember: Member = {
      ...member,
      ...createMemberContact('', null),
      email: null,
      userId: null,
      active: false,
      leftDay: getDay(now, team.timeZone),
    };
    // A Start that committed while this request waited for its lock can be later than `now`.
    const endTap: ShiftTap = {
      clientId: randomUUID(),
      kind: 'end',
      at: Math.max(now, member.openShiftStartAt ?? 0),
    };
    await updateMemberShifts(transaction, { ...context, now: endTap.at }, formerMember, {
      instants: [endTap.at],
      apply: (shifts, shiftContext) =>
        member.isOnShift ? applyShiftTap(shifts, endTap, shiftContext) : { shifts, events: [] },
    });
    await revokeInvitesOf(transaction, context, memberId);
    transaction.delete(getRootRef(db, 'memberships', member.userId));
    recordActivity(transaction, context, {
      kind: 'member_left',
      memberId,
      refId: memberId,
      at: now,
    });
  });
}

export const removeMember: Handler<'removeMember'> = ({ memberId }, context) =>
  deactivateMember(context, memberId);

export const leaveTeam: Handler<'leaveTeam'> = async (_payload, userContext) => {
  const context = await findMemberContext(userContext);
  if (context) await deactivateMember(context, context.caller.id);
};

export const deleteAccount: Handler<'deleteAccount'> = async (payload, context) => {
  await leaveTeam(payload, context);
  await ignoreMissingUser(context.auth.deleteUser(context.userId));
};
