import type { RemindedItem } from '@betimes/shared/reminders/messages';
import type { Moment, Occurrence } from '@betimes/shared/reminders/occurrences';
import type { Database, Statement } from '../device/database';
import { fromStored, type Stored } from './items';
import { selectCandidateIds } from './reminderCandidates';
import { upsertInto } from './sql';

export interface ScheduledReminder {
  id: string;
  itemId: string;
  offsetDays: number;
  fireAt: string;
  notificationId: string;
}

type Snooze = Occurrence & { itemId: string };

/**
 * Reads the active items that the reminder plan at `moment` depends on. Up to `deliveredCount` of
 * their upcoming alerts may already have been delivered in another zone, and those take no slot.
 */
export async function readItemsToPlan(
  db: Database,
  moment: Moment,
  deliveredCount: number,
): Promise<RemindedItem[]> {
  const candidateIds = selectCandidateIds(moment, deliveredCount);
  const [rows, snoozes] = await Promise.all([
    db.query<Stored<Omit<RemindedItem, 'snooze'>>>(
      `SELECT id, title, type, merchant, deadlineDate, noticeDays, billingDay, renewalPeriod,
        reminderOffsets, alertTime
      FROM items WHERE id IN (${candidateIds.sql})`,
      candidateIds.params,
    ),
    db.query<Snooze>('SELECT * FROM snoozes'),
  ]);
  const snoozeOf = new Map(snoozes.map((snooze) => [snooze.itemId, snooze]));
  return rows.map((row) => fromStored({ ...row, snooze: snoozeOf.get(row.id) ?? null }));
}

export async function readSnooze(db: Database, itemId: string): Promise<Occurrence | null> {
  const [snooze] = await db.query<Snooze>('SELECT * FROM snoozes WHERE itemId = ?', [itemId]);
  return snooze ?? null;
}

export const putSnooze: (snooze: Snooze) => Statement = upsertInto('snoozes', [
  'itemId',
  'deadlineDate',
  'date',
  'time',
]);

/** Sets a snooze, unless the item has one that ends later. */
export const putLaterSnooze = (itemId: string, snooze: Occurrence): Statement => ({
  sql: `INSERT INTO snoozes (itemId, deadlineDate, date, time) VALUES (?, ?, ?, ?)
    ON CONFLICT (itemId) DO UPDATE
    SET deadlineDate = excluded.deadlineDate, date = excluded.date, time = excluded.time
    WHERE (excluded.date, excluded.time) > (snoozes.date, snoozes.time)`,
  params: [itemId, snooze.deadlineDate, snooze.date, snooze.time],
});

export const readScheduled = (db: Database): Promise<ScheduledReminder[]> =>
  db.query('SELECT * FROM scheduled_reminders ORDER BY fireAt');

export const putScheduled: (reminder: ScheduledReminder) => Statement = upsertInto(
  'scheduled_reminders',
  ['id', 'itemId', 'offsetDays', 'fireAt', 'notificationId'],
);

export const dropScheduled = (id: string): Statement => ({
  sql: 'DELETE FROM scheduled_reminders WHERE id = ?',
  params: [id],
});
