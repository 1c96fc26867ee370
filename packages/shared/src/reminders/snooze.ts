import { addDays, HOUR_MS, type IsoDate } from '../calendar';
import { wallTimeAt, type ClockTime } from '../zone';
import { isAhead, type Moment, type Occurrence } from './occurrences';

const LAST_DAY_DELAY_MS = 3 * HOUR_MS;
const LAST_MINUTE = '23:59';

/** When a snoozed alert comes back. Null if the deadline leaves no time for that. */
export function snoozeUntil(
  deadlineDate: IsoDate,
  alertTime: ClockTime,
  moment: Moment,
): Occurrence | null {
  if (moment.today < deadlineDate)
    return { deadlineDate, date: addDays(moment.today, 1), time: alertTime };
  const delayed = wallTimeAt(moment.now + LAST_DAY_DELAY_MS, moment.zone);
  const time = delayed.date === deadlineDate ? delayed.time : LAST_MINUTE;
  const snooze = { deadlineDate, date: deadlineDate, time };
  return isAhead(snooze, moment) ? snooze : null;
}
