import '../intl-polyfills';

import { getClockTime, getInstant, isValidTimeZone } from '@tallybay/domain';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';

test("the polyfill replaces the engine's implementation, as it does on a phone", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['Europe/Moscow', '2026-06-01', '09:00', '2026-06-01T06:00:00Z'],
  ['Europe/Berlin', '2026-10-24', '22:00', '2026-10-24T20:00:00Z'],
  ['Europe/Berlin', '2026-10-25', '06:00', '2026-10-25T05:00:00Z'],
  ['America/St_Johns', '2027-01-08', '12:00', '2027-01-08T15:30:00Z'],
  ['Asia/Calcutta', '2027-01-08', '12:00', '2027-01-08T06:30:00Z'],
  ['UTC', '2027-01-08', '12:00', '2027-01-08T12:00:00Z'],
])('%s %s %s converts to %s and back', (timeZone, day, time, iso) => {
  expect(getInstant(day, time, timeZone)).toBe(Date.parse(iso));
  expect(getClockTime(Date.parse(iso), timeZone)).toBe(time);
});

test('every time zone in the picker has an offset', () => {
  expect(timeZoneNames.filter((name) => !isValidTimeZone(name))).toEqual([]);
});
