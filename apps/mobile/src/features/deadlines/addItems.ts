import type { Item, ItemFields } from '@betimes/shared/schemas/item';
import { categoryMatcher, type NamedCategory } from '../../db/categories';
import { putItem } from '../../db/items';
import { newId } from '../../db/sql';
import { timestamp, type Services } from '../../store/services';
import { mapInSlices } from '../../store/slices';

export interface NewEntry {
  fields: ItemFields;
  category: NamedCategory | null;
}

export function newItem(services: Services, fields: ItemFields, categoryId: string | null): Item {
  const now = timestamp(services);
  return { ...fields, id: newId(), categoryId, createdAt: now, updatedAt: now };
}

/** Saves a batch in one transaction, matching or making each category by name. */
export const addItems = (
  services: Services,
  entries: NewEntry[],
  onProgress?: (fraction: number) => void,
): Promise<void> =>
  services.change(async () => {
    const categories = await categoryMatcher(services.db);
    const items = await mapInSlices(
      entries,
      ({ fields, category }) =>
        putItem(newItem(services, fields, category && categories.idFor(category))),
      onProgress,
    );
    await services.db.commit(categories.statements.concat(items));
  });
