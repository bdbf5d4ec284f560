import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expect-refusal';
import {
  TEAM_SETTINGS,
  addMember,
  createTeam,
  parseTeamTime,
  recordShift,
  sendTap,
} from '../support/factories';
import { dumpTeam, listDocuments, readDocument } from '../support/server';

const NOW = parseTeamTime('2026-06-10 12:00');
const listShifts = () => listDocuments(team, 'shifts', 'startAt');
const listLateFlags = async () => (await listShifts()).map((shift) => shift.late);
const formatIso = (time) => time && new Date(parseTeamTime(time)).toISOString();

let team, employee, memberId;
beforeEach(async () => {
  const createdAt = parseTeamTime('2026-05-01 00:00');
  team = await createTeam({}, createdAt);
  employee = await addMember(team);
  memberId = employee.memberId;
  await team.owner.call(
    'updateMember',
    { memberId, workDays: [1, 2, 3, 4, 5], startTime: '09:00' },
    createdAt,
  );
});

function correctShift(shiftId, startTime, endTime, reason = 'Forgot to tap') {
  return team.owner.call(
    'correctShift',
    { shiftId, memberId, startAt: formatIso(startTime), endAt: formatIso(endTime), reason },
    NOW,
  );
}

describe('lateness', () => {
  test.each([
    ['09:10', false],
    ['09:15', false],
    ['09:16', true],
    ['09:20', true],
  ])('a first start at %s has late = %s', async (time, expected) => {
    await sendTap(employee, 'start', parseTeamTime(`2026-06-01 ${time}`));
    expect(await listLateFlags()).toEqual([expected]);
  });

  test('only the first start of a day can be late', async () => {
    await recordShift(employee, '2026-06-01 09:30', '2026-06-01 12:00');
    await recordShift(employee, '2026-06-01 13:00', '2026-06-01 18:30');
    expect(await listLateFlags()).toEqual([true, false]);
  });

  test('ending a second shift days later does not make it late', async () => {
    await recordShift(employee, '2026-06-05 09:00', '2026-06-05 12:00');
    await recordShift(employee, '2026-06-05 13:00', '2026-06-08 09:00');
    expect(await listLateFlags()).toEqual([false, false]);
  });

  test('an added earlier shift clears the flag of the later one', async () => {
    await recordShift(employee, '2026-06-01 13:00', '2026-06-01 18:00');
    await correctShift(randomUUID(), '2026-06-01 09:00', '2026-06-01 12:00');
    expect(await listLateFlags()).toEqual([false, false]);
  });

  test('a member without a schedule is never late', async () => {
    await sendTap(team.owner, 'start', parseTeamTime('2026-06-01 15:00'));
    expect(await listLateFlags()).toEqual([false]);
  });

  test('a day off suspends lateness until it is deleted', async () => {
    await recordShift(employee, '2026-06-01 11:00', '2026-06-01 12:00');
    await team.owner.call('saveDayOff', { memberId, date: '2026-06-01' });
    expect(await listLateFlags()).toEqual([false]);
    await team.owner.call('deleteDayOff', { memberId, date: '2026-06-01' });
    expect(await listLateFlags()).toEqual([true]);
  });

  test('adding Saturday to a schedule applies from today', async () => {
    await recordShift(employee, '2026-05-30 11:00', '2026-05-30 12:00');
    await recordShift(employee, '2026-06-06 11:00', '2026-06-06 12:00');
    await team.owner.call(
      'updateMember',
      { memberId, workDays: [1, 2, 3, 4, 5, 6] },
      parseTeamTime('2026-06-06 13:00'),
    );
    expect(await listLateFlags()).toEqual([false, true]);
  });

  test('a new shift length and grace apply from today', async () => {
    await recordShift(employee, '2026-06-09 09:20', '2026-06-09 18:00');
    await recordShift(employee, '2026-06-10 09:20', '2026-06-10 11:00');
    await team.owner.call('updateTeam', { ...TEAM_SETTINGS, shiftHours: 6, graceMinutes: 30 }, NOW);
    expect(await listShifts()).toMatchObject([
      { shiftHours: 8, late: true },
      { shiftHours: 6, late: false },
    ]);
  });

  test("a shift added to an earlier day uses that day's policy", async () => {
    await team.owner.call('updateTeam', { ...TEAM_SETTINGS, shiftHours: 6, graceMinutes: 30 }, NOW);
    await correctShift(randomUUID(), '2026-06-09 09:20', '2026-06-09 18:00');
    expect(await listShifts()).toMatchObject([{ shiftHours: 8, late: true }]);
  });
});

