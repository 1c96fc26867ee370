import type { LengthMention } from './lengths';
import { wordAt, type Passage, type Span } from './passage';
import type { Price } from './prices';
import type { Cue } from './vocabulary';

const YOUR = new Map([['your', true]]);
const POSSESSIONS: Cue[] = [
  'trial',
  'free',
  'subscription',
  'plan',
  'return',
  'warranty',
  'cover',
  'charge',
  'delivery',
  'shipping',
];

/** Whether the words are in a footer's referral, prize draw or the like. */
export function isAside(passage: Passage, span: Span): boolean {
  const aside = passage.before(span, ['aside'], 15);
  return (
    aside !== undefined &&
    !/\byour (?:\w+ ){0,2}(?:trial|plan|subscription|membership)/i.test(
      passage.textOf({ first: aside.last, last: span.last }),
    )
  );
}

/** Whether the words offer something that the owner doesn't have yet: "Try it free for 30 days". */
export function isPitched(passage: Passage, span: Span): boolean {
  if (isAside(passage, span)) return true;
  const pitch = passage.before(span, ['pitch'], 10);
  // Only a command is a pitch, so "we'll start your plan" is none.
  return (
    pitch !== undefined &&
    (!passage.word(pitch.first).joined ||
      /(?:\b(?:and|or|can|also|now|to)|:) $/i.test(passage.leadUp(pitch)))
  );
}

/** Whether the text speaks of a trial that is running, and not of one that is over or on offer. */
function hasLiveTrial(passage: Passage, lengths: LengthMention[], recurs: boolean): boolean {
  const freeSpells = passage
    .all('free')
    .filter((free) => !passage.near(free, ['return', 'warranty'], recurs ? 3 : 8))
    .filter(
      (free) =>
        passage.after(free, ['ends', 'until'], 3) ||
        (recurs && /\b(?:your|it's) $/i.test(passage.leadUp(free))) ||
        lengths.some(
          (length) =>
            length.use !== 'period' && length.use !== 'wait' && passage.steps(free, length) <= 5,
        ),
    );
  // Once a renewal is announced, a trial is someone else's unless the text says otherwise.
  const renewal = Math.max(20, passage.all('renew')[0]?.first ?? Infinity);
  return [...passage.all('trial'), ...freeSpells].some(
    (trial) =>
      (trial.first < renewal || !/\ban? [^.\n]*$/i.test(passage.leadUp(trial))) &&
      !passage.before(trial, ['over'], 2) &&
      (!passage.after(trial, ['over'], 4) ||
        /\b(?:once|when|after) /i.test(passage.leadUp(trial))) &&
      (passage.isTerse || !isPitched(passage, trial)),
  );
}

/** Whether the text sells, with no sign that the owner has bought or joined anything. */
const isAdvert = (passage: Passage): boolean =>
  !passage.isTerse &&
  passage.count('pitch', 'perk', 'elsewhere') >= 2 &&
  passage.all('pitch').some(({ first }) => !passage.word(first).joined) &&
  [...passage.all('pitch'), ...passage.all('perk')].some(({ first }) => first < 20) &&
  passage.count('bought', 'paid', 'total', 'renew') === 0 &&
  !passage
    .where(YOUR)
    .some(
      ({ first }) =>
        passage.cuesAt(first).length === 0 && passage.after(wordAt(first), POSSESSIONS, 6),
    );

const isCancelled = (passage: Passage): boolean =>
  passage
    .all('cancelled')
    .some((span) => !/\b(?:if|unless|until|once|when|be)\b[^.]*$/i.test(passage.leadUp(span)));

/** Where the owner stands, going by the text as a whole. */
export function findStance(
  passage: Passage,
  lengths: LengthMention[],
  prices: Price[],
  periods: Span[],
) {
  const hasRecurringPrice = prices.some(
    (price) =>
      price.amount > 0 &&
      periods.some((period) => passage.steps(price, period) <= 4) &&
      !isAside(passage, price),
  );
  // Nothing to pay now and a price later is a trial, whatever it is called.
  const isUnpaidYet =
    hasRecurringPrice &&
    prices.some(
      (price) =>
        price.amount === 0 &&
        (/(?:today|now|total|paid)\b.{0,12}$|for \W$/i.test(passage.leadUp(price)) ||
          /^.{0,4} (?:today|now|due|for|until)/i.test(passage.sequel(price))) &&
        !passage.before(price, ['part'], 2),
    );
  return {
    hasRecurringPrice,
    hasLiveTrial: isUnpaidYet || hasLiveTrial(passage, lengths, hasRecurringPrice),
    isAdvert: isAdvert(passage),
    isCancelled: isCancelled(passage),
    isRefunded: passage.all('refunded').some((span) => !/^ request/i.test(passage.sequel(span))),
  };
}
