import fs from 'node:fs';
import { classifyDatabaseError } from '../../src/db/errors';
import { MIGRATIONS } from '../../src/db/migrations';
import { createDatabaseOpener } from '../../src/device/ios/database';
import { finishLaunch, launch } from '../../src/features/launch/launch';
import { savePreferences } from '../../src/features/settings/changes';
import { fakeSqlite } from '../ios/fakes/sqlite';
import { computeChecksum } from '../support/archives';
import { interceptDeviceCalls } from '../support/interceptDeviceCalls';
import { filesUnder } from '../support/nodeFiles';
import { newPhone } from '../support/runningApp';
import { seedSampleData } from '../support/seedSampleData';
import type { TestPhone } from '../support/testPhone';

// See "The Database Header" in https://www.sqlite.org/fileformat.html.
const PAGE_SIZE = 16_384;
const SCHEMA_FORMAT_OFFSET = 44;
const USER_VERSION_OFFSET = 60;

let phone: TestPhone;
let databasePath: string;
let intactBytes: Buffer;
let rootPages: Record<string, number>;

// The database goes through the iOS adapter, so errors have the form that they have on the phone.
beforeEach(async () => {
  phone = newPhone();
  databasePath = `${phone.container}/Library/betimes.sqlite`;
  phone.device.openDatabase = createDatabaseOpener(fakeSqlite(`${phone.container}/Library`));
  const services = await phone.launch();
  await seedSampleData(services);
  const trees = await services.db.query('SELECT name, rootpage FROM sqlite_schema');
  rootPages = Object.fromEntries(trees.map(({ name, rootpage }) => [name, rootpage]));
  await services.db.close();
  intactBytes = fs.readFileSync(databasePath);
});

const getPageOffset = (pageNumber: number) => (pageNumber - 1) * PAGE_SIZE;

/** Replaces the database file with the intact bytes as changed by `modify`. */
function modifyDatabase(modify: (bytes: Buffer) => void) {
  const bytes = Buffer.from(intactBytes);
  modify(bytes);
  fs.writeFileSync(databasePath, bytes);
}

const overwritePage = (pageNumber: number) =>
  modifyDatabase((bytes) =>
    bytes.fill('x', getPageOffset(pageNumber), getPageOffset(pageNumber + 1)),
  );

const writeHeaderField = (offset: number, value: number) =>
  modifyDatabase((bytes) => bytes.writeInt32BE(value, offset));

/** Changes one character of a `localPath` in the table or index `name`, keeping the page valid. */
const corruptLocalPath = (name: string) =>
  modifyDatabase((bytes) =>
    bytes.write('q', bytes.indexOf('proof/', getPageOffset(rootPages[name]))),
  );

/** Omits 0-byte files, because SQLite creates one when it opens a missing database. */
function readPhoneState() {
  const files = filesUnder(phone.container)
    .map((path) => ({ path, bytes: fs.readFileSync(`${phone.container}/${path}`) }))
    .filter(({ bytes }) => bytes.length > 0)
    .map(({ path, bytes }) => ({ path, checksum: computeChecksum(bytes) }));
  return { files, pending: phone.notifications.pending() };
}

/** Launches as `<App>` does, and returns the kind of error that reaches the error screen. */
async function launchAndClassifyError() {
  let reportedError: unknown;
  const reportError = (error: unknown) => (reportedError = error);
  await launch(phone.device, reportError).then(finishLaunch, reportError);
  return classifyDatabaseError(reportedError);
}

/** Launches twice, as "Try again" does. */
async function expectErrorWithoutChanges(expectedKind: string) {
  const initialState = readPhoneState();
  expect(await launchAndClassifyError()).toBe(expectedKind);
  expect(await launchAndClassifyError()).toBe(expectedKind);
  expect(readPhoneState()).toEqual(initialState);
}

