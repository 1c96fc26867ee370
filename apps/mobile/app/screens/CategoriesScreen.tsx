import { Button } from '../../src/components/Button';
import { MessageCard } from '../../src/components/Cards';
import { Screen, ScreenBody, ScreenTitle } from '../../src/components/Screen';
import { readCountedCategories } from '../../src/db/categories';
import { CategoryList } from '../../src/features/categories/CategoryList';
import { addCategory } from '../../src/features/categories/sheets';
import { useQuery } from '../../src/store/useQuery';

export function CategoriesScreen() {
  const categories = useQuery(readCountedCategories);
  if (!categories) return null;
  const addButton = (
    <Button
      kind="main"
      icon="add"
      label="Add category"
      onPress={() => addCategory(categories.length)}
    />
  );
  return (
    <Screen>
      <ScreenBody>
        <ScreenTitle title="Categories" />
        {categories.length === 0 ? (
          <MessageCard
            icon="pricetags-outline"
            title="No categories yet"
            body="Add one, such as Streaming or Electronics, to group your deadlines."
          >
            {addButton}
          </MessageCard>
        ) : (
          <>
            <CategoryList categories={categories} />
            {addButton}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
