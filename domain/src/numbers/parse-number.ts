import Big from 'big.js';

import { convertToMajorUnits, convertToMinorUnits, getCurrencyDecimals } from './money';
import { QUANTITY_DECIMALS } from './quantity';
import { isValidGtin } from '../catalogue/barcode';
import { LIMITS } from '../common/limits';

export type NumberError =
  | { reason: 'required' | 'not_a_number' | 'negative' | 'not_positive' | 'looks_like_barcode' }
  | { reason: 'too_many_decimals' | 'too_large'; limit: number }
  | { reason: 'ambiguous'; integerReading: string; decimalReading: string };

export type ParseResult<Value> = { value: Value } | { error: NumberError };

export interface DecimalOptions {
  maxDecimals: number;
  maxValue: number;
  /** The device's thousands separator, which decides whether `1,250` is ambiguous. */
  groupSeparator: string;
}

const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d*))?$/;

function splitDecimal(
  text: string,
): { integer: string; separator?: string; fraction: string } | null {
  if (!/\d/.test(text)) return null;
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (ungrouped) {
    const [, integer, separator, fraction = ''] = ungrouped;
    return { integer: integer || '0', separator, fraction };
  }
  const grouped = GROUPED_PATTERN.exec(text);
  if (!grouped) return null;
  const [, integer = '', , separator, fraction = ''] = grouped;
  return { integer: integer.replace(/\D/g, ''), separator, fraction };
}

/** Parses a non-negative number typed with either decimal separator and optional grouping. */
export function parseDecimal(input: string, options: DecimalOptions): ParseResult<number> {
  const text = input.trim().replace(/[\s'’]+/g, ' ');
  if (text === '') return { error: { reason: 'required' } };
  if (/^[-−]\s?[\d.,]/.test(text)) return { error: { reason: 'negative' } };
  // One in ten round prices, such as 17000000, has a valid check digit by chance.
  if (isValidGtin(text) && !text.endsWith('000'))
    return { error: { reason: 'looks_like_barcode' } };
  const parts = splitDecimal(text);
  if (!parts) return { error: { reason: 'not_a_number' } };

  const { integer, separator, fraction } = parts;
  const value = Big(`${integer}.${fraction}0`);
  const resemblesGrouping = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(integer);
  if (resemblesGrouping && separator === options.groupSeparator) {
    const decimalReading = formatDecimalInput(value.toFixed(), options.groupSeparator);
    return { error: { reason: 'ambiguous', integerReading: integer + fraction, decimalReading } };
  }
  // A price of `1.250` may mean 1250, so its trailing zero is not dropped.
  const significantFraction = resemblesGrouping ? fraction : fraction.replace(/0+$/, '');
  if (significantFraction.length > options.maxDecimals) {
    return { error: { reason: 'too_many_decimals', limit: options.maxDecimals } };
  }
  if (value.gt(options.maxValue))
    return { error: { reason: 'too_large', limit: options.maxValue } };
  return { value: value.toNumber() };
}

export function parseQuantity(input: string, groupSeparator: string): ParseResult<number> {
  const result = parseDecimal(input, {
    maxDecimals: QUANTITY_DECIMALS,
    maxValue: LIMITS.quantity,
    groupSeparator,
  });
  return 'value' in result && result.value === 0 ? { error: { reason: 'not_positive' } } : result;
}

/** Returns minor units. */
export function parsePrice(
  input: string,
  currency: string,
  groupSeparator: string,
): ParseResult<number> {
  const result = parseDecimal(input, {
    maxDecimals: getCurrencyDecimals(currency),
    maxValue: Number(convertToMajorUnits(LIMITS.price, currency)),
    groupSeparator,
  });
  return 'value' in result
    ? { value: convertToMinorUnits(String(result.value), currency) }
    : result;
}

/** Formats a field's initial text so that `parseDecimal` reads it back unchanged. */
export function formatDecimalInput(decimalText: string, groupSeparator: string): string {
  if (isValidGtin(decimalText)) return decimalText.replace(/\B(?=(\d{3})+$)/g, ' ');
  return groupSeparator === ',' ? decimalText : decimalText.replace('.', ',');
}
