import { read } from './support';

test.each([
  [
    'What,Where bought,When,How much,Guarantee',
    'Hob,Sparks,3 May 2029,£400,5 yrs',
    'title merchant start amount length',
    'warranty',
  ],
  [
    'App,Signed up,Trial length,Price after trial',
    'Dozy,2030-04-03,7 days,$69/yr',
    'title start length amount',
    'trial',
  ],
  [
    'Order Date,Order #,Description,Total,Return By,Refund Amount',
    '2030-04-01,45001,Cap,20,2030-05-01,15',
    'start reference title amount deadline unused',
    'return',
  ],
  [
    'PRODUCTNAME,PURCHASEPRICE,WARRANTYEXPIRES',
    'Oven,45000,47600',
    'title amount deadline',
    'warranty',
  ],
  [
    'Membership,Fee,Renews,Renews on',
    'Pool,30,every 4 weeks,2030-05-01',
    'title amount period deadline',
    'renewal',
  ],
  [
    'Name,Type,Plan type,📅 Due',
    'Tunes,Music,Annual,2030-05-01',
    'title category period deadline',
    'renewal',
  ],
  ['Club,Dues,Renews on', 'Chess,54,2030-05-01', 'title amount deadline', 'renewal'],
  ['Name,Category,Date', 'Cap,Return,2030-05-01', 'title type deadline', 'return'],
  [
    'Domain,Registrar,Expires,Auto Renew',
    'a.example,Names,2031-01-01,On',
    'title merchant deadline unused',
    'renewal',
  ],
  [
    'Item ID,Item Description,Warranty End,Days Left',
    '1,Laptop,2031-01-01,266',
    'unused title deadline unused',
    'warranty',
  ],
  [
    'Brand,Model,S/N,Date of Purchase,Warranty (Years)',
    'Acme,X2,991,2029-01-01,2.5',
    'title title reference start length',
    'warranty',
  ],
  [
    'Service,Start Date,First Charge',
    'Dozy,2030-04-03,2030-04-17',
    'title start deadline',
    'trial',
  ],
  [
    'Purchase,Delivered,Last day to return',
    'Cap,2030-04-03,2030-04-17',
    'title start deadline',
    'return',
  ],
  [
    'Free trial,Started on,Days,Trial Cost,Monthly Fee',
    'Dozy,2030-04-03,14,0,9.99',
    'title start length unused amount',
    'trial',
  ],
  [
    'Product,Store / Website,Return deadline,Refund',
    'Cap,caps.example,2030-05-01,$20',
    'title merchant deadline amount',
    'return',
  ],
  [
    'Desc,Purch. Date,Wty Exp.,Store',
    'Saw,2030-01-01,2031-01-01,Sparks',
    'title start deadline merchant',
    'warranty',
  ],
  ['Gift,Shop,Take back by', 'Cap,Sparks,2030-05-01', 'title merchant deadline', 'return'],
  ['Provider,Used by,Renews', 'Tunes,Everyone,2030-05-01', 'title unused deadline', 'renewal'],
  ['Name,Term,Renewal', 'Domain,1 year,2030-05-01', 'title period deadline', 'renewal'],
])('maps the columns of %s', async (header, row, meanings, type) => {
  expect(await read([header, row])).toMatchObject({ meanings, items: [{ type }] });
});

test('joins a number with the unit in the next column', async () => {
  const { items } = await read(['Name,Every,Unit,Next payment', 'Box,3,Month(s),2030-05-01']);
  expect(items).toMatchObject([{ renewalPeriod: 'every 3 months' }]);
});

test('takes the type from a heading above the table', async () => {
  const { items } = await read(['My free trials', '', 'Service,Ends', 'Dozy,2030-05-01']);
  expect(items).toMatchObject([{ type: 'trial' }]);
});

test('says so when nothing gives the type', async () => {
  expect((await read(['Item,Expires', 'Pass,2030-05-01'])).said).toContain("doesn't say the type");
});

test.each([[[]], [['Bezeichnung;Preis;Ablauf']]])(
  'goes by the values under headers %j, and says so',
  async (header) => {
    const { items, said } = await read([...header, 'Tunes;9,99 €;25.05.2030']);
    expect(items).toMatchObject([{ title: 'Tunes', amount: 9.99, deadlineDate: '2030-05-25' }]);
    expect(said).toContain('No header names the deadline');
  },
);

test('names what is missing when no column gives a deadline', async () => {
  expect(await read(['Name,Purchase Date', 'Hob,2029-01-01'])).toMatchObject({
    items: [],
    problem: expect.stringContaining('No column holds a deadline'),
  });
});

describe("the owner's choices", () => {
  const SHEET = ['Name,Room,Bought,Expires', 'Hob,Kitchen,01/02/2030,03/04/2031'];

  test('a chosen column replaces the guessed one', async () => {
    const { items, meanings } = await read(SHEET, {}, { meanings: { 1: 'title', 2: 'deadline' } });
    expect(meanings).toBe('unused title deadline unused');
    expect(items).toMatchObject([
      { title: 'Kitchen', deadlineDate: '2030-01-02', startDate: null },
    ]);
  });

  test('a column that is left out stays out', async () => {
    expect((await read(SHEET, {}, { meanings: { 1: 'unused' } })).items).toMatchObject([
      { notes: '' },
    ]);
  });

  test('the type and the date order apply to every row', async () => {
    const { items, said } = await read(SHEET, {}, { type: 'return', dateOrder: 'day-first' });
    expect(items).toMatchObject([
      { type: 'return', startDate: '2030-02-01', deadlineDate: '2031-04-03' },
    ]);
    expect(said).toBe('');
  });
});
