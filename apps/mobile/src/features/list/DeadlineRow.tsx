import { daysBetween, type IsoDate } from '@betimes/shared/calendar';
import { TYPE_NAMES } from '@betimes/shared/item/kinds';
import { counted, daysAway } from '@betimes/shared/words';
import { radius, space } from '@betimes/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { Dot, Icon, IconDisc } from '../../components/Icon';
import { SwipeRow, type SwipeAction } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import type { ListRow } from '../../db/list';
import { useRouter } from '../../store/routes';
import { useFormat, useServices } from '../../store/services';
import { makeStyles, useTheme } from '../../theme/theme';
import { confirmAndDelete, perform } from '../deadlines/actions';
import { markDone, reactivate } from '../deadlines/changes';
import { endingOf, urgencyOf } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { rowHeight } from './layout';

/** Its props are plain values, so a reread of the list redraws only the rows that changed. */
export const DeadlineRow = memo(function DeadlineRow({
  today,
  ...row
}: ListRow & { today: IsoDate }) {
  const styles = useStyles();
  const { colors, isTextLarge } = useTheme();
  const services = useServices();
  const router = useRouter();
  const date = useFormat().date(row.deadlineDate, today);

  const tone = urgencyOf(row, today);
  const isActive = row.status === 'active';
  const when = isActive ? daysAway(daysBetween(today, row.deadlineDate)) : endingOf(row);
  const category = row.categoryName ?? 'Uncategorized';
  const sentence = [
    row.title,
    TYPE_NAMES[row.type],
    when,
    date,
    category,
    row.fileCount > 0 && counted(row.fileCount, 'file'),
  ];

  const actions: SwipeAction[] = [
    isActive
      ? {
          label: 'Mark done',
          icon: 'checkmark',
          tone: 'calm',
          onPress: () => perform(services, () => markDone(services, row.id)),
        }
      : {
          label: 'Make active',
          icon: 'arrow-undo-outline',
          tone: 'calm',
          onPress: () => perform(services, () => reactivate(services, row.id)),
        },
    {
      label: 'Delete',
      icon: 'trash-outline',
      tone: 'alarm',
      onPress: () => confirmAndDelete(services, row),
    },
  ];

  return (
    <SwipeRow
      label={sentence.filter(Boolean).join(', ')}
      onPress={() => router.navigate('Detail', { itemId: row.id })}
      actions={actions}
      style={styles.slot}
      cardStyle={styles.card}
    >
      <View style={[styles.edge, { backgroundColor: colors[tone].fill }]} />
      <IconDisc name={KIND_LOOKS[row.type].icon} size={40} tone={tone} />
      <View style={styles.lines}>
        <View style={!isTextLarge && styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {row.title}
          </Text>
          <Text variant="smallStrong" ink={tone} style={styles.when}>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.tag}>
            <Dot color={row.categoryColor ?? colors.quiet.fill} size={7} />
            <Text variant="caption" ink="muted" numberOfLines={1} style={styles.shrinking}>
              {category}
            </Text>
          </View>
          {row.fileCount > 0 && (
            <View style={styles.files}>
              <Icon name="attach" size={16} ink="muted" />
              <Text variant="caption" ink="muted">
                {row.fileCount}
              </Text>
            </View>
          )}
          <Text variant="small" ink="muted" style={styles.date}>
            {date}
          </Text>
        </View>
      </View>
    </SwipeRow>
  );
});

const useStyles = makeStyles(({ colors, textScale, isTextLarge }) => ({
  slot: {
    height: rowHeight({ textScale, isTextLarge }) - space.s,
    marginBottom: space.s,
    marginHorizontal: space.l,
  },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingRight: 14,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  edge: { alignSelf: 'stretch', width: 4 },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  when: { flexShrink: 0 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  shrinking: { flexShrink: 1 },
  files: { flexDirection: 'row', alignItems: 'center' },
  date: { marginLeft: 'auto', flexShrink: 0 },
}));
