import { best, closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { LengthMention } from '../find/lengths';
import type { PeriodMention } from '../find/periods';
import { isPitched } from '../find/pitch';
import { wordAt, type Span } from '../words/layout';
import type { Passage } from '../words/passage';

const WEIGHTS = {
  nearPrice: 1,
  followsPrice: 0.5,
  saysHowOften: 0.2,
  followsOtherPrice: -0.6,
  offered: -0.6,
};

/** Whether a length is what one payment buys: "$40 for 6 months", "2-year plan". */
function isPlanLength(passage: Passage, length: LengthMention, price: Span, isTrial: boolean) {
  const prefix = passage.leadUp(length);
  if (length.use !== 'term' || /\b(?:within|after|last|first)\s$/i.test(prefix)) return false;
  if (passage.near(wordAt(length.last), ['trial', 'free', 'return', 'refund', 'warranty'], 3))
    return false;
  const hasPreposition = /(?:for|another) $/.test(prefix);
  const followsPrice = length.first > price.last;
  const isLinkedOnLine = hasPreposition && passage.shareLine(price, length);
  if (passage.steps(price, length) <= (isLinkedOnLine ? 8 : 3)) {
    if (followsPrice || (isLinkedOnLine && !isTrial)) return true;
  }
  return (
    !isTrial &&
    passage.near(length, ['subscription', 'renew', 'plan', 'service'], hasPreposition ? 20 : 8)
  );
}

/** How often a price is charged: the period nearest to it, or else the plan's own length. */
export function choosePeriod(
  { passage, periods, lengths, prices }: Facts,
  price: Span & { amount?: number },
  isTrial: boolean,
): PeriodMention | undefined {
  const planLengths = lengths.filter((length) => isPlanLength(passage, length, price, isTrial));
  const others = prices.filter(({ amount }) => amount !== (price.amount ?? amount));
  function score(period: PeriodMention, index: number) {
    const steps = passage.steps(price, period);
    return weigh(WEIGHTS, {
      nearPrice: closeness(steps),
      followsPrice: period.first > price.last && steps <= 2,
      saysHowOften: index < periods.length,
      followsOtherPrice: others.some(({ last }) => last + 1 === period.first),
      offered:
        (steps > 2 && isPitched(passage, period)) || passage.before(period, ['elsewhere'], 6),
    });
  }
  return best([...periods, ...planLengths], score, 0);
}
