import { Refusal } from '@betimes/shared/refusal';
import type { Category, CategoryFields } from '@betimes/shared/schemas/category';
import { foldCase } from '@betimes/shared/text';
import { dropCategory, putCategory, readCategories } from '../../db/categories';
import { newId } from '../../db/sql';
import type { Services } from '../../store/services';

/** Adds a category at the end or, given an id, renames and recolours that one. */
export const saveCategory = (
  services: Services,
  typed: CategoryFields,
  id = newId(),
): Promise<Category> =>
  services.change(async () => {
    const { categoryFieldsSchema } = await import('@betimes/shared/schemas/category');
    const { data: fields, error } = categoryFieldsSchema.safeParse(typed);
    if (!fields) throw new Refusal(error.issues.map(({ message }) => message).join(' '));

    const all = await readCategories(services.db);
    const twin = all.find(
      (other) => other.id !== id && foldCase(other.name) === foldCase(fields.name),
    );
    if (twin) throw new Refusal(`You already have a category named “${twin.name}”.`);

    const sortOrder =
      all.find((other) => other.id === id)?.sortOrder ?? (all.at(-1)?.sortOrder ?? -1) + 1;
    const category = { ...fields, id, sortOrder };
    await services.db.commit([putCategory(category)]);
    return category;
  });

export function moved<Entry>(list: Entry[], from: number, to: number): Entry[] {
  const result = [...list];
  result.splice(Math.max(to, 0), 0, ...result.splice(from, 1));
  return result;
}

export const moveCategory = (services: Services, id: string, toIndex: number): Promise<void> =>
  services.change(async () => {
    const all = await readCategories(services.db);
    const from = all.findIndex((category) => category.id === id);
    if (from < 0) throw new Refusal('This category has been deleted.');
    await services.db.commit(
      moved(all, from, toIndex).map((category, sortOrder) =>
        putCategory({ ...category, sortOrder }),
      ),
    );
  });

export const deleteCategory = (services: Services, id: string): Promise<void> =>
  services.change(() => services.db.commit([dropCategory(id)]));
