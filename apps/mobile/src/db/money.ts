import type { IsoDate } from '@betimes/shared/calendar';
import type { Item } from '@betimes/shared/schemas/item';
import type { ItemSelection } from '@betimes/shared/spending/selection';
import { chartMonths, monthSpan, stakeSpan, type Span } from '@betimes/shared/spending/spans';
import type { Database, Statement } from '../device/database';
import { fromStored, ITEM_COLUMNS, type Stored } from './items';
import { CENTS, SAVED } from './savings';
import {
  countChargesBeforeSql,
  countChargesBetweenSql,
  divideAnnualCostSql,
  getChargeDateSql,
  IS_DAY_BASED,
  SCHEDULE_COLUMNS,
} from './schedules';
import { queryOne } from './sql';

export interface Total {
  /** How many items make it up. */
  count: number;
  cents: number;
}

export interface MonthTotal {
  month: IsoDate;
  cents: number;
}

/** An item, with what it adds to a figure. */
export type Share = Item & { cents: number };

const BILLED = `items INDEXED BY items_billed WHERE finished = 0 AND type <> 'warranty'`;
const PRICED = `${BILLED} AND currency = ? AND amount > 0`;
const RENEWALS = `${PRICED} AND type = 'renewal'`;
const SCHEDULE = SCHEDULE_COLUMNS.join(', ');

const CHARGES_IN_SPAN = countChargesBetweenSql('spanStart', 'spanEnd');
const DEADLINES_IN_SPAN = countChargesBetweenSql(
  getChargeDateSql('spanStart'),
  getChargeDateSql('spanEnd'),
);

/** Each item's price times its `chargeCount`, for those that have any in the span. */
const selectChargedItems = (
  source: string,
  chargeCount: string,
  currency: string,
  { start, end }: Span,
) => ({
  sql: `SELECT items.rowid AS item, ${CENTS} * ${chargeCount} AS cents
    FROM (SELECT ? AS spanStart, ? AS spanEnd), ${source} AND cents > 0`,
  params: [start, end, currency],
});

/** Rows of `item` and `cents`. A figure and its list both come from this, so they always agree. */
function selectShares(selection: ItemSelection, today: IsoDate): Required<Statement> {
  if (selection.show === 'unpriced') {
    return {
      sql: `SELECT rowid AS item, 0 AS cents FROM ${BILLED} AND amount IS NULL`,
      params: [],
    };
  }
  const { currency } = selection;
  switch (selection.show) {
    case 'saved':
      return {
        sql: `SELECT rowid AS item, ${CENTS} AS cents FROM ${SAVED} AND currency = ?`,
        params: [currency],
      };
    case 'monthly':
    case 'yearly':
      return {
        sql: `SELECT rowid AS item, ${divideAnnualCostSql(CENTS, selection.show === 'monthly' ? 12 : 1)} AS cents
          FROM ${RENEWALS} AND chargeStep IS NOT NULL`,
        params: [currency],
      };
    case 'atStake':
      return selectChargedItems(PRICED, DEADLINES_IN_SPAN, currency, stakeSpan(today));
    case 'charges':
      return selectChargedItems(
        RENEWALS,
        CHARGES_IN_SPAN,
        currency,
        monthSpan(selection.month, today),
      );
  }
}

export function readTotal(db: Database, selection: ItemSelection, today: IsoDate): Promise<Total> {
  const { sql, params } = selectShares(selection, today);
  return queryOne(db, `SELECT count(*) AS count, total(cents) AS cents FROM (${sql})`, params);
}

/** A stretch of a figure's items, largest first. */
export async function readShares(
  db: Database,
  selection: ItemSelection,
  today: IsoDate,
  start: number,
  count: number,
): Promise<Share[]> {
  const { sql, params } = selectShares(selection, today);
  const rows = await db.query<Stored<Share>>(
    `SELECT ${ITEM_COLUMNS}, cents FROM (${sql} ORDER BY cents DESC, item LIMIT ? OFFSET ?)
    JOIN items ON items.rowid = item ORDER BY cents DESC, item`,
    [...params, count, start],
  );
  return rows.map(fromStored);
}

/** What renewals charge in each month of the chart. */
export function readMonthTotals(
  db: Database,
  currency: string,
  today: IsoDate,
): Promise<MonthTotal[]> {
  const spans = chartMonths(today).map((month) => [month, monthSpan(month, today)]);
  const schedules = `SELECT total(${CENTS}) AS price, ${SCHEDULE} FROM ${RENEWALS}
    GROUP BY ${SCHEDULE}`;
  // Schedules that differ only in their day of the month fill the same bars, so one stands for all.
  // Without MATERIALIZED, SQLite would group them again for each month.
  return db.query(
    `WITH spans AS MATERIALIZED (
      SELECT key AS month, value ->> 'start' AS spanStart, value ->> 'end' AS spanEnd FROM json_each(?)
    ), schedule_groups AS MATERIALIZED (
      SELECT total(price) AS price, ${SCHEDULE} FROM (${schedules}), (SELECT ? AS today)
      GROUP BY periodUnitStep, chargeStep, iif(${IS_DAY_BASED}, chargeDate, substr(chargeDate, 1, 7)),
        ${countChargesBeforeSql('today')}
    )
    SELECT month, (SELECT total(price * ${CHARGES_IN_SPAN}) FROM schedule_groups) AS cents
    FROM spans ORDER BY month`,
    [JSON.stringify(Object.fromEntries(spans)), currency, today],
  );
}

/** The currencies of the active items that a figure can count. */
export async function readBilledCurrencies(db: Database): Promise<string[]> {
  const rows = await db.query<{ currency: string }>(
    `SELECT DISTINCT currency FROM ${BILLED} AND amount > 0`,
  );
  return rows.map(({ currency }) => currency);
}
