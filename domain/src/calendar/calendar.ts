import { TZDate, tzOffset } from '@date-fns/tz';

import type { Instant } from '../common/instants';

/** `yyyy-mm-dd` in the team's time zone. */
export type Day = string;
/** `yyyy-mm` in the team's time zone. */
export type Month = string;
/** `HH:MM` in the team's time zone. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function getWallClockIso(instant: Instant, timeZone: string): string {
  return new Date(instant + tzOffset(timeZone, new Date(instant)) * MINUTE_MS).toISOString();
}

export function getDay(instant: Instant, timeZone: string): Day {
  return getWallClockIso(instant, timeZone).slice(0, 10);
}

export function getClockTime(instant: Instant, timeZone: string): ClockTime {
  return getWallClockIso(instant, timeZone).slice(11, 16);
}

export function getInstant(day: Day, time: ClockTime, timeZone: string): Instant {
  const wallClock = new Date(`${day}T${time}:00Z`);
  return new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  ).getTime();
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

/** 0 is Sunday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay();
}

export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: Month, monthCount: number): Month {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Both ends are inclusive. */
export function listDays(firstDay: Day, lastDay: Day): Day[] {
  const dayCount = (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function getMonthRange(month: Month): [firstDay: Day, lastDay: Day] {
  return [`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1)];
}

export function isValidTimeZone(timeZone: string): boolean {
  // tzOffset reads an offset out of any text containing one, such as `Mars+03`.
  const isZoneName = /^([A-Za-z_/-]+|Etc\/GMT[+-](\d|1[0-2]))$/.test(timeZone);
  return isZoneName && Number.isFinite(tzOffset(timeZone, new Date(0)));
}

export interface EffectiveDated {
  fromDay: Day;
}

/** `history` is sorted by `fromDay`, oldest first. */
export function findEffectiveEntry<Entry extends EffectiveDated>(
  history: readonly Entry[],
  day: Day,
): Entry | undefined {
  return history.findLast((entry) => entry.fromDay <= day);
}

export function appendEffectiveEntry<Entry extends EffectiveDated>(
  history: readonly Entry[],
  entry: Entry,
): Entry[] {
  return [...history.filter(({ fromDay }) => fromDay < entry.fromDay), entry];
}
