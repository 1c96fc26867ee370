import { readSettings } from '@betimes/mobile/src/db/settings';
import { addItems } from '@betimes/mobile/src/features/deadlines/addItems';
import { defaultFields } from '@betimes/shared/item/defaults';
import type { Item } from '@betimes/shared/schemas/item';
import { appServices } from './appReady';
import { setPermission } from './phone/controls';
import { region } from './stand-ins/region';

/** `category` is a name. The app assigns ids and timestamps, so any that are given are ignored. */
export type SeedItem = Pick<Item, 'title' | 'type' | 'deadlineDate'> &
  Partial<Item> & { category?: string | null };

/** Grants the permission and saves the items through the app's own code: all of them, or none. */
export async function seed(items: SeedItem[]): Promise<void> {
  const services = await appServices();
  const { itemFieldsSchema } = await import('@betimes/shared/schemas/item');
  const defaults = defaultFields(await readSettings(services.db), region().currency);
  const entries = items.map(({ category, ...item }, index) => {
    const { data: fields, error } = itemFieldsSchema.safeParse({ ...defaults, ...item });
    if (error) {
      const faults = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      throw new Error(`Item ${index + 1} can't be saved. ${faults.join(' ')}`);
    }
    return { fields, category: category ? { name: category } : null };
  });
  setPermission('granted');
  await addItems(services, entries);
}
