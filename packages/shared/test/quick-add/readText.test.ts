import { APP_STORE_SUBSCRIPTIONS } from '../../src/link';
import { readText } from '../../src/quick-add/readText';

// A Wednesday.
const US = { today: '2027-03-10', locale: 'en-US', currency: 'USD' };
const read = (text: string, context = {}) => readText(text, { ...US, ...context });

test('a confirmation fills in every field', () => {
  expect(
    read(`From: Reelo <hello@reelo.example>
      Your Reelo Plus trial started on March 8, 2027.
      It ends on April 7, 2027, and then costs $11.99 a month.
      Order number: RL-20417
      Cancel at https://reelo.example/account/cancel.
      Unsubscribe: https://reelo.example/manage/mail`),
  ).toEqual({
    type: 'trial',
    title: 'Reelo Plus',
    merchant: 'Reelo',
    startDate: '2027-03-08',
    statedDate: '2027-04-07',
    deadlineDate: '2027-04-07',
    noticeDays: 0,
    amount: 11.99,
    currency: 'USD',
    period: 'monthly',
    link: 'https://reelo.example/account/cancel',
    reference: 'RL-20417',
    quote: 'It ends on April 7, 2027',
  });
});

test('a receipt is titled by its costliest item, and counted from its own date', () => {
  expect(
    read(
      'ELM TOOLS\n03/06/27\nTAPE 4.00\nCORDLESS DRILL 96.00\nS/N: D44-1902\nT0TAL 1OO.OO\n2 YEAR WARRANTY\nelm.example/claims',
    ),
  ).toMatchObject({
    type: 'warranty',
    title: 'Cordless Drill',
    merchant: 'Elm Tools',
    startDate: '2027-03-06',
    deadlineDate: '2029-03-06',
    amount: 100,
    currency: null,
    link: 'https://elm.example/claims',
    reference: 'D44-1902',
    quote: '2 YEAR WARRANTY',
  });
});

test.each([
  ['hulu trial 30 days then 17.99/mo', 'Hulu', null],
  ['iPad from Costco 1 year warranty', 'iPad', 'Costco'],
  ['return blue coat by friday', 'Blue coat', null],
  ['Office 365 renews 4/2 99.99', 'Office 365', null],
  ['disney+ renews apr 2', 'Disney+', null],
])('the typed line "%s" is titled %s', (text, title, merchant) => {
  expect(read(text)).toMatchObject({ title, merchant });
});

test.each([
  '',
  'Netflix',
  'Office 365',
  'Sun hat',
  "May's gift",
  'iPhone 15 Pro',
  '30% off boots',
  'Monday.com',
  'Monday.com trial',
  'Sun hat return',
  'Return sun hat',
  'SAT prep trial',
  'Sunday Times subscription',
  'Renew Sunday Times',
  'USA Today subscription',
  'Cancel USA Today',
  '24 Hour Fitness trial',
  'Netflix monthly',
  'Gym 24/7',
  'Return 1/2 inch drill',
  'Return 3/4 sleeve top',
  'NFL Sunday Ticket renewal',
  'YouTube Sunday Ticket',
  'AirPods 2nd gen warranty',
  'Black Friday TV warranty',
  'Return Black Friday TV',
  'Annual membership',
  'Prime Day return',
])('the plain title "%s" gives no date', (text) => {
  expect(read(text)).toMatchObject({
    type: null,
    statedDate: null,
    deadlineDate: null,
    quote: null,
  });
});

