import fs from 'node:fs';
import { addDays } from '@betimes/shared/calendar';
import { endsInCharge, ITEM_TYPES, OUTCOMES, STATUSES } from '@betimes/shared/item/kinds';
import { Refusal } from '@betimes/shared/refusal';
import { foldCase } from '@betimes/shared/text';
import fc from 'fast-check';
import { saveCategory } from '../../src/features/categories/changes';
import {
  archive,
  keepTrial,
  reactivate,
  renew,
  settle,
} from '../../src/features/deadlines/changes';
import { deleteAllData } from '../../src/features/settings/changes';
import {
  addAttachment,
  computeChecksum,
  exportBackup,
  exportBundle,
  importArchive,
  snapshotApp,
  snapshotItem,
} from '../support/archives';
import { runningApp, save } from '../support/runningApp';

const character = fc.oneof(
  fc.constantFrom(...'"\\/.:%é \n'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((each) => each !== '\0'),
);
const text = (maxLength) => fc.string({ unit: character, maxLength, size: 'max' });
const name = (maxLength) =>
  text(maxLength)
    .map((typed) => typed.trim())
    .filter(Boolean);
const period = fc.constantFrom('none', 'weekly', 'monthly', 'yearly', 'every 3 months');

const anyFields = fc
  .record({
    title: name(120),
    type: fc.constantFrom(...ITEM_TYPES),
    merchant: text(80),
    startDate: fc.option(fc.nat(9000).map((days) => addDays('2020-01-01', -days))),
    deadlineDate: fc.nat(9000).map((days) => addDays('2020-01-01', days)),
    amount: fc.option(fc.nat().map((cents) => cents / 100)),
    currency: fc.constantFrom('USD', 'JPY', 'CHF'),
    renewalPeriod: period,
    reminderOffsets: fc.uniqueArray(fc.nat(365), { maxLength: 5 }),
    alertTime: fc.constantFrom('00:00', '07:45', '23:59'),
    notes: text(2000),
    status: fc.constantFrom(...STATUSES),
    noticeDays: fc.nat(365),
    billingDay: fc.option(fc.integer({ min: 1, max: 31 })),
    planPeriod: fc.option(period),
    link: fc.option(fc.webUrl({ withQueryParameters: true }), { nil: '' }),
    reference: text(80),
    outcome: fc.option(fc.constantFrom(...OUTCOMES)),
  })
  .map((item) => ({
    ...item,
    ...(item.type !== 'renewal' && { renewalPeriod: 'none' }),
    ...(item.type !== 'trial' && { planPeriod: null }),
    ...(!endsInCharge(item.type) && { noticeDays: 0 }),
    ...(item.status === 'active' && { outcome: null }),
  }));
const fileName = fc.oneof(
  name(120),
  fc.constantFrom('a.pdf', 'A.PDF', '2 a.pdf', 'item.json', 'backup.json', '../a', '.DS_Store'),
);
const anyFile = fc.record({ fileName, content: fc.uint8Array() });

test('any valid item survives a bundle unchanged', async () => {
  const app = await runningApp();
  const { services } = app;

  async function checkRoundTrip(fields, categoryName, files) {
    const category =
      categoryName && (await saveCategory(services, { name: categoryName, color: '#AA5500' }));
    const { id } = await save(services, fields, category?.id ?? null);
    for (const { fileName, content } of files)
      await addAttachment(app, id, fileName, Buffer.from(content));
    const expected = await snapshotItem(app, id);

    const zip = await exportBundle(app, id);
    await deleteAllData(services);
    const { item } = await importArchive(app, zip);
    expect(await snapshotItem(app, item.id)).toEqual(expected);
  }

  const anyFiles = fc.array(anyFile, { maxLength: 10 });
  const property = fc
    .asyncProperty(anyFields, fc.option(name(40)), anyFiles, checkRoundTrip)
    .afterEach(() => deleteAllData(services));
  await fc.assert(property, { seed: 9, numRuns: 40 });
});

test('any backup that the app writes restores everything except the missing files', async () => {
  const app = await runningApp();
  const { services } = app;
  const keepMonthly = (services, id) => keepTrial(services, id, 'monthly');
  const anyItem = fc.record({
    fields: anyFields,
    categoryIndex: fc.nat(3),
    actions: fc.array(fc.constantFrom(renew, keepMonthly, settle, archive, reactivate), {
      maxLength: 3,
    }),
    files: fc.array(anyFile, { maxLength: 13, size: 'max' }),
    missingFiles: fc.array(anyFile, { maxLength: 1 }),
  });
  const anyCategoryNames = fc.uniqueArray(name(40), { maxLength: 3, selector: foldCase });

  /** An action that doesn't apply to the item, such as renewing a warranty, is refused. */
  function ignoreRefusal(error) {
    if (!(error instanceof Refusal)) throw error;
  }

  async function checkRoundTrip(categoryNames, items) {
    const categories = [];
    for (const name of categoryNames)
      categories.push(await saveCategory(services, { name, color: '#AA5500' }));
    for (const { fields, categoryIndex, actions, files, missingFiles } of items) {
      const { id } = await save(services, fields, categories[categoryIndex]?.id);
      for (const applyAction of actions) await applyAction(services, id).catch(ignoreRefusal);
      for (const { fileName } of missingFiles)
        fs.rmSync((await addAttachment(app, id, fileName, 'missing')).path);
      for (const { fileName, content } of files)
        await addAttachment(app, id, fileName, Buffer.from(content));
    }

    const zip = await exportBackup(app);
    const { attachmentIds, ...expected } = await snapshotApp(app);
    for (const item of expected.items)
      item.files = item.files.filter(({ checksum }) => checksum !== null);
    await deleteAllData(services);
    await importArchive(app, zip);
    expect(await snapshotApp(app)).toMatchObject(expected);
  }

  const property = fc
    .asyncProperty(anyCategoryNames, fc.array(anyItem, { maxLength: 4 }), checkRoundTrip)
    .afterEach(() => deleteAllData(services));
  await fc.assert(property, { seed: 6, numRuns: 25 });
});

// Owners keep such files for years. Add a fixture for each new version, and never replace one.
describe('files from version 1', () => {
  const readFixture = (file) => fs.readFileSync(`${__dirname}/fixtures/${file}`);
  const EXPECTED_ITEM = {
    title: 'Pool pass',
    type: 'renewal',
    merchant: 'Städtische Bäder',
    startDate: '2027-01-31',
    deadlineDate: '2027-06-23',
    amount: 24.5,
    currency: 'EUR',
    renewalPeriod: 'monthly',
    reminderOffsets: [7, 1],
    alertTime: '18:30',
    notes: 'Locker 12\nAsk for "Mira"',
    status: 'active',
    noticeDays: 7,
    billingDay: 31,
    planPeriod: null,
    link: 'https://pool.example/cancel',
    reference: 'M-2041',
    outcome: null,
    createdAt: '2027-06-01T10:00:00.000Z',
    category: { name: 'Health', color: '#3A7BD5' },
    files: [
      { fileName: 'Gebühren.pdf', mimeType: 'application/pdf', checksum: computeChecksum('fees') },
      { fileName: 'Card.jpg', mimeType: 'image/jpeg', checksum: computeChecksum('card') },
    ],
  };

  test('a bundle opens', async () => {
    const app = await runningApp();
    await importArchive(app, readFixture('bundle-v1.zip'));
    expect((await snapshotApp(app)).items).toMatchObject([EXPECTED_ITEM]);
  });

  test('a backup opens', async () => {
    const app = await runningApp();
    await importArchive(app, readFixture('backup-v1.zip'));
    const { items, ...rest } = await snapshotApp(app);
    expect(items.sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
      { title: 'Film club', status: 'done', outcome: 'cancelled', planPeriod: 'yearly' },
      { ...EXPECTED_ITEM, snooze: { date: '2027-06-02', time: '18:30' } },
    ]);
    expect(rest).toMatchObject({
      categories: [{ name: 'Unused', color: '#999999' }, EXPECTED_ITEM.category],
      settings: [{ defaultOffsets: '[14,2]', defaultAlertTime: '07:15' }],
    });
  });
});
