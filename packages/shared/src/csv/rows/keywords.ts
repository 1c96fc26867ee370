import { STATUSES, TYPE_NAMES, type ItemType, type Status } from '../../item/kinds';
import type { Period } from '../../period';
import { datePartsPreferring, wholeDate } from '../cells/dates';
import { readAnswer, readStatus, typeAmong } from '../cells/keywords';
import { TRIAL } from '../vocabulary/headerWords';
import { RENEWED_THINGS, TYPE_VALUES } from '../vocabulary/values';
import { hasAny, wordsOf } from '../vocabulary/words';
import type { Deadline } from './deadlines';
import { perValue, type RowReader } from './rowReader';

const readStatusCell = perValue((cell, column, { context, orderOf }): Status | null => {
  // Under a header such as "Active" or "Cancelled on", the cell is a boolean. A past date is true.
  const headerStatus =
    readStatus(column.header) ?? column.words.map(readStatus).find(Boolean) ?? 'active';
  const date = wholeDate(datePartsPreferring(cell, orderOf(column)) ?? {});
  const flag = date && headerStatus !== 'active' ? date <= context.today : readAnswer(cell);
  if (flag === null) return readStatus(cell);
  if (flag) return headerStatus;
  return headerStatus === 'active' ? 'done' : 'active';
});

/** With several status columns, the precedence is archived, then done, then active. */
export function readRowStatus(row: RowReader): Status {
  let status: Status = 'active';
  for (const column of row.plan.mapping.status) {
    const cellStatus = readStatusCell(row, column);
    if (!cellStatus && row.text(column)) row.keep(column, "doesn't say active, done or archived");
    if (!cellStatus || STATUSES.indexOf(cellStatus) <= STATUSES.indexOf(status)) continue;
    status = cellStatus;
    if (row.plan.sheet.dialect !== 'betimes') {
      row.remarks.push(`“${column.header}” was read as ${status}, so there will be no reminders.`);
    }
  }
  return status;
}

const typeIn = perValue((cell, { words }): ItemType | null => {
  const isTrial = hasAny(words, TRIAL) ? readAnswer(cell) : null;
  if (isTrial !== null) return isTrial ? 'trial' : 'renewal';
  const found = wordsOf(cell);
  return typeAmong(found, TYPE_VALUES) ?? (hasAny(found, RENEWED_THINGS) ? 'renewal' : null);
});

const saysTrial = perValue((cell) => /^((in|on|free) )*trial(l?ing)?$/i.test(cell));

/** The type that the row's own cells give. Lists of subscriptions mark trials in the status. */
export function statedTypeOf(row: RowReader): ItemType | null {
  const {
    type: [column],
    status,
  } = row.plan.mapping;
  if (!column) return status.some((each) => saysTrial(row, each)) ? 'trial' : null;
  return (
    typeIn(row, column) ?? (row.text(column) ? row.keep(column, 'names no type of deadline') : null)
  );
}

export function typeOf(
  row: RowReader,
  stated: ItemType | null,
  deadline: Deadline,
  period: Period | null,
): ItemType {
  const { chosenType, tracks } = row.plan;
  // One cell can't give the type of a row's several deadlines.
  const headerDecides = deadline.isNamed && tracks.length > 1;
  const known = chosenType ?? (headerDecides ? deadline.type : (stated ?? deadline.type));
  if (known) return known;
  const assumed = period || row.plan.mapping.start.length === 0 ? 'renewal' : 'warranty';
  row.remarks.push(`The file doesn't say the type, so “${TYPE_NAMES[assumed]}” was taken.`);
  return assumed;
}
