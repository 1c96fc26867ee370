import type { Meaning } from '../reading';
import * as W from './headerWords';
import { words, type Words } from './words';

export interface HeaderRule {
  meaning: Meaning;
  /** The header has a word from each of these. */
  needs: Words[];
  unless?: Words;
  /** The header has no other word. */
  alone?: true;
  /** Applies only while no column has this meaning. */
  lastResort?: true;
  /** Applies to a column with no values too. */
  certain?: true;
  /** The values are words: not dates, amounts, links, or yes and no. */
  wordy?: true;
}

const rule = (
  meaning: Meaning,
  needs: (string | Words)[],
  options?: Omit<HeaderRule, 'meaning' | 'needs'>,
): HeaderRule => ({ meaning, needs: needs.map((part) => words(part)), ...options });

const alone = true;
const certain = true;
const lastResort = true;
const wordy = true;

const PERIOD_UNITS = words('week month quarter year annum');

// A price of 45000 would pass for a spreadsheet's serial date.
const NOT_A_DATE = words(W.MONEY, W.IDENTIFIER);
const NOT_A_DEADLINE = words(W.REMINDER, NOT_A_DATE, 'maintenance inspection calibration card');
const NOT_AHEAD = words(NOT_A_DEADLINE, W.PAST);
const NOT_A_LENGTH = words(W.MONEY, W.END, W.REMINDER, 'notice grace scope');
// "Order status: Completed" and "To be cancelled: No" must not mark the item as done.
const NOT_A_STATUS = words(
  W.REMINDER,
  'order delivery shipping shipment payment auto autopay registration rebate setup to be can',
);
const NOT_A_NAME = words(W.IDENTIFIER, W.CONTACT, 'type category status user owner account file');

/**
 * A column takes the first rule that its header matches and its values fit, so "Warranty" is a
 * deadline over dates and a length over "2 years". Among columns, the earlier rule ranks higher.
 */
