import fs from 'node:fs';
import { createItem } from '../../src/features/editor/saveItem';
import { findByLabel, findByText, pressControl, renderApp } from '../support/renderApp';
import { fieldsWith, runningApp } from '../support/runningApp';
import type { TestPhone } from '../support/testPhone';

const CORRUPT_TITLE = "Your data can't be opened";

let phone: TestPhone;

async function setUserVersion(version: number) {
  const connection = await phone.device.openDatabase();
  await connection.query(`PRAGMA user_version = ${version}`);
}

async function overwriteRootPage(treeName: string) {
  const connection = await phone.device.openDatabase();
  const [{ rootpage, page_size: pageSize }] = await connection.query(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [treeName],
  );
  const bytes = fs.readFileSync(phone.databasePath());
  fs.writeFileSync(
    phone.databasePath(),
    bytes.fill('x', (rootpage - 1) * pageSize, rootpage * pageSize),
  );
}

beforeEach(async () => {
  const app = await runningApp();
  phone = app.phone;
  await createItem(app.services, fieldsWith(), null, { pastedText: 'Order 7' });
  await app.services.reminders.settled();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.mocked(console.error).mockRestore());

test.each([
  [
    'is not a SQLite file',
    CORRUPT_TITLE,
    () => fs.writeFileSync(phone.databasePath(), 'x'.repeat(5000)),
  ],
  ['is missing', CORRUPT_TITLE, () => fs.rmSync(phone.databasePath())],
  ['has a corrupt page that the list reads', CORRUPT_TITLE, () => overwriteRootPage('items')],
  [
    'has a corrupt page that the list skips',
    CORRUPT_TITLE,
    () => overwriteRootPage('items_by_merchant'),
  ],
  ['comes from a newer version', 'Update Betimes to open your data', () => setUserVersion(99)],
])('a database that %s shows "%s"', async (_, expectedTitle, modifyDatabase) => {
  await modifyDatabase();
  await renderApp(phone);
  expect(await findByText(expectedTitle)).toBeOnTheScreen();
});

test('"Try again" opens a database that has been restored', async () => {
  const intactBytes = fs.readFileSync(phone.databasePath());
  fs.rmSync(phone.databasePath());
  await renderApp(phone);
  await findByText(CORRUPT_TITLE);

  fs.writeFileSync(phone.databasePath(), intactBytes);
  await pressControl('Try again');
  expect(await findByLabel(/^Film club, /)).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to the list', async () => {
  phone.device.views.DatePicker = () => {
    throw new Error('DatePicker failed to render');
  };
  await renderApp(phone);
  await pressControl('Add deadline');
  await pressControl(/^Deadline date/);

  await pressControl('Back to Deadlines');
  expect(await findByLabel(/^Film club, /)).toBeOnTheScreen();
});
