import { best, closeness, weigh } from './best';
import type { Facts } from './facts';
import { overlap, type Span } from './passage';
import type { PeriodMention } from './periods';
import type { Price } from './prices';
import { isAside, isPitched } from './stance';

/** The price that a trial or a renewal will charge. `deadline` is the words that gave its date. */
export function chooseCharge(
  { passage, prices, periods }: Facts,
  deadline: Span,
  isTrial: boolean,
): Price | undefined {
  const charged = prices.filter(
    (price) => price.amount > 0 && !periods.some((period) => overlap(price, period)),
  );
  return best(
    charged,
    (price, index) => {
      const [previous, next] = [charged[index - 1], charged[index + 1]];
      // A label belongs to the first price after it.
      const reach = (most: number) =>
        Math.min(most, previous ? passage.steps(previous, price) : most);
      const [leadUp, sequel] = [passage.leadUp(price), passage.sequel(price)];
      const time = passage.before(price, ['later', 'earlier'], reach(7));
      return weigh(
        [true, 3 * closeness(passage.steps(price, deadline))],
        [index === 0, charged.length === 1 ? 2 : 0.5],
        [periods.some((period) => passage.steps(price, period) <= 3), 2],
        [
          passage.before(price, ['charge', 'renew', 'paid'], reach(8)) ??
            passage.after(price, ['charge'], 3),
          1.5,
        ],
        [passage.before(price, ['total'], reach(4)), isTrial ? 1 : 3],
        [time, time?.meanings.includes('later') ? 2 : -3],
        // "From $8 to $9".
        [next && /from \D{0,4}$/i.test(leadUp) && /\bto \D{0,4}$/i.test(passage.leadUp(next)), -5],
        [previous && /\bto \D{0,4}$/i.test(leadUp) && passage.steps(previous, price) <= 5, 2],
        [
          passage.before(price, ['part'], reach(3)) && !passage.before(price, ['total'], reach(3)),
          -3,
        ],
        [passage.after(price, ['perk'], 1), -6],
        [
          /^(?:\/\w+| (?:a|per) \w+)? (?:now|at present|last (?:year|time|month))\b/i.test(sequel),
          -3,
        ],
        [
          isPitched(passage, price) || passage.before(price, ['elsewhere'], reach(6)),
          isAside(passage, price) ? -4 : -2,
        ],
        [
          isTrial &&
            (/today\W{1,6}$/i.test(leadUp) ||
              /^ (?:today|trial|for (?:the|your) first)/i.test(sequel)) &&
            !time &&
            !passage.before(price, ['charge'], reach(10)),
          -3,
        ],
        [isTrial && /(?:today|paid)\b.{0,12}$/i.test(leadUp) && !time, -3],
        // A yearly price is often shown by the month too.
        [
          [previous, next].some(
            (other) => other && Math.abs(other.amount / 12 - price.amount) < 0.02,
          ),
          -5,
        ],
      );
    },
    -1,
  );
}

/** How often the price is charged: the period nearest to it, or else the plan's own length. */
export function choosePeriod(
  { passage, periods, lengths, prices }: Facts,
  price: Price | Span,
  isTrial: boolean,
): PeriodMention | undefined {
  const terms = lengths.filter(
    (term) =>
      term.use === 'term' &&
      !passage.near(
        { first: term.last, last: term.last },
        ['trial', 'free', 'return', 'refund', 'warranty'],
        3,
      ) &&
      !/\b(?:within|after|last|first)\s$/i.test(passage.leadUp(term)) &&
      ((term.first > price.last &&
        passage.steps(price, term) <= (/for $/.test(passage.leadUp(term)) ? 8 : 3)) ||
        (!isTrial &&
          passage.near(
            term,
            ['subscription', 'renew', 'plan', 'service'],
            /for $/.test(passage.leadUp(term)) ? 20 : 8,
          ))),
  );
  return best<PeriodMention>(
    [...periods, ...terms],
    (period, index) =>
      weigh(
        [true, closeness(passage.steps(price, period))],
        [period.first > price.last && passage.steps(price, period) <= 2, 0.5],
        [index < periods.length, 0.2],
        // A period that follows a different price belongs to that one.
        [
          prices.some(
            (other) =>
              other.last + 1 === period.first && 'amount' in price && other.amount !== price.amount,
          ),
          -0.6,
        ],
        [
          (isPitched(passage, period) && passage.steps(price, period) > 2) ||
            passage.before(period, ['elsewhere'], 6),
          -0.6,
        ],
      ),
    0,
  );
}
