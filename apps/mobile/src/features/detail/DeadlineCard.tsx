import { daysBetween, type IsoDate } from '@betimes/shared/calendar';
import { TYPE_NAMES } from '@betimes/shared/item/kinds';
import { deadlineAfter, repeats } from '@betimes/shared/item/renewal';
import type { Item } from '@betimes/shared/schemas/item';
import { daysAway, dotted } from '@betimes/shared/words';
import { space } from '@betimes/theme';
import { StyleSheet, View } from 'react-native';
import { LeadCard } from '../../components/Cards';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat, useToday } from '../../store/services';
import { endingOf, stakeOf, urgencyOf } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';

/** A longer title uses a smaller font, so that the actions below it stay visible. */
const LONG_TITLE_LENGTH = 40;

/** How much of the time has gone: of the current period for a renewal, else since the start. */
function timeUsed(item: Item, today: IsoDate): number | null {
  const from = repeats(item) ? deadlineAfter(item, -1) : item.startDate;
  if (!from) return null;
  return today >= item.deadlineDate
    ? 1
    : daysBetween(from, today) / daysBetween(from, item.deadlineDate);
}

function describeTimeLeft({ type }: Item, dayCount: number): string {
  if (dayCount >= 0) return `Ends ${daysAway(dayCount)}`;
  // An overdue renewal has not ended: it keeps charging.
  return `${type === 'renewal' ? 'Due' : 'Ended'} ${daysAway(dayCount)}`;
}

export function DeadlineCard({ item }: { item: Item }) {
  const today = useToday();
  const format = useFormat();
  const look = KIND_LOOKS[item.type];
  const isActive = item.status === 'active';
  const days = daysBetween(today, item.deadlineDate);
  const tone = item.outcome ? 'calm' : urgencyOf(item, today);
  const used = isActive ? timeUsed(item, today) : null;

  const saved =
    item.outcome && item.amount ? `You saved ${format.money(item.amount, item.currency)}` : null;
  const money = isActive && days >= 0 ? stakeOf(item, today, format) : saved;

  return (
    <LeadCard tone={tone}>
      <View style={styles.overline}>
        <Icon name={look.icon} size={15} ink={tone} />
        <Text variant="overline" ink={tone} style={styles.fill}>
          {dotted(TYPE_NAMES[item.type], isActive ? describeTimeLeft(item, days) : endingOf(item))}
        </Text>
      </View>
      <Text
        variant={item.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        accessibilityRole="header"
        selectable
      >
        {item.title}
      </Text>
      {!!money && <Text>{money}</Text>}
      {used !== null && (
        <View style={styles.bar}>
          <ProgressBar label="Time used" fraction={used} tone={tone} />
        </View>
      )}
      <View style={styles.dates}>
        {!!item.startDate && (
          <Text variant="small" ink="muted">
            {look.started} {format.date(item.startDate, today)}
          </Text>
        )}
        <Text variant="small" ink="muted">
          {isActive ? look.deadline : 'Deadline'}{' '}
          <Text variant="smallStrong">{format.day(item.deadlineDate, today)}</Text>
        </Text>
      </View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  bar: { paddingTop: space.xs },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
