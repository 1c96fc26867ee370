// SQL expressions over an item's charge schedule, so that scans of many items never reach JavaScript.
// item/renewal.ts defines the dates, and property tests compare these expressions with it.
//
// A date maps to an integer index. For periods of days or weeks it counts days since 1970. For months or
// years every month spans 31 indexes, so a charge on the 31st stays in its month. The charge N periods
// after the stored one has the index `chargeOrigin + N * chargeStep`. `periodUnitStep` is the step of
// one day, week, month or year.
import { DAY_MS, dayOf, monthOf, yearOf } from '@betimes/shared/calendar';
import { chargeDate, type Billing } from '@betimes/shared/item/renewal';
import { periodLength } from '@betimes/shared/period';

const UNIT_STEPS = { days: 1, weeks: 7, months: 31, years: 12 * 31 };

export const SCHEDULE_COLUMNS = [
  'periodUnitStep',
  'chargeStep',
  'chargeOrigin',
  'chargeDate',
] as const;

/** Returns the values of `SCHEDULE_COLUMNS`. All but `chargeDate` are null if `item` does not repeat. */
export function getScheduleValues(item: Billing) {
  const date = chargeDate(item);
  const length = periodLength(item.renewalPeriod);
  if (!length)
    return { periodUnitStep: null, chargeStep: null, chargeOrigin: null, chargeDate: date };

  const periodUnitStep = UNIT_STEPS[length.unit];
  const chargeOrigin =
    periodUnitStep < UNIT_STEPS.months
      ? Date.parse(date) / DAY_MS
      : (yearOf(date) * 12 + monthOf(date)) * UNIT_STEPS.months + (item.billingDay ?? dayOf(date));
  return {
    periodUnitStep,
    chargeStep: periodUnitStep * length.count,
    chargeOrigin,
    chargeDate: date,
  };
}

export const IS_DAY_BASED = `periodUnitStep < ${UNIT_STEPS.months}`;

/** The index of `date`, on the same scale as the row's `chargeOrigin`. */
export const getDateIndexSql = (date: string) => `iif(${IS_DAY_BASED},
  unixepoch(${date}) / ${DAY_MS / 1000},
  (substr(${date}, 1, 4) * 12 + substr(${date}, 6, 2)) * ${UNIT_STEPS.months} + substr(${date}, 9))`;

/** The date of the charge whose deadline is `deadlineDate`. */
export const getChargeDateSql = (deadlineDate: string) =>
  `iif(noticeDays, date(${deadlineDate}, noticeDays || ' days'), ${deadlineDate})`;

/** The number of charges after the stored one whose index is less than `index`. */
const countLaterChargesSql = (index: string) => `max(0, ${index} - chargeOrigin - 1) / chargeStep`;

/** The index of the first charge after the stored one whose index is at least `minIndex`. */
export const getNextChargeIndexSql = (minIndex: string) =>
  `(chargeOrigin + chargeStep * (${countLaterChargesSql(minIndex)} + 1))`;

export const countChargesBeforeSql = (date: string) => `CASE
  WHEN chargeDate >= ${date} THEN 0 WHEN chargeStep IS NULL THEN 1
  ELSE 1 + ${countLaterChargesSql(getDateIndexSql(date))} END`;

/** `startDate` is inclusive and `endDate` is exclusive. */
export const countChargesBetweenSql = (startDate: string, endDate: string) =>
  `(${countChargesBeforeSql(endDate)} - ${countChargesBeforeSql(startDate)})`;

const UNITS_PER_YEAR = `CASE periodUnitStep
  WHEN ${UNIT_STEPS.days} THEN 365 WHEN ${UNIT_STEPS.weeks} THEN 52
  WHEN ${UNIT_STEPS.months} THEN 12 WHEN ${UNIT_STEPS.years} THEN 1 END`;

/** The annual cost of a charge of `cents` per period, divided by `divisor` and rounded. */
export const divideAnnualCostSql = (cents: string, divisor: number) =>
  `round(${cents} * ${UNITS_PER_YEAR} / (chargeStep / periodUnitStep * ${divisor}))`;
