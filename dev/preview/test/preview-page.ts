import { join } from 'node:path';

import { ensureTestDatabase, executeSql } from '@care/server/test/databases';
import { chromium } from 'playwright-core';
import { expect, inject, onTestFinished } from 'vitest';
import which from 'which';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../screenshots');
/** The first page load waits for Metro to build the bundle. */
const BUNDLE_TIMEOUT_MS = 280_000;

/** Starts Chromium, from CHROMIUM_PATH or the PATH, until the test ends. */
export async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
  onTestFinished(() => browser.close());
  return browser;
}

/** One device: a Playwright page with its own storage. */
class PreviewPage {
  constructor(page) {
    this.page = page;
  }

  /** A string `name` must match the whole accessible name. */
  pressControl(role, name) {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true })
      .first()
      .click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  typeText(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async pickDateOrTime(label, value) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.typeText('Picker value', value);
    await this.pressButton('Set');
  }

  /** Closes every screen above the tabs, and opens `url` without reloading the page. */
  async openRoute(url) {
    await this.page.evaluate(() => window.router.canDismiss() && window.router.dismissAll());
    await this.page.getByRole('tablist').waitFor();
    await this.page.evaluate((href) => window.router.navigate(href), url);
  }

  expectText(text) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Waits for `expectedText`, then writes screenshots/<name>.png. */
  async captureScreen(name, expectedText) {
    await this.expectText(expectedText);
    await this.page.mouse.move(0, 0);
    await this.page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, `${name}.png`),
      animations: 'disabled',
    });
  }

  async passEligibility() {
    await this.pickDateOrTime('Your date of birth', '1988-04-12');
    await this.pressControl('radio', 'Ontario, Canada');
    await this.pressControl('checkbox', 'I accept the terms and the disclaimer');
    await this.pressButton('Continue');
  }

  async signIn(email) {
    await this.passEligibility();
    await this.submitSignInCode(email);
  }

  async submitSignInCode(email) {
    // The tests sign the demo users in more often than the rate limit allows.
    await executeSql(await ensureTestDatabase('preview'), 'delete from rate_limits');
    await this.typeText('E-mail address', email);
    await this.pressButton('Send code');
    await this.expectText('Check your e-mail');

    const response = await fetch(`${inject('serverUrl')}/dev/mail?to=${encodeURIComponent(email)}`);
    const { messages } = await response.json();
    await this.typeText(
      '6-digit code',
      messages.findLast(({ subject }) => subject.includes('code')).text.match(/\d{6}/)[0],
    );
    await this.pressButton('Sign in');
  }
}

/**
 * Opens the preview at the size of a phone, signed in as `email` if given. Other options go to
 * Playwright's context, such as `colorScheme` and `viewport`. An uncaught error fails the test.
 */
export async function openPreview({ email, ...contextOptions } = {}) {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...contextOptions });
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail')
      await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, 'failure.png') });
    expect(pageErrors).toEqual([]);
  });

  await page.goto(inject('previewUrl'), { timeout: BUNDLE_TIMEOUT_MS });
  const preview = new PreviewPage(page);
  if (email) await preview.signIn(email);
  return preview;
}
