import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read } from './support';

// The rows are invented. Their layout follows each exporter's source.
const readFixture = (name) =>
  read(readFileSync(join(__dirname, 'fixtures', `${name}.csv`), 'utf8'));

test('reads Wallos, with its escaped text and unquoted links', async () => {
  expect((await readFixture('wallos')).items).toMatchObject([
    {
      title: "Salt & Pip's",
      type: 'renewal',
      deadlineDate: '2030-05-02',
      renewalPeriod: 'every 6 weeks',
      amount: 45.5,
      currency: 'PLN',
      link: 'https://pip.example/a,b?c=1&d=2',
      status: 'active',
    },
    { renewalPeriod: 'daily', currency: 'CHF', category: null, status: 'done' },
    { renewalPeriod: 'none', currency: 'MXN', category: 'Books' },
  ]);
});

test('unescapes Wallos text exactly once', async () => {
  const { items } = await read([
    'Name,Next Payment,Paid By,Notifications',
    '&amp;lt;b,2030-05-01,Me,Enabled',
  ]);
  expect(items).toMatchObject([{ title: '&lt;b' }]);
});

test('reads early Wallos, which has no cycle and misspells a header', async () => {
  expect((await readFixture('wallos-early')).items).toMatchObject([
    { type: 'renewal', category: 'Music', link: 'https://tunes.example/a,b', status: 'done' },
  ]);
});

test('reads Warracker, adding up years, months and days', async () => {
  expect(await readFixture('warracker')).toMatchObject({
    items: [
      {
        type: 'warranty',
        deadlineDate: '2029-01-05',
        status: 'active',
        merchant: 'Nailery',
        reference: 'A1, B2',
      },
      { deadlineDate: '2031-03-02' },
    ],
    skipped: [{ row: 4, reason: expect.stringContaining('for life') }],
  });
});

test('reads early Warracker, where no date is written as 1970', async () => {
  expect(await readFixture('warracker-early')).toMatchObject({
    items: [{ type: 'warranty', startDate: '2029-01-05', deadlineDate: '2031-01-05' }],
    skipped: [{ title: 'Anvil' }],
  });
});

test('reads Homebox, where a zero price or date is blank', async () => {
  expect(await readFixture('homebox')).toMatchObject({
    items: [
      {
        title: 'Mower',
        type: 'warranty',
        deadlineDate: '2032-04-01',
        amount: 310,
        merchant: 'Nailery',
        status: 'archived',
      },
      { title: 'Rake', startDate: null, amount: null, merchant: '', notes: 'Manufacturer: Acme' },
    ],
    skipped: [{ title: 'Pot' }],
  });
});

test('reads DumbAssets, with a second warranty as a second item', async () => {
  expect(await readFixture('dumbassets')).toMatchObject({
    items: [
      { title: 'Boiler', deadlineDate: '2031-10-01', category: null },
      { title: 'Boiler (second warranty)', deadlineDate: '2039-10-01', startDate: '2029-10-01' },
    ],
    skipped: [{ title: 'Valve' }],
  });
});
