import {
  RefusalError,
  applyShiftCorrection,
  applyShiftTap,
  applyShiftVoid,
  type Member,
  type Shift,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { updateMemberShifts } from './update-shifts';
import type { Handler, MemberContext } from '../core/context';
import { getRef, readRecords, requireRecord, runTransaction } from '../core/database';

export const syncShiftTap: Handler<'syncShiftTap'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const tap = { ...payload, at: Date.parse(payload.at) };
    const memberId = context.caller.id;
    const tapRef = getRef(context, 'shiftTaps', `${memberId}_${tap.clientId}`);
    const [member, storedTap] = await readRecords(transaction, [
      getRef(context, 'members', memberId),
      tapRef,
    ]);
    if (!member?.active) throw new RefusalError('no_team', `Member ${memberId} has left the team`);
    if (storedTap) return;

    await updateMemberShifts(transaction, context, member, {
      instants: [Math.min(tap.at, context.now)],
      apply: (shifts, shiftContext) => applyShiftTap(shifts, tap, shiftContext),
    });
    transaction.set(tapRef, { ...tap, memberId, receivedAt: context.now });
  });

async function readMemberAndShift(
  transaction: Transaction,
  context: MemberContext,
  { memberId, shiftId }: { memberId: string; shiftId: string },
): Promise<{ member: Member; shift: Shift | undefined }> {
  const [member, shift] = await readRecords(transaction, [
    getRef(context, 'members', memberId),
    getRef(context, 'shifts', shiftId),
  ]);
  if (shift && shift.memberId !== memberId) {
    throw new RefusalError('not_found', `Shift ${shiftId} does not belong to member ${memberId}`);
  }
  return { member: requireRecord(member, `Member ${memberId}`), shift };
}

export const correctShift: Handler<'correctShift'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const { member, shift } = await readMemberAndShift(transaction, context, payload);
    const request = {
      ...payload,
      managerId: context.caller.id,
      startAt: Date.parse(payload.startAt),
      endAt: payload.endAt === null ? null : Date.parse(payload.endAt),
    };
    await updateMemberShifts(transaction, context, member, {
      instants: shift ? [request.startAt, shift.startAt] : [request.startAt],
      knownShift: shift,
      apply: (shifts, shiftContext) => applyShiftCorrection(shifts, request, shiftContext),
    });
  });

export const voidShift: Handler<'voidShift'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const { member, shift } = await readMemberAndShift(transaction, context, payload);
    const request = { ...payload, managerId: context.caller.id };
    await updateMemberShifts(transaction, context, member, {
      instants: shift ? [shift.startAt] : [],
      knownShift: shift,
      apply: (shifts, shiftContext) => applyShiftVoid(shifts, request, shiftContext),
    });
  });
