import { DAY_MS, HOUR_MS, addDays } from '@tallybay/domain';

import {
  getButton,
  getFigureCard,
  getText,
  goOffline,
  openTab,
  pressAndConfirm,
  pressButton,
  saveSheet,
  scrollUntilVisible,
  selectChip,
} from '../browser/actions';
import { expect, test } from '../browser/fixtures';
import { cloneRecord } from '../support/bulk-records';
import {
  addMember,
  createDraft,
  createOrder,
  createPostedNote,
  createProduct,
  createWarehouse,
  getLastMonth,
  getToday,
  parseTeamTime,
  sendTap,
} from '../support/factories';
import { db, emulatorPorts, listActivity } from '../support/server';

/** Changes a figure without a feed event, so that only a refresh can show it. */
const setStockValueSilently = (value) => db.doc(`teams/${team.id}/figures/stock`).update({ value });

let team, product;
test.beforeEach(async () => {
  team = await createWarehouse();
  product = await createProduct(team);
  await createPostedNote(team, [[product, 5]]);
});

async function openDashboard(openPhone, options?) {
  const page = await openPhone(team.owner, options);
  await expect(getFigureCard(page, 'Stock value')).toBeVisible();
  return page;
}

test("another browser's post and Start appear without the timed refresh", async ({ openPhone }) => {
  const receiver = await addMember(team, 'receiver');
  const { noteId } = await createDraft(team, [[product, 2]], { member: receiver });
  const receiverPage = await openPhone(receiver, { path: `/notes/${noteId}` });
  const page = await openDashboard(openPhone);
  await page.addInitScript(() => {
    const { setInterval } = window;
    window.setInterval = (callback, intervalMs) =>
      intervalMs >= 30_000 ? 0 : setInterval(callback, intervalMs);
  });
  await page.reload();
  await expect(getFigureCard(page, 'Received today')).toContainText('50.00');

  await pressAndConfirm(receiverPage, 'Post');
  await expect(
    getText(page, 'Receiver 1 posted note No. 2 from Volga Grocery for 20.00 RUB'),
  ).toBeVisible();
  await expect(getFigureCard(page, 'Received today')).toContainText('70.00');
  await pressButton(receiverPage, 'Back');
  await pressButton(receiverPage, 'Start shift');
  await expect(getFigureCard(page, 'On shift now')).toContainText('Receiver 1');
});

test('the figures refresh after 30 s', async ({ openPhone }) => {
  const page = await openDashboard(openPhone, { clockTime: Date.now() });
  await setStockValueSilently(777);
  await page.clock.fastForward(30_000);
  await expect(getFigureCard(page, 'Stock value')).toContainText('7.77');
});

test('the refresh button reloads the figures', async ({ openPhone }) => {
  const page = await openDashboard(openPhone);
  await setStockValueSilently(777);
  await pressButton(page, 'Refresh');
  await expect(getFigureCard(page, 'Stock value')).toContainText('7.77');
});

test('the figures do not refresh while another tab is in view', async ({ openPhone }) => {
  const page = await openDashboard(openPhone, { clockTime: Date.now() });
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.fastForward(65_000);
  await page.waitForTimeout(1000);
  expect(requestUrls.filter((url) => url.includes('runAggregationQuery'))).toEqual([]);
});

test('today moves on at midnight', async ({ openPhone }) => {
  const page = await openDashboard(openPhone, { clockTime: Date.now() });
  await expect(getFigureCard(page, 'Notes today')).toContainText('1Yesterday: 0');
  await page.clock.setSystemTime(parseTeamTime(`${addDays(getToday(), 1)} 00:00`));
  await expect(getFigureCard(page, 'Notes today')).toContainText('No notes today Yesterday: 1');
});

test('after an offline restart the last figures stay, with their time', async ({ openPhone }) => {
  const page = await openDashboard(openPhone);
  await goOffline(page, 'onShiftCount');
  await page.reload();
  await expect(getFigureCard(page, 'Stock value')).toContainText('50.00');
  await expect(getText(page, /Last updated \d\d:\d\d/)).toBeVisible();
});

