import * as fc from 'fast-check';

import { formatDifference, formatMoney } from '../format-number';
import { addAmounts, calculateAmount } from '../money';
import { addQuantities } from '../quantity';

const SEEDED = { seed: 1, numRuns: 2000 };
const thousandths = fc.integer({ min: 1, max: 100_000_000 });

test('1.005 × 1.00 rounds half up to 1.01', () => {
  expect(calculateAmount(1.005, 100)).toBe(101);
});

test('an amount equals the BigInt product, rounded half up', () => {
  fc.assert(
    fc.property(thousandths, fc.bigInt({ min: 0n, max: 90_000_000_000n }), (quantity, price) => {
      expect(calculateAmount(quantity / 1000, Number(price))).toBe(
        Number((BigInt(quantity) * price + 500n) / 1000n),
      );
    }),
    SEEDED,
  );
});

test('quantities add without floating-point error', () => {
  fc.assert(
    fc.property(thousandths, thousandths, (left, right) => {
      expect(addQuantities(left / 1000, right / 1000)).toBe((left + right) / 1000);
    }),
    SEEDED,
  );
});

test.each([
  ['product', () => calculateAmount(100_000, 1e11)],
  ['sum', () => addAmounts(Number.MAX_SAFE_INTEGER, 1)],
])('a %s beyond exact integers is refused with the limit', (_name, calculateResult) => {
  expect(calculateResult).toThrow('9007199254740991');
});

test.each([
  [39650, 'RUB', 'en', '396.50 RUB'],
  [39650, 'RUB', 'ru', '396,50 RUB'],
  [187575, 'RUB', 'ru', '1\u00a0875,75 RUB'],
  [1250, 'JPY', 'en', '1,250 JPY'],
  [1250, 'KWD', 'en', '1.250 KWD'],
  [Number.MAX_SAFE_INTEGER, 'RUB', 'en', '90,071,992,547,409.91 RUB'],
])('%s minor units of %s in %s is %s', (minorUnits, currency, language, expected) => {
  expect(formatMoney(minorUnits, currency, language)).toBe(expected);
});

test.each([
  [-2, '−2'],
  [0, '0'],
  [1200.5, '+1,200.5'],
])('a difference of %s is %s', (quantity, expected) => {
  expect(formatDifference(quantity, 'en')).toBe(expected);
});
