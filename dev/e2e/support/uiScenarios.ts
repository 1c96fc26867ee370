import type { Phone } from './phone';
import { attach, fixture, loseFiles, receipt } from './proof';
import { drag, named, save, shown, startAdding, tap } from './screens';

/** Called once per screen, sheet or state, after its animations have finished. */
type StateCallback = (stateName: string) => Promise<void>;

const LONGEST_TITLE =
  'Extended warranty for the front-loading washing machine in the basement, with parts, labor and two visits every year too';

const CONFIRMATION_TEXT = `Welcome to Reelhouse Plus!
Your free trial ends on June 15, 2027. After that you'll pay $17.99/month.
Cancel any time at https://reelhouse.example/cancel`;

const CSV_TEXT = `Item,Shop,Warranty ends,Price
Tent,Fell & Field,07/08/2028,$210
Stove,Fell & Field,09/10/2028,$45
Knife,Fell & Field,Lifetime,$30`;

function createScenarioContext(phone: Phone, onState: StateCallback) {
  const { page } = phone;
  async function captureState(stateName: string, expectedText: string | RegExp) {
    await shown(page, expectedText).first().waitFor();
    // Animated sets opacity inline, so a fractional value means that a fade is still running.
    await page.waitForFunction(() => !document.querySelector('[style*="opacity: 0"]'));
    await onState(stateName);
  }
  async function captureSheet(stateName: string, buttonLabel: string | RegExp) {
    await tap(page, buttonLabel);
    await captureState(stateName, await page.getByRole('dialog').getAttribute('aria-label'));
    await tap(page, 'Close');
    await page.locator('[role=dialog]').waitFor({ state: 'detached' });
  }
  async function scrollToEnd() {
    await page.locator('#app').hover({ position: { x: 6, y: 300 } });
    await page.mouse.wheel(0, 5000);
    await page.waitForTimeout(300);
  }
  return { page, phone, captureState, captureSheet, scrollToEnd };
}

type ScenarioContext = ReturnType<typeof createScenarioContext>;

const SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async empty({ page, captureState }) {
    await captureState('list', 'No deadlines yet');
    await tap(page, 'Money');
    await named(page, 'Back').waitFor();
    await captureState('money', 'Money');
    await tap(page, 'Back', 'Categories');
    await captureState('categories', 'No categories yet');
    await tap(page, 'Settings');
    await captureState('settings', 'Storage used');
  },

  async list({ page, phone, captureState, scrollToEnd }) {
    await phone.loadSampleData();
    await captureState('full', 'Linen shirt');
    await drag(named(page, /^Linen shirt/), { x: -160 });
    await captureState('swiped', 'Mark done');
    await tap(page, 'Mark done');
    await captureState('toast', 'Undo');
    await tap(page, 'Undo');
    await scrollToEnd();
    await tap(page, /^Done\/Archived/);
    await scrollToEnd();
    await captureState('finished', 'Rain jacket');
    await named(page, 'Search').fill('zebra');
    await captureState('no-matches', 'No matches');
  },

  async editor({ page, captureState, captureSheet, scrollToEnd }) {
    await startAdding(page, '');
    await named(page, 'Amount').fill('12abc');
    await tap(page, 'Save');
    await captureState('errors', 'Enter a title.');
    await named(page, 'Title').fill('hulu trial 30 days then 17.99/mo');
    await captureState('suggestion', 'Fill in');
    await named(page, 'Title').clear();
    await page.evaluate((text) => navigator.clipboard.writeText(text), CONFIRMATION_TEXT);
    await tap(page, 'Paste');
    await captureState('pasted', 'Undo');
    await captureSheet('length', 'Other length');
    await captureSheet('date', /^Deadline date/);
    await captureSheet('currency', /^Currency/);
    await captureSheet('time', /^Alert time/);
    await captureSheet('category', /^Category/);
    await scrollToEnd();
    await captureState('end', 'Notes');
    await captureSheet('discard', 'Cancel');
  },

  async detail({ page, phone, captureState, captureSheet }) {
    await phone.loadSampleData();
    await tap(page, /^Trail running shoes/);
    await captureState('return', /^Proof · 1/);
    await tap(page, 'Back', /^Next deadline/);
    await captureState('trial', 'Keep it');
    await captureSheet('keep', 'Keep it');
    await captureSheet('more', 'More');
    await tap(page, 'I cancelled');
    await captureState('cancelled', 'Attach the confirmation');
    await captureSheet('sources', 'Attach the confirmation');
    await tap(page, 'Back');
    await phone.setPermission('denied');
    await startAdding(page, LONGEST_TITLE);
    await tap(page, 'Warranty', '5 years');
    await save(page);
    await captureState('long-title-denied', 'Reminders off');
    await tap(page, 'More');
    await captureSheet('delete', 'Delete');
  },

  async proof({ page, phone, captureState, captureSheet, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, /^Next deadline/);
    const photo = await receipt(page, 'Receipt.jpg', 600, 900);
    const createTextFile = (name: string) => ({ name, buffer: Buffer.from(CONFIRMATION_TEXT) });
    const pages = [1, 2, 3, 4, 5, 6, 7].map((number) => ({ ...photo, name: `Page ${number}.jpg` }));
    await attach(phone, 'Files', [
      photo,
      fixture('terms.pdf'),
      fixture('locked.pdf'),
      createTextFile('Confirmation of the order, as it came.txt'),
      createTextFile('Lost.eml'),
      ...pages,
    ]);
    await captureState('left-out', "Couldn't attach 2 files");
    await loseFiles(page, '.eml');
    await phone.relaunch();
    await tap(page, /^Next deadline/);
    await shown(page, 'File not found').waitFor();
    await scrollToEnd();
    await captureState('ten-files', 'File not found');
    for (const name of ['Receipt.jpg', 'terms.pdf', 'locked.pdf']) {
      await tap(page, name);
      await page.waitForTimeout(1000);
      await captureState(name, 'Share file');
      if (name === 'locked.pdf') await captureSheet('rename', 'Rename');
      else await tap(page, 'Close');
    }
  },

  async money({ page, phone, captureState }) {
    await phone.loadSampleData();
    await tap(page, /^Money/);
    await captureState('overview', /^Saved so far/);
    await tap(page, /^Charges by month/);
    await captureState('months', 'July 2027');
    await tap(page, 'Back', /^At stake/);
    await captureState('items', 'Reelhouse Premium');
  },

  async categories({ page, phone, captureState, captureSheet }) {
    await phone.loadSampleData();
    await tap(page, 'Categories');
    await captureState('full', 'Add category');
    await captureSheet('menu', 'Edit Streaming');
    await captureSheet('new', 'Add category');
  },

  async settings({ page, phone, captureState, captureSheet, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, 'Settings');
    await captureState('full', 'Storage used');
    await captureSheet('days', /^Default reminder days/);
    await captureSheet('delete-all', 'Delete all data');
    await captureSheet('privacy', 'Privacy');
    await scrollToEnd();
    await captureState('end', 'Version');
  },

  async imports({ page, phone, captureState, scrollToEnd }) {
    await phone.loadSampleData();
    await tap(page, 'Settings');
    const backup = await phone.download(named(page, /^Back up everything/));
    await tap(page, 'Deadlines', /^Next deadline/, 'More');
    const bundle = await phone.download(named(page, 'Share bundle'));
    await tap(page, 'More', 'Delete');
    await page.getByRole('dialog', { name: 'Delete this deadline?' }).getByLabel('Delete').click();
    await tap(page, 'Settings');

    await phone.chooseFiles(named(page, 'Import CSV'), [
      { name: 'Camping.csv', buffer: Buffer.from(CSV_TEXT) },
    ]);
    await captureState('csv', 'Import 2 deadlines');
    await scrollToEnd();
    await captureState('csv-end', 'Import 2 deadlines');
    await phone.openFile(bundle);
    await captureState('bundle', 'Import');
    await phone.openFile(backup);
    await captureState('backup', 'Restore');
    await phone.openFile({ name: 'Cut.zip', buffer: bundle.buffer.subarray(0, 100) });
    await captureState('unreadable', "This bundle can't be read");
  },
};

/** Together these scenarios open every screen and sheet. They require clipboard permissions. */
export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function runScenario(scenarioName: string, phone: Phone, onState: StateCallback) {
  return SCENARIOS[scenarioName](createScenarioContext(phone, onState));
}
