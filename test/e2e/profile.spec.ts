import {
  fillFields,
  getButton,
  getSheet,
  getText,
  openTab,
  pressAndConfirm,
  pressButton,
  saveSheet,
} from '../browser/actions';
import { expect, submitCredentials, test } from '../browser/fixtures';
import { addMember, createTeam, createUser } from '../support/factories';
import { auth, db, dumpTeam } from '../support/server';

const PROFILE = { path: '/profile' };

let team;
test.beforeEach(async () => {
  team = await createTeam();
});

test('an edited name and phone are found by the Team search', async ({ openPhone }) => {
  await addMember(team);
  const page = await openPhone(team.owner, { ...PROFILE, locale: 'en-RU' });
  await pressButton(page, /^Phone/);
  await saveSheet(page, { 'Your name': 'Director', Phone: '8 (912) 345-67-89' });
  await openTab(page, 'Team');
  await fillFields(page, { 'Name or phone': '67-89' });
  await expect(getButton(page, /Off duty/)).toHaveText([/Director.*\+7\s912\s345\s67\s89/]);
});

test("the owner edits the team's settings", async ({ openPhone }) => {
  const page = await openPhone(team.owner, PROFILE);
  await pressButton(page, 'Team settings');
  await pressButton(page, /^Time zone/);
  await fillFields(getSheet(page), { Search: 'berlin' });
  await pressButton(page, 'Europe/Berlin');
  await saveSheet(page, { 'Standard shift, hours': '7,5' });
  expect((await db.doc(`teams/${team.id}`).get()).data()).toMatchObject({
    timeZone: 'Europe/Berlin',
    shiftHours: 7.5,
  });
});

test('the owner can leave only after transferring ownership', async ({ openPhone }) => {
  await addMember(team);
  const page = await openPhone(team.owner, PROFILE);
  await expect(getText(page, 'first transfer ownership or delete the team')).toBeVisible();
  await pressButton(page, 'Transfer ownership');
  await pressButton(page, /Employee 1/);
  await pressButton(page, 'Make owner');
  await pressAndConfirm(page, 'Leave team');
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('the team is deleted after its name is typed', async ({ openPhone }) => {
  const page = await openPhone(team.owner, PROFILE);
  await pressButton(page, 'Delete team');
  await expect(getButton(page, 'Delete forever')).toBeDisabled();
  await fillFields(page, { 'Team name': 'Sklad A' });
  await pressButton(page, 'Delete forever');
  await expect(getButton(page, /Create team/)).toBeVisible();
  expect(await dumpTeam(team)).toEqual({});
});

test('the owner finishes an interrupted deletion', async ({ openPhone }) => {
  const page = await openPhone(team.owner);
  await db.doc(`teams/${team.id}`).update({ isDeleting: true });
  await pressButton(page, 'Finish deleting');
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('leaving the team erases unsent work from the phone', async ({ openPhone }) => {
  const page = await openPhone(await addMember(team));
  await page.route('**/syncShiftTap', (route) => route.abort());
  await pressButton(page, 'Start shift');
  await openTab(page, 'Profile');
  await pressAndConfirm(page, 'Leave team');
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('data/'))),
    )
    .toEqual([]);
});

test('a member deletes the account', async ({ openPhone }) => {
  const employee = await addMember(team);
  const page = await openPhone(employee, PROFILE);
  await pressAndConfirm(page, 'Delete account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(auth.getUser(employee.userId)).rejects.toThrow('no user record');
});

test('a user without a team deletes the account', async ({ openPhone }) => {
  const page = await openPhone();
  await submitCredentials(page, (await createUser()).email);
  await pressAndConfirm(page, 'Delete account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
