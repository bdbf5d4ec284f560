import { getShiftDurationMs, type Shift } from './records';
import {
  HOUR_MS,
  findEffectiveEntry,
  getMonth,
  getMonthRange,
  getWeekday,
  listDays,
  type Day,
  type Month,
} from '../calendar/calendar';
import { removeDuplicates } from '../common/arrays';
import type { Member } from '../people/records';

export const MEMBER_STATUSES = ['onShift', 'dayOff', 'offDuty'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export function getMemberStatus(
  member: Pick<Member, 'isOnShift' | 'workDays'>,
  today: Day,
  hasDayOffToday: boolean,
): MemberStatus {
  if (member.isOnShift) return 'onShift';
  return hasDayOffToday || !member.workDays.includes(getWeekday(today)) ? 'dayOff' : 'offDuty';
}

export interface DaySummary {
  day: Day;
  /** Oldest first, void shifts included. */
  shifts: Shift[];
  workedMs: number;
  overtimeMs: number;
  isPresent: boolean;
  isLate: boolean;
}

export function summarizeDay(day: Day, memberShifts: readonly Shift[]): DaySummary {
  const shifts = memberShifts
    .filter((shift) => shift.day === day)
    .sort((left, right) => left.startAt - right.startAt);
  const workedMs = shifts.reduce((sum, shift) => sum + getShiftDurationMs(shift), 0);
  const firstShift = shifts.find((shift) => shift.status !== 'void');
  const standardMs = Math.round((firstShift?.shiftHours ?? 0) * HOUR_MS);
  return {
    day,
    shifts,
    workedMs,
    overtimeMs: Math.max(0, workedMs - standardMs),
    isPresent: firstShift !== undefined,
    isLate: shifts.some((shift) => shift.late),
  };
}

export interface MonthSummary {
  /** Days that have shifts, newest first. */
  days: DaySummary[];
  workedMs: number;
  overtimeMs: number;
  presentDayCount: number;
  lateDayCount: number;
}

export function summarizeMonth(month: Month, memberShifts: readonly Shift[]): MonthSummary {
  const days = removeDuplicates(memberShifts.map((shift) => shift.day))
    .filter((day) => getMonth(day) === month)
    .sort()
    .reverse()
    .map((day) => summarizeDay(day, memberShifts));
  return {
    days,
    workedMs: days.reduce((sum, day) => sum + day.workedMs, 0),
    overtimeMs: days.reduce((sum, day) => sum + day.overtimeMs, 0),
    presentDayCount: days.filter((day) => day.isPresent).length,
    lateDayCount: days.filter((day) => day.isLate).length,
  };
}

interface AbsenceInput {
  member: Pick<Member, 'scheduleHistory' | 'leftDay'>;
  shifts: readonly Shift[];
  daysOff: readonly Day[];
  today: Day;
}

export function listAbsences(
  month: Month,
  { member, shifts, daysOff, today }: AbsenceInput,
): Day[] {
  return listDays(...getMonthRange(month)).filter(
    (day) =>
      day < (member.leftDay ?? today) &&
      findEffectiveEntry(member.scheduleHistory, day)?.workDays.includes(getWeekday(day)) &&
      !daysOff.includes(day) &&
      !summarizeDay(day, shifts).isPresent,
  );
}
