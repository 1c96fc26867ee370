import type { Page } from '@playwright/test';
import { named, shown, tap } from './support/screens';
import { expect, test } from './support/test';

/** Taps a control twice. Timers stay paused in between, so machine speed does not affect the test. */
async function doubleTap(page: Page, name: string, textAfterFirstTap: string) {
  await page.clock.pauseAt('2027-06-01T11:00Z');
  await tap(page, name);
  await shown(page, textAfterFirstTap).waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.use({ now: null });

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install({ time: '2027-06-01T10:00Z' });
  await phone.relaunch();
  await phone.seed([
    { title: 'Gym', type: 'renewal', renewalPeriod: 'monthly', deadlineDate: '2027-06-10' },
  ]);
  await tap(page, /^Gym, /);
  await named(page, 'Renewed').waitFor();
});

test('a double tap on Renewed advances one period, which Undo reverts', async ({ page }) => {
  await doubleTap(page, 'Renewed', 'Cancel by Sat, Jul 10');
  await tap(page, 'Undo');
  await expect(shown(page, 'Cancel by Thu, Jun 10')).toBeVisible();
});

test('a double tap does not dismiss the sheet that it opens', async ({ page }) => {
  await doubleTap(page, 'More', 'Archive');
  await tap(page, 'Archive');
  await expect(shown(page, 'Renewal · Archived')).toBeVisible();
});
