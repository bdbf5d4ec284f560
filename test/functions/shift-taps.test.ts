import { randomUUID } from 'node:crypto';

import { formatHours, summarizeDay, wasSentLater } from '@tallybay/domain';

import { expectRefusal } from '../support/expect-refusal';
import {
  addMember,
  createMany,
  createTeam,
  parseTeamTime,
  recordShift,
  sendTap,
} from '../support/factories';
import { dumpTeam, listActivity, listDocuments, readDocument } from '../support/server';

const getMondayTime = (time) => parseTeamTime(`2026-06-01 ${time}`);
const getTuesdayTime = (time) => parseTeamTime(`2026-06-02 ${time}`);
const listShifts = () => listDocuments(team, 'shifts', 'startAt');
const readOwner = () => readDocument(team, `members/${team.owner.memberId}`);

let team;
beforeEach(async () => {
  team = await createTeam();
});

test('a Start opens a shift that the member points to', async () => {
  await sendTap(team.owner, 'start', getMondayTime('09:00'));
  const [shift] = await listShifts();
  expect(shift).toMatchObject({
    status: 'open',
    startAt: getMondayTime('09:00'),
    day: '2026-06-01',
  });
  expect(await readOwner()).toMatchObject({ isOnShift: true, openShiftId: shift.id });
  expect(await listActivity(team, 'shift_start')).toHaveLength(1);
});

test.each(['start', 'end'])(
  'a repeated clientId sent as %s succeeds and changes nothing',
  async (kind) => {
    const tap = { clientId: randomUUID(), kind: 'start', at: new Date().toISOString() };
    await team.owner.call('syncShiftTap', tap);
    const before = await dumpTeam(team);
    expect(await team.owner.call('syncShiftTap', { ...tap, kind })).toEqual({ ok: true });
    expect(await dumpTeam(team)).toEqual(before);
  },
);

test('two members with the same clientId get separate shifts', async () => {
  const tap = { clientId: randomUUID(), kind: 'start', at: new Date().toISOString() };
  await team.owner.call('syncShiftTap', tap);
  await (await addMember(team)).call('syncShiftTap', tap);
  expect(await listShifts()).toHaveLength(2);
});

test('taps synced the next day keep their times and are marked as sent later', async () => {
  await sendTap(team.owner, 'start', getMondayTime('09:00'), getTuesdayTime('12:00'));
  await sendTap(team.owner, 'end', getMondayTime('17:30'), getTuesdayTime('12:00'));
  const shifts = await listShifts();
  const { workedMs, overtimeMs } = summarizeDay('2026-06-01', shifts);
  expect([formatHours(workedMs, 'en'), formatHours(overtimeMs, 'en')]).toEqual(['8.50', '0.50']);
  expect(wasSentLater(shifts[0].startAt, shifts[0].startReceivedAt)).toBe(true);
});

test('an earlier queued Start replaces the start and logs a conflict', async () => {
  await sendTap(team.owner, 'start', getMondayTime('09:05'));
  await sendTap(team.owner, 'start', getMondayTime('09:00'), getMondayTime('09:10'));
  expect(await listShifts()).toMatchObject([{ status: 'open', startAt: getMondayTime('09:00') }]);
  expect(await listActivity(team, 'shift_conflict')).toHaveLength(1);
});

test("another phone's earlier shift leaves the later Start open", async () => {
  await sendTap(team.owner, 'start', getMondayTime('13:00'));
  await sendTap(team.owner, 'start', getMondayTime('08:00'), getMondayTime('14:00'));
  await sendTap(team.owner, 'end', getMondayTime('12:00'), getMondayTime('14:00'));
  const shifts = await listShifts();
  expect(shifts).toMatchObject([
    { status: 'ended', startAt: getMondayTime('08:00'), endAt: getMondayTime('12:00') },
    { status: 'open', startAt: getMondayTime('13:00'), endAt: null },
  ]);
  expect((await readOwner()).openShiftId).toBe(shifts[1].id);
});

test('a Start inside an ended shift only logs a conflict', async () => {
  await recordShift(team.owner, '2026-06-01 09:00', '2026-06-01 17:00');
  const before = await listShifts();
  await sendTap(team.owner, 'start', getMondayTime('10:00'), getMondayTime('18:00'));
  expect(await listShifts()).toEqual(before);
  expect(await listActivity(team, 'shift_conflict')).toHaveLength(1);
});

test("a tap from a clock that runs ahead is recorded at the server's time", async () => {
  await sendTap(team.owner, 'start', getMondayTime('11:00'), getMondayTime('09:00'));
  expect(await listShifts()).toMatchObject([{ startAt: getMondayTime('09:00') }]);
});

test('an End without an open shift is refused and changes nothing', async () => {
  await recordShift(team.owner, '2026-06-01 09:00', '2026-06-01 17:00');
  const before = await dumpTeam(team);
  await expectRefusal(sendTap(team.owner, 'end', getMondayTime('18:00')), 'no_open_shift');
  expect(await dumpTeam(team)).toEqual(before);
});

test('an End after 16 hours leaves the shift awaiting a manager, and the next Start works', async () => {
  await recordShift(team.owner, '2026-06-01 09:00', '2026-06-02 08:55');
  await sendTap(team.owner, 'start', getTuesdayTime('09:00'));
  expect(await listShifts()).toMatchObject([
    { status: 'awaitingEnd', endAt: null },
    { status: 'open' },
  ]);
});

test("Tuesday's taps leave Monday's open shift awaiting a manager", async () => {
  await sendTap(team.owner, 'start', getMondayTime('09:00'));
  await recordShift(team.owner, '2026-06-02 09:00', '2026-06-02 17:00');
  const shifts = await listShifts();
  expect(shifts.map((shift) => shift.status)).toEqual(['awaitingEnd', 'ended']);
  expect(formatHours(summarizeDay('2026-06-02', shifts).workedMs, 'en')).toBe('8.00');
});

test('a shift left open for weeks is superseded by a new Start', async () => {
  await sendTap(team.owner, 'start', getMondayTime('09:00'));
  await sendTap(team.owner, 'start', parseTeamTime('2026-06-25 09:00'));
  expect((await listShifts()).map((shift) => shift.status)).toEqual(['awaitingEnd', 'open']);
});

test('taps delayed by weeks leave the current shift open', async () => {
  const now = parseTeamTime('2026-06-25 09:00');
  await sendTap(team.owner, 'start', now);
  await sendTap(team.owner, 'start', getMondayTime('09:00'), now);
  await sendTap(team.owner, 'end', getMondayTime('17:00'), now);
  expect((await listShifts()).map((shift) => shift.status)).toEqual(['ended', 'open']);
  expect(await readOwner()).toMatchObject({ isOnShift: true, openShiftStartAt: now });
});

test('simultaneous Starts of one member open one shift', async () => {
  await Promise.all([sendTap(team.owner, 'start'), sendTap(team.owner, 'start')]);
  expect(await listShifts()).toMatchObject([{ status: 'open' }]);
});

test('simultaneous Starts of 200 members are each recorded once', async () => {
  const members = await createMany(200, () => addMember(team));
  await Promise.all(members.map((member) => sendTap(member, 'start')));
  const getSortedMemberIds = (records) => records.map((record) => record.memberId).sort();
  expect(getSortedMemberIds(await listShifts())).toEqual(getSortedMemberIds(members));
  expect(await listActivity(team, 'shift_start')).toHaveLength(200);
});
