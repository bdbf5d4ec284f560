import { DAY_MS } from '../calendar/calendar';

export const INVITE_CODE_LENGTH = 8;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

const CYRILLIC_HOMOGLYPHS = 'АВСЕНКМРТХУ';
const LATIN_HOMOGLYPHS = 'ABCEHKMPTXY';

/** Accepts any case, spaces, dashes, and Cyrillic letters that look like the Latin ones. */
export function normalizeInviteCode(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter);
}
