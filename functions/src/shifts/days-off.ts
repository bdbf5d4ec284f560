import { recomputeMemberDay } from './update-shifts';
import type { Handler } from '../core/context';
import { getRef, readRequiredRecord, runTransaction } from '../core/database';

export const saveDayOff: Handler<'saveDayOff'> = ({ memberId, date, note }, context) =>
  runTransaction(context.db, async (transaction) => {
    const member = await readRequiredRecord(transaction, getRef(context, 'members', memberId));
    const id = `${memberId}_${date}`;
    transaction.set(getRef(context, 'dayOffs', id), { id, memberId, date, note: note || null });
    await recomputeMemberDay(transaction, context, member, date, true);
  });

export const deleteDayOff: Handler<'deleteDayOff'> = ({ memberId, date }, context) =>
  runTransaction(context.db, async (transaction) => {
    const member = await readRequiredRecord(transaction, getRef(context, 'members', memberId));
    transaction.delete(getRef(context, 'dayOffs', `${memberId}_${date}`));
    await recomputeMemberDay(transaction, context, member, date, false);
  });
