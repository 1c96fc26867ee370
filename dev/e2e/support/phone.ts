import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { scripting } from '../../preview/scripting';

/** A path on disk, or a file in memory such as `download` returns. */
export type TestFile = string | { name: string; buffer: Buffer; mimeType?: string };

/** A control to tap, or steps that end in a tap. */
type Trigger = Locator | (() => Promise<unknown>);

const pull = (trigger: Trigger) => (typeof trigger === 'function' ? trigger() : trigger.click());

/** An empty type is filled in from the name. */
const inMemory = async (file: TestFile) =>
  typeof file === 'string'
    ? { name: basename(file), mimeType: '', buffer: await readFile(file) }
    : { mimeType: '', ...file };

export type Phone = ReturnType<typeof phoneOn>;

/** What a test can do to the phone around the app. */
export function phoneOn(page: Page) {
  /** A call of `window.betimes`. It waits for scheduling, and so for an open permission prompt. */
  const script = <Name extends keyof typeof scripting>(name: Name) =>
    ((argument) =>
      page.evaluate(
        ([name, argument]) => window.betimes[name](argument),
        [name, argument],
      )) as (typeof scripting)[Name];

  return {
    page,
    seed: script('seed'),
    loadSampleData: script('loadSampleData'),
    pending: script('pending'),
    setClock: script('setClock'),
    setZone: script('setZone'),
    setPermission: script('setPermission'),
    setTextScale: script('setTextScale'),
    foreground: script('foreground'),

    /** Delivered reminders, newest first. Click one to tap it, or find a button inside it. */
    banners: page.getByRole('alert', { name: 'Notifications' }).getByRole('article'),

    /** Quits the app and launches it again. */
    async relaunch() {
      await page.reload();
      await script('ready')();
    },

    /** Answers the permission prompt, or the dialog that stands for iOS Settings. */
    async answerPrompt(choice: 'Allow' | "Don't Allow") {
      const dialog = page.locator('dialog.system-dialog');
      await dialog.getByRole('button', { name: choice, exact: true }).click();
      await dialog.waitFor({ state: 'detached' });
    },

    /** "Open in Betimes", from another app. */
    async openFile(file: TestFile) {
      const { name, buffer } = await inMemory(file);
      await page.evaluate(
        ([name, base64]) => {
          const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
          return window.betimes.openFile(new File([bytes], name));
        },
        [name, buffer.toString('base64')],
      );
    },

    /** Answers the picker or scanner that the trigger opens. An empty list cancels it. */
    async chooseFiles(trigger: Trigger, files: TestFile[]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pull(trigger)]);
      if (files.length === 0) return chooser.element().dispatchEvent('cancel');
      // Playwright takes files of any size by path, but only 50 MB from memory.
      const allOnDisk = files.every((file) => typeof file === 'string');
      await chooser.setFiles(allOnDisk ? files : await Promise.all(files.map(inMemory)));
    },

    /** The file that the trigger hands to the share sheet. */
    async download(trigger: Trigger) {
      const [download] = await Promise.all([page.waitForEvent('download'), pull(trigger)]);
      return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
    },

    /** The address that the trigger opens. The test answers in place of the site. */
    async openedLink(trigger: Trigger) {
      const context = page.context();
      const isOutside = (url: URL) => url.origin !== new URL(page.url()).origin;
      await context.route(isOutside, (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      );
      const [tab] = await Promise.all([context.waitForEvent('page'), pull(trigger)]);
      await tab.waitForURL(/^http/);
      const address = tab.url();
      await tab.close();
      await context.unroute(isOutside);
      return address;
    },
  };
}
