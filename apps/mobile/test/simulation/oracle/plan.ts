import {
  addDays,
  addMonths,
  countDays,
  DAY_MS,
  getDayOfMonth,
  getInstant,
  getWallTime,
  HOUR_MS,
} from './dates';
import { getNextDeadline, isPeriodOpen, type ModelItem } from './items';

export const MAX_ALERTS = 60;
export const MAX_LATER_ALERTS = 20;
const SKIPPED_DELAY_MS = 30_000;

export interface Alert {
  item: ModelItem;
  /** The deadline of the alert's own period. */
  deadline: string;
  date: string;
  time: string;
  fireAt: number;
  /**
   * `distant`: of a period too far ahead to be scheduled.
   * `skipped`: a zone change moved the clock past its wall time before it fired.
   */
  kind: 'stored' | 'later' | 'distant' | 'snooze' | 'skipped';
}

export interface ScheduledAlert extends Alert {
  /** The number of days in the title. */
  daysLeft: number;
}

export interface PlanInput {
  items: Map<string, ModelItem>;
  now: number;
  zone: string;
  pending: Alert[];
  recentlyDelivered: Alert[];
}

type AlertKey = Pick<Alert, 'item' | 'date' | 'time'>;

export const isSameAlert = (a: AlertKey, b: AlertKey) =>
  a.date === b.date && a.time === b.time && a.item.id === b.item.id;

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

const compareAlerts = (a: Alert, b: Alert) =>
  a.fireAt - b.fireAt || compareText(a.deadline, b.deadline) || compareText(a.item.id, b.item.id);

const isUpcoming = (alert: Alert, { now, recentlyDelivered }: PlanInput) =>
  alert.fireAt > now && !recentlyDelivered.some((other) => isSameAlert(other, alert));

/** Lists the upcoming alerts of the periods of `item`, at least up to one that cannot be scheduled. */
function listPeriodAlerts(item: ModelItem, input: PlanInput): Alert[] {
  if (item.status !== 'active') return [];
  const time = item.alertTime;
  const today = getWallTime(input.now, input.zone).date;
  const minDate = addDays(today, -1);
  const maxDeadline = addMonths(today, 12, getDayOfMonth(today));
  const alertsByInstant = new Map<number, Alert>();
  const laterDates: string[] = [];
  let maxDate = '9999-12-31';

  for (let deadline = item.deadlineDate; deadline; deadline = getNextDeadline(item, deadline)) {
    if (deadline < minDate) continue;
    const dates = item.reminderOffsets.map((days) => addDays(deadline, -days));
    if (dates.every((date) => date > maxDate)) break;
    const laterKind = deadline > maxDeadline && laterDates.length > 0 ? 'distant' : 'later';
    const kind = deadline === item.deadlineDate ? 'stored' : laterKind;

    for (const date of dates.filter((other) => other >= minDate)) {
      const alert = {
        item,
        deadline,
        date,
        time,
        kind,
        fireAt: getInstant(date, time, input.zone),
      };
      // Periods are visited in order, so at one instant the nearer deadline wins.
      if (!isUpcoming(alert, input) || alertsByInstant.has(alert.fireAt)) continue;
      alertsByInstant.set(alert.fireAt, alert);
      if (kind === 'later') laterDates.push(date);
      if (kind === 'distant' && date < maxDate) maxDate = date;
    }
    if (laterDates.sort()[MAX_LATER_ALERTS] < maxDate) maxDate = laterDates[MAX_LATER_ALERTS];
  }
  return [...alertsByInstant.values()];
}

/** Lists the upcoming snooze of `item`, if it has one. */
function listSnoozeAlerts(item: ModelItem, input: PlanInput): Alert[] {
  const { snooze } = item;
  if (!snooze || !isPeriodOpen(item, snooze.deadline)) return [];
  const fireAt = getInstant(snooze.date, snooze.time, input.zone);
  const alert: Alert = { ...snooze, item, fireAt, kind: 'snooze' };
  return isUpcoming(alert, input) ? [alert] : [];
}

/** Returns the deadline that `item` alerts for at `date` and `time`, if it has such an alert. */
function findDeadline(item: ModelItem, { date, time }: AlertKey): string | undefined {
  const { alertTime, reminderOffsets, snooze } = item;
  const deadlines =
    time === alertTime ? reminderOffsets.map((days) => addDays(date, days)).sort() : [];
  if (snooze?.date === date && snooze.time === time) deadlines.push(snooze.deadline);
  return deadlines.find((deadline) => isPeriodOpen(item, deadline));
}

/** Lists, for each item, the latest alert that is pending and still valid but whose time has passed. */
export function listSkippedAlerts({ items, now, zone, pending }: PlanInput): Alert[] {
  const passed = pending
    .filter(({ item, date, time }) => items.has(item.id) && getInstant(date, time, zone) <= now)
    .sort((a, b) => compareText(a.date + a.time, b.date + b.time));

  const alertsByItemId = new Map<string, Alert>();
  for (const alert of passed) {
    const item = items.get(alert.item.id);
    const deadline = findDeadline(item, alert);
    const fireAt = Math.min(alert.fireAt, now + SKIPPED_DELAY_MS);
    if (deadline)
      alertsByItemId.set(item.id, { ...alert, item, deadline, fireAt, kind: 'skipped' });
  }
  return [...alertsByItemId.values()];
}

/** A day before `unscheduled`, else an hour, else at its time; never before a slot is free. */
function getNoticeTime(firstScheduled: Alert, unscheduled: Alert): number {
  const times = [DAY_MS, HOUR_MS, 0].map((leadMs) => unscheduled.fireAt - leadMs);
  return times.find((time) => time >= firstScheduled.fireAt) ?? unscheduled.fireAt;
}

export function computePlan(input: PlanInput) {
  const items = [...input.items.values()];
  const periodAlerts = items.flatMap((item) => listPeriodAlerts(item, input));
  const selectKind = (kind: Alert['kind']) => periodAlerts.filter((alert) => alert.kind === kind);
  const later = selectKind('later').sort(compareAlerts);
  const regular = [...selectKind('stored'), ...later.slice(0, MAX_LATER_ALERTS)];
  const excluded = [...selectKind('distant'), ...later.slice(MAX_LATER_ALERTS)];
  const snoozes = items
    .flatMap((item) => listSnoozeAlerts(item, input))
    .filter(
      (snooze) =>
        !regular.some(({ item, fireAt }) => item === snooze.item && fireAt === snooze.fireAt),
    );
  const eligible = [...regular, ...snoozes, ...listSkippedAlerts(input)].sort(compareAlerts);

  const today = getWallTime(input.now, input.zone).date;
  const pending = eligible.slice(0, MAX_ALERTS).map((alert): ScheduledAlert => {
    const fireDate = alert.date < today ? today : alert.date;
    return { ...alert, daysLeft: countDays(fireDate, alert.deadline) };
  });
  const unscheduled = [...eligible.slice(MAX_ALERTS), ...excluded].sort(compareAlerts);
  const noticeAt = unscheduled.length > 0 ? getNoticeTime(pending[0], unscheduled[0]) : null;
  return { pending, unscheduled, noticeAt };
}
