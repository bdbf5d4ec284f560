import {
  convertToMajorUnits,
  formatDecimalInput,
  parseDecimal,
  parsePrice,
  parseQuantity,
  type DecimalOptions,
  type NumberError,
  type ParseResult,
} from '@tallybay/domain';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { z } from 'zod';

type NumberFieldSchema = z.ZodType<number, string>;

function getGroupSeparator(): string {
  return getLocales()[0].digitGroupingSeparator ?? ',';
}

function translateNumberError(error: NumberError): string {
  switch (error.reason) {
    case 'ambiguous':
      return t('validation.ambiguous', error);
    case 'too_large':
      return t('validation.too_large', { limit: formatNumberField(error.limit) });
    case 'too_many_decimals':
      return error.limit === 0
        ? t('validation.not_whole')
        : t('validation.too_many_decimals', error);
    default:
      return t(`validation.${error.reason}`);
  }
}

function createNumberFieldSchema(
  parse: (text: string, groupSeparator: string) => ParseResult<number>,
): NumberFieldSchema {
  return z.string().transform((text, context) => {
    const result = parse(text, getGroupSeparator());
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: translateNumberError(result.error) });
    return z.NEVER;
  });
}

export const quantityFieldSchema = createNumberFieldSchema(parseQuantity);

export function createPriceFieldSchema(currency: string): NumberFieldSchema {
  return createNumberFieldSchema((text, groupSeparator) =>
    parsePrice(text, currency, groupSeparator),
  );
}

export function createDecimalFieldSchema(
  options: Omit<DecimalOptions, 'groupSeparator'>,
): NumberFieldSchema {
  return createNumberFieldSchema((text, groupSeparator) =>
    parseDecimal(text, { ...options, groupSeparator }),
  );
}

export function formatNumberField(value: number): string {
  return formatDecimalInput(String(value), getGroupSeparator());
}

export function formatPriceField(price: number, currency: string): string {
  return formatDecimalInput(convertToMajorUnits(price, currency), getGroupSeparator());
}