describe('notice', () => {
  test.each([
    ['Your trial ends April 7.', '04-07', '04-07', 0],
    ['Your trial ends April 7. Cancel at least 24 hours before.', '04-07', '04-06', 1],
    ['Cancel your trial at least 48 hours before April 7.', '04-07', '04-05', 2],
    [
      "Your trial ends April 7. We'll remind you 3 days before, so you can cancel.",
      '04-07',
      '04-07',
      0,
    ],
    ['Cancel your trial by April 5, or be charged $9 on April 7.', '04-05', '04-05', 2],
    ['Cancel your trial by April 6, at least 24 hours before it ends.', '04-06', '04-06', 1],
    ['Your plan renews on May 1. Cancel by April 17 to stop it.', '05-01', '04-17', 14],
    ["Your membership renews on May 31. We need 30 days' notice.", '05-31', '05-01', 30],
    ['Apple\nSubscription Confirmed\nYour trial ends April 7.', '04-07', '04-06', 1],
    [
      'Your trial ends April 7. Paid with Apple Pay. Download it from the App Store.',
      '04-07',
      '04-07',
      0,
    ],
    ['Return it by April 7. Tell us 2 days before you come.', '04-07', '04-07', 0],
  ])('%j', (text, stated, lastDay, noticeDays) => {
    expect(read(text)).toMatchObject({
      statedDate: `2027-${stated}`,
      deadlineDate: `2027-${lastDay}`,
      noticeDays,
    });
  });

  test("Apple billing links to Apple's subscriptions page", () => {
    expect(read('Billed to your Apple Account. Renews April 7.').link).toBe(
      APP_STORE_SUBSCRIPTIONS,
    );
  });

  test('a start that the notice would overtake is left out', () => {
    expect(read("Joined today. Your plan renews March 17. We need 30 days' notice.")).toMatchObject(
      { startDate: null, deadlineDate: '2027-02-15' },
    );
  });
});

describe('dates', () => {
  test.each([
    ['en-US', 'renews 04/05/27', '2027-04-05'],
    ['en-GB', 'renews 04/05/27', '2027-05-04'],
    ['en-GB', 'renews 04/25/2027', '2027-04-25'],
    ['en-GB', 'renews May 28', '2027-05-28'],
    ['en-CA', 'renews 27/04/05', '2027-04-05'],
    ['de-DE', 'renews 4.5.2027', '2027-05-04'],
    ['en-US', 'renews 2027-04-05T08:00:00Z', '2027-04-05'],
  ])('in %s, "%s" is %s', (locale, text, date) => {
    expect(read(text, { locale }).statedDate).toBe(date);
  });

  test.each([
    ['trial ends today', '2027-03-10'],
    ['trial ends Monday', '2027-03-15'],
    ['trial ends Friday the 19th', '2027-03-19'],
    ['renews Feb 20', '2028-02-20'],
    ['renews Feb 29', '2028-02-29'],
    ['renews Mar 1', null],
    ['renews April 31', null],
    ['bought Jan 31, 3 month warranty', '2027-04-30'],
    ['bought Jan 2, 30 days to return', null],
    ['Date: March 8, 2027\nYour trial ends in 3 days.', '2027-03-11'],
    ['9999 year warranty', null],
  ])('%j gives %s', (text, date) => {
    expect(read(text).statedDate).toBe(date);
  });
});

test.each([
  ['$9.99', 'AUD', 9.99, 'AUD'],
  ['$9.99', 'GBP', 9.99, 'USD'],
  ['$9.99 USD', 'CAD', 9.99, 'USD'],
  ['CA$1,299', 'USD', 1299, 'CAD'],
  ['1.299,50 €', 'USD', 1299.5, 'EUR'],
  ['Rs. 1,29,999', 'INR', 129999, 'INR'],
  ['99p', 'GBP', 0.99, 'GBP'],
  ['9.99', 'USD', 9.99, null],
])('%s on a phone in %s is %d %s', (price, phone, amount, currency) => {
  expect(read(`Your plan renews April 7 at ${price}.`, { currency: phone })).toMatchObject({
    amount,
    currency,
  });
});

test.each(['javascript:cancel/now', 'https://reelo.example@other.example/cancel'])(
  '%s is not offered as a link',
  (link) => {
    expect(read(`Your trial ends April 7. Cancel at ${link}`).link).toBeNull();
  },
);
