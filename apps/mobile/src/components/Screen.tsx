import { size, space, textStyles } from '@betimes/theme';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { IconButton } from './Button';
import { Text } from './Text';

/** The gap under whatever sits at the bottom of the screen, clear of the home bar. */
export const useBottomGap = () => Math.max(useSafeAreaInsets().bottom, space.m);

/** What content must leave free at its end to scroll clear of the floating tab bar. */
export const useTabBarClearance = () => useBottomGap() + size.tabBar + space.l;

/** The ground of every screen, beneath the status bar. It shrinks to stay above the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  // The keyboard covers the home bar, so the gap left for that is taken back.
  const offset = space.m - useBottomGap();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The large title of a tab. */
export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={useStyles().titleRow}>
      <Text variant="screenTitle" accessibilityRole="header">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The bar of a screen above the tabs. Its left side is Back unless something else is given. */
export function TopBar({
  title,
  left,
  right,
}: {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {left ?? (
          <View style={styles.back}>
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          </View>
        )}
      </View>
      {!!title && (
        <Text variant="strong" accessibilityRole="header" numberOfLines={1} style={styles.barTitle}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

/** A screen's scrolling content. Its end clears the tab bar and any toast. */
export function ScreenBody(props: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[useStyles().body, { paddingBottom: useTabBarClearance() }]}
      {...props}
    />
  );
}

/** Holds a screen's main button in view, above the keyboard too. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={[useStyles().footer, { paddingBottom: useBottomGap() }]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    minHeight: size.control,
    paddingTop: space.s,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.control,
    paddingHorizontal: space.l,
  },
  // Both sides have the same width, which centers the title.
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: 64 * textScale,
  },
  back: { marginLeft: -space.m },
  right: { justifyContent: 'flex-end' },
  // As in the system's own bars, the title keeps its size and leaves the room to the buttons.
  barTitle: { ...textStyles.strong, flexShrink: 1 },
  body: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
