import fs from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { installCanvasCamera } from './camera';
import { LOOPBACK_HOST } from '../../dev/emulators/settings';
import { TEST_PASSWORD, emulatorPorts } from '../support/server';

/** No server listens here. Requests are answered from disk, like a bundle installed on a phone. */
export const APP_ORIGIN = `http://${LOOPBACK_HOST}:19999`;

/** Chromium and the Firestore SDK log these when a request is refused or the network is cut. */
const EXPECTED_CONSOLE_ERRORS = /^Failed to load resource|Could not reach Cloud Firestore backend/;

function serveBundleFile(route) {
  const filePath = path.join(
    process.env.TEST_WEB_BUNDLE,
    decodeURIComponent(new URL(route.request().url()).pathname),
  );
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return route.fulfill({
    path: isFile ? filePath : path.join(process.env.TEST_WEB_BUNDLE, 'index.html'),
  });
}

export async function submitCredentials(page, email, password = TEST_PASSWORD) {
  await page.locator('input[type=email]:visible').fill(email);
  await page.locator('input[type=password]:visible').fill(password);
  await page.keyboard.press('Enter');
}

export async function signIn(page, member) {
  await submitCredentials(page, member.email);
  await expect(page.getByRole('tablist')).toBeVisible();
}

async function createPhoneContext(browser, { hasCamera = true, clockTime, ...options }) {
  const context = await browser.newContext({
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // No test team is in this zone, so code that uses the device's zone by mistake fails.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    ...options,
  });
  await context.grantPermissions(['local-network-access', ...(hasCamera ? ['camera'] : [])]);
  if (clockTime) await context.clock.install({ time: clockTime });
  if (hasCamera) await context.addInitScript(installCanvasCamera);
  await context.addInitScript((ports) => (window.testEmulatorPorts = ports), emulatorPorts);
  await context.route(
    (url) => url.hostname !== LOOPBACK_HOST,
    (route) => route.abort(),
  );
  await context.route(`${APP_ORIGIN}/**`, serveBundleFile);
  return context;
}

export const test = baseTest.extend({
  /** Opens the app on a new device: `openPhone(member?, { path, clockTime, hasCamera, … })`. */
  async openPhone({ browser }, provideFixture) {
    const contexts = [];
    const errors = [];
    await provideFixture(async (member, { path: startPath, ...options } = {}) => {
      const context = await createPhoneContext(browser, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(message.text()))
          errors.push(message.text());
      });
      await page.goto('/');
      if (member) await signIn(page, member);
      if (startPath) await page.goto(startPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
