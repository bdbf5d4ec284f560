import { randomUUID } from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  PAGE_SIZE,
  RefusalError,
  TEAM_DEFAULTS,
  appendEffectiveEntry,
  getCurrencyDecimals,
  getDay,
  queries,
  removeDuplicates,
  splitIntoChunks,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { enrolMember, requireUser } from './enrolment';
import type { Handler, MemberContext } from '../core/context';
import { generateCode } from '../core/crypto';
import {
  getRef,
  getRootRef,
  queryRecords,
  readRecord,
  readRequiredRecord,
  runTransaction,
} from '../core/database';
import { recomputeMemberDay } from '../shifts/update-shifts';

/** Shorter than an invite code, so that it can never be accepted as one. */
const TEAM_CODE_LENGTH = 6;

export const createTeam: Handler<'createTeam'> = async (payload, context) => {
  const { db, userId, now } = context;
  const { name, currency, shiftHours, timeZone, memberName } = payload;
  const user = await requireUser(context);

  return runTransaction(db, async (transaction) => {
    const existing = await readRecord(transaction, getRootRef(db, 'memberships', userId));
    if (existing) {
      const team = await readRecord(transaction, getRootRef(db, 'teams', existing.teamId));
      const isRepeat =
        team?.ownerId === existing.memberId && team.name === name && !team.isDeleting;
      if (isRepeat) return existing;
      throw new RefusalError('already_in_team', 'The caller already has a membership');
    }

    const teamId = randomUUID();
    const membership = enrolMember(transaction, context, user, {
      teamId,
      name: memberName,
      role: 'owner',
      canReceive: true,
    });
    const policy = { shiftHours, graceMinutes: TEAM_DEFAULTS.graceMinutes, timeZone };
    transaction.set(getRootRef(db, 'teams', teamId), {
      id: teamId,
      name,
      code: generateCode(INVITE_CODE_ALPHABET, TEAM_CODE_LENGTH),
      currency,
      ...policy,
      policyHistory: [{ ...policy, fromDay: getDay(now, timeZone) }],
      ownerId: membership.memberId,
      previousOwnerId: null,
      createdAt: now,
      isDeleting: false,
    });
    return membership;
  });
};

async function validateCurrencyChange(
  transaction: Transaction,
  context: MemberContext,
  currency: string,
): Promise<void> {
  if (await readRecord(transaction, getRef(context, 'counters', 'notes'))) {
    throw new RefusalError('currency_locked', 'currency cannot change after a note is posted');
  }
  if (getCurrencyDecimals(currency) === getCurrencyDecimals(context.team.currency)) return;
  // Prices are stored in minor units, so 125.50 RUB would silently become 12,550 JPY.
  const products = await queryRecords(context, queries.selectChanges('products'), 1);
  if (products.length > 0) {
    throw new RefusalError('currency_decimals_differ', `${currency} would rescale existing prices`);
  }
}

/** One transaction per member, so that taps are never blocked team-wide. It is idempotent. */
async function applyPolicyToToday(context: MemberContext): Promise<void> {
  const today = getDay(context.now, context.team.timeZone);
  const shifts = await queryRecords(context, queries.selectTeamShiftsOnDay(today));
  const memberIds = removeDuplicates(shifts.map((shift) => shift.memberId));
  for (const chunk of splitIntoChunks(memberIds, PAGE_SIZE)) {
    await Promise.all(
      chunk.map((memberId) =>
        runTransaction(context.db, async (transaction) => {
          const member = await readRequiredRecord(
            transaction,
            getRef(context, 'members', memberId),
          );
          await recomputeMemberDay(transaction, context, member, today);
        }),
      ),
    );
  }
}

export const updateTeam: Handler<'updateTeam'> = async ({ name, currency, ...policy }, context) => {
  const teamRef = getRootRef(context.db, 'teams', context.teamId);
  const team = await runTransaction(context.db, async (transaction) => {
    const current = await readRequiredRecord(transaction, teamRef);
    if (currency !== current.currency) await validateCurrencyChange(transaction, context, currency);
    const fromDay = getDay(context.now, policy.timeZone);
    const policyHistory = appendEffectiveEntry(current.policyHistory, { ...policy, fromDay });
    const updated = { ...current, name, currency, ...policy, policyHistory };
    transaction.set(teamRef, updated);
    return updated;
  });
  await applyPolicyToToday({ ...context, team });
};
