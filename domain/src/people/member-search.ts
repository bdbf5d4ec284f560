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
  // Keeping the last digits drops a country code or trunk prefix, such as +7 or 8.
  const terms = isPhoneSearch
    ? [searchText.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH)]
    : splitNameWords(searchText);
  return terms
    .flatMap((term) => listPrefixes(term).slice(-1))
    .sort((left, right) => right.length - left.length);
}
