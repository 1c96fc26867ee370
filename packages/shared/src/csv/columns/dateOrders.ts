import { dateOrderOf, type DateOrder } from '../../dateOrder';
import type { Column } from './column';

// Two small numbers that open a date, after any weekday.
const OPEN_TO_ORDER = /^(?:[a-z]+[.,]? )?(\d\d?) ?[/. -] ?(\d\d?)(?!\d)(?:\D{1,3}(\d{4}))?/i;

interface Evidence {
  /** The order that the column shows, if it shows just one. */
  order: DateOrder | null;
  /** Whether the order changes any of its dates. */
  matters: boolean;
  endsInYear: boolean;
}

function evidenceIn({ header, values }: Column): Evidence {
  const shown = new Set<DateOrder>();
  let [matters, endsInYear] = [false, false];
  for (const cell of values) {
    const match = OPEN_TO_ORDER.exec(cell);
    if (!match || /^(jan|feb|ma|apr|ju|aug|sep|oct|nov|dec)/i.test(cell)) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12 && second <= 12) shown.add('day-first');
    else if (second > 12 && first <= 12) shown.add('month-first');
    else matters ||= first !== second;
    endsInYear ||= match[3] !== undefined;
  }
  if (shown.size === 0 && /\bdd?\Wmm?\b/i.test(header)) shown.add('day-first');
  if (shown.size === 0 && /\bmm?\Wdd?\b/i.test(header)) shown.add('month-first');
  // Among dates such as 2027/09/13, 1/03/17 starts with its year too.
  if (!endsInYear && shown.size === 0 && values.some((cell) => /^\d{4}\//.test(cell)))
    shown.add('year-first');
  const [order = null, conflicting] = shown;
  return { order: conflicting ? null : order, matters, endsInYear };
}

/**
 * The day and month order of each date column: by its own dates, else by those of the others, else
 * as the owner chose, else by the locale. `assumed` is null unless it came to those last two.
 */
export function settleDateOrders(columns: Column[], locale: string, chosen?: DateOrder) {
  const evidence = new Map(columns.map((column) => [column, evidenceIn(column)]));
  const all = [...evidence.values()];
  const local = dateOrderOf(locale);

  // Where years come first, 27/03/05 shows nothing: it may well be in 2027.
  if (local === 'year-first' && !all.some(({ endsInYear }) => endsInYear)) {
    const isOpen = all.some(({ order }) => order === 'day-first');
    if (isOpen) return { orderOf: () => chosen ?? local, assumed: chosen ?? local };
  }

  const [first, conflicting] = new Set(
    all.flatMap(({ order }) => (order && order !== 'year-first' ? order : [])),
  );
  const ofFile = conflicting ? undefined : first;
  const fallback = chosen ?? (local === 'year-first' ? 'month-first' : local);
  const isOpen = !ofFile && all.some(({ order, matters }) => !order && matters);
  return {
    orderOf: (column: Column) => evidence.get(column)?.order ?? ofFile ?? fallback,
    assumed: isOpen ? fallback : null,
  };
}
