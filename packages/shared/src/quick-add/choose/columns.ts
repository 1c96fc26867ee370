import type { Price } from '../find/prices';
import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';

const TILL_LABELS: Cue[] = ['total', 'part', 'tender'];

/** The runs of lines that hold a price and nothing before it. */
function findColumns(passage: Passage, prices: Price[]): Price[][] {
  const columns: Price[][] = [];
  for (const price of prices) {
    const lead = /\n\W{0,2}([A-Z]{3}|Rs)?\W{0,2}$/.exec(passage.leadUp(price));
    if (!lead || (lead[1] && passage.cuesAt(price.first - 1).length > 0)) continue;
    const column = columns.at(-1) ?? [];
    const above = column.at(-1);
    if (above && passage.lineOf(above) === passage.lineOf(price) - 1) column.push(price);
    else columns.push([price]);
  }
  return columns.filter((column) => column.length > 1);
}

/**
 * Text copied from a photo often gives a receipt's labels first and its figures after them. Both
 * columns end together, so each figure's label is found by counting lines back from the last.
 */
export function columnLabels(passage: Passage, prices: Price[]): Map<Price, readonly Cue[]> {
  const labels: Span[] = TILL_LABELS.flatMap((cue) => passage.all(cue)).sort(
    (a, b) => a.first - b.first,
  );
  const labelled = new Map<Price, readonly Cue[]>();
  for (const column of findColumns(passage, prices)) {
    const lastLabel = labels.filter(({ first }) => first < (column[0]?.first ?? 0)).at(-1);
    column.forEach((price, row) => {
      const line = lastLabel && passage.lineOf(lastLabel) - (column.length - 1 - row);
      const label = labels.find((span) => passage.lineOf(span) === line);
      labelled.set(price, label ? passage.cuesAt(label.first) : []);
    });
  }
  return labelled;
}
