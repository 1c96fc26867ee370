import { counted, dotted } from '@betimes/shared/words';
import { space } from '@betimes/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Control } from '../../components/Control';
import { SECTION_HEADER_HEIGHT, type SectionName } from './layout';

const TITLES: Record<SectionName, string> = {
  overdue: 'Overdue',
  upcoming: 'Upcoming',
  finished: 'Done/Archived',
};

interface Props {
  section: SectionName;
  count: number;
  toggle: { isOpen: boolean; onPress(): void } | null;
}

export function SectionHeader({ section, count, toggle }: Props) {
  const label = `${TITLES[section]}, ${counted(count, 'deadline')}`;
  const text = (
    <Text variant="overline" ink="muted">
      {dotted(TITLES[section], String(count))}
    </Text>
  );
  if (!toggle) {
    return (
      <View accessible accessibilityRole="header" accessibilityLabel={label} style={styles.header}>
        {text}
      </View>
    );
  }
  return (
    <Control
      label={label}
      aria-expanded={toggle.isOpen}
      onPress={toggle.onPress}
      style={styles.header}
    >
      {text}
      <Icon name={toggle.isOpen ? 'chevron-up' : 'chevron-down'} size={16} ink="muted" />
    </Control>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SECTION_HEADER_HEIGHT,
    paddingTop: space.xs,
    paddingHorizontal: space.l + space.xs,
  },
});
