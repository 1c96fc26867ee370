import { DAY_MS, daysBetween, HOUR_MS, type IsoDate } from '../calendar';
import type { Format } from '../format';
import { TYPE_NAMES } from '../item/kinds';
import { repeats } from '../item/renewal';
import type { Item } from '../schemas/item';
import { daysAway, dotted } from '../words';
import type { Plan, Plannable, Planned } from './plan';
import { getReminderId, type AlertAction, type Reminder } from './reminder';

export type RemindedItem = Plannable & Pick<Item, 'title' | 'type' | 'merchant'>;

export const TEST_REMINDER_ID = 'test';

export function alertActionOf(item: Pick<Item, 'type' | 'renewalPeriod'>): AlertAction {
  if (item.type === 'trial') return 'cancelled';
  return repeats(item) ? 'renewed' : 'done';
}

export function createReminder(
  { item, occurrence, fireAt }: Planned<RemindedItem>,
  today: IsoDate,
  format: Format,
): Reminder {
  const { deadlineDate } = occurrence;
  // A skipped occurrence fires today even if its own date has passed.
  const fireDate = occurrence.date < today ? today : occurrence.date;
  const daysLeft = daysBetween(fireDate, deadlineDate);
  return {
    id: getReminderId(item.id, occurrence),
    title: `${TYPE_NAMES[item.type]} ${daysLeft < 0 ? 'ended' : 'ends'} ${daysAway(daysLeft)}`,
    body: dotted(item.title, item.merchant, format.fullDate(deadlineDate)),
    fireAt: new Date(fireAt).toISOString(),
    subject: { itemId: item.id, deadlineDate, action: alertActionOf(item) },
  };
}

/** Asks the owner to open the app before the first reminder that didn't fit would be missed. */
export function refillNotice({ scheduled, firstLeftOut }: Plan<unknown>): Reminder | null {
  if (!firstLeftOut) return null;
  const due = firstLeftOut.fireAt;
  // Opening the app helps only after some reminder has fired and freed its slot.
  const firstFreed = scheduled[0]?.fireAt ?? due;
  const fireAt = [due - DAY_MS, due - HOUR_MS].find((time) => time >= firstFreed) ?? due;
  return {
    id: 'refill',
    title: 'Open Betimes to keep reminders coming',
    body: 'More reminders are waiting. Opening the app sets them.',
    fireAt: new Date(fireAt).toISOString(),
    subject: null,
  };
}
