import type { ItemSelection } from '@betimes/shared/spending/selection';
import { counted } from '@betimes/shared/words';
import { radius, space } from '@betimes/theme';
import { useCallback, useState } from 'react';
import { View, VirtualizedList } from 'react-native';
import { useTabBarClearance } from '../../components/Screen';
import { Paragraph } from '../../components/Section';
import type { Database } from '../../device/database';
import { useFormat, useToday } from '../../store/services';
import { useWindowedQuery, type RowWindow } from '../../store/useWindowedQuery';
import { makeStyles, useTheme } from '../../theme/theme';
import { amountRowHeight, ShareRow } from './AmountRow';
import { LeadFigure } from './FigureCards';
import { readSharePage } from './readSharePage';
import { useCents } from './useCents';
import { FIGURE_WORDS, nameOf } from './words';

/** A row and the hairline above it. */
const slotHeight = (textScale: number) => amountRowHeight(textScale) + 1;

/** A figure, above the items that add up to it. */
export function ShareList({ selection }: { selection: ItemSelection }) {
  const styles = useStyles();
  const format = useFormat();
  const money = useCents();
  const length = slotHeight(useTheme().textScale);
  const paddingBottom = useTabBarClearance();
  const [headerHeight, setHeaderHeight] = useState(0);
  const today = useToday();
  const { page, setFirstVisibleIndex } = useWindowedQuery(
    useCallback(
      (db: Database, rowWindow: RowWindow) => readSharePage(db, selection, today, rowWindow),
      [selection, today],
    ),
  );
  if (!page) return null;

  const { total, getShare } = page;
  const { meaning } = FIGURE_WORDS[selection.show];

  function renderSlot({ index }: { index: number }) {
    const share = getShare(index);
    return (
      <View
        style={[styles.slot, index === 0 && styles.first, index === total.count - 1 && styles.last]}
      >
        {share && <ShareRow share={share} selection={selection} />}
      </View>
    );
  }

  return (
    <VirtualizedList
      data={page}
      getItemCount={() => total.count}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({ index, length, offset: headerHeight + index * length })}
      keyExtractor={(_, index) => getShare(index)?.id ?? `unread-${index}`}
      renderItem={renderSlot}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex((nativeEvent.contentOffset.y - headerHeight) / length)
      }
      scrollEventThrottle={16}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {selection.show === 'unpriced' ? (
            <Paragraph ink="muted">
              {total.count > 0 ? meaning : 'No price is missing now.'}
            </Paragraph>
          ) : (
            <LeadFigure
              name={nameOf(selection, format)}
              amount={money(total.cents, selection.currency)}
              note={meaning}
            />
          )}
          <Paragraph variant="overline" ink="muted" accessibilityRole="header">
            {total.count > 0 ? counted(total.count, 'deadline') : 'No deadlines'}
          </Paragraph>
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  content: { paddingHorizontal: space.l },
  header: { gap: space.l, paddingTop: space.xs, paddingBottom: space.s },
  // Together the slots look like one `RowGroup`, which would draw every row at once.
  slot: {
    height: slotHeight(textScale),
    paddingHorizontal: 14,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
