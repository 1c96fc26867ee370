import { periodsAhead, renewed } from '@betimes/shared/item/renewal';
import { Refusal } from '@betimes/shared/refusal';
import { alertActionOf } from '@betimes/shared/reminders/messages';
import type { Occurrence } from '@betimes/shared/reminders/occurrences';
import { getReminderId, type AlertSubject } from '@betimes/shared/reminders/reminder';
import { snoozeUntil } from '@betimes/shared/reminders/snooze';
import type { Item } from '@betimes/shared/schemas/item';
import { dropScheduled, putSnooze } from '../../db/reminders';
import { presentMoment } from '../../store/live';
import type { Services } from '../../store/services';
import { requireItem, reviseItem, type Revision } from '../deadlines/changes';

/**
 * How many periods the alert is ahead of the stored deadline. An alert can wait in Notification
 * Center for weeks, so one whose item has since been finished, moved or renewed is refused.
 */
function periodOfAlert(item: Item, { action, deadlineDate }: AlertSubject): number {
  const stillApplies = item.status === 'active' && alertActionOf(item) === action;
  const periods = stillApplies ? periodsAhead(item, deadlineDate) : null;
  if (periods === null) throw new Refusal('That reminder is out of date, so nothing was changed.');
  return periods;
}

/** "I cancelled", "Renewed" or "Mark done" on an alert. */
export const actOnAlert = (services: Services, subject: AlertSubject): Promise<Revision> =>
  reviseItem(services, subject.itemId, (item) => {
    const periods = periodOfAlert(item, subject);
    if (subject.action === 'renewed') return renewed(item, periods + 1);
    return { status: 'done', outcome: subject.action === 'cancelled' ? 'cancelled' : null };
  });

export const snoozeAlert = (services: Services, subject: AlertSubject): Promise<Occurrence> =>
  services.change(async () => {
    const item = await requireItem(services, subject.itemId);
    periodOfAlert(item, subject);
    const snooze = snoozeUntil(
      subject.deadlineDate,
      item.alertTime,
      presentMoment(services.device),
    );
    if (!snooze) throw new Refusal("There's no time left to snooze this deadline.");
    await services.db.commit([
      putSnooze({ ...snooze, itemId: item.id }),
      // After a zone change, the row of a delivered alert at this wall time would suppress the snooze.
      dropScheduled(getReminderId(item.id, snooze)),
    ]);
    return snooze;
  });
