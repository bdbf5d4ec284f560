import * as fc from 'fast-check';

import { formatAmount } from '../format-number';
import { convertToMajorUnits } from '../money';
import { formatDecimalInput, parsePrice, parseQuantity } from '../parse-number';

const SEEDED = { seed: 2, numRuns: 2000 };
const GROUP_SEPARATORS = [',', '.', '\u00a0'];
const groupSeparators = fc.constantFrom(...GROUP_SEPARATORS);
const prices = fc.bigInt({ min: 0n, max: 10n ** 11n }).map(Number);

describe.each(GROUP_SEPARATORS)('on a device that groups with "%s"', (separator) => {
  test.each(['1,5', '1.5', ' 1.50 ', '01,5'])('quantity "%s" is 1.5', (input) => {
    expect(parseQuantity(input, separator)).toEqual({ value: 1.5 });
  });

  test.each(['1 250,50', '1,250.50', '1.250,50', '1\u202f250,5', "1'250.50", '1250.5'])(
    'price "%s" is 1250.50',
    (input) => {
      expect(parsePrice(input, 'RUB', separator)).toEqual({ value: 125_050 });
    },
  );

  test.each(['0,250', '0.250', ',25'])('quantity "%s" is 0.25', (input) => {
    expect(parseQuantity(input, separator)).toEqual({ value: 0.25 });
  });
});

test('1,250 is ambiguous where a comma groups thousands', () => {
  expect(parseQuantity('1,250', ',')).toEqual({
    error: { reason: 'ambiguous', integerReading: '1250', decimalReading: '1.25' },
  });
});

test('a round price with a valid check digit is not taken for a barcode', () => {
  expect(parsePrice('24000000', 'VND', ',')).toEqual({ value: 24_000_000 });
});

test('1,250 is 1.25 where a space groups thousands', () => {
  expect(parseQuantity('1,250', '\u00a0')).toEqual({ value: 1.25 });
});

test.each([
  ['', 'required'],
  ['0', 'not_positive'],
  ['-1', 'negative'],
  ['100001', 'too_large'],
  ['1e3', 'not_a_number'],
  ['12abc', 'not_a_number'],
  ['1 2', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['.', 'not_a_number'],
  ['1.0005', 'too_many_decimals'],
])('quantity "%s" is rejected as %s', (input, reason) => {
  expect(parseQuantity(input, ',')).toMatchObject({ error: { reason } });
});

test.each([
  ['4600823094017', 'looks_like_barcode'],
  ['96385074', 'looks_like_barcode'],
  ['1.250', 'too_many_decimals'],
  ['1000000000.01', 'too_large'],
])('price "%s" is rejected as %s', (input, reason) => {
  expect(parsePrice(input, 'RUB', ',')).toMatchObject({ error: { reason } });
});

test("a quantity field's initial text parses to the same quantity", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2_000_000 }),
      groupSeparators,
      (thousandths, separator) => {
        const value = thousandths / 1000;
        expect(parseQuantity(formatDecimalInput(String(value), separator), separator)).toEqual({
          value,
        });
      },
    ),
    SEEDED,
  );
});

test("a price field's initial text parses to the same price", () => {
  fc.assert(
    fc.property(
      prices,
      fc.constantFrom('RUB', 'JPY', 'KWD'),
      groupSeparators,
      (value, currency, separator) => {
        expect(
          parsePrice(
            formatDecimalInput(convertToMajorUnits(value, currency), separator),
            currency,
            separator,
          ),
        ).toEqual({ value });
      },
    ),
    { ...SEEDED, examples: [[96_385_074, 'JPY', ',']] },
  );
});

test('a displayed amount parses to the same price on any device', () => {
  fc.assert(
    fc.property(
      prices,
      fc.constantFrom('en', 'ru'),
      groupSeparators,
      (value, language, separator) => {
        expect(parsePrice(formatAmount(value, 'RUB', language), 'RUB', separator)).toEqual({
          value,
        });
      },
    ),
    SEEDED,
  );
});
