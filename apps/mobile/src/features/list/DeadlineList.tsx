import { size, space } from '@betimes/theme';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from 'react-native';
import { useTabBarClearance } from '../../components/Screen';
import type { Database } from '../../device/database';
import { useListFilter } from '../../store/listFilter';
import { useToday } from '../../store/services';
import { useWindowedQuery, type RowWindow } from '../../store/useWindowedQuery';
import { useTheme } from '../../theme/theme';
import { DeadlineRow } from './DeadlineRow';
import { EmptyList } from './EmptyList';
import { Filters } from './Filters';
import { layOutList, rowHeight, type Slot } from './layout';
import { NextDeadlineCard } from './NextDeadlineCard';
import { readListPage } from './readListPage';
import { SectionHeader } from './SectionHeader';

/** A lower bound on the height of the title, the search box and the filter chips. */
const MIN_HEADER_HEIGHT = 3 * size.touch;

interface Props {
  title: ReactNode;
  /** Called once the first rows, or the empty state, are on screen. */
  onShown(): void;
}

/** Does not render on a change to the filter, only when the filter's result arrives. */
function useListPage() {
  const today = useToday();
  const readWindow = useCallback(
    (db: Database, rowWindow: RowWindow) =>
      readListPage(db, useListFilter.getState(), today, rowWindow),
    [today],
  );
  return useWindowedQuery(readWindow, useListFilter);
}

export function DeadlineList({ title, onShown }: Props) {
  const { page, setFirstVisibleIndex } = useListPage();
  const heightOfRow = rowHeight(useTheme());
  const paddingBottom = useTabBarClearance();
  const [headerHeight, setHeaderHeight] = useState(0);
  // A search opens the finished section, so that no match is hidden.
  const [isOpenWhen, setIsOpenWhen] = useState({ browsing: false, searching: true });

  const listRef = useRef<InstanceType<typeof VirtualizedList>>(null);
  useScrollToTop(listRef);
  // A category can be chosen on another tab, while this list is scrolled far down.
  const category = page?.filter.category;
  // A search hides the card above the search box, which would move the box off screen.
  const isSearching = Boolean(page?.filter.search.trim());
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [category, isSearching],
  );

  // A new filter replaces most rows. Those below the screen mount in a second, interruptible render.
  const isFilterNew = useDeferredValue(page?.filter) !== page?.filter;
  const maxVisibleOffset = useWindowDimensions().height - MIN_HEADER_HEIGHT;

  const isLoaded = page !== undefined;
  useEffect(() => {
    if (isLoaded) onShown();
  }, [isLoaded, onShown]);
  if (!page) return null;

  const { filter, today, counts, next, getRow } = page;
  const mode = isSearching ? 'searching' : 'browsing';
  const showsFinished = isOpenWhen[mode];
  const toggleFinished = () => setIsOpenWhen({ ...isOpenWhen, [mode]: !showsFinished });
  const { slotCount, slotAt } = layOutList(counts, showsFinished, heightOfRow);
  const isFiltered = Boolean(filter.search || filter.type || filter.category);

  function renderSlot({ item: { section, position, offset, length } }: { item: Slot }) {
    if (position === null) {
      const toggle =
        section === 'finished' ? { isOpen: showsFinished, onPress: toggleFinished } : null;
      return <SectionHeader section={section} count={counts[section]} toggle={toggle} />;
    }
    const row = isFilterNew && offset > maxVisibleOffset ? undefined : getRow(position);
    return row ? <DeadlineRow {...row} today={today} /> : <View style={{ height: length }} />;
  }

  return (
    <VirtualizedList
      ref={listRef}
      data={page}
      getItemCount={() => slotCount}
      getItem={(_, index) => slotAt(index)}
      getItemLayout={(_, index) => {
        const { offset, length } = slotAt(index);
        return { index, length, offset: headerHeight + offset };
      }}
      keyExtractor={({ section, position }: Slot) =>
        position === null ? section : (getRow(position)?.id ?? `unread-${position}`)
      }
      renderItem={renderSlot}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex((nativeEvent.contentOffset.y - headerHeight) / heightOfRow)
      }
      scrollEventThrottle={16}
      initialNumToRender={9}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {title}
          {next && <NextDeadlineCard item={next} />}
          {(slotCount > 0 || isFiltered) && <Filters />}
          {slotCount === 0 && <EmptyList isFiltered={isFiltered} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
});
