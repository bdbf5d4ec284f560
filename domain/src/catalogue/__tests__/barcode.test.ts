import * as fc from 'fast-check';

import { calculateCheckDigit, extractBarcode, getBarcodeKey, listLookupKeys } from '../barcode';

const SEEDED = { seed: 3, numRuns: 1000 };
// GS1 reserves the prefix 0000 for padded EAN-8 codes.
const upcDataDigits = fc.stringMatching(/^\d{11}$/).filter((digits) => !digits.startsWith('0000'));

test('a GS1 label of an EAN-8 product has the key of the EAN-8', () => {
  expect(getBarcodeKey('0100000096385074')).toBe(getBarcodeKey('96385074'));
});

test.each(['036000291452', '0036000291452', '00036000291452'])('%s has the GTIN-14 key', (code) => {
  expect(getBarcodeKey(code)).toBe('00036000291452');
});

test.each([
  ']C10104600823094017',
  '010460082309401710LOT7',
  '(01)04600823094017(10)LOT7',
  '\u001d010460082309401721A\u001d93B',
  'https://id.example.test/01/04600823094017',
  'https://example.test/shop/01/04600823094017/10/LOT7?17=270101',
  ']E04600823094017',
])('%j is product 4600823094017', (scannedText) => {
  expect(extractBarcode(scannedText)).toBe('4600823094017');
});

test.each(['00417', '417', 'ab-12', '0104600823094018', '96385074'])(
  '%s is exact text, trimmed',
  (code) => {
    expect(getBarcodeKey(` ${code}\n`)).toBe(code);
  },
);

test.each([
  ['ФИ-12', 'AB-12'],
  ['ъС10104600823094017', '04600823094017'],
  ['ФИ.12ю5', 'AB/12.5'],
])('%s typed on the Russian layout is also looked up as %s', (scannedText, expectedKey) => {
  expect(listLookupKeys(scannedText)).toEqual([scannedText, expectedKey]);
});

test('every encoding of a valid GTIN has one key', () => {
  fc.assert(
    fc.property(upcDataDigits, (digits) => {
      const upc = digits + calculateCheckDigit(digits);
      const encodings = [
        upc,
        `0${upc}`,
        `00${upc}`,
        `]C10100${upc}`,
        `https://example.test/01/00${upc}`,
      ];
      expect(new Set(encodings.map(getBarcodeKey))).toEqual(new Set([`00${upc}`]));
    }),
    SEEDED,
  );
});

test('a leading zero matters when the check digit is wrong', () => {
  fc.assert(
    fc.property(upcDataDigits, (digits) => {
      const code = digits + ((calculateCheckDigit(digits) + 1) % 10);
      expect(getBarcodeKey(code)).not.toBe(getBarcodeKey(`0${code}`));
    }),
    SEEDED,
  );
});
