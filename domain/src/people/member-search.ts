import type { MemberContact } from './records';
import { removeDuplicates } from '../common/arrays';
import { normalizeSearchText, splitSearchTerms } from '../common/search';

const MAX_KEY_LENGTH = 12;
const NATIONAL_NUMBER_LENGTH = 10;

function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_KEY_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function splitNameWords(name: string): string[] {
  return splitSearchTerms(name.replace(/-/g, ' '));
}

/** Firestore has no text search, so a member stores its name prefixes and phone substrings. */
export function createMemberContact(name: string, phone: string | null): MemberContact {
  const digits = phone?.replace(/\D/g, '') ?? '';
  const digitSuffixes = Array.from(digits, (_, index) => digits.slice(index));
  return {
    name,
    phone,
    sortName: normalizeSearchText(name),
    searchKeys: removeDuplicates([...splitNameWords(name), ...digitSuffixes].flatMap(listPrefixes)),
  };
}

/** Returns the keys that a matching member has, longest (most selective) first. */
export function listMemberSearchKeys(searchText: string): string[] {
  const isPhoneSearch = /^[\d\s()+-]+$/.test(searchText);
  // A trunk prefix (0 or 8) is not part of the stored number, and a country code is optional.
  const terms = isPhoneSearch
    ? [
        searchText
          .replace(/\D/g, '')
          .replace(/^[08](?=\d{3})/, '')
          .slice(-NATIONAL_NUMBER_LENGTH),
      ]
    : splitNameWords(searchText);
  return terms
    .flatMap((term) => listPrefixes(term).slice(-1))
    .sort((left, right) => right.length - left.length);
}
