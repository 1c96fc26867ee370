import { defaultFields } from '../../item/defaults';
import { endsInCharge } from '../../item/kinds';
import { LIMITS } from '../../limits';
import { reminderDays } from '../../schemas/fields';
import type { ItemFields } from '../../schemas/item';
import { shorten } from '../../text';
import { periodName } from '../../words';
import { readReminderDays, readTime } from '../cells/reminders';
import { startOf } from './dates';
import { deadlinesOf, reasonForNone } from './deadlines';
import { statedTypeOf, readRowStatus, typeOf } from './keywords';
import { moneyOf } from './money';
import { perValue, type RowReader } from './rowReader';
import { categoryOf, linkIn, nameOf, notesOf, titleOf, withinLimit } from './texts';

const SECOND_WARRANTY = ' (second warranty)';

const remindersIn = perValue((cell) => reminderDays.safeParse(readReminderDays(cell)).data ?? null);
const timeIn = perValue(readTime);

/** What all the deadlines of a row have in common. */
function sharedFields(row: RowReader, currency: string) {
  const defaults = defaultFields(row.plan.context.preferences, currency);
  const merchant = nameOf(row, 'merchant');
  const title = titleOf(row);
  if (!title && merchant) row.remarks.push('There is no title, so the merchant was taken for it.');
  return {
    ...defaults,
    title: withinLimit(row, 'title', title || merchant, LIMITS.title),
    merchant: withinLimit(row, 'merchant', merchant, LIMITS.merchant),
    reference: withinLimit(row, 'number', nameOf(row, 'reference'), LIMITS.reference),
    link: row.value('link', linkIn) ?? '',
    status: readRowStatus(row),
    alertTime: row.value('alertTime', timeIn) ?? defaults.alertTime,
    reminderOffsets:
      row.value('reminders', remindersIn) ??
      // In the app's own export, an empty cell is an item with no reminders.
      (row.plan.sheet.dialect === 'betimes' &&
      row.filled('reminders').length === 0 &&
      row.plan.mapping.reminders.length > 0
        ? []
        : defaults.reminderOffsets),
  };
}

/** The items of one row, not yet validated, or the reason why it has none. */
export function itemsOf(
  row: RowReader,
): { drafts: ItemFields[]; category: string | null } | string {
  const start = startOf(row);
  const { amount, currency, period } = moneyOf(row);
  const deadlines = deadlinesOf(row, start, period);
  if (deadlines.length === 0) return reasonForNone(row, start);
  if (deadlines.length > 1)
    row.remarks.push('There are several deadlines, and each comes in on its own.');

  const shared = sharedFields(row, currency);
  if (!shared.title) return 'It has no title.';
  const statedType = statedTypeOf(row);

  const drafts = deadlines.map((deadline): ItemFields => {
    const type = typeOf(row, statedType, deadline, period);
    const startsTooLate = start !== null && start > deadline.date;
    if (startsTooLate) {
      row.kept.push(`Start date: ${start}`);
      row.remarks.push('The start date is after the deadline, so it was put in the notes.');
    }
    if (period && period !== 'none' && !endsInCharge(type)) {
      row.kept.push(periodName(period));
      row.remarks.push("Returns and warranties don't repeat, so the period was put in the notes.");
    }
    return {
      ...shared,
      title: deadline.isSecondWarranty
        ? shorten(shared.title, LIMITS.title - SECOND_WARRANTY.length) + SECOND_WARRANTY
        : shared.title,
      type,
      deadlineDate: deadline.date,
      startDate: startsTooLate ? null : start,
      amount,
      renewalPeriod: (type === 'renewal' && period) || 'none',
      planPeriod: type === 'trial' && period !== 'none' ? period : null,
      noticeDays: (endsInCharge(type) && deadline.noticeDays) || 0,
      billingDay: deadline.billingDay ?? null,
    };
  });
  const category = categoryOf(row);
  const notes = notesOf(row);
  for (const draft of drafts) draft.notes = notes;
  return { drafts, category };
}
