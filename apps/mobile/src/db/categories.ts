import type { Category } from '@betimes/shared/schemas/category';
import { foldCase } from '@betimes/shared/text';
import { CATEGORY_COLORS } from '@betimes/theme';
import type { Database, Statement } from '../device/database';
import { newId, upsertInto } from './sql';

/** A category as a file or a form names it. */
export interface NamedCategory {
  name: string;
  color?: string | undefined;
}

const upsert = upsertInto('categories', ['id', 'name', 'nameKey', 'color', 'sortOrder']);

export const putCategory = (category: Category): Statement =>
  upsert({ ...category, nameKey: foldCase(category.name) });

export const readCategories = (db: Database): Promise<Category[]> =>
  db.query('SELECT id, name, color, sortOrder FROM categories ORDER BY sortOrder');

/** The colour for a new category, given how many there are. */
export const nextCategoryColor = (count: number): string =>
  (CATEGORY_COLORS[count % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0]).value;

/** Finds categories by name, in any letter case. For new names it gathers `statements` to commit. */
export async function categoryMatcher(db: Database) {
  const stored = await readCategories(db);
  const ids = new Map(stored.map(({ name, id }) => [foldCase(name), id]));
  const firstFreeOrder = (stored.at(-1)?.sortOrder ?? -1) + 1;
  const statements: Statement[] = [];
  return {
    statements,
    idFor({ name, color = nextCategoryColor(ids.size) }: NamedCategory): string {
      const key = foldCase(name);
      let id = ids.get(key);
      if (!id) {
        id = newId();
        ids.set(key, id);
        statements.push(
          putCategory({ id, name, color, sortOrder: firstFreeOrder + statements.length }),
        );
      }
      return id;
    },
  };
}

export interface CountedCategory extends Category {
  itemCount: number;
}

export const readCountedCategories = (db: Database): Promise<CountedCategory[]> =>
  db.query(
    `SELECT id, name, color, sortOrder,
      (SELECT count(*) FROM items WHERE categoryId = categories.id) AS itemCount
    FROM categories ORDER BY sortOrder`,
  );

/** Its items become uncategorized, by the foreign key. */
export const dropCategory = (id: string): Statement => ({
  sql: 'DELETE FROM categories WHERE id = ?',
  params: [id],
});
