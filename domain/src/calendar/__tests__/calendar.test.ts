import { addMonths, getDay, getInstant, getMonthRange, isValidTimeZone } from '../calendar';

test("an instant belongs to the team's day", () => {
  expect(getDay(Date.parse('2026-06-30T21:30:00Z'), 'Europe/Moscow')).toBe('2026-07-01');
});

test("a wall-clock time is read in the team's zone", () => {
  expect(getInstant('2026-07-01', '09:00', 'Asia/Kathmandu')).toBe(
    Date.parse('2026-07-01T03:15:00Z'),
  );
});

test('a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual(['2028-02-01', '2028-02-29']);
});

test('the month before January is in the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['Europe/Moscow', true],
  ['UTC', true],
  ['Etc/GMT-3', true],
  ['Mars/Olympus', false],
  ['Mars+03', false],
  ['constructor', false],
])('time zone %s is valid: %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
