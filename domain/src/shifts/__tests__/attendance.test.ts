import { formatHours } from '../../numbers/format-number';
import { getMemberStatus, listAbsences, summarizeMonth } from '../attendance';
import { buildShifts } from './builders';

function getMonthHours(month, shifts) {
  const { workedMs, overtimeMs } = summarizeMonth(month, shifts);
  return { worked: formatHours(workedMs, 'en'), overtime: formatHours(overtimeMs, 'en') };
}

const buildDayShifts = (...times) => buildShifts(times.map((time) => `2026-06-01 ${time}`));

test('a shift across midnight counts toward the day it started', () => {
  const shifts = buildShifts(['2026-06-30 22:00', '2026-07-01 07:00']);
  expect(getMonthHours('2026-06', shifts)).toEqual({ worked: '9.00', overtime: '1.00' });
  expect(getMonthHours('2026-07', shifts)).toEqual({ worked: '0.00', overtime: '0.00' });
});

test.each([
  ['2026-10-24 22:00', '2026-10-25 06:00', '9.00'],
  ['2026-03-28 22:00', '2026-03-29 06:00', '7.00'],
])('%s to %s in Berlin lasts %s h', (startTime, endTime, expected) => {
  expect(
    getMonthHours(startTime.slice(0, 7), buildShifts([startTime, endTime], 'Europe/Berlin')).worked,
  ).toBe(expected);
});

test("overtime is computed from the day's total", () => {
  expect(
    getMonthHours('2026-06', buildDayShifts('08:00', '12:00', '13:00', '18:30')).overtime,
  ).toBe('1.50');
});

test("a void shift's outdated shift length does not affect overtime", () => {
  const [voided, worked] = buildDayShifts('07:00', '07:01', '09:00', '21:00');
  expect(
    getMonthHours('2026-06', [
      { ...voided, status: 'void' },
      { ...worked, shiftHours: 12 },
    ]).overtime,
  ).toBe('0.00');
});

test('three 20-minute shifts are rounded as a sum', () => {
  expect(
    getMonthHours('2026-06', buildDayShifts('08:00', '08:20', '09:00', '09:20', '10:00', '10:20'))
      .worked,
  ).toBe('1.00');
});

test('a shift awaiting its end adds a day present and no hours', () => {
  expect(
    summarizeMonth('2026-06', buildShifts(['2026-06-01 09:00', '2026-06-02 08:55'])),
  ).toMatchObject({ workedMs: 0, presentDayCount: 1 });
});

describe('absences', () => {
  const weekdays = { fromDay: '2026-06-01', workDays: [1, 2, 3, 4, 5] };
  const listAbsentDates = (scheduleHistory, { leftDay = null, ...input } = {}) =>
    listAbsences('2026-06', {
      member: { scheduleHistory, leftDay },
      shifts: [],
      daysOff: [],
      today: '2026-06-08',
      ...input,
    }).map((day) => Number(day.slice(8)));

  test('exclude worked days, days off, weekends and today', () => {
    expect(
      listAbsentDates([weekdays], {
        shifts: buildDayShifts('09:00', '17:00'),
        daysOff: ['2026-06-03'],
      }),
    ).toEqual([2, 4, 5]);
  });

  test('begin on the day a schedule is set', () => {
    expect(listAbsentDates([{ ...weekdays, fromDay: '2026-06-04' }])).toEqual([4, 5]);
  });

  test('exclude Saturdays before Saturday was added', () => {
    expect(
      listAbsentDates([weekdays, { fromDay: '2026-06-08', workDays: [1, 2, 3, 4, 5, 6] }]),
    ).toEqual([1, 2, 3, 4, 5]);
  });

  test('end when the member leaves', () => {
    expect(listAbsentDates([weekdays], { leftDay: '2026-06-03' })).toEqual([1, 2]);
  });
});

test.each([
  ['onShift', { isOnShift: true, workDays: [] }, true],
  ['dayOff', { isOnShift: false, workDays: [0] }, true],
  ['dayOff', { isOnShift: false, workDays: [1] }, false],
  ['offDuty', { isOnShift: false, workDays: [0] }, false],
])('the status on a Sunday is %s for %j with day off %s', (expected, member, hasDayOff) => {
  expect(getMemberStatus(member, '2026-06-07', hasDayOff)).toBe(expected);
});
