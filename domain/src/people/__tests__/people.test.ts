import { normalizeInviteCode } from '../invite-code';
import { createMemberContact, listMemberSearchKeys } from '../member-search';
import { normalizePhone } from '../phone';

test.each(['abcd 2345', 'ABCD-2345', 'авсd2345'])('invite code "%s" is ABCD2345', (input) => {
  expect(normalizeInviteCode(input)).toBe('ABCD2345');
});

test.each(['8 (912) 345-67-89', '+7 912 3456789'])(
  'phone "%s" is normalized in Russia',
  (input) => {
    expect(normalizePhone(input, 'RU')).toBe('+79123456789');
  },
);

test('a national phone number without a region is invalid', () => {
  expect(normalizePhone('8 (912) 345-67-89')).toBeNull();
});

test.each([
  ['прием', true],
  ['КЛАД стар', true],
  ['8 (912) 345-67-89', true],
  ['6789', true],
  ['8 912', true],
  ['грузчик', false],
])('member search "%s" matches: %s', (searchText, expected) => {
  const { searchKeys } = createMemberContact('Старший приёмщик-кладовщик', '+79123456789');
  expect(listMemberSearchKeys(searchText).every((key) => searchKeys.includes(key))).toBe(expected);
});
