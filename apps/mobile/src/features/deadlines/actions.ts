import type { Item } from '@betimes/shared/schemas/item';
import { attempt } from '../../components/overlays/attempt';
import { confirm } from '../../components/overlays/dialogs';
import { blockDoubleTap, showToast } from '../../components/overlays/overlays';
import type { Services } from '../../store/services';
import { deleteItem, type Revision } from './changes';
import { endingOf } from './describe';

function resultOf({ live }: Services, item: Item): string {
  const { format, moment } = live.getState();
  if (item.status === 'active')
    return `Next deadline: ${format.day(item.deadlineDate, moment.today)}`;
  if (item.status === 'archived') return 'Archived';
  if (!item.outcome) return 'Marked done';
  return item.amount
    ? `${endingOf(item)}. You saved ${format.money(item.amount, item.currency)}.`
    : endingOf(item);
}

/** Makes a change to an item, then says what came of it in a toast that can undo it. */
export const perform = (services: Services, change: () => Promise<Revision>) =>
  attempt("Couldn't change this deadline", async () => {
    blockDoubleTap();
    const { item, undo } = await change();
    if (item.status === 'done') services.device.haptics.success();
    showToast({
      message: resultOf(services, item),
      action: { label: 'Undo', onPress: () => attempt("Couldn't undo that", undo) },
    });
  });

export async function confirmAndDelete(
  services: Services,
  { id, title }: Pick<Item, 'id' | 'title'>,
): Promise<void> {
  const isSure = await confirm({
    title: 'Delete this deadline?',
    body: `“${title}” will be deleted with its reminders and files. This can't be undone.`,
    confirmLabel: 'Delete',
  });
  if (!isSure) return;
  await attempt("Couldn't delete this deadline", async () => {
    await deleteItem(services, id);
    showToast({ message: 'Deleted' });
  });
}
