import {
  formatAmount,
  formatMoney,
  getClockTime,
  getDay,
  type Instant,
  type Line,
  type Team,
  type Unit,
} from '@tallybay/domain';

import { formatDay, formatShortDay, formatUnitQuantity, getLanguage } from './format';

/** Formatters for a team's currency and time zone. */
export interface TeamFormat {
  formatAmount(minorUnits: number): string;
  formatMoney(minorUnits: number): string;
  /** Formats as `3 pcs × 125.50`. */
  formatLine(line: Pick<Line, 'qty' | 'price'>, unit: Unit | undefined): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant): string;
  /** Omits the date if it is today, and the year if it is this year. */
  formatRecentTime(instant: Instant): string;
}

export function createTeamFormat({
  currency,
  timeZone,
}: Pick<Team, 'currency' | 'timeZone'>): TeamFormat {
  const language = getLanguage();
  const formatTime = (instant: Instant): string => getClockTime(instant, timeZone);
  const formatDateTime = (instant: Instant): string =>
    `${formatDay(getDay(instant, timeZone))}, ${formatTime(instant)}`;
  return {
    formatAmount: (minorUnits) => formatAmount(minorUnits, currency, language),
    formatMoney: (minorUnits) => formatMoney(minorUnits, currency, language),
    formatLine: ({ qty, price }, unit) =>
      `${formatUnitQuantity(qty, unit)} × ${formatAmount(price, currency, language)}`,
    formatTime,
    formatDateTime,
    formatRecentTime(instant) {
      const day = getDay(instant, timeZone);
      const today = getDay(Date.now(), timeZone);
      if (day === today) return formatTime(instant);
      const isThisYear = day.slice(0, 4) === today.slice(0, 4);
      return isThisYear
        ? `${formatShortDay(day)}, ${formatTime(instant)}`
        : formatDateTime(instant);
    },
  };
}
