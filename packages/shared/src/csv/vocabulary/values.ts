import type { Unit } from '../../calendar';
import type { ItemType, Status } from '../../item/kinds';
import { phrases, words, type Words } from './words';

/** Whole cells that stand where a value would. */
export const PLACEHOLDERS = phrases({
  nothing: `n a, na, none, no, nil, null, nan, undefined, unknown, tbd, tbc, tba, not applicable,
    not sure, not set, no date, no warranty, no guarantee, no returns, final sale, invalid date`,
  forever: `lifetime, life, life time, for life, lifelong, lifetime warranty, limited lifetime,
    lifetime limited, lifetime guarantee, limited lifetime warranty, forever, never, never expires,
    no expiry, no expiration, unlimited, perpetual, permanent, ongoing`,
});

/** The last three are what DumbAssets writes under "Type". */
export const NO_CATEGORY = /^(no category|uncategori[sz]ed|asset|(sub.?)?component)\W*$/i;

export const ANSWERS = phrases({
  yes: 'yes, y, true, t, 1, 1 0, x, on, checked',
  no: 'no, n, false, f, 0, 0 0, off, unchecked, not yet',
});

export const MONTHS = `january february march april may june july august september october
  november december`.split(/\s+/);

export const DATE_FILLER =
  words(`mon monday tue tues tuesday wed weds wednesday thu thur thurs thursday
  fri friday sat saturday sun sunday st nd rd th the of on at by until till before due ends expires
  exp renews each every month`);

export const UNIT_NAMES = phrases<Unit>({
  days: 'd, day, days',
  weeks: 'w, wk, wks, week, weeks',
  months: 'm, mo, mos, mon, mth, mths, mnth, month, months',
  years: 'y, yr, yrs, year, years, annum',
});

export const NUMBER_NAMES = phrases({
  1: 'a, an, one',
  2: 'two, other',
  3: 'three',
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten',
  12: 'twelve',
  14: 'fourteen',
  18: 'eighteen',
  30: 'thirty',
  60: 'sixty',
  90: 'ninety',
});

export const PERIOD_NAMES = phrases({
  none: 'none, once, one time, onetime, one off, once off, single, lifetime, non recurring',
  daily: 'daily',
  weekly: 'weekly, pw, p w',
  'every 2 weeks': 'biweekly, bi weekly, fortnightly, fortnight',
  'every 4 weeks': '4 weekly, four weekly',
  monthly: 'monthly, mthly, pm, p m, pcm',
  'every 2 months': 'bimonthly, bi monthly, 2 monthly',
  'every 3 months': 'quarterly, quarter, qtr, qtrly, q, 3 monthly, three monthly',
  'every 6 months': `semiannual, semiannually, semi annual, semi annually, biannual, biannually,
    bi annual, bi annually, half yearly, half year, twice a year, twice yearly, 6 monthly, six monthly`,
  yearly: 'yearly, annual, annually, yrly, pa, p a',
  'every 2 years': 'biennial, biennially, 2 yearly',
  'every 3 years': 'triennial, triennially',
});

/** Where a cell has several, as in "Trial subscription", the first here counts. */
export const TYPE_VALUES: [ItemType, Words][] = [
  ['trial', words('trial trials')],
  ['warranty', words('warranty warranties guarantee')],
  ['return', words('return returns refund exchange')],
  [
    'renewal',
    words('renewal renewals renew renews subscription subscriptions membership recurring'),
  ],
];

/** These are renewals in a column of types, but don't make a column one. */
export const RENEWED_THINGS = words(
  'sub insurance license licence contract bill domain permit policy',
);

/** "Expired" only repeats what the date says, and a past date changes no status. */
export const STATUS_NAMES = phrases<Status>({
  active: `active, enabled, current, open, ongoing, live, running, valid, covered, pending, upcoming,
    due, overdue, paid, unpaid, expired, expiring, expires, in, under, out of warranty, trial, free trial,
    on trial, trialing, subscribed, renewing, renewed, auto, keep, keeping, to, not, will, ok, deciding`,
  done: `done, inactive, not active, disabled, cancelled, canceled, unsubscribed, stopped, ended,
    terminated, discontinued, closed, complete, completed, finished, returned, refunded, claimed,
    sent back`,
  archived: 'archived, archive',
});

/** Marks that are safe beside a number in a cell, though not in running text. */
export const CURRENCY_NAMES = phrases({
  $: 'dollar, dollars',
  '£': 'pound, pounds, sterling',
  USD: 'us dollar, us dollars',
  EUR: 'euro, euros',
  JPY: 'yen',
  Rs: 'rupee, rupees',
  CHF: 'fr, sfr',
  BGN: 'лв',
  HUF: 'ft',
  RON: 'lei',
  IDR: 'rp',
  MXN: 'mex',
  MYR: 'rm',
  ZAR: 'r',
});
