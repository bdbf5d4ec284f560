import {
  RefusalError,
  appendEffectiveEntry,
  getDay,
  isManager,
  removeDuplicates,
  type Member,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { revokeInvitesOf } from './invites';
import type { Handler, MemberContext } from '../core/context';
import { getRef, getRootRef, readRequiredRecord, runTransaction } from '../core/database';
import { recomputeMemberDay } from '../shifts/update-shifts';

async function readActiveMember(
  transaction: Transaction,
  context: MemberContext,
  memberId: string,
): Promise<Member> {
  const member = await readRequiredRecord(transaction, getRef(context, 'members', memberId));
  if (!member.active)
    throw new RefusalError('member_inactive', `Member ${memberId} has left the team`);
  return member;
}

export const updateMember: Handler<'updateMember'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const current = await readActiveMember(transaction, context, payload.memberId);
    if (current.role === 'owner' && payload.role) {
      throw new RefusalError(
        'owner_role_locked',
        "The owner's role changes only through transferOwnership",
      );
    }
    const role = payload.role ?? current.role;
    const member = {
      ...current,
      role,
      canReceive: isManager({ role }) || (payload.canReceive ?? current.canReceive),
    };
    if (isManager(current) && !isManager(member))
      await revokeInvitesOf(transaction, context, member.id);

    if (!payload.workDays && payload.startTime === undefined) {
      transaction.set(getRef(context, 'members', member.id), member);
      return;
    }
    const today = getDay(context.now, context.team.timeZone);
    const schedule = {
      workDays: removeDuplicates(payload.workDays ?? current.workDays).sort(),
      startTime: payload.startTime === undefined ? current.startTime : payload.startTime,
    };
    const scheduleHistory = appendEffectiveEntry(current.scheduleHistory, {
      ...schedule,
      fromDay: today,
    });
    await recomputeMemberDay(
      transaction,
      context,
      { ...member, ...schedule, scheduleHistory },
      today,
    );
  });

export const transferOwnership: Handler<'transferOwnership'> = ({ memberId }, context) =>
  runTransaction(context.db, async (transaction) => {
    const callerId = context.caller.id;
    const teamRef = getRootRef(context.db, 'teams', context.teamId);
    const team = await readRequiredRecord(transaction, teamRef);
    const isRepeat =
      team.ownerId === memberId && [team.ownerId, team.previousOwnerId].includes(callerId);
    if (isRepeat) return;
    if (team.ownerId !== callerId)
      throw new RefusalError('permission_denied', 'The caller is not the owner');

    const newOwner = await readActiveMember(transaction, context, memberId);
    transaction.set(getRef(context, 'members', memberId), {
      ...newOwner,
      role: 'owner',
      canReceive: true,
    });
    transaction.set(getRef(context, 'members', callerId), { role: 'manager' }, { merge: true });
    transaction.set(teamRef, { ...team, ownerId: memberId, previousOwnerId: callerId });
  });
