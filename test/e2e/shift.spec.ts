import { DAY_MS, HOUR_MS } from '@tallybay/domain';

import {
  getButton,
  getText,
  goOffline,
  goOnline,
  pressButton,
  waitUntilStored,
} from '../browser/actions';
import { APP_ORIGIN, expect, test } from '../browser/fixtures';
import { addMember, createTeam, sendTap } from '../support/factories';
import { listDocuments } from '../support/server';

const DOUBLE_TAP_DELAY_MS = 800;
const listStatuses = async () =>
  (await listDocuments(team, 'shifts', 'startAt')).map(({ status }) => status);

let team, employee;
test.beforeEach(async () => {
  team = await createTeam();
  employee = await addMember(team);
});

test('a double tap opens one shift and does not end it', async ({ openPhone }) => {
  const page = await openPhone(employee);
  await getButton(page, 'Start shift').dblclick();
  await expect(getText(page, 'pending sync')).toHaveCount(0);
  await expect.poll(listStatuses).toEqual(['open']);
  await expect(getButton(page, 'End shift')).toBeVisible();
});

test('ending a shift shows its duration and overtime', async ({ openPhone }) => {
  const now = Date.now();
  await sendTap(employee, 'start', now - 9.5 * HOUR_MS);
  const page = await openPhone(employee);
  await page.clock.setFixedTime(now);
  await pressButton(page, 'End shift');
  await expect(getText(page, 'Duration9.50 h')).toBeVisible();
  await expect(getText(page, 'Overtime for the day1.50 h')).toBeVisible();
});

test('a whole shift clocked offline survives a restart and syncs later', async ({ openPhone }) => {
  const startAt = Date.now() - DAY_MS;
  const endAt = startAt + 8.5 * HOUR_MS;
  const page = await openPhone(employee);
  await goOffline(page, 'Employee 1');
  for (const [label, at] of [
    ['Start shift', startAt],
    ['End shift', endAt],
  ]) {
    await page.clock.setFixedTime(at);
    await pressButton(page, label);
    await page.reload();
  }
  await expect(getText(page, 'pending sync')).toHaveCount(2);

  await goOnline(page);
  await expect(getText(page, 'pending sync')).toHaveCount(0);
  expect(await listDocuments(team, 'shifts')).toMatchObject([{ startAt, endAt }]);
  await expect(getButton(await openPhone(team.owner), /ended a shift of 8\.50/)).toContainText(
    'sent later',
  );
});

test('the button works after a cold start on a stalled network', async ({ openPhone }) => {
  await sendTap(employee, 'start', Date.now() - HOUR_MS);
  const page = await openPhone(employee);
  await waitUntilStored(page, '"status":"open"');
  await page.route(
    (url) => url.origin !== APP_ORIGIN,
    () => undefined,
  );
  await page.reload();
  await pressButton(page, 'End shift');
  await expect(getText(page, /End .* pending sync/)).toBeVisible();
});

test("the timer starts from zero when the phone's clock is ahead", async ({ openPhone }) => {
  const page = await openPhone(employee, { clockTime: Date.now() + 3 * HOUR_MS });
  await pressButton(page, 'Start shift');
  await expect.poll(listStatuses).toEqual(['open']);
  await expect(getText(page, 'pending sync')).toBeHidden();
  await expect(page.getByRole('timer')).toHaveText(/^00:00:/);
});

test('a shift over 16 hours prompts to end it, and the next Start works', async ({ openPhone }) => {
  await sendTap(employee, 'start', Date.now() - 23 * HOUR_MS);
  const page = await openPhone(employee);
  await expect(getText(page, 'open for over 16 hours')).toBeVisible();
  await pressButton(page, 'End shift');
  await expect(getText(page, 'adds no hours until a manager')).toBeVisible();
  await page.waitForTimeout(DOUBLE_TAP_DELAY_MS);
  await pressButton(page, 'Start shift');
  await expect.poll(listStatuses).toEqual(['awaitingEnd', 'open']);
});

test('a tap that cannot be applied stays visible after a restart', async ({ openPhone }) => {
  await sendTap(employee, 'start', Date.now() - HOUR_MS);
  const page = await openPhone(employee);
  await goOffline(page, '"status":"open"');
  await page.reload();
  await sendTap(employee, 'end');
  await pressButton(page, 'End shift');
  await goOnline(page);
  await waitUntilStored(page, 'no_open_shift');
  await page.reload();
  await expect(getText(page, /End .*\d\d:\d\d was not recorded/)).toBeVisible();
});

test('My History includes a pending tap', async ({ openPhone }) => {
  const page = await openPhone(employee, { path: '/history' });
  await expect(getText(page, 'No shifts this month')).toBeVisible();
  await pressButton(page, 'Back');
  await goOffline(page, 'Employee 1');
  await pressButton(page, 'Start shift');
  await pressButton(page, /My History/);
  await expect(page.getByTestId('history-day')).toContainText('running');
  await expect(getText(page, 'pending sync')).toBeVisible();
});
