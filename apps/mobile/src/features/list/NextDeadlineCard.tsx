import { daysBetween } from '@betimes/shared/calendar';
import { TYPE_NAMES } from '@betimes/shared/item/kinds';
import type { Item } from '@betimes/shared/schemas/item';
import { daysAway } from '@betimes/shared/words';
import { space } from '@betimes/theme';
import { StyleSheet, View } from 'react-native';
import { LeadCard } from '../../components/Cards';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useRouter } from '../../store/routes';
import { useFormat, useToday } from '../../store/services';
import { dayName, stakeOf, urgencyOf } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';

export function NextDeadlineCard({ item }: { item: Item }) {
  const router = useRouter();
  const today = useToday();
  const format = useFormat();
  const tone = urgencyOf(item, today);
  const due = `${KIND_LOOKS[item.type].deadline} ${dayName(item.deadlineDate, today, format)}`;
  const stake =
    stakeOf(item, today, format) ??
    `${TYPE_NAMES[item.type]} ends ${daysAway(daysBetween(today, item.deadlineDate))}`;
  const open = () => router.navigate('Detail', { itemId: item.id });

  return (
    <LeadCard
      tone={tone}
      action={{ label: `Next deadline: ${item.title}. ${due}. ${stake}`, onPress: open }}
    >
      <Text variant="overline" ink={tone}>
        {due}
      </Text>
      <Text variant="title" numberOfLines={2}>
        {item.title}
      </Text>
      <View style={styles.lastLine}>
        <Text style={styles.stake}>{stake}</Text>
        <Icon name="arrow-forward-circle" size={28} ink={tone} />
      </View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  lastLine: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  stake: { flex: 1 },
});
