import type { ItemFields } from '../schemas/item';
import { foldForSearch } from '../text';

export type Identity = Pick<ItemFields, 'title' | 'type' | 'deadlineDate'>;

const keyOf = ({ title, type, deadlineDate }: Identity) =>
  `${type} ${deadlineDate} ${foldForSearch(title)}`;

/** The items that the app has. Each stands for one row only, since people do buy two of a thing. */
export function createKnownItems() {
  const counts = new Map<string, number>();
  return {
    add(item: Identity): void {
      const key = keyOf(item);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    },
    /** Whether the row is one of them. That item then matches no other row. */
    claim(row: Identity): boolean {
      const key = keyOf(row);
      const count = counts.get(key) ?? 0;
      if (count > 0) counts.set(key, count - 1);
      return count > 0;
    },
  };
}
