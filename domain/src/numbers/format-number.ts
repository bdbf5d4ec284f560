import Big from 'big.js';

import { convertToMajorUnits } from './money';
import { HOUR_MS } from '../calendar/calendar';

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  ru: { group: '\u00a0', decimal: ',' },
};

// Works on text because Hermes's Intl.NumberFormat converts to a double and loses minor units.
function formatDecimalText(decimalText: string, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = '', fraction] = decimalText.split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, group).replace('-', '−');
  return fraction === undefined ? grouped : `${grouped}${decimal}${fraction}`;
}

export function formatAmount(minorUnits: number, currency: string, language: Language): string {
  return formatDecimalText(convertToMajorUnits(minorUnits, currency), language);
}

export function formatMoney(minorUnits: number, currency: string, language: Language): string {
  return `${formatAmount(minorUnits, currency, language)} ${currency}`;
}

export function formatQuantity(quantity: number, language: Language): string {
  return formatDecimalText(Big(quantity).toFixed(), language);
}

export function formatDifference(quantity: number, language: Language): string {
  return `${quantity > 0 ? '+' : ''}${formatQuantity(quantity, language)}`;
}

/** Formats a duration as hours, rounded half up to 0.01. */
export function formatHours(durationMs: number, language: Language): string {
  return formatDecimalText(Big(durationMs).div(HOUR_MS).toFixed(2, Big.roundHalfUp), language);
}
