import * as en from 'chrono-node/en';
import { addDays, addMonths, dateFromParts, yearOf, type IsoDate } from '../../calendar';
import { dateOrderOf } from '../../dateOrder';
import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { findDateStretches } from './dateStretches';

/** Words that name a day. With no year, or as a weekday, they could mean either of two. */
export interface DateMention extends Span {
  /** The day that they mean as a deadline. */
  date: IsoDate;
  /** The day that they mean as something that has happened. */
  pastDate: IsoDate;
  isPrinted: boolean;
}

/** A date with no year that fell this recently has passed, and doesn't mean next year's. */
const RECENT_DAYS = 14;
/** Read against a leap year, a February 29 with no year is accepted. */
const IN_A_LEAP_YEAR = new Date(Date.UTC(2028, 1, 15));

/** The calendar dates in the text. Chrono is slow without a JIT, so it sees only a few words each. */
export function findPrintedDates(
  passage: Passage,
  lengths: Span[],
  today: IsoDate,
  locale: string,
): DateMention[] {
  const order = dateOrderOf(locale);
  const chrono = order === 'day-first' ? en.GB : en.strict;
  const nearYears = [-1, 0, 1].map((step) => yearOf(today) + step);
  const recently = addDays(today, -RECENT_DAYS);

  return findDateStretches(passage, lengths, today, order).flatMap(
    ({ text, isMonthEnd, ...span }) => {
      const parsed = chrono.parse(text, IN_A_LEAP_YEAR)[0]?.start;
      // What chrono only implies depends on the process's time zone.
      const [year, month = 0, day = 0] = (['year', 'month', 'day'] as const).map((part) =>
        parsed?.isCertain(part) ? (parsed.get(part) ?? 0) : 0,
      );
      const candidates = (year ? [year] : nearYears)
        .flatMap((candidateYear) => dateFromParts(candidateYear, month, day) ?? [])
        .map((candidate) => (isMonthEnd ? addMonths(candidate, 0, 31) : candidate));
      const date = candidates.find((candidate) => candidate >= recently) ?? candidates[0];
      if (!date) return [];
      const pastDate = candidates.filter((candidate) => candidate <= today).at(-1) ?? date;
      return { ...span, date, pastDate, isPrinted: true };
    },
  );
}
