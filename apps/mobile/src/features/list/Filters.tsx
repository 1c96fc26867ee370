import { ITEM_TYPES, TYPE_NAMES } from '@betimes/shared/item/kinds';
import { LIMITS } from '@betimes/shared/limits';
import { space } from '@betimes/theme';
import { memo, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Input } from '../../components/Input';
import { readCategories } from '../../db/categories';
import { setListFilter, useListFilter } from '../../store/listFilter';
import { useQuery } from '../../store/useQuery';
import { useTheme } from '../../theme/theme';

function SearchBox() {
  const search = useListFilter((filter) => filter.search);
  const clear = () => setListFilter({ search: '' });
  return (
    <Input
      label="Search"
      placeholder="Search"
      value={search}
      onChangeText={(typed) => setListFilter({ search: typed })}
      maxLength={LIMITS.title}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" ink="muted" />}
      trailing={
        search !== '' && (
          <IconButton icon="close-circle" label="Clear" ink="muted" onPress={clear} />
        )
      }
    />
  );
}

function FilterChips() {
  const type = useListFilter((filter) => filter.type);
  const chosen = useListFilter((filter) => filter.category);
  const stored = useQuery(readCategories);
  const none = { id: null, name: 'Uncategorized', color: useTheme().colors.quiet.fill };
  const categories = stored?.length || chosen ? [...(stored ?? []), none] : [];

  const isChosenDeleted = stored && chosen && !categories.some(({ id }) => id === chosen.id);
  useEffect(() => {
    if (isChosenDeleted) setListFilter({ category: null });
  }, [isChosenDeleted]);

  const categoryChips = (selected: boolean) =>
    categories
      .filter(({ id }) => (id === chosen?.id) === selected)
      .map(({ id, name, color }) => (
        <Chip
          key={id}
          loose
          role="checkbox"
          text={name}
          dotColor={color}
          selected={selected}
          onPress={() => setListFilter({ category: selected ? null : { id } })}
        />
      ));

  return (
    // The chosen category leads, and the new key scrolls back to it: a filter must never be out of sight.
    <ScrollView
      key={String(chosen?.id)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {categoryChips(true)}
      {ITEM_TYPES.map((each) => (
        <Chip
          key={each}
          loose
          role="checkbox"
          text={TYPE_NAMES[each]}
          selected={each === type}
          onPress={() => setListFilter({ type: each === type ? null : each })}
        />
      ))}
      {categoryChips(false)}
    </ScrollView>
  );
}

export const Filters = memo(function Filters() {
  return (
    <>
      <SearchBox />
      <FilterChips />
    </>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.l },
  chips: { gap: 6, paddingHorizontal: space.l },
});
