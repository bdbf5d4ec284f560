import {
  HOUR_MS,
  LIMITS,
  getDay,
  getInstant,
  queries,
  recomputeShiftDays,
  type Day,
  type Instant,
  type Member,
  type Shift,
  type ShiftContext,
  type ShiftUpdate,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { recordActivity } from '../core/activity';
import type { MemberContext } from '../core/context';
import { getRef, queryRecords } from '../core/database';

/** Covers every shift that a change at one instant can overlap or share a day with. */
const WINDOW_RADIUS_MS = LIMITS.correctedShiftHours * HOUR_MS;

interface ShiftWindow {
  shifts: Shift[];
  daysOff: Day[];
}

interface ShiftChange {
  /** Shifts are loaded around each of these. */
  instants: Instant[];
  /** A shift that the window queries can miss because it is void. */
  knownShift?: Shift;
  /** A day to recompute even if none of its shifts changes. */
  recomputedDay?: Day;
  /** Overrides the stored day-off state of `recomputedDay`, which this transaction is changing. */
  isDayOff?: boolean;
  apply(shifts: Shift[], context: ShiftContext): ShiftUpdate;
}

async function loadShiftWindow(
  context: MemberContext,
  memberId: string,
  instant: Instant,
): Promise<ShiftWindow> {
  const from = instant - WINDOW_RADIUS_MS;
  const to = instant + WINDOW_RADIUS_MS;
  const { timeZone } = context.team;
  const [before, inside, after, daysOff] = await Promise.all([
    queryRecords(context, queries.selectShiftsBefore(memberId, from), 1),
    queryRecords(context, queries.selectShiftsBetween(memberId, from, to)),
    to > context.now ? [] : queryRecords(context, queries.selectShiftsSince(memberId, to), 1),
    queryRecords(
      context,
      queries.selectDaysOff(memberId, getDay(from, timeZone), getDay(to, timeZone)),
    ),
  ]);
  return { shifts: [...before, ...inside, ...after], daysOff: daysOff.map(({ date }) => date) };
}

function updateOpenShiftFields(member: Member, shifts: Shift[]): Member {
  const openShift = shifts.find(({ status }) => status === 'open');
  const isOpenShiftOutsideWindow =
    member.isOnShift && !shifts.some(({ id }) => id === member.openShiftId);
  if (isOpenShiftOutsideWindow) return member;
  return {
    ...member,
    isOnShift: openShift !== undefined,
    openShiftId: openShift?.id ?? null,
    openShiftStartAt: openShift?.startAt ?? null,
  };
}

/**
 * The only writer of shifts. `member` must have been read in `transaction`: that lock serializes
 * changes to the member's shifts, so the queries here need no lock of their own. Writes `member`.
 */
export async function updateMemberShifts(
  transaction: Transaction,
  context: MemberContext,
  member: Member,
  { instants, knownShift, recomputedDay, isDayOff, apply }: ShiftChange,
): Promise<void> {
  const windows = await Promise.all(
    instants.map((instant) => loadShiftWindow(context, member.id, instant)),
  );
  const storedById = new Map(
    windows.flatMap(({ shifts }) => shifts).map((shift) => [shift.id, shift]),
  );
  if (knownShift) storedById.set(knownShift.id, knownShift);
  const daysOff = new Set(windows.flatMap((window) => window.daysOff));
  if (recomputedDay && isDayOff === true) daysOff.add(recomputedDay);
  if (recomputedDay && isDayOff === false) daysOff.delete(recomputedDay);

  const shiftContext = { team: context.team, member, now: context.now };
  const isChanged = (shift: Shift): boolean => storedById.get(shift.id) !== shift;
  const update = apply([...storedById.values()], shiftContext);
  // Ending a shift does not affect lateness, and an old shift's day may be outside the window.
  const isStartChanged = (shift: Shift): boolean => {
    const stored = storedById.get(shift.id);
    return (
      stored?.startAt !== shift.startAt || (stored.status === 'void') !== (shift.status === 'void')
    );
  };
  const affectedDays = update.shifts
    .filter(isStartChanged)
    .flatMap((shift) => [shift.day, storedById.get(shift.id)?.day])
    .concat(recomputedDay)
    .filter((day) => day !== undefined);
  const shifts = recomputeShiftDays(update.shifts, affectedDays, [...daysOff], shiftContext);

  for (const shift of shifts.filter(isChanged))
    transaction.set(getRef(context, 'shifts', shift.id), shift);
  for (const event of update.events) recordActivity(transaction, context, event);
  transaction.set(getRef(context, 'members', member.id), {
    ...updateOpenShiftFields(member, shifts),
    shiftsVersion: member.shiftsVersion + 1,
  });
}

/** Reapplies the schedule, the team's policy and the day-off state to one day's shifts. */
export function recomputeMemberDay(
  transaction: Transaction,
  context: MemberContext,
  member: Member,
  day: Day,
  isDayOff?: boolean,
): Promise<void> {
  return updateMemberShifts(transaction, context, member, {
    instants: [getInstant(day, '12:00', context.team.timeZone)],
    recomputedDay: day,
    isDayOff,
    apply: (shifts) => ({ shifts, events: [] }),
  });
}
