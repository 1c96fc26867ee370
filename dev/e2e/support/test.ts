import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { watchForProblems } from './guard';
import { phoneOn, type Phone } from './phone';

interface Fixtures {
  /** Where the phone's clock starts. Null leaves it to the browser, as `page.clock` needs. */
  now: string | null;
  /** Any that are left at the end fail the test. A test that expects one takes it out. */
  problems: string[];
  phone: Phone;
  /** Opens the app in another browser profile, which shares nothing with the first. */
  newPhone(options?: BrowserContextOptions & { now?: string | null }): Promise<Phone>;
}

async function launch(page: Page, now: string | null) {
  if (now !== null) {
    // Only before the first launch, so that a relaunch finds the clock where the test left it.
    await page.addInitScript((instant) => {
      if (location.protocol !== 'http:' || localStorage.getItem('betimes.phone')) return;
      const state = { clockAhead: instant - Date.now() };
      localStorage.setItem('betimes.phone', JSON.stringify({ state, version: 0 }));
    }, Date.parse(now));
  }
  await page.goto('/');
  await page.evaluate(() => window.betimes.ready());
}

/** `page` arrives with the app open. `test.use` overrides `now`, `viewport`, `locale` and `timezoneId`. */
export const test = base.extend<Fixtures>({
  now: ['2027-06-01T10:00:00Z', { option: true }],

  problems: [
    async ({ context, baseURL }, provide) => {
      const problems: string[] = [];
      await watchForProblems(context, baseURL, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  page: async ({ page, now }, provide) => {
    await launch(page, now);
    await provide(page);
  },

  phone: ({ page }, provide) => provide(phoneOn(page)),

  newPhone: async ({ browser, baseURL, problems, now: firstNow }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ now = firstNow, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watchForProblems(context, baseURL, problems);
      const page = await context.newPage();
      await launch(page, now);
      return phoneOn(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
