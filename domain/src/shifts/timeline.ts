import type { Shift } from './records';
import {
  MINUTE_MS,
  findEffectiveEntry,
  getDay,
  getInstant,
  getWeekday,
  type Day,
} from '../calendar/calendar';
import type { Instant } from '../common/instants';
import type { Member, ShiftPolicy, Team } from '../people/records';

export interface ShiftContext {
  team: ShiftPolicy & Pick<Team, 'policyHistory'>;
  member: Pick<Member, 'id' | 'scheduleHistory'>;
  now: Instant;
}

function getShiftPolicy(team: ShiftContext['team'], day: Day): ShiftPolicy {
  return findEffectiveEntry(team.policyHistory, day) ?? team.policyHistory[0] ?? team;
}

/** Returns `startAt` with the fields derived from it. */
export function getStartFields(
  startAt: Instant,
  { team }: ShiftContext,
): Pick<Shift, 'startAt' | 'day' | 'shiftHours'> {
  const day = getDay(startAt, team.timeZone);
  return { startAt, day, shiftHours: getShiftPolicy(team, day).shiftHours };
}

export function createShift(id: string, startAt: Instant, context: ShiftContext): Shift {
  return {
    id,
    memberId: context.member.id,
    status: 'open',
    ...getStartFields(startAt, context),
    endAt: null,
    late: false,
    source: 'tap',
    clientId: id,
    startReceivedAt: null,
    endReceivedAt: null,
    lateEndTapAt: null,
    mergedStarts: [],
    correctedBy: null,
    correctionReason: null,
    corrections: [],
  };
}

/** Returns the non-void shifts, oldest first. On equal starts, an ended shift comes first. */
export function sortTimeline(shifts: readonly Shift[]): Shift[] {
  const getEnd = (shift: Shift): number => shift.endAt ?? Number.MAX_SAFE_INTEGER;
  return shifts
    .filter((shift) => shift.status !== 'void')
    .sort((left, right) => left.startAt - right.startAt || getEnd(left) - getEnd(right));
}

/** Inserts or replaces a shift. Only the newest shift stays open; older ones await an end time. */
export function upsertShift(shifts: readonly Shift[], changedShift: Shift): Shift[] {
  const nextShifts = [...shifts.filter(({ id }) => id !== changedShift.id), changedShift];
  const newestShift = sortTimeline(nextShifts).at(-1);
  return nextShifts.map((shift) =>
    shift.status === 'open' && shift !== newestShift ? { ...shift, status: 'awaitingEnd' } : shift,
  );
}

function isLateStart({ day, startAt }: Shift, { team, member }: ShiftContext): boolean {
  const schedule = findEffectiveEntry(member.scheduleHistory, day);
  if (!schedule?.startTime || !schedule.workDays.includes(getWeekday(day))) return false;
  const { graceMinutes, timeZone } = getShiftPolicy(team, day);
  // Compares whole minutes, so that a start displayed as 09:15 is within a 15-minute grace.
  const delayMinutes = Math.floor(
    (startAt - getInstant(day, schedule.startTime, timeZone)) / MINUTE_MS,
  );
  return delayMinutes > graceMinutes;
}

/** Recomputes `late` and `shiftHours` on `days`. Unaffected shifts keep their identity. */
export function recomputeShiftDays(
  shifts: readonly Shift[],
  days: readonly Day[],
  daysOff: readonly Day[],
  context: ShiftContext,
): Shift[] {
  const timeline = sortTimeline(shifts);
  return shifts.map((shift) => {
    if (!days.includes(shift.day)) return shift;
    const isFirstOfDay = timeline.find(({ day }) => day === shift.day) === shift;
    const late = isFirstOfDay && !daysOff.includes(shift.day) && isLateStart(shift, context);
    const { shiftHours } = getShiftPolicy(context.team, shift.day);
    return late === shift.late && shiftHours === shift.shiftHours
      ? shift
      : { ...shift, late, shiftHours };
  });
}
