import { best, closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import { isPitched } from '../find/pitch';
import { isSumOfPreviousTwo, type Price } from '../find/prices';
import { overlap, type Span } from '../words/layout';
import type { Cue } from '../words/vocabulary';

const WEIGHTS = {
  nearDeadline: 3,
  only: 1.5,
  subtotalPlusTax: 2.5,
  hasPeriod: 2,
  charged: 1.5,
  total: 1,
  renewalTotal: 2,
  later: 2,
  risesTo: 2,
  earlier: -4.5,
  risesFrom: -5,
  taxOrFee: -3,
  perk: -6,
  offered: -2,
  paidForTrial: -3,
  // A yearly price is often shown by the month too.
  twelfthOfNeighbor: -5,
};
const PAST_PRICE_SUFFIX =
  /^(?:\/\w+| (?:a|per) \w+)? (?:now|at present|last (?:year|time|month))\b/i;

/** The price that a trial or a renewal will charge. `deadline` is the words that gave its date. */
export function chooseCharge(
  { passage, prices, periods }: Facts,
  deadline: Span,
  isTrial: boolean,
): Price | undefined {
  const candidates = prices.filter(
    (price) => price.amount > 0 && !periods.some((period) => overlap(price, period)),
  );
  const followsTo = (price?: Price) => price && /\bto \D{0,4}$/i.test(passage.leadUp(price));

  function scorePrice(price: Price, index: number) {
    const [previous, next] = [candidates[index - 1], candidates[index + 1]];
    const [prefix, suffix] = [passage.leadUp(price), passage.sequel(price)];
    // A label belongs to the first price after it.
    const stepsFromPrevious = previous ? passage.steps(previous, price) : Infinity;
    const findLabel = (cues: Cue[], reach: number) =>
      passage.before(price, cues, Math.min(reach, stepsFromPrevious));
    const timeLabel = findLabel(['later', 'earlier'], 7);
    const isLater = timeLabel?.meanings.includes('later');
    const total =
      findLabel(['total'], 4) ?? (/= ?\D{0,4}$/.test(prefix) || /^ in (?:total|all)/i.test(suffix));
    const isForTrial =
      /(?:today|paid)\b.{0,12}$/i.test(prefix) ||
      (/^ (?:today|trial|for (?:the|your) first)/i.test(suffix) && !findLabel(['charge'], 10));
    return weigh(WEIGHTS, {
      nearDeadline: closeness(passage.steps(price, deadline)),
      only: candidates.length === 1,
      subtotalPlusTax: isSumOfPreviousTwo(candidates, index),
      hasPeriod: passage.anyWithin(periods, price, 3),
      charged: findLabel(['charge', 'renew', 'paid'], 8) ?? passage.after(price, ['charge'], 3),
      total,
      renewalTotal: !isTrial && total,
      later: isLater,
      risesTo: stepsFromPrevious <= 5 && followsTo(price),
      earlier: (timeLabel && !isLater) || PAST_PRICE_SUFFIX.test(suffix),
      risesFrom: /from \D{0,4}$/i.test(prefix) && followsTo(next),
      taxOrFee: !total && findLabel(['part'], 3),
      perk: passage.after(price, ['perk'], 1),
      offered: isPitched(passage, price) || findLabel(['elsewhere'], 6),
      paidForTrial: isTrial && !timeLabel && isForTrial,
      twelfthOfNeighbor: [previous, next].some(
        (other) => other && Math.abs(other.amount / 12 - price.amount) < 0.02,
      ),
    });
  }
  return best(candidates, scorePrice, -1);
}
