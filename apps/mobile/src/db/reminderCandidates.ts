// Selects the items that can affect the reminder plan, so that a sync reads a bounded number of rows.
// The selection may include extra items but must never omit one: a property test requires the same
// plan from it as from all active items.
import { isAhead, type Moment } from '@betimes/shared/reminders/occurrences';
import { MOST_FOR_LATER_PERIODS, MOST_SCHEDULED } from '@betimes/shared/reminders/plan';
import type { Statement } from '../device/database';
import { getDateIndexSql, getNextChargeIndexSql } from './schedules';

// The plan also needs the first reminder that exceeds each limit, and it skips delivered alerts.
const STORED_ALERT_LIMIT = `(SELECT ${MOST_SCHEDULED} + 1 + deliveredCount FROM parameters)`;
const LATER_ALERT_LIMIT = `(SELECT ${MOST_FOR_LATER_PERIODS} + 1 + deliveredCount FROM parameters)`;

/** Later than any alert, and early enough that adding an offset stays within SQLite's date range. */
const MAX_DATE = `'9000-01-01'`;

const RENEWALS = `SELECT periodUnitStep, noticeDays, reminderOffsets, deadlineDate, chargeStep,
    chargeOrigin, alertTime, id
  FROM items INDEXED BY items_repeating WHERE finished = 0 AND chargeStep IS NOT NULL`;

/** Date arithmetic is slow, so it runs once per group of renewals that share these columns. */
const GROUP_COLUMNS = 'periodUnitStep, noticeDays, reminderOffsets';

/** The index of the charge whose alert with `offsetDays` fires on `fireDate`. */
const getChargeIndexSql = (fireDate: string, offsetDays: string) =>
  getDateIndexSql(`date(${fireDate}, (${offsetDays} + noticeDays) || ' days')`);

const NEXT_CHARGE_INDEX = getNextChargeIndexSql('startIndex');

/** The date by which alerts for stored deadlines exceed the plan's limit. */
const STORED_CUTOFF = `stored_cutoff AS MATERIALIZED (
  SELECT coalesce((
    SELECT fireDate FROM reminder_days WHERE fireDate > today
    ORDER BY fireDate LIMIT 1 OFFSET ${STORED_ALERT_LIMIT} - 1
  ), ${MAX_DATE}) AS lastDate FROM parameters)`;

/** Ranks the alerts that fire at the same time as the plan does: by deadline, then by item id. */
const STORED_ALERTS = `stored_alerts AS (
  SELECT itemId AS id,
    row_number() OVER (PARTITION BY fireDate, alertTime ORDER BY offsetDays, itemId) AS rank
  FROM reminder_days
  WHERE fireDate BETWEEN (SELECT firstDate FROM parameters) AND (SELECT lastDate FROM stored_cutoff))`;

/**
 * The earlier of `stored_cutoff` and a date by which overdue renewals exceed the limit for later
 * periods. Each renewal counts one alert, and a difference of indexes is an upper bound on days.
 */
const LATER_CUTOFF = `tomorrow_indexes AS MATERIALIZED (
  SELECT ${GROUP_COLUMNS}, ${getChargeIndexSql(`date(today, '1 day')`, 'min(value)')} AS startIndex
  FROM renewal_groups, json_each(reminderOffsets), parameters GROUP BY ${GROUP_COLUMNS}
), later_cutoff AS MATERIALIZED (
  SELECT min(lastDate, coalesce(date(today, '1 day', (
    SELECT ${NEXT_CHARGE_INDEX} - startIndex AS dayCount
    FROM tomorrow_indexes CROSS JOIN renewals USING (${GROUP_COLUMNS}) WHERE deadlineDate <= today
    ORDER BY dayCount LIMIT 1 OFFSET ${LATER_ALERT_LIMIT} - 1
  ) || ' days'), ${MAX_DATE})) AS lastDate FROM stored_cutoff, parameters)`;

/**
 * The renewals that alert for a later period by `later_cutoff`, ranked by id among those with an
 * identical schedule. A stored deadline more than two months ago no longer affects a schedule.
 */
const LATER_ALERTS = `index_ranges AS MATERIALIZED (
  SELECT ${GROUP_COLUMNS}, row_number() OVER () AS rangeId,
    ${getChargeIndexSql('firstDate', 'value')} AS startIndex,
    ${getChargeIndexSql(`date(lastDate, '1 day')`, 'value')} AS endIndex
  FROM renewal_groups, json_each(reminderOffsets), parameters, later_cutoff
), later_alerts AS (
  SELECT id, row_number() OVER (
    PARTITION BY rangeId, chargeStep, ${NEXT_CHARGE_INDEX}, alertTime,
      max(deadlineDate, (SELECT date(today, '-2 months') FROM parameters))
    ORDER BY id) AS rank
  FROM index_ranges CROSS JOIN renewals USING (${GROUP_COLUMNS})
  WHERE ${NEXT_CHARGE_INDEX} < endIndex)`;

const CANDIDATE_IDS = `WITH
  parameters AS (SELECT ? AS firstDate, ? AS today, ? AS deliveredCount),
  renewals AS NOT MATERIALIZED (${RENEWALS}),
  renewal_groups AS MATERIALIZED (SELECT DISTINCT ${GROUP_COLUMNS} FROM renewals),
  ${STORED_CUTOFF}, ${STORED_ALERTS}, ${LATER_CUTOFF}, ${LATER_ALERTS}
  SELECT id FROM stored_alerts WHERE rank <= ${STORED_ALERT_LIMIT}
  UNION ALL SELECT id FROM later_alerts WHERE rank <= ${LATER_ALERT_LIMIT}
  UNION ALL SELECT itemId FROM snoozes`;

/** Returns a subquery for the ids of the items that the plan at `moment` depends on. */
export function selectCandidateIds(moment: Moment, deliveredCount: number): Required<Statement> {
  // A daylight saving transition can delay one of yesterday's alerts past midnight.
  const includesYesterday = isAhead({ date: moment.yesterday, time: '23:59' }, moment);
  const firstDate = includesYesterday ? moment.yesterday : moment.today;
  return { sql: CANDIDATE_IDS, params: [firstDate, moment.today, deliveredCount] };
}
