import { OUTCOME_OF } from '@betimes/shared/item/kinds';
import { hasPeriod, kept, renewed, repeats } from '@betimes/shared/item/renewal';
import { isIsoDate } from '@betimes/shared/calendar';
import type { Period } from '@betimes/shared/period';
import { Refusal } from '@betimes/shared/refusal';
import type { Occurrence } from '@betimes/shared/reminders/occurrences';
import type { Item } from '@betimes/shared/schemas/item';
import { readAttachments } from '../../db/attachments';
import { dropItem, putItem, readItem } from '../../db/items';
import { putLaterSnooze, readSnooze } from '../../db/reminders';
import type { Statement } from '../../device/database';
import type { Services } from '../../store/services';
import { absolutePath, discard } from '../storage/paths';

export interface Revision {
  item: Item;
  /** Puts the item back as it was, with its snooze, unless it has changed again since. */
  undo(): Promise<void>;
}

export async function requireItem({ db }: Services, id: string): Promise<Item> {
  const item = await readItem(db, id);
  if (!item) throw new Refusal('This deadline has been deleted.');
  return item;
}

/** Always later than the last edit, even if the clock was set back: a restore keeps the newer edit. */
const editTime = ({ device }: Services, item: Item) =>
  new Date(Math.max(device.clock.now(), Date.parse(item.updatedAt) + 1)).toISOString();

/**
 * Statements that store `item` with the latest of `snoozes` whose period is still open. A trigger
 * deletes the snooze whenever `deadlineDate` changes, even one that belongs to a later period.
 */
function putItemWithSnooze(item: Item, snoozes: (Occurrence | null)[]): Statement[] {
  const openSnoozes = snoozes
    .filter((snooze) => snooze !== null)
    .filter(({ deadlineDate }) => item.status === 'active' && hasPeriod(item, deadlineDate));
  return [putItem(item), ...openSnoozes.map((snooze) => putLaterSnooze(item.id, snooze))];
}

/** Applies the changes that `getChanges` returns for the stored item. */
export const reviseItem = (
  services: Services,
  id: string,
  getChanges: (item: Item) => Partial<Item>,
): Promise<Revision> =>
  services.change(async () => {
    const { db } = services;
    const [before, snooze] = await Promise.all([requireItem(services, id), readSnooze(db, id)]);
    const item = { ...before, ...getChanges(before), updatedAt: editTime(services, before) };
    if (!isIsoDate(item.deadlineDate))
      throw new Refusal("A deadline can't be after the year 2999.");
    await db.commit(putItemWithSnooze(item, [snooze]));

    const undo = () =>
      services.change(async () => {
        const current = await requireItem(services, id);
        if (current.updatedAt !== item.updatedAt)
          throw new Refusal("This deadline has changed since, so that can't be undone.");
        // `before.categoryId` may refer to a category that has since been deleted.
        const { categoryId } = current;
        const reverted = { ...before, categoryId, updatedAt: editTime(services, current) };
        await db.commit(putItemWithSnooze(reverted, [await readSnooze(db, id), snooze]));
      });
    return { item, undo };
  });

export const markDone = (services: Services, id: string) =>
  reviseItem(services, id, () => ({ status: 'done' }));

/** An archived item keeps its outcome, so the money that it saved still counts. */
export const archive = (services: Services, id: string) =>
  reviseItem(services, id, () => ({ status: 'archived' }));

export const reactivate = (services: Services, id: string) =>
  reviseItem(services, id, () => ({ status: 'active', outcome: null }));

/** The owner acted in time: cancelled, returned or claimed, by the item's kind. */
export const settle = (services: Services, id: string) =>
  reviseItem(services, id, ({ type }) => ({ status: 'done', outcome: OUTCOME_OF[type] }));

export const renew = (services: Services, id: string, periods = 1) =>
  reviseItem(services, id, (item) => {
    if (item.status !== 'active' || !repeats(item))
      throw new Refusal("This deadline doesn't renew.");
    return renewed(item, periods);
  });

export const keepTrial = (services: Services, id: string, period: Period) =>
  reviseItem(services, id, (item) => {
    if (item.status !== 'active' || item.type !== 'trial')
      throw new Refusal('This is no longer a trial.');
    return kept(item, period);
  });

export const deleteItem = (services: Services, id: string): Promise<void> =>
  services.change(async () => {
    const {
      db,
      device: { files },
    } = services;
    const attachments = await readAttachments(db, id);
    await db.commit([dropItem(id)]);
    await discard(
      files,
      attachments.map(({ localPath }) => absolutePath(files, localPath)),
    );
  });