describe('a launch reports the database and changes no file or reminder if', () => {
  // A reminder has fired, so a normal launch would write to `scheduled_reminders`.
  beforeEach(() => phone.notifications.setClock('2027-06-02T12:00Z'));

  test.each([
    ['its header is garbage', () => modifyDatabase((bytes) => bytes.fill('x', 0, 100))],
    ['its schema format is unknown', () => writeHeaderField(SCHEMA_FORMAT_OFFSET, 9)],
    ['its user_version is 0', () => writeHeaderField(USER_VERSION_OFFSET, 0)],
    ['its user_version is negative', () => writeHeaderField(USER_VERSION_OFFSET, -1)],
    ['it is truncated inside the header', () => fs.truncateSync(databasePath, 50)],
    ['it is truncated to one page', () => fs.truncateSync(databasePath, PAGE_SIZE)],
    ['it is truncated to half', () => fs.truncateSync(databasePath, intactBytes.length / 2)],
    [
      'it is truncated inside the last page',
      () => fs.truncateSync(databasePath, intactBytes.length - 100),
    ],
    ['it has 0 bytes while proof files exist', () => fs.truncateSync(databasePath, 0)],
    ['it is missing while proof files exist', () => fs.rmSync(databasePath)],
    ['a localPath is altered in the table', () => corruptLocalPath('attachments')],
    [
      'a localPath is altered in its index',
      () => corruptLocalPath('sqlite_autoindex_attachments_2'),
    ],
  ])('%s', async (_, corruptDatabase) => {
    corruptDatabase();
    await expectErrorWithoutChanges('corrupt');
  });

  test('its user_version is 0 and no proof file exists', async () => {
    fs.rmSync(`${phone.device.files.documents}/proof`, { recursive: true });
    writeHeaderField(USER_VERSION_OFFSET, 0);
    await expectErrorWithoutChanges('corrupt');
  });

  test('any one page is overwritten', async () => {
    for (let pageNumber = 1; pageNumber <= intactBytes.length / PAGE_SIZE; pageNumber++) {
      overwritePage(pageNumber);
      await expectErrorWithoutChanges('corrupt');
    }
  });

  test('it comes from a newer version', async () => {
    writeHeaderField(USER_VERSION_OFFSET, MIGRATIONS.length + 1);
    await expectErrorWithoutChanges('newer-version');
  });
});

test('a write that precedes the launch check leaves a corrupt file unchanged', async () => {
  overwritePage(rootPages.categories);
  const initialState = readPhoneState();
  const services = await launch(phone.device);

  await expect(savePreferences(services, { defaultAlertTime: '20:00' })).rejects.toThrow();
  await services.reminders.settled();
  expect(readPhoneState()).toEqual(initialState);
});

describe('corruption that a query finds after the launch check', () => {
  async function queryCorruptPage() {
    const onCorruption = jest.fn();
    const services = await launch(phone.device, onCorruption);
    await finishLaunch(services);
    overwritePage(rootPages.categories);
    await services.db.query('PRAGMA shrink_memory');
    await expect(services.db.query('SELECT * FROM categories')).rejects.toThrow('malformed');
    return { services, onCorruption };
  }

  test('is reported', async () => {
    const { onCorruption } = await queryCorruptPage();
    expect(onCorruption).toHaveBeenCalledTimes(1);
  });

  test('blocks writes to intact pages too', async () => {
    const { services } = await queryCorruptPage();
    const initialState = readPhoneState();
    await expect(savePreferences(services, { defaultAlertTime: '20:00' })).rejects.toThrow();
    await services.reminders.settled();
    expect(readPhoneState()).toEqual(initialState);
  });
});

test('no integrity check or file listing precedes the first list', async () => {
  const calls: string[] = [];
  await launch(
    interceptDeviceCalls(phone.device, ({ name, args, proceed }) => {
      calls.push(`${name} ${args[0]}`);
      return proceed();
    }),
  );
  expect(calls.filter((call) => /_check|^files\./.test(call))).toEqual([]);
});
