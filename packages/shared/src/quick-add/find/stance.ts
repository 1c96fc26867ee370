import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { LengthMention } from './lengths';
import { isAdvert, isAside, isPitched } from './pitch';
import type { Price } from './prices';

const CONDITION = /\b(?:if|unless|until|once|when|after|be)\b[^.]*$/i;

/** The uses of "free" that mean a trial: "free until May 3", "a month free". */
function freeSpells(passage: Passage, lengths: LengthMention[], hasRecurringPrice: boolean) {
  const spells = lengths.filter(({ use }) => use !== 'period' && use !== 'wait');
  return passage
    .all('free')
    .filter((free) => !passage.near(free, ['return', 'warranty'], hasRecurringPrice ? 3 : 8))
    .filter(
      (free) =>
        passage.after(free, ['ends', 'until'], 3) ||
        passage.anyWithin(spells, free, 5) ||
        (hasRecurringPrice && /\b(?:your|it's) $/i.test(passage.leadUp(free))),
    );
}

/** Whether a trial is running, and not over or on offer. */
function isLive(passage: Passage, trial: Span) {
  const leadUp = passage.leadUp(trial);
  // Once a renewal is announced, "a trial" is someone else's.
  const renewal = Math.max(20, passage.all('renew')[0]?.first ?? Infinity);
  const isOffered =
    (trial.first > renewal && /\ban? [^.\n]*$/i.test(leadUp)) ||
    (!passage.isTerse && isPitched(passage, trial));
  const isOver =
    passage.before(trial, ['over'], 2) ??
    (passage.after(trial, ['over'], 4) && !CONDITION.test(leadUp));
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
  const trials = [...passage.all('trial'), ...freeSpells(passage, lengths, hasRecurringPrice)];
  return {
    hasRecurringPrice,
    hasLiveTrial:
      trials.some((trial) => isLive(passage, trial)) ||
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
