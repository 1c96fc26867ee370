import { addDays, getDayOfMonth, getInstant, getWallTime, HOUR_MS } from './oracle/dates';
import { PERIOD_LENGTHS } from './oracle/items';
import type { Model } from './oracle/model';
import { MAX_ALERTS, MAX_LATER_ALERTS, type Alert } from './oracle/plan';

const DST_SHIFTS_MS = [HOUR_MS, HOUR_MS / 2];

const isLater = ({ kind }: Alert) => kind === 'later';
const isSnooze = ({ kind }: Alert) => kind === 'snooze';
const isSkipped = ({ kind }: Alert) => kind === 'skipped';

const isInDstGap = (alert: Alert, zone: string) =>
  !isSkipped(alert) && getWallTime(alert.fireAt, zone).time !== alert.time;

const isInDstOverlap = ({ fireAt, time }: Alert, zone: string) =>
  DST_SHIFTS_MS.some((shiftMs) => getWallTime(fireAt + shiftMs, zone).time === time);

/** A prefilter, because the zone lookups above are too slow to run on every alert. */
const getAlertsNearDst = ({ pending, zone }: Model) =>
  pending.filter(({ date }) => {
    const spanMs =
      getInstant(addDays(date, 1), '09:00', zone) - getInstant(addDays(date, -1), '09:00', zone);
    return spanMs !== 48 * HOUR_MS;
  });

const hasClampedBillingDay = ({ item, deadline }: Alert) =>
  PERIOD_LENGTHS[item.renewalPeriod]?.months > 0 &&
  getDayOfMonth(addDays(deadline, item.noticeDays)) < item.billingDay;

/** Predicates on the state after a step. A run counts the histories that satisfy each. */
export const EDGE_CASES: Record<string, (model: Model) => boolean> = {
  'over 60 reminders': ({ unscheduled }) => unscheduled.some(({ kind }) => kind === 'stored'),
  'over 20 later-period alerts': ({ pending, unscheduled }) =>
    pending.filter(isLater).length === MAX_LATER_ALERTS && unscheduled.some(isLater),
  'tie for the last slot': ({ pending, unscheduled }) =>
    pending.length === MAX_ALERTS && pending.at(-1).fireAt === unscheduled[0]?.fireAt,
  'alert in a DST gap': (model) =>
    getAlertsNearDst(model).some((alert) => isInDstGap(alert, model.zone)),
  'alert in a DST overlap': (model) =>
    getAlertsNearDst(model).some((alert) => isInDstOverlap(alert, model.zone)),
  'billing day clamped to a month end': ({ pending }) => pending.some(hasClampedBillingDay),
  'later period with notice days': ({ pending }) =>
    pending.some((alert) => isLater(alert) && alert.item.noticeDays > 0),
  'pending snooze': ({ pending }) => pending.some(isSnooze),
  'snoozed later period': ({ pending }) =>
    pending.some((alert) => isSnooze(alert) && alert.deadline > alert.item.deadlineDate),
  'alert time skipped by a zone change': ({ pending }) => pending.some(isSkipped),
  'alert time repeated by a zone change': ({ recentlyDelivered, now, zone }) =>
    recentlyDelivered.some(({ date, time }) => getInstant(date, time, zone) > now),
};
