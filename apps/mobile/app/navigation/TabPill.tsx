import { radius, size, space, textStyles } from '@betimes/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { Icon } from '../../src/components/Icon';
import { useBottomGap } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { Control } from '../../src/components/Control';
import { useRouter, type TabRoutes } from '../../src/store/routes';
import { makeStyles } from '../../src/theme/theme';

const ICONS = { Deadlines: 'hourglass', Categories: 'pricetags', Settings: 'settings' } as const;

// React Native maps the "tab" role to no iOS trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The floating tab bar, with the "+" beside it on the list. */
export function TabPill({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={[styles.bar, { bottom: useBottomGap() }]}>
      <View style={styles.fade} />
      <View accessibilityRole="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const icon = ICONS[name as keyof TabRoutes];
          const ink = selected ? 'calm' : 'muted';
          function open() {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }
          return (
            <Control
              key={key}
              label={name}
              accessibilityRole={TAB_ROLE}
              aria-selected={selected}
              onPress={open}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} ink={ink} />
              <Text variant="caption" ink={ink} style={styles.label}>
                {name}
              </Text>
            </Control>
          );
        })}
      </View>
      {state.index === 0 && (
        <Control
          label="Add deadline"
          onPress={() => router.navigate('Editor', { task: 'add' })}
          style={styles.add}
        >
          <Icon name="add" size={30} ink="onSoon" />
        </Control>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const floating = {
    height: size.tabBar,
    borderRadius: radius.pill,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return {
    bar: { position: 'absolute', left: space.l, right: space.l, flexDirection: 'row', gap: 10 },
    // Rows fade into the ground as they pass beneath the bar.
    fade: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 1,
      backgroundColor: colors.ground,
      boxShadow: `0 10px 24px 52px ${colors.ground}`,
    },
    pill: {
      ...floating,
      flex: 1,
      flexDirection: 'row',
      padding: 5,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    selected: { backgroundColor: colors.calm.wash },
    // As in the system's own tab bar, labels keep their size under Dynamic Type.
    label: textStyles.caption,
    add: {
      ...floating,
      width: size.tabBar,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.soon.fill,
    },
  };
});
