import fs from 'node:fs';
import { addDays } from '@betimes/shared/calendar';
import { endsInCharge, ITEM_TYPES, OUTCOMES, STATUSES } from '@betimes/shared/item/kinds';
import fc from 'fast-check';
import { saveCategory } from '../../src/features/categories/changes';
import { deleteAllData } from '../../src/features/settings/changes';
import {
  backupOf,
  bundleOf,
  checksum,
  everything,
  portrait,
  receive,
  store,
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
const anyFiles = fc.array(fc.tuple(fileName, fc.uint8Array()), { maxLength: 10 });

test('any valid item comes through a bundle and a backup unchanged', async () => {
  const app = await runningApp();
  const { services } = app;
  async function comesThrough(fields, categoryName, files) {
    const category =
      categoryName && (await saveCategory(services, { name: categoryName, color: '#AA5500' }));
    const { id } = await save(services, fields, category?.id ?? null);
    for (const [label, bytes] of files) await store(app, id, label, Buffer.from(bytes));
    const original = await portrait(app, id);

    for (const zip of [await bundleOf(app, id), await backupOf(app)]) {
      await deleteAllData(services);
      const { item } = await receive(app, zip);
      expect(await portrait(app, item?.id ?? id)).toEqual(original);
    }
  }
  const property = fc
    .asyncProperty(anyFields, fc.option(name(40)), anyFiles, comesThrough)
    .afterEach(() => deleteAllData(services));
  await fc.assert(property, { seed: 9, numRuns: 40 });
});

// Owners keep such files for years. Add a fixture for each new version, and never replace one.
describe('files from version 1', () => {
  const fixture = (file) => fs.readFileSync(`${__dirname}/fixtures/${file}`);
  const POOL = {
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
      { fileName: 'Gebühren.pdf', mimeType: 'application/pdf', checksum: checksum('fees') },
      { fileName: 'Card.jpg', mimeType: 'image/jpeg', checksum: checksum('card') },
    ],
  };

  test('a bundle opens', async () => {
    const app = await runningApp();
    await receive(app, fixture('bundle-v1.zip'));
    expect((await everything(app)).items).toMatchObject([POOL]);
  });

  test('a backup opens', async () => {
    const app = await runningApp();
    await receive(app, fixture('backup-v1.zip'));
    const { items, ...rest } = await everything(app);
    expect(items.sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
      { title: 'Film club', status: 'done', outcome: 'cancelled', planPeriod: 'yearly' },
      { ...POOL, snooze: { date: '2027-06-02', time: '18:30' } },
    ]);
    expect(rest).toMatchObject({
      categories: [{ name: 'Unused', color: '#999999' }, POOL.category],
      settings: [{ defaultOffsets: '[14,2]', defaultAlertTime: '07:15' }],
    });
  });
});
