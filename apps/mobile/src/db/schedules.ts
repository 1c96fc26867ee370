// SQL that counts charges, so that sums over many items never reach JavaScript, which has no JIT on
// the phone. The dates themselves are defined by item/renewal.ts, and a test holds the two together.
//
// Charges are evenly spaced points on a line of whole numbers. For periods of days and weeks the line
// counts days. For the rest every month has 31 places, so a charge on the 31st stays in its month.

/** Items that agree in these are charged on the same days. */
export const SCHEDULE = 'renewalPeriod, noticeDays, billingDay, deadlineDate';

/** Null for the period `none`. */
const byUnit = (days: number, weeks: number, months: number, years: number) => `CASE
  WHEN instr(renewalPeriod, 'month') THEN ${months} WHEN instr(renewalPeriod, 'year') THEN ${years}
  WHEN instr(renewalPeriod, 'week') THEN ${weeks} WHEN instr(renewalPeriod, 'da') THEN ${days} END`;

const UNITS_A_PERIOD = `max(1, CAST(substr(renewalPeriod, length('every ')) AS INTEGER))`;

/** A year's charges of that many cents each, split into equal parts. */
export const partOfYear = (cents: string, parts: number) =>
  `round(${cents} * ${byUnit(365, 52, 12, 1)} / (${UNITS_A_PERIOD} * ${parts}))`;

/** The day of the charge whose deadline is `date`. */
export const afterNotice = (date: string) =>
  `iif(noticeDays, date(${date}, noticeDays || ' days'), ${date})`;

const placeOf = (date: string, day = `substr(${date}, 9)`) => `iif(countsDays,
  CAST(julianday(${date}) AS INTEGER),
  (substr(${date}, 1, 4) * 12 + substr(${date}, 6, 2)) * 31 + ${day})`;

/** Adds what `chargesBefore` needs to a query that has the `SCHEDULE` columns. */
export const withSteps = (query: string) => `
  SELECT *, ${placeOf('firstCharge', 'coalesce(billingDay, substr(firstCharge, 9))')} AS origin
  FROM (SELECT *, ${afterNotice('deadlineDate')} AS firstCharge, ${byUnit(1, 1, 0, 0)} AS countsDays,
    ${UNITS_A_PERIOD} * ${byUnit(1, 7, 31, 12 * 31)} AS step FROM (${query}))`;

export const chargesBefore = (date: string) =>
  `iif(firstCharge < ${date}, 1 + coalesce(max(0, ${placeOf(date)} - origin - 1) / step, 0), 0)`;

export const chargesBetween = (start: string, end: string) =>
  `(${chargesBefore(end)} - ${chargesBefore(start)})`;
