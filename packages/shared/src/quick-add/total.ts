import { toCents } from '../money';
import { best, weigh } from './best';
import type { Facts } from './facts';
import type { Passage } from './passage';
import type { Price } from './prices';
import { isPitched } from './stance';
import type { Cue } from './vocabulary';

const LABELS: Cue[] = ['total', 'part', 'tender', 'paid', 'earlier'];

/**
 * Text copied from a photo often gives a receipt's labels first and its figures after them. Both
 * columns end together, so each figure's label is found by counting lines back from the last.
 */
function columnLabels(passage: Passage, prices: Price[]): Map<Price, readonly Cue[]> {
  const lineOf = ({ first }: { first: number }) => passage.word(first).line;
  const columns: Price[][] = [];
  for (const price of prices.filter(
    (one) =>
      /\n\W{0,2}(?:[A-Z]{3}|Rs)?\W{0,2}$/.test(passage.leadUp(one)) &&
      passage.cuesAt(one.first - 1).length * Number(passage.word(one.first).joined) === 0,
  )) {
    const above = columns.at(-1)?.at(-1);
    if (above && lineOf(above) === lineOf(price) - 1) columns.at(-1)?.push(price);
    else columns.push([price]);
  }
  const labels = LABELS.slice(0, 3)
    .flatMap((cue) => passage.all(cue))
    .sort((a, b) => a.first - b.first);
  return new Map(
    columns
      .filter((column) => column.length > 1)
      .flatMap((column) => {
        const lastLabel = labels.filter(({ first }) => first < (column[0]?.first ?? 0)).at(-1);
        return column.map((price, row) => {
          const line = lastLabel && lineOf(lastLabel) - (column.length - 1 - row);
          const label = labels.find((span) => lineOf(span) === line);
          return [price, label ? passage.cuesAt(label.first) : []] as const;
        });
      }),
  );
}

function labelBefore(passage: Passage, price: Price, previous: Price | undefined) {
  const reach = Math.min(8, previous ? passage.steps(previous, price) : Infinity);
  // "Total incl. VAT" is a total, but "Total includes VAT of" is the tax.
  const total = passage.before(price, ['total'], reach);
  const isTotal = total && !/include[sd]/i.test(passage.leadUp(price));
  return (isTotal ? total : passage.before(price, LABELS.slice(1), reach))?.meanings ?? [];
}

/** What a purchase cost in all, by its label and by the receipt's own arithmetic. */
export function chooseTotal({ passage, prices }: Facts): Price | undefined {
  const inColumns = columnLabels(passage, prices);
  const cents = prices.map(({ amount }) => toCents(amount));
  const at = (index: number) => cents[index] ?? NaN;
  const largest = Math.max(...cents);
  return best(
    prices,
    (price, index) => {
      if (price.amount === 0) return -Infinity;
      const label = inColumns.get(price) ?? labelBefore(passage, price, prices[index - 1]);
      return weigh(
        [label.includes('total'), 4],
        [label.includes('tender') || label.includes('paid'), 2],
        [label.includes('part') || label.includes('earlier'), -3],
        // Subtotal plus tax, and cash less change.
        [at(index) === at(index - 1) + at(index - 2), 1.5],
        [at(index) === at(index + 1) - at(index + 2), 2],
        [at(index + 1) > 0 && at(index) + at(index + 1) === at(index + 2), -2],
        [at(index) === at(index + 1), 1.5],
        [at(index) === largest, prices.length === 1 ? 3 : 1],
        [passage.after(price, ['perk'], 1) ?? passage.after(price, ['part'], 2), -3.5],
        [isPitched(passage, price), -2],
      );
    },
    -0.5,
  );
}
