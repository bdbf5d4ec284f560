import {
  formatDifference,
  formatHours,
  formatQuantity,
  type Day,
  type Language,
  type Month,
  type Unit,
} from '@tallybay/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';

const DATE_LOCALES = { en: enGB, ru };
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export function getLanguage(): Language {
  return i18next.language === 'ru' ? 'ru' : 'en';
}

export function formatNumber(value: number): string {
  return formatQuantity(value, getLanguage());
}

export function formatSignedNumber(value: number): string {
  return formatDifference(value, getLanguage());
}

export function formatUnitQuantity(quantity: number, unit: Unit | undefined): string {
  return unit
    ? `${formatNumber(quantity)}\u00a0${t(`units.${unit}`, { count: quantity })}`
    : formatNumber(quantity);
}

export function formatDuration(durationMs: number): string {
  return t('common.hours', { hours: formatHours(durationMs, getLanguage()) });
}

/** Formats as HH:MM:SS. Hours can exceed 24. */
export function formatElapsedTime(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function formatCalendarDate(date: Day | Month, pattern: string): string {
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[getLanguage()] });
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDay(day: Day): string {
  return formatCalendarDate(day, 'd MMM yyyy');
}

export function formatShortDay(day: Day): string {
  return formatCalendarDate(day, 'd MMM');
}

export function formatDayWithWeekday(day: Day): string {
  return capitalizeText(
    formatCalendarDate(day, getLanguage() === 'ru' ? 'EEEEEE, d MMM' : 'EEE, d MMM'),
  );
}

export function formatMonth(month: Month): string {
  return capitalizeText(formatCalendarDate(month, 'LLLL yyyy'));
}

export function formatWeekday(weekday: (typeof WEEKDAYS_FROM_MONDAY)[number]): string {
  const width = getLanguage() === 'ru' ? 'short' : 'abbreviated';
  return capitalizeText(DATE_LOCALES[getLanguage()].localize.day(weekday, { width }));
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatMemberName({ name, active }: { name: string; active: boolean }): string {
  return active ? name : t('team.formerMember');
}
