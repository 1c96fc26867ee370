import { addDays, addMonths, daysBetween, type IsoDate } from '../../calendar';
import type { ItemType } from '../../item/kinds';
import { periodsUntil, renewed } from '../../item/renewal';
import { LIMITS } from '../../limits';
import type { Period } from '../../period';
import { placeholderIn, readAnswer } from '../cells/keywords';
import { readLengths } from '../cells/lengths';
import type { Source, Track } from '../columns/tracks';
import { CANCEL } from '../vocabulary/headerWords';
import { hasAny } from '../vocabulary/words';
import { dateIn, statesDate } from './dates';
import { excerpt, perValue, type RowReader } from './rowReader';

export interface Deadline {
  date: IsoDate;
  type: ItemType | null;
  /** Whether a header names the type. */
  isNamed: boolean;
  isSecondWarranty?: boolean;
  noticeDays?: number;
  billingDay?: number | null;
}

const lengthsIn = perValue((cell, { unit }) => readLengths(cell, unit));

const isLifetime = (row: RowReader, track: Track) =>
  track.lifetime.some((column) => readAnswer(row.cell(column)));

function statedDeadline(row: RowReader, { dates }: Track, start: IsoDate | null): Deadline | null {
  const { today } = row.plan.context;
  const stated: (Source & Deadline)[] = [];
  for (const source of dates.filter(({ column }) => statesDate(row, column))) {
    const date = dateIn(
      row,
      source.column,
      source.type === 'renewal' ? today : (start ?? today),
      'next',
    );
    if (date) stated.push({ ...source, date });
    else row.keep(source.column);
  }
  // A trial that is still running comes before the renewal that follows it.
  const chosen =
    stated.find(({ type, date }) => type === 'trial' && date >= today) ??
    stated.find(({ type }) => type !== 'trial') ??
    stated[0];
  if (!chosen) return null;

  for (const other of stated.filter(({ date }) => date !== chosen.date)) {
    const gap = daysBetween(chosen.date, other.date);
    const isNotice =
      hasAny(chosen.column.words, CANCEL) &&
      other.type === chosen.type &&
      gap > 0 &&
      gap <= LIMITS.noticeDays;
    if (isNotice && !chosen.noticeDays) chosen.noticeDays = gap;
    else row.keep(other.column, `differs from “${chosen.column.header}”`);
  }
  return chosen;
}

/** Columns for years, months and days add up. Months go on together, so the day is clamped once. */
function deadlineFromLength(row: RowReader, { lengths }: Track, start: IsoDate): Deadline | null {
  const [source, ...others] = lengths.filter(({ column }) =>
    lengthsIn(row, column)?.some(({ count }) => count > 0),
  );
  if (!source) return null;
  const { unit } = source.column;
  const total = { years: 0, months: 0, weeks: 0, days: 0 };
  for (const { column } of [
    source,
    ...others.filter(({ column }) => unit && column.unit && column.unit !== unit),
  ]) {
    for (const length of lengthsIn(row, column) ?? []) total[length.unit] += length.count;
  }
  const date = addDays(
    addMonths(start, total.years * 12 + total.months),
    total.weeks * 7 + total.days,
  );
  return { ...source, date };
}

/** For a sheet that has only a first or last payment, and how often it comes. */
function nextRenewal(row: RowReader, start: IsoDate, renewalPeriod: Period): Deadline {
  row.remarks.push(
    'The file gives no deadline, so the next renewal after the start date was taken.',
  );
  const billing = { deadlineDate: start, renewalPeriod, noticeDays: 0, billingDay: null };
  const { deadlineDate, billingDay } = renewed(
    billing,
    periodsUntil(billing, row.plan.context.today),
  );
  return { date: deadlineDate, billingDay, type: 'renewal', isNamed: false };
}

export function deadlinesOf(
  row: RowReader,
  start: IsoDate | null,
  period: Period | null,
): Deadline[] {
  const { tracks } = row.plan;
  if (tracks.length === 0)
    return start && period && period !== 'none' ? [nextRenewal(row, start, period)] : [];
  const deadlines: Deadline[] = [];
  for (const track of tracks.filter((each) => !isLifetime(row, each))) {
    const deadline =
      statedDeadline(row, track, start) ?? (start && deadlineFromLength(row, track, start));
    if (deadline)
      deadlines.push({
        ...deadline,
        isSecondWarranty: track.isSecondWarranty && tracks.length > 1,
      });
    else
      for (const { column } of track.lengths)
        if (row.text(column)) row.keep(column, 'gives no deadline');
  }
  return deadlines;
}

/** Why a row has no deadline. */
export function reasonForNone(row: RowReader, start: IsoDate | null): string {
  const { tracks, mapping } = row.plan;
  const unreadDate = mapping.deadline.find((column) => statesDate(row, column));
  if (unreadDate) return `“${excerpt(row.cell(unreadDate))}” isn't a date.`;

  const saysForever = [...mapping.deadline, ...mapping.length].some(
    (column) => placeholderIn(row.cell(column)) === 'forever',
  );
  if (saysForever || tracks.some((track) => isLifetime(row, track)))
    return 'It lasts for life, so it has no deadline.';

  for (const column of row.filled('length')) {
    const lengths = lengthsIn(row, column);
    if (!lengths)
      return `“${excerpt(row.cell(column))}” doesn't say how many days, months or years.`;
    if (!start && lengths.some(({ count }) => count > 0))
      return 'It has a length, but no start date to count from.';
  }
  return 'It has no deadline date.';
}
