import { best, closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import { isAside, isPitched } from '../find/pitch';
import type { Price } from '../find/prices';
import { overlap, type Span } from '../words/layout';
import type { Cue } from '../words/vocabulary';

const WEIGHTS = {
  nearDeadline: 3,
  first: 0.5,
  only: 1.5,
  hasPeriod: 2,
  charged: 1.5,
  total: 1,
  renewalTotal: 2,
  later: 2,
  risesTo: 2,
  earlier: -3,
  risesFrom: -5,
  taxOrFee: -3,
  perk: -6,
  offered: -2,
  inAside: -2,
  paidForTrial: -3,
  // A yearly price is often shown by the month too.
  twelfthOfNeighbor: -5,
};
const SAID_OF_THE_PAST =
  /^(?:\/\w+| (?:a|per) \w+)? (?:now|at present|last (?:year|time|month))\b/i;

/** The price that a trial or a renewal will charge. `deadline` is the words that gave its date. */
export function chooseCharge(
  { passage, prices, periods }: Facts,
  deadline: Span,
  isTrial: boolean,
): Price | undefined {
  const sums = prices.filter(
    (price) => price.amount > 0 && !periods.some((period) => overlap(price, period)),
  );
  const followsTo = (price?: Price) => price && /\bto \D{0,4}$/i.test(passage.leadUp(price));

  function score(price: Price, index: number) {
    const [previous, next] = [sums[index - 1], sums[index + 1]];
    const [leadUp, sequel] = [passage.leadUp(price), passage.sequel(price)];
    // A label belongs to the first price after it.
    const sincePrevious = previous ? passage.steps(previous, price) : Infinity;
    const label = (cues: Cue[], reach: number) =>
      passage.before(price, cues, Math.min(reach, sincePrevious));
    const time = label(['later', 'earlier'], 7);
    const isLater = time?.meanings.includes('later');
    const total = label(['total'], 4) ?? /^ in (?:total|all)/i.test(sequel);
    const isForTrial =
      /(?:today|paid)\b.{0,12}$/i.test(leadUp) ||
      (/^ (?:today|trial|for (?:the|your) first)/i.test(sequel) && !label(['charge'], 10));
    return weigh(WEIGHTS, {
      nearDeadline: closeness(passage.steps(price, deadline)),
      first: index === 0,
      only: sums.length === 1,
      hasPeriod: passage.anyWithin(periods, price, 3),
      charged: label(['charge', 'renew', 'paid'], 8) ?? passage.after(price, ['charge'], 3),
      total,
      renewalTotal: !isTrial && total,
      later: isLater,
      risesTo: sincePrevious <= 5 && followsTo(price),
      earlier: (time && !isLater) || SAID_OF_THE_PAST.test(sequel),
      risesFrom: /from \D{0,4}$/i.test(leadUp) && followsTo(next),
      taxOrFee: !total && label(['part'], 3),
      perk: passage.after(price, ['perk'], 1),
      offered: isPitched(passage, price) || label(['elsewhere'], 6),
      inAside: isAside(passage, price),
      paidForTrial: isTrial && !time && isForTrial,
      twelfthOfNeighbor: [previous, next].some(
        (other) => other && Math.abs(other.amount / 12 - price.amount) < 0.02,
      ),
    });
  }
  return best(sums, score, -1);
}
