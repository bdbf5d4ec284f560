import { expect } from '@playwright/test';

/** The note editor's filter for repeated scans, with a margin for the camera's frame rate. */
export const RESCAN_DELAY_MS = 2500;

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the document, so only visible text counts. */
export function getText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
}

export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function getFigureCard(page, label) {
  return page.getByTestId('figure-card').filter({ hasText: label, visible: true });
}

export function getTotal(page) {
  return page.getByTestId('total').filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Presses a button, and then the button with the same name in the sheet that it opens. */
export async function pressAndConfirm(page, name) {
  await pressButton(page, name);
  await pressButton(getSheet(page), name);
}

export async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function selectChip(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function saveSheet(page, valuesByLabel = {}) {
  await fillFields(getSheet(page), valuesByLabel);
  await pressButton(getSheet(page), 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Types into whatever has the focus, as a keyboard scanner does. */
export async function scanWithKeyboard(page, code, terminator = 'Enter') {
  await expect(page.getByRole('textbox', { name: 'Scan or type a code' })).toBeFocused();
  await page.keyboard.insertText(code);
  await page.keyboard.press(terminator);
}

export async function startNote(page) {
  await openTab(page, 'Receiving');
  await pressButton(page, 'New note');
  await pressButton(page, 'Volga Grocery');
}

/** First waits until storage contains `requiredText`, by default the usual test product. */
export async function goOffline(page, requiredText = 'Buckwheat') {
  await waitUntilStored(page, requiredText);
  await page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

export function waitUntilStored(page, text, options = {}) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
    { polling: 200, ...options },
  );
}
