import { best } from '../best';
import type { Facts } from '../find/facts';
import { COMMON_WORDS } from '../words/commonWords';
import type { Passage } from '../words/passage';
import { wordSet } from '../words/wordTable';
import { unshouted } from './nameRuns';

const PRODUCT_LABELS = wordSet('item product model device appliance description');

/** The product that follows a label such as "Item:". */
export function labelledProduct(passage: Passage): string | undefined {
  for (const label of passage.each(PRODUCT_LABELS)) {
    const { end } = passage.word(label.last);
    const value = /^(?: name)?:\s+([a-z].{2,60}?)(?= {2}|\n|[,(|$£€₹]|\. | \w+:|$)/i.exec(
      passage.text.slice(end, end + 80),
    );
    if (value?.[1]) return unshouted(value[1].trim().replace(/^the /, ''));
  }
  return undefined;
}

/** The costliest line above an order's total, without its codes and quantity. */
export function dearestItem({ passage, prices }: Facts): string | undefined {
  const total = passage.all('total')[0]?.first ?? 0;
  const items = prices.flatMap((price) => {
    if (price.first > total) return [];
    const { start } = passage.word(price.first);
    // The price may have wrapped onto a line of its own.
    const lines = passage.text
      .slice(Math.max(0, start - 90), start)
      .split('\n')
      .slice(1)
      .slice(-2);
    const line = lines.filter((text) => /[a-z]{3}/i.test(text)).at(-1) ?? '';
    const name = line
      .replace(/^\d ?x |^\d (?=\d{4})|\b\d{5,} ?|\.{2,}/gi, '')
      .replace(/(?:\s+(?:qty:? ?|[x×] ?)?\d|\s+<?[A-Z]>|\s+Rs\.?|[\s$£€₹@|(-])+$/i, '');
    const opening = passage.spanOf(passage.text.lastIndexOf(line, start), start).first;
    const isLabel =
      passage.cuesAt(opening).length > 0 || COMMON_WORDS.has(passage.word(opening).lower);
    return name && !isLabel && !/[:!]|\. |\d\.\d\d/.test(name)
      ? { name, amount: price.amount }
      : [];
  });
  const dearest = best(items, ({ amount }) => amount);
  return dearest && unshouted(dearest.name);
}
