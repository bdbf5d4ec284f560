export function calculateCheckDigit(dataDigits: string): number {
  let weightedSum = 0;
  for (let index = 0; index < dataDigits.length; index++) {
    const weight = (dataDigits.length - index) % 2 === 1 ? 3 : 1;
    weightedSum += weight * Number(dataDigits[index]);
  }
  return (10 - (weightedSum % 10)) % 10;
}

export function isValidGtin(code: string): boolean {
  return (
    /^(\d{8}|\d{12,14})$/.test(code) &&
    calculateCheckDigit(code.slice(0, -1)) === Number(code.at(-1))
  );
}

// Scanners may prepend an AIM symbology identifier or the GS1 group separator.
const SCANNER_PREFIX_PATTERN = /^(\][CEQde]\d)?\u001d?/;
const GS1_ELEMENT_STRING_PATTERN = /^(?:01|\(01\))(\d{14})/;
const GS1_DIGITAL_LINK_PATTERN = /^https?:\/\/\S+?\/01\/(\d{12,14})(?:[/?#]|$)/i;

/** Returns the product code in a scan: the GTIN of a GS1 label or link, else the trimmed text. */
export function extractBarcode(scannedText: string): string {
  const code = scannedText.trim().replace(SCANNER_PREFIX_PATTERN, '').trim();
  const gtin = (GS1_ELEMENT_STRING_PATTERN.exec(code) ?? GS1_DIGITAL_LINK_PATTERN.exec(code))?.[1];
  if (gtin === undefined || !isValidGtin(gtin)) return code;
  // GS1 pads an EAN-8 or an EAN-13 to 14 digits.
  return gtin.length === 14 ? gtin.replace(/^(0{6}|0)/, '') : gtin;
}

/** Codes with equal keys identify the same product. */
export function getBarcodeKey(scannedText: string): string {
  const code = extractBarcode(scannedText);
  return code.length >= 12 && isValidGtin(code) ? code.padStart(14, '0') : code;
}

const RUSSIAN_LAYOUT = 'ёйцукенгшщзхъфывапролджэячсмитьбю.ЁЙЦУКЕНГШЩЗХЪФЫВАПРОЛДЖЭЯЧСМИТЬБЮ,"№;:?';
const US_LAYOUT = '`qwertyuiop[]asdfghjkl;\'zxcvbnm,./~QWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>?@#$^&';

/** Lists the keys to look up, in priority order. A keyboard scanner types in the active layout. */
export function listLookupKeys(scannedText: string): string[] {
  if (!/[а-яё]/i.test(scannedText)) return [getBarcodeKey(scannedText)];
  const usLayoutText = Array.from(
    scannedText,
    (character) => US_LAYOUT[RUSSIAN_LAYOUT.indexOf(character)] ?? character,
  ).join('');
  return [getBarcodeKey(scannedText), getBarcodeKey(usLayoutText)];
}
