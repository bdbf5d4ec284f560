import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@tallybay/domain';

import { expectRefusal } from '../support/expect-refusal';
import { TEAM_SETTINGS, addMember, createTeam, createUser } from '../support/factories';
import { db, listDocuments, readDocument } from '../support/server';

const INVITE = { role: 'employee', canReceive: true };
const joinTeam = (joiningUser, inviteCode, now?) =>
  joiningUser.call('joinWithCode', { code: inviteCode, memberName: 'Receiver 1' }, now);

let team, user, code;
beforeEach(async () => {
  team = await createTeam();
  user = await createUser();
  ({ code } = await team.owner.call('createInvite', INVITE));
});

test('a code has 8 characters and no look-alikes', () => {
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
});

test("a code typed in lower case with a space grants the invite's rights", async () => {
  const { memberId } = await joinTeam(user, `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
  expect(await readDocument(team, `members/${memberId}`)).toMatchObject({
    ...INVITE,
    active: true,
    workDays: [0, 1, 2, 3, 4, 5, 6],
  });
});

test('a repeated join returns the same membership', async () => {
  expect(await joinTeam(user, code)).toEqual(await joinTeam(user, code));
});

test('a repeated createInvite returns the same code', async () => {
  const request = { ...INVITE, requestId: randomUUID() };
  expect(await team.owner.call('createInvite', request)).toEqual(
    await team.owner.call('createInvite', request),
  );
});

test('a repeated createTeam returns the same team', async () => {
  expect(
    (await team.owner.call('createTeam', { ...TEAM_SETTINGS, memberName: 'Owner' })).teamId,
  ).toBe(team.id);
});

test('a code admits one of two simultaneous users', async () => {
  const otherUser = await createUser();
  await Promise.allSettled([joinTeam(user, code), joinTeam(otherUser, code)]);
  expect(await listDocuments(team, 'members')).toHaveLength(2);
});

test('a code expires after 7 days', () =>
  expectRefusal(joinTeam(user, code, Date.now() + 7 * DAY_MS), 'invite_invalid'));

test('a revoked code is refused', async () => {
  await team.owner.call('revokeInvite', { code });
  await expectRefusal(joinTeam(user, code), 'invite_invalid');
});

test('an invite cannot grant the owner role', () =>
  expectRefusal(team.owner.call('createInvite', { ...INVITE, role: 'owner' }), 'invalid_input'));

test.each(['updateMember', 'removeMember'])(
  'a code is refused after %s ends the role of its creator',
  async (name) => {
    const manager = await addMember(team, 'manager');
    const invite = await manager.call('createInvite', INVITE);
    await team.owner.call(name, { memberId: manager.memberId, role: 'employee' });
    await expectRefusal(joinTeam(user, invite.code), 'invite_invalid');
  },
);

test('after 10 wrong guesses even the right code is refused', async () => {
  for (let attempt = 0; attempt < 10; attempt++)
    await expectRefusal(joinTeam(user, 'AAAAAAAA'), 'invite_invalid');
  await expectRefusal(joinTeam(user, code), 'rate_limited');
});

test('the team code admits nobody', async () => {
  const teamCode = (await db.doc(`teams/${team.id}`).get()).get('code');
  await expectRefusal(joinTeam(user, teamCode), 'invalid_input');
});

test('a member of another team cannot join', async () => {
  await expectRefusal(joinTeam((await createTeam()).owner, code), 'already_in_team');
});
