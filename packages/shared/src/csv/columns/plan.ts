import type { DateOrder } from '../../dateOrder';
import type { ItemType } from '../../item/kinds';
import { decimalSeparatorIn } from '../cells/amounts';
import { MEANING_NAMES, type Choices, type ReadContext } from '../reading';
import type { Sheet } from '../sheet/sheet';
import type { Column, Mapping } from './column';
import { settleDateOrders } from './dateOrders';
import { mapColumns, meaningOf } from './mapping';
import { tracksOf, type Track } from './tracks';

/** All that is decided once for the whole file, before any row is read. */
export interface Plan {
  sheet: Sheet;
  context: ReadContext;
  mapping: Mapping;
  tracks: Track[];
  chosenType: ItemType | undefined;
  orderOf(column: Column): DateOrder;
  assumedOrder: DateOrder | null;
  /** Null if no amount shows it. */
  decimalSeparator: string | null;
  assumptions: string[];
  problem: string | null;
}

const ORDER_WORDS: Record<DateOrder, string> = {
  'day-first': 'the day first',
  'month-first': 'the month first',
  'year-first': 'the year first',
};

function problemWith({ title, deadline, start, length, period, amount }: Mapping): string | null {
  const hasSpan = length.length > 0 || period.length > 0 || amount.some((column) => column.period);
  if (deadline.length === 0 && !(start.length > 0 && hasSpan)) {
    return 'No column holds a deadline, or a start date and a length.';
  }
  return title.length === 0 ? 'No column holds a title.' : null;
}

export function planFor(
  sheet: Sheet,
  columns: Column[],
  context: ReadContext,
  choices: Choices,
): Plan {
  const { mapping, guessed } = mapColumns(columns, choices.meanings);
  const { orderOf, assumed } = settleDateOrders(
    [...mapping.deadline, ...mapping.start],
    context.locale,
    choices.dateOrder,
  );

  const assumptions = guessed.map((column) => {
    const name = MEANING_NAMES[meaningOf(mapping, column) ?? 'unused'].toLowerCase();
    return `No header names the ${name}, so “${column.header}” was taken for it.`;
  });
  if (assumed && !choices.dateOrder) {
    assumptions.push(
      `The dates can be read two ways. They were read with ${ORDER_WORDS[assumed]}, as in your region.`,
    );
  }
  return {
    sheet,
    context,
    mapping,
    tracks: tracksOf(columns, mapping, sheet.above),
    chosenType: choices.type,
    orderOf,
    assumedOrder: assumed,
    decimalSeparator: decimalSeparatorIn(mapping.amount.flatMap(({ values }) => values)),
    assumptions,
    problem: problemWith(mapping),
  };
}
