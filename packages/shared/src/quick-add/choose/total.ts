import { best, weigh } from '../best';
import type { Facts } from '../find/facts';
import { isSumOfPreviousTwo, type Price } from '../find/prices';
import type { Passage } from '../words/passage';
import { columnLabels } from './columns';

const WEIGHTS = {
  total: 4,
  paid: 2,
  part: -3,
  subtotalPlusTax: 1.5,
  repeated: 1.5,
  largest: 1,
  only: 2,
  perkOrFee: -3.5,
};

function labelBefore(passage: Passage, price: Price, previous: Price | undefined) {
  const reach = Math.min(8, previous ? passage.steps(previous, price) : Infinity);
  // "Total incl. VAT" is a total, but "Total includes VAT of" is the tax.
  const total =
    !/include[sd]/i.test(passage.leadUp(price)) && passage.before(price, ['total'], reach);
  return (
    (total || passage.before(price, ['part', 'tender', 'paid', 'earlier'], reach))?.meanings ?? []
  );
}

/** What a purchase cost in all, by its label and by the receipt's own arithmetic. */
export function chooseTotal({ passage, prices }: Facts): Price | undefined {
  const labelsByPrice = columnLabels(passage, prices);
  const maxAmount = Math.max(...prices.map(({ amount }) => amount));

  function scorePrice(price: Price, index: number) {
    if (price.amount === 0) return -Infinity;
    const label = labelsByPrice.get(price) ?? labelBefore(passage, price, prices[index - 1]);
    return weigh(WEIGHTS, {
      total: label.includes('total'),
      paid: label.includes('tender') || label.includes('paid'),
      part: label.includes('part') || label.includes('earlier'),
      subtotalPlusTax: isSumOfPreviousTwo(prices, index),
      repeated: price.amount === prices[index + 1]?.amount,
      largest: price.amount === maxAmount,
      only: prices.length === 1,
      perkOrFee:
        passage.after(price, ['perk'], 1) ?? /^ (?:[a-z]+ )?fee/.test(passage.sequel(price)),
    });
  }
  return best(prices, scorePrice, -0.5);
}
