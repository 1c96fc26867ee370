import { useState } from 'react';
import { View } from 'react-native';
import { attempt } from '../../components/overlays/attempt';
import type { CountedCategory } from '../../db/categories';
import { useServices } from '../../store/services';
import { useTheme } from '../../theme/theme';
import { CategoryRow, categoryPitch } from './CategoryRow';
import { moveCategory, moved } from './changes';

export function CategoryList({ categories }: { categories: CountedCategory[] }) {
  const services = useServices();
  const pitch = categoryPitch(useTheme().textScale);
  // A drag's order is shown until the stored list that it was made from is replaced.
  const [drag, setDrag] = useState<{ of: CountedCategory[]; from: number; to: number } | null>(
    null,
  );
  const shown = drag?.of === categories ? moved(categories, drag.from, drag.to) : categories;

  async function move(id: string, to: number) {
    await attempt("Couldn't move the category", () => moveCategory(services, id, to));
  }

  return (
    <View style={{ height: categories.length * pitch }}>
      {categories.map((category, from) => (
        <CategoryRow
          key={category.id}
          category={category}
          index={from}
          shownAt={shown.indexOf(category)}
          count={categories.length}
          onDragTo={(to) => setDrag({ of: categories, from, to })}
          onMove={(to) => move(category.id, to)}
        />
      ))}
    </View>
  );
}
