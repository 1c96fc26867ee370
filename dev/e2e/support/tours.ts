import type { Phone } from './phone';
import { attach, fixture, loseFiles, receipt } from './proof';
import { drag, named, save, shown, startAdding, tap } from './screens';

/** Called at each screen, sheet and state, once it has settled. */
type Stop = (name: string) => Promise<void>;

const LONGEST_TITLE =
  'Extended warranty for the front-loading washing machine in the basement, with parts, labor and two visits every year too';

const CONFIRMATION = `Welcome to Reelhouse Plus!
Your free trial ends on June 15, 2027. After that you'll pay $17.99/month.
Cancel any time at https://reelhouse.example/cancel`;

const SHEET = `Item,Shop,Warranty ends,Price
Tent,Fell & Field,07/08/2028,$210
Stove,Fell & Field,09/10/2028,$45
Knife,Fell & Field,Lifetime,$30`;

function guide(phone: Phone, atStop: Stop) {
  const { page } = phone;
  async function stop(name: string, once: string | RegExp) {
    await shown(page, once).first().waitFor();
    // Animated writes opacity inline, so this waits for sheets and toasts to finish fading.
    await page.waitForFunction(() => !document.querySelector('[style*="opacity: 0"]'));
    await atStop(name);
  }
  async function sheet(name: string, opener: string | RegExp) {
    await tap(page, opener);
    await stop(name, (await page.getByRole('dialog').getAttribute('aria-label'))!);
    await tap(page, 'Close');
  }
  async function scrollToEnd() {
    await page.mouse.move(6, 300);
    await page.mouse.wheel(0, 5000);
    await page.waitForTimeout(300);
  }
  return { page, phone, stop, sheet, scrollToEnd };
}

