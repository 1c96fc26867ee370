import { read } from './support';

const deadlines = async (cells, context?, choices?) => {
  const reading = await read(
    ['Item,Warranty ends', ...cells.map((cell) => `Hob,"${cell}"`)],
    context,
    choices,
  );
  return { ...reading, dates: reading.items.map(({ deadlineDate }) => deadlineDate) };
};

test.each([
  '2030-09-23',
  '2030/9/23',
  '20300923',
  '9/23/30',
  '23.09.2030',
  '23-Sep-30',
  '23SEP2030',
  'Sept. 23, 2030',
  'Monday, September 23rd, 2030',
  'the 23rd of September 2030',
  '9/23/2030 11:59 PM',
  'Sep 23, 2030 at 5pm',
  '2030-09-23T23:30:00-05:00',
  'Mon, 23 Sep 2030 00:00:00 GMT',
  '47749',
  '47749.75',
  '２０３０-０９-２３',
])('reads %s', async (cell) => {
  expect(await deadlines([cell])).toMatchObject({ dates: ['2030-09-23'], said: '' });
});

test.each([
  ['5-Mar', '2031-03-05', 'no year'],
  ['15th', '2030-04-15', 'no month'],
  ['June 2031', '2031-06-01', 'no day'],
])('completes %s, and says so', async (cell, date, words) => {
  expect(await deadlines([cell])).toMatchObject({
    dates: [date],
    said: expect.stringContaining(words),
  });
});

test.each(['Mar-31', "Mar '31"])('parses %s as a month and a year', async (cell) => {
  expect((await deadlines([cell])).dates).toEqual(['2031-03-01']);
});

test.each(['12 month', '12-month', '12 mon'])('parses %s as a length, not a day', async (cell) => {
  const { items } = await read(['Item,Bought,Warranty', `Hob,2030-03-01,${cell}`]);
  expect(items).toMatchObject([{ deadlineDate: '2031-03-01' }]);
});

describe('date ranges', () => {
  test.each([
    'April 4, 2030 → April 18, 2030',
    'April 4, 2030 9:00 AM (GMT+2) → April 18, 2030 9:00 AM (GMT+2)',
    '4/4/2030 - 4/18/2030',
    '2030-04-04 to 2030-04-18',
  ])('splits %s into a start date and a deadline', async (cell) => {
    const { items } = await read(['App,Trial period,Price', `Dozy,"${cell}",$5`]);
    expect(items).toMatchObject([
      { type: 'trial', startDate: '2030-04-04', deadlineDate: '2030-04-18', amount: 5 },
    ]);
  });

  test('reads a single date among ranges as the deadline', async () => {
    const { items } = await read(['App,Trial', 'Dozy,2030-04-04 → 2030-04-18', 'Tunes,2030-05-01']);
    expect(items[1]).toMatchObject({ startDate: null, deadlineDate: '2030-05-01' });
  });

  test('leaves a range in a text column intact', async () => {
    const range = '2030-04-04 to 2030-04-18';
    const { items } = await read([
      'App,Renews,Notes',
      `Dozy,2030-06-01,${range}`,
      'Tunes,2030-05-01,Shared',
    ]);
    expect(items[0]).toMatchObject({ startDate: null, notes: range });
  });
});

