import { read } from './support';

async function withCell(header, cell, context?) {
  const { items, said } = await read(
    [`Name,Next payment,${header}`, `Tunes,2030-05-01,"${cell}"`],
    context,
  );
  return { ...items[0], said };
}

test.each([
  ['Price', '$1,299.00', 1299, 'CAD'],
  ['Price', '1.299,50 €', 1299.5, 'EUR'],
  ['Price', '1\u00a0299,50 kr', 1299.5, 'SEK'],
  ['Price', "Fr. 1'299.–", 1299, 'CHF'],
  ['Price', '₹1,29,999', 129999, 'INR'],
  ['Price', '$12 USD', 12, 'USD'],
  ['Price', '$.99', 0.99, 'CAD'],
  ['Price', 'about 5 euros', 5, 'EUR'],
  ['Price', '1.599E+01', 15.99, 'CAD'],
  ['Price', 'Free', 0, 'CAD'],
  ['Cost (£)', '4', 4, 'GBP'],
  ['Price in AUD', '$4', 4, 'AUD'],
])('reads %s of %s on a Canadian phone', async (header, cell, amount, currency) => {
  expect(await withCell(header, cell, { currency: 'CAD' })).toMatchObject({ amount, currency });
});

test.each([
  ['Cycle', 'Annual', 'yearly'],
  ['Cycle', 'Billed monthly', 'monthly'],
  ['Cycle', 'once a year', 'yearly'],
  ['Cycle', 'Quarterly', 'every 3 months'],
  ['Cycle', 'Semi-annually', 'every 6 months'],
  ['Cycle', 'every other week', 'every 2 weeks'],
  ['Cycle', '12 months', 'every 12 months'],
  ['Cycle', 'One-off', 'none'],
  ['Billing cycle (months)', '3', 'every 3 months'],
  ['Price', '$9.99/mo', 'monthly'],
  ['Cost per year', '99', 'yearly'],
])('takes the period from %s of %s', async (header, cell, renewalPeriod) => {
  expect(await withCell(header, cell)).toMatchObject({ renewalPeriod });
});

test.each([
  ['Status', 'Canceled', 'done'],
  ['Status', 'Not active', 'done'],
  ['Status', 'To cancel', 'active'],
  ['Status', 'Not cancelled', 'active'],
  ['Status', 'Expired', 'active'],
  ['Active?', 'No', 'done'],
  ['Cancelled?', '✓', 'done'],
  ['Cancelled?', 'No', 'active'],
  ['Cancelled on', '2030-01-01', 'done'],
  ['Archived', 'TRUE', 'archived'],
])('takes the status from %s of %s', async (header, cell, status) => {
  expect(await withCell(header, cell)).toMatchObject({ status });
});

test.each([
  ['Website', 'tunes.example/cancel', { link: 'https://tunes.example/cancel' }],
  ['Serial No.', '00123', { reference: '00123' }],
  ['Payment Method', 'Visa', { notes: 'Payment method: Visa' }],
  ['Comments', 'R&amp;B', { notes: 'R&amp;B', reminderOffsets: [5, 2], alertTime: '08:30' }],
  ['Remind me', '1 day, 2 weeks', { reminderOffsets: [14, 1] }],
  ['Alert time', '6:30:00 PM', { alertTime: '18:30' }],
])('brings %s along', async (header, cell, fields) => {
  expect(await withCell(header, cell)).toMatchObject(fields);
});

test.each([
  ['Price', '(4.50)', { amount: 4.5 }, 'negative'],
  ['Price', '8.3333', { amount: 8.33 }, 'rounded'],
  ['Price', '1.299', { amount: 1299 }, 'thousands'],
  ['Price', '4', { currency: 'USD' }, 'No currency'],
  ['Price', '¥400', { currency: 'JPY' }, 'taken as JPY'],
  ['Cycle', 'Bimonthly', { renewalPeriod: 'every 2 months' }, 'taken as every 2 months'],
  ['Status', 'Paused', { status: 'active', notes: 'Status: Paused' }, 'put in the notes'],
  [
    'Started',
    '2031-01-01',
    { startDate: null, notes: 'Start date: 2031-01-01' },
    'after the deadline',
  ],
  ['Store', 'x'.repeat(81), { merchant: 'x'.repeat(80), notes: 'x'.repeat(81) }, 'shortened to 80'],
  ['Notes', 'x'.repeat(2001), { notes: 'x'.repeat(2000) }, 'shortened to 2,000'],
])('tells the owner what became of an odd %s (%#)', async (header, cell, fields, words) => {
  expect(await withCell(header, cell)).toMatchObject({
    ...fields,
    said: expect.stringContaining(words),
  });
});

test("keeps a row whose amount or link can't be used, with those cells in its notes", async () => {
  const { items, notes } = await read([
    'Name,Next payment,Price,URL',
    'A,2030-05-01,$4,https://a.example',
    'B,2030-05-01,varies,javascript:go()',
  ]);
  expect(items[1]).toMatchObject({
    amount: null,
    link: '',
    notes: 'Price: varies\nUrl: javascript:go()',
  });
  expect(notes.map(({ rows }) => rows)).toEqual([[3], [3]]);
});

test.each([
  ['Order status', 'Completed'],
  ['Payment status', 'Complete'],
  ['Auto-renew status', 'Off'],
  ['Registration completed', 'Yes'],
  ['To be cancelled?', 'No'],
])('keeps the item active when %s is %s', async (header, cell) => {
  expect(await withCell(header, cell)).toMatchObject({ status: 'active' });
});

test('reports which column marked a row as done', async () => {
  const { notes } = await read([
    'Item,Return by,Sent back?',
    'Cap,2030-05-01,FALSE',
    'Hat,2030-05-01,TRUE',
  ]);
  expect(notes).toEqual([
    { rows: [3], message: '“Sent back?” was read as done, so there will be no reminders.' },
  ]);
});

test.each(['Per month,Per year', '£/month,£/year', 'Payment per month,Paid per year'])(
  'reads the amount and the period from the non-empty column of %s',
  async (headers) => {
    const { items } = await read([
      `Name,${headers},Renews`,
      'Tunes,5,,2030-05-01',
      'Cloud,,49,2030-06-01',
    ]);
    expect(items).toMatchObject([
      { amount: 5, renewalPeriod: 'monthly' },
      { amount: 49, renewalPeriod: 'yearly' },
    ]);
  },
);

test('removes the page URL from a Notion relation', async () => {
  const item = await withCell('Category', 'Music (https://www.notion.so/Music-1a2b?pvs=21)');
  expect(item.category).toBe('Music');
});