const TOURS: Record<string, (guided: ReturnType<typeof guide>) => Promise<void>> = {
  async empty({ page, stop }) {
    await stop('list', 'No deadlines yet');
    await tap(page, 'Money');
    await named(page, 'Back').waitFor();
    await stop('money', 'Money');
    await tap(page, 'Back', 'Categories');
    await stop('categories', 'No categories yet');
    await tap(page, 'Settings');
    await stop('settings', 'Storage used');
  },

  async list({ page, phone, stop, scrollToEnd }) {
    await phone.loadSampleData();
    await stop('full', 'Linen shirt');
    await drag(named(page, /^Linen shirt/), { x: -160 });
    await stop('swiped', 'Mark done');
    await tap(page, 'Mark done');
    await stop('toast', 'Undo');
    await tap(page, 'Undo');
    await scrollToEnd();
    await tap(page, /^Done\/Archived/);
    await scrollToEnd();
    await stop('finished', 'Rain jacket');
    await named(page, 'Search').fill('zebra');
    await stop('no-matches', 'No matches');
  },

  async editor({ page, stop, sheet, scrollToEnd }) {
    await startAdding(page, '');
    await named(page, 'Amount').fill('12abc');
    await tap(page, 'Save');
    await stop('errors', 'Enter a title.');
    await named(page, 'Title').fill('hulu trial 30 days then 17.99/mo');
    await stop('suggestion', 'Fill in');
    await named(page, 'Title').clear();
    await page.evaluate((text) => navigator.clipboard.writeText(text), CONFIRMATION);
    await tap(page, 'Paste');
    await stop('pasted', 'Undo');
    await sheet('length', 'Other length');
    await sheet('date', /^Deadline date/);
    await sheet('currency', /^Currency/);
    await sheet('time', /^Alert time/);
    await sheet('category', /^Category/);
    await scrollToEnd();
    await stop('end', 'Notes');
    await sheet('discard', 'Cancel');
  },

  async detail({ page, phone, stop, sheet }) {
    await phone.loadSampleData();
    await tap(page, /^Next deadline/);
    await stop('trial', 'Keep it');
    await sheet('keep', 'Keep it');
    await sheet('more', 'More');
    await tap(page, 'I cancelled');
    await stop('cancelled', 'Attach the confirmation');
    await sheet('sources', 'Attach the confirmation');
    await tap(page, 'Back');
    await phone.setPermission('denied');
    await startAdding(page, LONGEST_TITLE);
    await tap(page, 'Warranty', '5 years');
    await save(page);
    await stop('long-title-denied', 'Reminders off');
    await tap(page, 'More');
    await sheet('delete', 'Delete');
  },

  async proof({ page, phone, stop, sheet, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, /^Next deadline/);
    const photo = await receipt(page, 'Receipt.jpg', 600, 900);
    const text = (name: string) => ({ name, buffer: Buffer.from(CONFIRMATION) });
    const pages = [1, 2, 3, 4, 5, 6, 7].map((number) => ({ ...photo, name: `Page ${number}.jpg` }));
    await attach(phone, 'Files', [
      photo,
      fixture('terms.pdf'),
      fixture('locked.pdf'),
      text('Confirmation of the order, as it came.txt'),
      text('Lost.eml'),
      ...pages,
    ]);
    await stop('left-out', "Couldn't attach 2 files");
    await loseFiles(page, '.eml');
    await phone.relaunch();
    await tap(page, /^Next deadline/);
    await shown(page, 'File not found').waitFor();
    await scrollToEnd();
    await stop('ten-files', 'File not found');
    for (const name of ['Receipt.jpg', 'terms.pdf', 'locked.pdf']) {
      await tap(page, name);
      await page.waitForTimeout(1000);
      await stop(name, 'Share file');
      if (name === 'locked.pdf') await sheet('rename', 'Rename');
      else await tap(page, /^(Done|Close|Back)$/);
    }
  },

  async money({ page, phone, stop }) {
    await phone.loadSampleData();
    await tap(page, /^Money/);
    await stop('overview', /^Saved so far/);
    await tap(page, /^Charges by month/);
    await stop('months', 'July 2027');
    await tap(page, 'Back', /^At stake/);
    await stop('items', 'Reelhouse Premium');
  },

  async categories({ page, phone, stop, sheet }) {
    await phone.loadSampleData();
    await tap(page, 'Categories');
    await stop('full', 'Add category');
    await sheet('menu', 'Edit Streaming');
    await sheet('new', 'Add category');
  },

  async settings({ page, phone, stop, sheet, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, 'Settings');
    await stop('full', 'Storage used');
    await sheet('days', /^Default reminder days/);
    await sheet('delete-all', 'Delete all data');
    await sheet('privacy', 'Privacy');
    await scrollToEnd();
    await stop('end', 'Version');
  },

  async imports({ page, phone, stop, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, 'Settings');
    const backup = await phone.download(named(page, /^Back up everything/));
    await tap(page, 'Deadlines', /^Next deadline/, 'More');
    const bundle = await phone.download(named(page, 'Share bundle'));
    await tap(page, 'More', 'Delete');
    await page.getByRole('dialog', { name: 'Delete this deadline?' }).getByLabel('Delete').click();
    await tap(page, 'Settings');

    await phone.chooseFiles(named(page, 'Import CSV'), [
      { name: 'Camping.csv', buffer: Buffer.from(SHEET) },
    ]);
    await stop('csv', 'Import 2 deadlines');
    await scrollToEnd();
    await stop('csv-end', 'Import 2 deadlines');
    await phone.openFile(bundle);
    await stop('bundle', 'Import');
    await phone.openFile(backup);
    await stop('backup', 'Restore');
    await phone.openFile({ name: 'Cut.zip', buffer: bundle.buffer.subarray(0, 100) });
    await stop('unreadable', "This bundle can't be read");
  },
};

/** Walks that together pass every screen and sheet. They need the clipboard's permissions. */
export const tours = Object.entries(TOURS).map(([name, tour]) => ({
  name,
  walk: (phone: Phone, atStop: Stop) => tour(guide(phone, atStop)),
}));
