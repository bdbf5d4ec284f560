import {
  RESCAN_DELAY_MS,
  fillFields,
  getFigureCard,
  getSheet,
  getText,
  getTotal,
  openTab,
  pressAndConfirm,
  pressButton,
  saveSheet,
  scanWithKeyboard,
  startNote,
  getButton,
} from '../browser/actions';
import { clearCameraView, showBarcode } from '../browser/camera';
import { expect, submitCredentials, test } from '../browser/fixtures';
import {
  addMember,
  createEmail,
  createOrder,
  createPostedNote,
  createProduct,
  createTeam,
  createUser,
  createWarehouse,
  getLastMonth,
  parseTeamTime,
  recordShift,
} from '../support/factories';
import { listDocuments } from '../support/server';

test('check 1: new team', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Create account');
  await expect(getText(page, 'New account')).toBeVisible();
  await submitCredentials(page, createEmail());
  await pressButton(page, /Create team/);
  await expect(getButton(page, 'Time zone: America/Los Angeles')).toBeVisible();
  await fillFields(page, { 'Your name': 'Owner', 'Team name': 'Sklad A' });
  await pressButton(page, 'Create team');

  await expect(getFigureCard(page, 'On shift now')).toContainText('0No one on shift');
  await expect(getFigureCard(page, 'Notes today')).toContainText('0No notes today');
  await expect(getText(page, 'Sklad A')).toBeVisible();
});

test('check 2: joining', async ({ openPhone }) => {
  const managerPage = await openPhone((await createTeam()).owner);
  await openTab(managerPage, 'Team');
  await pressButton(managerPage, 'Invite');
  await pressButton(managerPage, 'Create code');
  const code = await managerPage.getByTestId('invite-code').textContent();

  const page = await openPhone();
  await submitCredentials(page, (await createUser()).email);
  await pressButton(page, /Join with code/);
  await fillFields(page, { 'Invite code': code.toLowerCase(), 'Your name': 'Employee 1' });
  await pressButton(page, 'Join');

  await expect(page.getByRole('tab')).toHaveText([/Shift/, /Profile/]);
  await pressButton(managerPage, 'Back');
  await expect(getButton(managerPage, /Employee 1/)).toContainText('Off duty');
});

test('check 3: starting a shift', async ({ openPhone }) => {
  const team = await createTeam();
  const page = await openPhone(await addMember(team));
  const managerPage = await openPhone(team.owner);
  await pressButton(page, 'Start shift');

  await expect(page.getByRole('timer')).toHaveText(/00:00:(0[2-9]|[1-5]\d)/);
  await expect(getFigureCard(managerPage, 'On shift now')).toContainText('1Employee 1');
  await expect(getText(managerPage, 'Employee 1 started a shift')).toBeVisible();
});

test('check 4: ending a shift with overtime', async ({ openPhone }) => {
  const employee = await addMember(await createTeam());
  await recordShift(employee, `${getLastMonth()}-10 09:00`, `${getLastMonth()}-10 18:30`);
  const page = await openPhone(employee);
  await pressButton(page, /My History/);
  await pressButton(page, 'Previous month');

  await expect(page.getByTestId('history-day')).toContainText('9.50 h1.50 h overtime09:00–18:30');
});

test('check 5: lateness', async ({ openPhone }) => {
  const team = await createTeam();
  const employee = await addMember(team);
  const month = getLastMonth();
  await team.owner.call(
    'updateMember',
    { memberId: employee.memberId, startTime: '09:00' },
    parseTeamTime(`${month}-01 00:00`),
  );
  await recordShift(employee, `${month}-10 09:20`, `${month}-10 17:00`);
  await recordShift(employee, `${month}-11 09:10`, `${month}-11 17:00`);
  const page = await openPhone(employee, { path: '/history' });
  await pressButton(page, 'Previous month');

  await expect(page.getByTestId('history-day').filter({ hasText: '09:20' })).toContainText('Late');
  await expect(page.getByTestId('history-day').filter({ hasText: '09:10' })).not.toContainText(
    'Late',
  );
});

test('check 6: offline shift start', async ({ openPhone }) => {
  const team = await createTeam();
  const page = await openPhone(await addMember(team));
  await page.context().setOffline(true);
  const beforeTap = Date.now();
  await pressButton(page, 'Start shift');
  await expect(getText(page, 'pending sync')).toBeVisible();
  const afterTap = Date.now();

  await expect(page.getByRole('timer')).not.toHaveText('00:00:00');
  await page.context().setOffline(false);
  await expect(getText(page, 'pending sync')).toBeHidden();

  const shifts = await listDocuments(team, 'shifts');
  expect(shifts).toHaveLength(1);
  expect(shifts[0].startAt).toBeGreaterThanOrEqual(beforeTap);
  expect(shifts[0].startAt).toBeLessThanOrEqual(afterTap);
});