test('a failed first load shows an error instead of zeros, and Retry recovers', async ({
  openPhone,
}) => {
  const page = await openDashboard(openPhone);
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('cache/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.route(
    (url) => url.port === String(emulatorPorts.firestore),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(getText(page, 'Couldn’t load this')).toHaveCount(2);
  await expect(page.getByTestId('figure-card')).toHaveCount(0);

  await page.unrouteAll();
  await pressButton(page, 'Refresh');
  await expect(getFigureCard(page, 'Stock value')).toContainText('50.00');
});

test('the stock card leads to products by value, their receipts and the note', async ({
  openPhone,
}) => {
  await createPostedNote(team, [
    [await createProduct(team, { name: 'Tea', unit: 'kg' }), 9.5, 900],
  ]);
  const page = await openDashboard(openPhone);
  await expect(getFigureCard(page, 'Stock units')).toContainText('14.55 pcs · 9.5 kg');
  await getFigureCard(page, 'Stock value').click();
  await expect(getButton(page, /×/)).toHaveText([/Tea95\.00 RUB/, /Buckwheat50\.00 RUB/]);
  await pressButton(page, /Tea/);
  await pressButton(page, /Volga Grocery.*9\.5.kg × 9\.00/);
  await expect(page.getByRole('heading', { name: 'Note No. 2' })).toBeVisible();
});

test("a chart's bar states its facts and opens that day's notes", async ({ openPhone }) => {
  await createPostedNote(team, [[product, 7]], { now: Date.now() - 3 * DAY_MS });
  const page = await openDashboard(openPhone);
  await pressButton(page, 'By day and by supplier');
  await expect(getButton(page, /Discrepancies: 0/)).toHaveCount(30);
  await pressButton(page, /70\.00 RUB · 1 note/);
  await expect(getButton(page, /Posted/)).toHaveText([/70\.00 RUB/]);
});

test("a supplier's month stands beside the previous one", async ({ openPhone }) => {
  await createPostedNote(team, [[product, 7]], {
    now: parseTeamTime(`${getLastMonth()}-15 12:00`),
  });
  const page = await openPhone(team.owner, { path: '/trends' });
  await selectChip(page, 'By supplier');
  await expect(getButton(page, /Volga Grocery/)).toHaveText(/50\.00 RUB1 note.*70\.00 RUB1 note/);
});

test('Needs attention lists each kind of problem', async ({ openPhone }) => {
  const { orderId } = await createOrder(team, [[product, 10]]);
  await createPostedNote(
    team,
    [
      [product, 8],
      [await createProduct(team, { price: 0 }), 1],
    ],
    { orderId },
  );
  await createDraft(team, [], { now: Date.now() - DAY_MS });
  await createDraft(team, []);
  await sendTap(team.owner, 'start', Date.now() - 3 * DAY_MS);
  await sendTap(team.owner, 'start', Date.now() - 17 * HOUR_MS);
  const page = await openDashboard(openPhone);
  for (const label of [
    'Today’s notes with discrepancies',
    'Drafts from earlier days',
    'Partly received orders',
    'Stock with no price',
    'Shifts over 16 hours',
    'Shifts awaiting an end time',
  ]) {
    await expect(getButton(page, `${label} 1`)).toBeVisible();
  }
});

test('Needs attention disappears once unpriced stock gets its price', async ({ openPhone }) => {
  await team.owner.call('saveProduct', { ...product, price: 0 });
  const page = await openDashboard(openPhone);
  await pressButton(page, /Stock with no price/);
  await pressButton(page, /Buckwheat/);
  await pressButton(page, 'Edit product');
  await saveSheet(page, { 'Price, RUB': '12' });
  await pressButton(page, 'Back');
  await expect(getText(page, 'All settled')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getFigureCard(page, 'Stock value')).toContainText('60.00');
  await expect(getText(page, 'Needs attention')).toBeHidden();
});

test('the on-shift card lists who is in and since when', async ({ openPhone }) => {
  await sendTap(await addMember(team), 'start');
  const page = await openDashboard(openPhone);
  await getFigureCard(page, 'On shift now').click();
  await expect(getButton(page, /On shift since/)).toHaveText([/Employee 1/]);
});

for (const label of ['Notes today', 'Received today']) {
  test(`the ${label} card lists today's posted notes only`, async ({ openPhone }) => {
    await createPostedNote(team, [[product, 1]], { now: Date.now() - DAY_MS });
    await team.owner.call('cancelNote', await createPostedNote(team, [[product, 2]]));
    const page = await openDashboard(openPhone);
    await getFigureCard(page, label).click();
    await expect(getButton(page, /Volga Grocery/)).toHaveText([/50\.00 RUB/]);
  });
}

for (const [event, heading] of [
  ['posted note', 'Note No. 1'],
  ['Employee 1 started', 'Employee 1'],
  ['Employee 1 joined', 'Employee 1'],
]) {
  test(`the event "${event}" opens ${heading}`, async ({ openPhone }) => {
    await sendTap(await addMember(team), 'start');
    const page = await openDashboard(openPhone);
    await pressButton(page, new RegExp(event));
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}

async function addFeedEvents(count) {
  const [event] = await listActivity(team, 'note_posted');
  await cloneRecord(team, 'activity', event.id, count, () => ({ recordedAt: Date.now() }));
}

test('events beyond the latest 50 page in on their own screen', async ({ openPhone }) => {
  await addFeedEvents(60);
  const page = await openDashboard(openPhone);
  await scrollUntilVisible(page, getButton(page, 'Older events'));
  await pressButton(page, 'Older events');
  await scrollUntilVisible(page, getButton(page, /Owner joined the team/));
  await expect(page).toHaveURL('/activity');
});

test('a burst of events causes one refresh', async ({ openPhone }) => {
  const page = await openDashboard(openPhone, { clockTime: Date.now() });
  await expect(getButton(page, /posted note/)).toHaveCount(1);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  let refreshCount = 0;
  page.on('request', (request) => {
    if (request.url().includes('runAggregationQuery') && request.postData().includes('isOnShift'))
      refreshCount++;
  });

  for (const eventCount of [2, 3, 4]) {
    await addFeedEvents(1);
    await expect
      .poll(() => page.clock.runFor(20).then(() => getButton(page, /posted note/).count()))
      .toBe(eventCount);
  }
  await page.clock.resume();
  await expect.poll(() => refreshCount).toBeGreaterThan(0);
  await page.waitForTimeout(2000);
  expect(refreshCount).toBe(1);
});