describe('day and month order', () => {
  test('the year 1 is blank even without its zeros', async () => {
    expect((await deadlines(['2031/01/02', '1/03/17'])).dates).toEqual(['2031-01-02']);
  });

  test('one date settles the column, whatever the region or the owner says', async () => {
    expect(
      await deadlines(['1/2/2031', '25/2/2031'], {}, { dateOrder: 'month-first' }),
    ).toMatchObject({ dates: ['2031-02-01', '2031-02-25'], dateOrder: null });
  });

  test.each([
    [['Item,Bought,Expires', 'Hob,25/2/2030,1/2/2031']],
    [['Item,Expires (DD/MM/YYYY)', 'Hob,1/2/2031']],
  ])('another column or the header settles it in %j', async (lines) => {
    expect(await read(lines)).toMatchObject({
      items: [{ deadlineDate: '2031-02-01' }],
      dateOrder: null,
    });
  });

  test.each([
    ['en-US', '1/2/2031', '2031-01-02', 'month-first'],
    ['en-GB', '1/2/2031', '2031-02-01', 'day-first'],
    ['ja-JP', '31/01/02', '2031-01-02', 'year-first'],
  ])('otherwise %s settles %s, and the owner is told', async (locale, cell, date, dateOrder) => {
    expect(await deadlines([cell], { locale })).toMatchObject({
      dates: [date],
      dateOrder,
      said: expect.stringContaining('two ways'),
    });
  });
});

test.each([
  ['Warranty', '6 months', '2031-02-28'],
  ['Warranty', '1 year 6 months', '2032-02-29'],
  ['Warranty', '2 years (24 months)', '2032-08-31'],
  ['Warranty', '2 years parts, 1 year labor', '2032-08-31'],
  ['Guarantee', 'two years', '2032-08-31'],
  ['Return policy', '30-day', '2030-09-30'],
  ['Trial', '2wks', '2030-09-14'],
  ['Warranty (months)', '18', '2032-02-29'],
  ['warranty_years', '0.5', '2031-02-28'],
])('counts %s of %s from the start date', async (header, cell, deadlineDate) => {
  const { items } = await read([`Item,Bought,${header}`, `Hob,2030-08-31,"${cell}"`]);
  expect(items).toMatchObject([{ deadlineDate }]);
});

test('gives each skipped row its number and reason', async () => {
  const { skipped } = await read([
    'Item,Bought,Warranty length,Expires',
    '"Two\nlines",,,2031-01-01',
    '',
    'Pan,2030-01-01,Lifetime,',
    'Mug,,,N/A',
    'Fan,,,2031-02-30',
    'Saw,,2 years,',
    'Axe,2030-01-01,2,',
    ',,,2031-01-01',
  ]);
  expect(skipped.map(({ row, title, reason }) => `${row} ${title}: ${reason}`)).toEqual([
    '4 Pan: It lasts for life, so it has no deadline.',
    '5 Mug: It has no deadline date.',
    "6 Fan: “2031-02-30” isn't a date.",
    '7 Saw: It has a length, but no start date to count from.',
    "8 Axe: “2” doesn't say how many days, months or years.",
    '9 : It has no title.',
  ]);
});

test('a return window and a warranty on one row are two items', async () => {
  expect(
    (await read(['Item,Warranty until,Return by', 'TV,2032-04-01,2030-05-01'])).items,
  ).toMatchObject([
    { type: 'return', deadlineDate: '2030-05-01' },
    { type: 'warranty', deadlineDate: '2032-04-01' },
  ]);
});

test('a trial counts while it runs, and its renewal after that', async () => {
  const { items } = await read([
    'Name,Trial ends,Next payment',
    'New,2030-04-20,2030-04-21',
    'Old,2029-01-01,2030-05-01',
  ]);
  expect(items).toMatchObject([
    { type: 'trial', deadlineDate: '2030-04-20', notes: 'Next payment: 2030-04-21' },
    { type: 'renewal', deadlineDate: '2030-05-01' },
  ]);
});

test('a cancel-by date before the renewal is the deadline, with the gap as notice', async () => {
  const { items } = await read(['Name,Renews on,Cancel by', 'Pool,2030-06-15,2030-06-01']);
  expect(items).toMatchObject([{ type: 'renewal', deadlineDate: '2030-06-01', noticeDays: 14 }]);
});

test('works out the next renewal for a sheet that has only the last payment', async () => {
  const { items, said } = await read(['Name,Frequency,Last paid', 'Phone,per month,2030-01-31']);
  expect(items).toMatchObject([{ deadlineDate: '2030-04-30', billingDay: 31 }]);
  expect(said).toContain('next renewal');
});
