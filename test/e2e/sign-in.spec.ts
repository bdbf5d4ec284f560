import fs from 'node:fs';

import {
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  selectChip,
} from '../browser/actions';
import { expect, submitCredentials, test } from '../browser/fixtures';
import { addMember, createEmail, createTeam, createUser } from '../support/factories';

async function readEmulatorLog(pattern) {
  const findMatch = () => fs.readFileSync(process.env.TEST_EMULATOR_LOG, 'utf8').match(pattern);
  await expect.poll(findMatch).not.toBeNull();
  return findMatch()[1];
}

async function signInWithCode(page, channelLabel, typedAddress, loggedAddress = typedAddress) {
  await selectChip(page, channelLabel);
  await fillFields(page, { [channelLabel]: typedAddress });
  await pressButton(page, 'Send code');
  await fillFields(page, { Code: await readEmulatorLog(`${loggedAddress}: (\\d{6})`) });
  await pressButton(page, 'Sign in');
}

test('a Russian phone signs in with a code sent to a national number', async ({ openPhone }) => {
  const page = await openPhone(undefined, { locale: 'en-RU', path: '/code-sign-in' });
  await signInWithCode(page, 'Phone', '8 (912) 345-67-89', '79123456789');
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('an emailed code signs in', async ({ openPhone }) => {
  const page = await openPhone(undefined, { path: '/code-sign-in' });
  await signInWithCode(page, 'Email', createEmail());
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('an emailed code for an unverified password account leads to password sign-in', async ({
  openPhone,
}) => {
  const page = await openPhone(undefined, { path: '/code-sign-in' });
  await signInWithCode(page, 'Email', (await createUser()).email);
  await expect(getText(page, 'This email has a password account')).toBeVisible();
  await pressButton(page, 'Sign in with a password');
  await expect(getButton(page, 'Forgot password?')).toBeVisible();
});

test('a wrong password shows a message and stores nothing', async ({ openPhone }) => {
  const page = await openPhone();
  await submitCredentials(page, (await createUser()).email, 'incorrect');
  await expect(getText(page, 'The email or password is wrong.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('a stalled sign-in times out after 15 s and can be retried', async ({ openPhone }) => {
  const page = await openPhone(undefined, { clockTime: Date.now() });
  await page.route(/signInWithPassword/, () => undefined, { times: 1 });
  await submitCredentials(page, (await createUser()).email);
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await pressButton(page, 'Retry');
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('a reset link sets a new password', async ({ openPhone }) => {
  const { email } = await createUser();
  const page = await openPhone(undefined, { path: '/reset-password' });
  await fillFields(page, { Email: email });
  await pressButton(page, 'Send reset link');
  const resetLink = await readEmulatorLog(`password for ${email}, follow this link: (\\S+)`);
  await fetch(resetLink.replace('NEW_PASSWORD_HERE', 'another-password'));
  await pressButton(page, 'Back to sign-in');
  await submitCredentials(page, email, 'another-password');
  await expect(getButton(page, /Create team/)).toBeVisible();
});

test('signing out leaves nothing in storage', async ({ openPhone }) => {
  const page = await openPhone((await createTeam()).owner);
  await expect(getText(page, 'Owner joined the team')).toBeVisible();
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a deep link leads to sign-in when signed out', async ({ openPhone }) => {
  await expect(await openPhone(undefined, { path: '/products' })).toHaveURL('/sign-in');
});

for (const [kind, deniedPaths] of Object.entries({
  employee: ['/dashboard', '/receiving', '/notes/new', '/products'],
  receiver: ['/team', '/suppliers', '/orders', '/members/any', '/stock'],
})) {
  test(`denied deep links lead the ${kind} to Shift`, async ({ openPhone }) => {
    const page = await openPhone(await addMember(await createTeam(), kind));
    for (const path of deniedPaths) {
      await page.goto(path);
      await expect(getButton(page, 'Start shift')).toBeVisible();
    }
  });
}
