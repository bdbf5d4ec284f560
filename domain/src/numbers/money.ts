import Big from 'big.js';
import { data as isoCurrencies } from 'currency-codes';

import { RefusalError } from '../common/refusal';

// ISO 4217 also lists metals, bond units and test codes, under countries named `ZZ…`.
export const CURRENCIES = isoCurrencies
  .filter(({ countries }) => !countries.some((country) => /^zz\d/i.test(country)))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCurrency = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export function isValidCurrency(currency: string): boolean {
  return decimalsByCurrency.has(currency);
}

export function getCurrencyDecimals(currency: string): number {
  // A stored currency can be withdrawn from ISO 4217 later; ECMA-402 uses the same default.
  return decimalsByCurrency.get(currency) ?? 2;
}

function requireExactAmount(amount: number): number {
  if (!Number.isSafeInteger(amount)) {
    throw new RefusalError(
      'amount_too_large',
      `Amount ${amount} exceeds the limit of ${Number.MAX_SAFE_INTEGER} minor units`,
    );
  }
  return amount;
}

/** Returns `quantity × price` in minor units, rounded half up. */
export function calculateAmount(quantity: number, price: number): number {
  return requireExactAmount(Big(quantity).times(price).round(0, Big.roundHalfUp).toNumber());
}

export function addAmounts(left: number, right: number): number {
  return requireExactAmount(left + right);
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce(addAmounts, 0);
}

export function convertToMinorUnits(majorUnits: string, currency: string): number {
  return Big(majorUnits)
    .times(10 ** getCurrencyDecimals(currency))
    .toNumber();
}

/** Returns a decimal string with exactly the currency's decimals, such as `396.50`. */
export function convertToMajorUnits(minorUnits: number, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  return Big(minorUnits)
    .div(10 ** decimals)
    .toFixed(decimals);
}