export const HEADER_RULES: HeaderRule[] = [
  rule('merchant', ['sold', 'by']),
  rule('unused', [words(W.BOOKKEEPING, 'sold')]),
  rule('unused', [W.PAST, 'used use login seen']),
  rule('notes', ['field']),
  rule('title', ['title'], { alone }),
  rule('lifetime', ['lifetime']),
  rule('alertTime', [W.REMINDER, 'time at']),
  rule('reminders', [W.REMINDER, 'offsets'], { certain }),
  rule('reminders', [W.REMINDER], { unless: words('set sent date') }),
  rule('currency', ['currency curr ccy']),
  rule('reference', ['serial serials sn imei vin']),
  rule('reference', ['s', 'n'], { alone }),
  rule('reference', ['order invoice receipt policy contract confirmation', W.IDENTIFIER]),

  rule('deadline', [words(W.CANCEL, 'notice'), 'by before deadline until last'], { certain }),
  rule('deadline', ['deadline'], { certain }),
  rule('deadline', ['next', words(W.BILLING, W.RENEWAL, 'due')], { unless: NOT_AHEAD, certain }),
  rule('deadline', [W.RETURN, 'by before'], { certain }),
  rule('deadline', [W.RENEWAL], { unless: words(NOT_AHEAD, W.START) }),
  rule('deadline', ['next due upcoming'], { unless: words(NOT_AHEAD, 'service review delivery') }),
  rule('deadline', [W.END], { unless: NOT_A_DEADLINE, certain }),
  rule('deadline', ['last final', words(W.COVER, 'day chance')]),
  rule('deadline', [W.BILLING, 'starts begins'], { lastResort }),
  rule('start', [W.COVER, 'start starts begins']),
  rule('start', [W.START], { unless: NOT_A_DATE }),
  rule('deadline', [W.COVER], { unless: words(NOT_A_DEADLINE, 'claim registered sent received') }),
  rule(
    'start',
    ['delivered delivery received arrived install installed invoice receipt sale from'],
    {
      unless: NOT_A_DATE,
    },
  ),
  rule('start', [words(W.PAST, 'paid renewed registered registration')], {
    unless: words(NOT_A_DATE, 'to'),
  }),
  rule('deadline', [words(W.BILLING, W.CANCEL, 'converts conversion to by before')], {
    lastResort,
    unless: NOT_A_DEADLINE,
  }),

  // These precede the period rules, which would read 5 under "Per month" as every 5 months.
  rule('amount', ['per', PERIOD_UNITS], { alone }),
  rule('amount', ['per', PERIOD_UNITS, words(W.BILLING, 'paid')]),

  rule('length', [W.COVER, words(W.LENGTH, 'days months years')], {
    unless: NOT_A_LENGTH,
    certain,
  }),
  rule('length', [W.COVER], { unless: words(NOT_A_LENGTH, W.IDENTIFIER, W.NOTES, 'refund') }),
  rule('period', ['cycle frequency freq interval recurrence cadence often every repeat repeats']),
  rule('period', [words(W.BILLING, W.RENEWAL)], { unless: words(W.MONEY, W.END, 'notice days') }),
  rule('length', [words(W.LENGTH, 'contract')], { unless: NOT_A_LENGTH }),
  rule('length', ['days weeks months years'], { alone }),
  rule('period', ['period term plan type schedule recurring per paid'], { unless: NOT_A_LENGTH }),

  rule('amount', [W.PRICE, words(W.RENEWAL, 'after then regular')], { unless: words('tax') }),
  rule('amount', [W.PRICE], { alone }),
  rule('amount', [W.PRICE, words(W.BILLING, 'purchase purchased paid')]),
  rule('amount', [W.PRICE], {
    unless: words(W.WARRANTY, 'trial refund shipping repair replacement'),
  }),
  rule('amount', ['weekly monthly quarterly yearly annual annually'], { alone }),
  rule('amount', [words(W.MONEY, 'paid much then')], { lastResort, unless: W.RETURN }),
  rule('amount', [words(W.BILLING, 'refund per after')], {
    lastResort,
    unless: words('date day method card'),
  }),

  rule('type', ['type kind']),
  rule('type', [W.TRIAL], {
    unless: words(W.MONEY, W.START, W.END, 'active cancelled canceled used shipping returns'),
  }),
  rule('status', ['status state'], { unless: NOT_A_STATUS }),
  rule(
    'status',
    ['archived inactive disabled cancelled canceled done completed returned refunded claimed'],
    { unless: NOT_A_STATUS },
  ),
  rule('status', ['sent', 'back'], { alone }),
  rule('status', ['active'], { unless: words(NOT_A_STATUS, W.WARRANTY) }),
  // Early versions of Wallos misspell it.
  rule('category', ['category categories categpry cat'], { unless: words('sub') }),
  rule('category', ['group genre department folder class'], { wordy }),
  rule('category', ['type kind'], {
    wordy,
    unless: words(W.COVER, W.BILLING, W.RENEWAL, 'plan card account'),
  }),
  rule('link', [words(W.CANCEL, W.RETURN, 'manage claim')]),
  rule('link', ['url link']),
  rule('merchant', [W.MERCHANT], { alone }),
  rule('merchant', [W.MERCHANT], { wordy, unless: words(NOT_A_NAME, W.WARRANTY, 'url link') }),
  rule('link', ['website web site page portal']),
  rule('merchant', ['purchase purchased bought ordered', 'from at where place location'], {
    wordy,
  }),
  rule('merchant', ['from where source'], { alone, wordy }),
  rule('reference', ['reference ref order'], { alone }),

  rule('title', [W.THING, W.NAME], { lastResort, unless: NOT_A_NAME }),
  rule('title', ['name'], { alone, lastResort }),
  rule('title', [W.THING], { alone, lastResort, wordy }),
  rule('title', [words(W.THING, W.NAME, 'what')], { lastResort, wordy, unless: NOT_A_NAME }),
  rule('title', ['description desc subject trial purchase bill policy contract platform'], {
    alone,
    lastResort,
    wordy,
  }),

  rule('notes', [W.NOTES]),
  rule('notes', [words(W.MAKER, W.MERCHANT, W.CANCEL, W.CONTACT, 'serial order url link website')]),
  rule('notes', [
    'status plan tier method scope location place room tags labels notice reason size color colour',
  ]),
];

/** Every word that the rules know, for splitting a header such as PURCHASEDATE. */
export const HEADER_WORDS = words(
  'is of on count',
  ...HEADER_RULES.flatMap(({ needs, unless }) => (unless ? [...needs, unless] : needs)),
);
