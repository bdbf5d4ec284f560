import AxeBuilder from '@axe-core/playwright';

import { createScreenFixture } from './screen-fixture';
import { en } from '../../mobile/locales/en';
import { ru } from '../../mobile/locales/ru';
import { getSheet, pressButton } from '../browser/actions';
import { expect, submitCredentials, test } from '../browser/fixtures';
import { createTeam, createUser, getToday } from '../support/factories';

const SMALL_PHONE = { width: 320, height: 568 };
const USUAL_PHONE = { width: 390, height: 844 };
const DEVICES = {
  'en-320-dark': { locale: 'en-US', viewport: SMALL_PHONE, colorScheme: 'dark' },
  'en-390': { locale: 'en-US', viewport: USUAL_PHONE },
  'ru-320': { locale: 'ru-RU', viewport: SMALL_PHONE },
  'ru-390': { locale: 'ru-RU', viewport: USUAL_PHONE },
};
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]|\\{\\{|undefined|NaN`,
);

/** Each screen is a name, a path, and the buttons that open its sheets. */
function listScreensByRole(fixture, strings) {
  const { profile, member, catalogue } = strings;
  return {
    employee: [
      ['shift', '/shift'],
      ['profile', '/profile', profile.leaveTeam],
    ],
    receiver: [
      ['shift', '/shift'],
      ['history', '/history'],
      ['receiving', '/receiving'],
      ['new-note', '/notes/new', /Волгопродукт/],
      [
        'editor',
        `/notes/${fixture.draftId}`,
        strings.editor.details,
        strings.scanner.addByName,
        new RegExp(`^${strings.lines.quantity}`),
      ],
      ['reconciliation', `/notes/${fixture.draftId}/reconciliation`],
      ['cancelled-note', `/notes/${fixture.cancelledNoteId}`],
    ],
    manager: [
      ['team', '/team'],
      [
        'member',
        `/members/${fixture.members.receiver.memberId}`,
        new RegExp(member.schedule),
        member.addDayOff,
        member.addShift,
      ],
      ['invites', '/invites'],
      ['receiving', '/receiving'],
      ['note', `/notes/${fixture.noteId}`, strings.note.cancel],
      ['catalogue', '/products', /Шоколад/],
      ['suppliers', '/suppliers', strings.suppliers.add],
      ['supplier', `/suppliers/${fixture.supplierId}`],
      ['orders', '/orders'],
      ['order', `/orders/${fixture.orderId}`],
      ['order-editor', `/orders/${fixture.orderId}/edit`, catalogue.addProduct],
    ],
    owner: [
      ['dashboard', '/dashboard'],
      ['on-shift', '/on-shift'],
      ['day', `/days/${getToday()}`],
      ['stock', '/stock'],
      ['receipts', `/products/${fixture.productId}`],
      ['trends', '/trends'],
      ['trends-by-supplier', '/trends?view=bySupplier'],
      ['activity', '/activity'],
      ['attention', '/attention/longShifts'],
      ['profile', '/profile', profile.teamSettings, profile.transferOwnership, profile.deleteTeam],
    ],
  };
}

/** Runs in the page. */
function listTextsOutsideViewport() {
  return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *), input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const chipScroller = element.closest('[role=radiogroup]')?.parentElement.parentElement;
      const isScrollable = chipScroller && getComputedStyle(chipScroller).overflowX === 'auto';
      return !isScrollable && (left < -1 || right > window.innerWidth + 1);
    })
    .map((element) => element.textContent);
}

async function inspectScreen(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  await page.screenshot({ path: `test-results/screens/${name}.png` });

  const seriousFindings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousFindings, name).toEqual([]);
  expect.soft(await page.evaluate(listTextsOutsideViewport), name).toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(UNTRANSLATED_PATTERN);
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  const strings = device.locale === 'ru-RU' ? ru : en;

  async function inspectScreens(page, group, screens) {
    for (const [name, path, ...sheetButtons] of screens) {
      await page.goto(path);
      await inspectScreen(page, `${deviceName}/${group}-${name}`);
      await expect(page).toHaveURL(path);
      for (const [index, button] of sheetButtons.entries()) {
        await pressButton(page, button);
        await inspectScreen(page, `${deviceName}/${group}-${name}-sheet-${index}`);
        await pressButton(getSheet(page), strings.common.close);
      }
    }
  }

  test.describe(`${deviceName}: screens fit, are translated and are accessible`, () => {
    for (const role of ['employee', 'receiver', 'manager', 'owner']) {
      test(`for the ${role}`, async ({ openPhone }) => {
        const fixture = await createScreenFixture();
        await inspectScreens(
          await openPhone(fixture.members[role], device),
          role,
          listScreensByRole(fixture, strings)[role],
        );
      });
    }

    test('for a new team', async ({ openPhone }) => {
      const paths = ['dashboard', 'history', 'receiving', 'products', 'suppliers', 'orders'];
      await inspectScreens(
        await openPhone((await createTeam()).owner, device),
        'empty',
        paths.map((name) => [name, `/${name}`]),
      );
    });

    test('before joining a team', async ({ openPhone }) => {
      const page = await openPhone(undefined, device);
      await inspectScreens(
        page,
        'account',
        ['sign-up', 'reset-password', 'code-sign-in', 'sign-in'].map((name) => [name, `/${name}`]),
      );
      await submitCredentials(page, (await createUser()).email);
      await expect(
        page.getByRole('heading', { name: strings.setup.title, exact: true }),
      ).toBeVisible();
      await inspectScreens(page, 'account', [
        ['choice', '/'],
        ['create-team', '/create-team', /RUB/],
        ['join-team', '/join-team'],
      ]);
    });
  });
}