describe('corrections of an ended shift', () => {
  let shiftId;
  beforeEach(async () => {
    await recordShift(employee, '2026-06-01 09:05', '2026-06-01 17:00');
    [{ id: shiftId }] = await listShifts();
  });

  test('lateness follows the corrected start', async () => {
    await correctShift(shiftId, '2026-06-01 09:40', '2026-06-01 17:00');
    expect(await listLateFlags()).toEqual([true]);
    await correctShift(shiftId, '2026-06-01 09:05', '2026-06-01 17:00');
    expect(await listLateFlags()).toEqual([false]);
  });

  test('each correction keeps the previous times, its author and its reason', async () => {
    await correctShift(shiftId, '2026-06-01 09:40', '2026-06-01 17:00', 'First');
    await correctShift(shiftId, '2026-06-01 09:05', '2026-06-01 17:00', 'Second');
    const [shift] = await listShifts();
    expect(shift).toMatchObject({
      source: 'correction',
      correctedBy: team.owner.memberId,
      correctionReason: 'Second',
    });
    expect(shift.corrections).toMatchObject([
      {
        reason: 'First',
        memberId: team.owner.memberId,
        previousStartAt: parseTeamTime('2026-06-01 09:05'),
      },
      {
        reason: 'Second',
        memberId: team.owner.memberId,
        previousStartAt: parseTeamTime('2026-06-01 09:40'),
      },
    ]);
  });

  test('a repeated correction is recorded once', async () => {
    await correctShift(shiftId, '2026-06-01 09:40', '2026-06-01 17:00');
    await correctShift(shiftId, '2026-06-01 09:40', '2026-06-01 17:00');
    expect((await listShifts())[0].corrections).toHaveLength(1);
  });

  test.each([
    ['shift_overlap', '2026-06-01 16:00', '2026-06-01 20:00', 'Reason'],
    ['shift_in_future', '2026-06-10 09:00', '2026-06-10 17:00', 'Reason'],
    ['shift_end_before_start', '2026-06-02 17:00', '2026-06-02 09:00', 'Reason'],
    ['shift_too_long', '2026-06-02 09:00', '2026-06-05 09:00', 'Reason'],
    ['shift_end_required', '2026-06-02 09:00', null, 'Reason'],
    ['invalid_input', '2026-06-02 09:00', '2026-06-02 17:00', '  '],
  ])('an added shift is refused with %s', async (code, startTime, endTime, reason) => {
    const before = await dumpTeam(team);
    await expectRefusal(correctShift(randomUUID(), startTime, endTime, reason), code);
    expect(await dumpTeam(team)).toEqual(before);
  });

  test("a shift cannot be corrected under another member's id", async () => {
    memberId = team.owner.memberId;
    await expectRefusal(correctShift(shiftId, '2026-06-01 09:40', '2026-06-01 17:00'), 'not_found');
  });

  test('voiding the first shift makes the next one the first start', async () => {
    await recordShift(employee, '2026-06-01 18:00', '2026-06-01 19:00');
    await team.owner.call('voidShift', { shiftId, memberId, reason: 'Tapped by mistake' });
    expect(await listShifts()).toMatchObject([{ status: 'void' }, { late: true }]);
  });
});

test('only one of two simultaneous overlapping shifts is added', async () => {
  await Promise.allSettled([
    correctShift(randomUUID(), '2026-06-02 09:00', '2026-06-02 17:00'),
    correctShift(randomUUID(), '2026-06-02 10:00', '2026-06-02 18:00'),
  ]);
  expect(await listShifts()).toHaveLength(1);
});

test('a manager sets an awaited end time', async () => {
  await recordShift(employee, '2026-06-01 09:00', '2026-06-02 08:55');
  await correctShift((await listShifts())[0].id, '2026-06-01 09:00', '2026-06-01 18:00');
  expect(await listShifts()).toMatchObject([
    { status: 'ended', endAt: parseTeamTime('2026-06-01 18:00') },
  ]);
});

test("setting a forgotten end recovers the next day's merged shift", async () => {
  await sendTap(employee, 'start', parseTeamTime('2026-06-01 18:00'));
  await recordShift(employee, '2026-06-02 09:00', '2026-06-02 17:00');
  await correctShift((await listShifts())[0].id, '2026-06-01 18:00', '2026-06-01 23:00');
  expect((await listShifts())[1]).toMatchObject({
    status: 'ended',
    startAt: parseTeamTime('2026-06-02 09:00'),
    endAt: parseTeamTime('2026-06-02 17:00'),
  });
});

test('correcting an end after a time zone change keeps the day', async () => {
  await recordShift(employee, '2026-05-31 22:00', '2026-06-01 06:00');
  await team.owner.call('updateTeam', { ...TEAM_SETTINGS, timeZone: 'Asia/Tokyo' }, NOW);
  await correctShift((await listShifts())[0].id, '2026-05-31 22:00', '2026-06-01 07:00');
  expect(await listShifts()).toMatchObject([{ day: '2026-05-31' }]);
});

test('ending an open shift by correction takes the member off shift', async () => {
  await sendTap(employee, 'start', parseTeamTime('2026-06-01 09:00'));
  await correctShift((await listShifts())[0].id, '2026-06-01 09:00', '2026-06-01 18:00');
  expect(await readDocument(team, `members/${memberId}`)).toMatchObject({
    isOnShift: false,
    openShiftId: null,
  });
});

test('a queued Start does not move a start that a manager set', async () => {
  await sendTap(employee, 'start', parseTeamTime('2026-06-10 09:00'));
  await correctShift((await listShifts())[0].id, '2026-06-10 09:40', null);
  await sendTap(employee, 'start', parseTeamTime('2026-06-10 08:00'), NOW);
  expect(await listShifts()).toMatchObject([
    { status: 'open', startAt: parseTeamTime('2026-06-10 09:40') },
  ]);
});
