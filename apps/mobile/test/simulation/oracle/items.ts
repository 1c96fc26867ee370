import { addDays, addMonths, getDayOfMonth, getInstant, getWallTime, HOUR_MS } from './dates';

export interface ModelFile {
  name: string;
  /** Unique among the files of one item. */
  content: string;
  isMissing?: boolean;
}

export interface ModelSnooze {
  deadline: string;
  date: string;
  time: string;
}

/** Immutable, so that a bundle, a backup or an undo can keep a reference as its snapshot. */
export interface ModelItem {
  id: string;
  title: string;
  merchant: string;
  type: 'trial' | 'renewal' | 'return' | 'warranty';
  status: 'active' | 'done' | 'archived';
  deadlineDate: string;
  noticeDays: number;
  billingDay: number;
  renewalPeriod: string;
  reminderOffsets: number[];
  alertTime: string;
  snooze: ModelSnooze | null;
  category: string | null;
  files: ModelFile[];
  editedAt: number;
}

export const PERIOD_LENGTHS = {
  daily: { days: 1 },
  weekly: { days: 7 },
  'every 10 days': { days: 10 },
  monthly: { months: 1 },
  'every 3 months': { months: 3 },
  yearly: { months: 12 },
  'every 2 years': { months: 24 },
};

export const getChargeDate = ({ deadlineDate, noticeDays }) => addDays(deadlineDate, noticeDays);

/** Returns the deadline one period after `deadline`, or null if `item` does not repeat. */
export function getNextDeadline(item: ModelItem, deadline: string): string | null {
  if (item.renewalPeriod === 'none') return null;
  const { days, months } = PERIOD_LENGTHS[item.renewalPeriod];
  if (days) return addDays(deadline, days);
  const chargeDate = addMonths(addDays(deadline, item.noticeDays), months, item.billingDay);
  return addDays(chargeDate, -item.noticeDays);
}

/** Returns the changes that move a repeating `item` to the period after `deadline`. */
export function advancePeriod(item: ModelItem, deadline: string) {
  const deadlineDate = getNextDeadline(item, deadline);
  if (PERIOD_LENGTHS[item.renewalPeriod].months) return { deadlineDate };
  return { deadlineDate, billingDay: getDayOfMonth(addDays(deadlineDate, item.noticeDays)) };
}

/** Whether `item` is active and `deadline` is its stored deadline or that of a later period. */
export function isPeriodOpen(item: ModelItem, deadline: string): boolean {
  let candidate = item.deadlineDate;
  while (candidate && candidate < deadline) candidate = getNextDeadline(item, candidate);
  return item.status === 'active' && candidate === deadline;
}

export function getAlertAction({ type, renewalPeriod }: ModelItem) {
  if (type === 'trial') return 'cancelled';
  return renewalPeriod === 'none' ? 'done' : 'renewed';
}

/** Tomorrow at `alertTime`; on the last day, in three hours but by 23:59; null if that has passed. */
export function createSnooze(item: ModelItem, deadline: string, now: number, zone: string) {
  const today = getWallTime(now, zone).date;
  if (today < deadline) return { deadline, date: addDays(today, 1), time: item.alertTime };
  const delayed = getWallTime(now + 3 * HOUR_MS, zone);
  const time = delayed.date === deadline ? delayed.time : '23:59';
  return getInstant(deadline, time, zone) > now ? { deadline, date: deadline, time } : null;
}

export const getFilesOnDisk = ({ files }: ModelItem) => files.filter(({ isMissing }) => !isMissing);
