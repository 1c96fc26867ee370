import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { UNIT_WORDS, type LengthMention } from './lengths';
import { isAdvert, isAside, isPitched } from './pitch';
import type { Price } from './prices';

const OWNED_PREFIX = /\b(?:from|of|with|during|in|before) your (?:[\w-]+ ){0,2}$/i;
const CONDITION =
  /(?:\b(?:if|unless|until|once|when|after|before|be)\b[^.]*|(?:\bnot|n't) (?:yet )?)$/i;

/** Whether "free" describes a product, as in "a free coffee", and not the owner's plan. */
export const describesProduct = (passage: Passage, free: Span) =>
  passage.precedesUnknownWord(free) &&
  !UNIT_WORDS.has(passage.word(free.last + 1).lower) &&
  /^ [a-z]/.test(passage.sequel(free));

/** Finds the uses of "free" that mean a trial: "free until May 3", "a month free". */
function findFreePeriods(passage: Passage, lengths: LengthMention[], hasRecurringPrice: boolean) {
  const durations = lengths.filter(({ use }) => use !== 'period' && use !== 'wait');
  return passage
    .all('free')
    .filter((free) => passage.isTerse || !describesProduct(passage, free))
    .filter((free) => !passage.near(free, ['return', 'warranty'], hasRecurringPrice ? 3 : 8))
    .filter(
      (free) =>
        passage.after(free, ['ends', 'until'], 3) ||
        passage.anyWithin(durations, free, 5) ||
        (hasRecurringPrice && /\b(?:your|it's) $/i.test(passage.leadUp(free))),
    );
}

/** Whether a trial is running, and not over or on offer. */
function isActiveTrial(passage: Passage, trial: Span) {
  const prefix = passage.leadUp(trial);
  // Once a renewal is announced, "a trial" is someone else's.
  const renewal = Math.max(20, passage.all('renew')[0]?.first ?? Infinity);
  const isOffered =
    (trial.first > renewal && /\ban? [^.\n]*$/i.test(prefix)) ||
    (!passage.isTerse && isPitched(passage, trial) && !OWNED_PREFIX.test(prefix));
  const isOver =
    passage.before(trial, ['over'], 2) ??
    ((passage.after(trial, ['over'], 4) || passage.sequel(trial).startsWith(' is over')) &&
      !CONDITION.test(prefix));
  return !isOffered && !isOver;
}

/** Whether a zero is what is due now, and not a tax or a fee. */
function isNothingDue(passage: Passage, price: Price) {
  if (price.amount > 0 || passage.before(price, ['part'], 2)) return false;
  return (
    /(?:today|now|total|paid)\b.{0,12}$|for \W$/i.test(passage.leadUp(price)) ||
    /^.{0,4} (?:today|now|due|for|until)/i.test(passage.sequel(price))
  );
}

/** Where the owner stands, going by the text as a whole. */
export function findStance(
  passage: Passage,
  lengths: LengthMention[],
  prices: Price[],
  periods: Span[],
) {
  const hasRecurringPrice = prices.some(
    (price) => price.amount > 0 && passage.anyWithin(periods, price, 4) && !isAside(passage, price),
  );
  const trials = [...passage.all('trial'), ...findFreePeriods(passage, lengths, hasRecurringPrice)];
  return {
    trials,
    hasRecurringPrice,
    hasLiveTrial:
      trials.some((trial) => isActiveTrial(passage, trial)) ||
      // Nothing to pay now and a price later is a trial, whatever it is called.
      (hasRecurringPrice && prices.some((price) => isNothingDue(passage, price))),
    isAdvert: isAdvert(passage),
    isCancelled: passage.all('cancelled').some((span) => !CONDITION.test(passage.leadUp(span))),
    isRefunded: passage
      .all('refunded')
      .some(
        (span) => !CONDITION.test(passage.leadUp(span)) && !/^ request/i.test(passage.sequel(span)),
      ),
  };
}