test('check 7: unknown barcode', async ({ openPhone }) => {
  const page = await openPhone(await addMember(await createWarehouse(), 'receiver'));
  await startNote(page);
  await showBarcode(page, '4600823094017');
  await expect(getSheet(page).getByLabel('Barcode')).toHaveValue('4600823094017');
  await clearCameraView(page);
  await saveSheet(page, { Name: 'Dark chocolate', 'Price, RUB': '125,50' });
  await expect(getButton(page, 'Quantity: 1 pcs')).toBeVisible();

  await page.waitForTimeout(RESCAN_DELAY_MS);
  await showBarcode(page, '4600823094017');
  await expect(getButton(page, 'Quantity: 2 pcs')).toBeVisible();
});

test('check 8: note total', async ({ openPhone }) => {
  const team = await createWarehouse();
  await createProduct(team, { barcode: 'A' });
  await createProduct(team, { barcode: 'B' });
  const page = await openPhone(team.owner);
  await startNote(page);
  await scanWithKeyboard(page, 'A');
  await pressButton(page, 'Quantity: 1 pcs');
  await saveSheet(page, { 'Quantity, pcs': '3', 'Price, RUB': '125.50' });
  await scanWithKeyboard(page, 'B');
  await pressButton(page, 'Add 1');

  await expect(getTotal(page)).toHaveText('396.50 RUB');
});

test('check 9: reconciliation', async ({ openPhone }) => {
  const team = await createWarehouse();
  await createOrder(team, [[await createProduct(team, { barcode: 'A' }), 10]]);
  const page = await openPhone(await addMember(team, 'receiver'));
  await openTab(page, 'Receiving');
  await pressButton(page, /PO-1/);
  await scanWithKeyboard(page, 'A');
  await pressButton(page, 'Quantity: 1 pcs');
  await saveSheet(page, { 'Quantity, pcs': '8' });
  await pressButton(page, 'Check against order');
  await expect(page.getByTestId('difference')).toContainText('Ordered10Received8Difference−2');
  await fillFields(page, { 'Comment (optional)': 'Two missing' });
  await pressButton(page, 'Post');

  await expect(page.getByRole('heading', { name: 'Note No. 1' })).toBeVisible();
  expect(await listDocuments(team, 'orders')).toMatchObject([{ status: 'partial' }]);
  expect(await listDocuments(team, 'notes')).toMatchObject([
    { hasDiscrepancy: true, comment: 'Two missing' },
  ]);
});

test('check 10: posting updates stock', async ({ openPhone }) => {
  const team = await createWarehouse();
  await createProduct(team, { barcode: 'A' });
  const page = await openPhone(team.owner);
  await startNote(page);
  await scanWithKeyboard(page, 'A');
  await pressButton(page, 'Quantity: 1 pcs');
  await saveSheet(page, { 'Quantity, pcs': '5' });
  await pressAndConfirm(page, 'Post');
  await expect(getButton(page, 'Cancel note')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Catalogue');
  await expect(getText(page, 'In stock: 5 pcs')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /Volga Grocery.*Posted/);
  await pressAndConfirm(page, 'Cancel note');
  await expect(getButton(page, 'Copy to a new draft')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Catalogue');
  await expect(getText(page, 'In stock: 0 pcs')).toBeVisible();
});

test('check 11: supplier history', async ({ openPhone }) => {
  const team = await createWarehouse();
  const product = await createProduct(team);
  await createPostedNote(team, [[product, 3, 12_550]]);
  await createPostedNote(team, [[product, 2]]);
  const page = await openPhone(team.owner);
  await pressButton(page, 'Suppliers');
  await pressButton(page, 'Volga Grocery');

  await expect(getButton(page, /Posted/)).toHaveText([/20\.00 RUB/, /376\.50 RUB/]);
  await expect(getFigureCard(page, '2 notes')).toContainText('396.50 RUB');
});

test('check 12: camera denied', async ({ openPhone }) => {
  const team = await createWarehouse();
  await createProduct(team, { barcode: '4600823094017' });
  const page = await openPhone(team.owner, { hasCamera: false });
  await startNote(page);
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await pressButton(page, 'Settings');
  await fillFields(page, { 'Scan or type a code': '4600823094017' });
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('active-line')).toContainText('Buckwheat');
});
