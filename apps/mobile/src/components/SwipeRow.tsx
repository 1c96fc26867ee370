import { radius, space, type ToneName } from '@betimes/theme';
import { useEffect, useId, useState, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  useAnimatedValue,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { useTheme } from '../theme/theme';
import { useMotion } from '../theme/useMotion';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Control, type Action } from './Control';

export interface SwipeAction extends Action {
  icon: IconName;
  tone: ToneName;
}

interface Props extends Action {
  actions: SwipeAction[];
  style: StyleProp<ViewStyle>;
  cardStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTION_WIDTH = 84;
const ACTION_GAP = 6;
const SIDEWAYS: [number, number] = [-12, 12];
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1;

/** The row that was swiped last. Any other that is open closes. */
const useSwipedRow = create<string | null>(() => null);

/** A card that opens on a tap and slides left to show its actions. VoiceOver gets them as actions. */
export function SwipeRow({ label, onPress, actions, style, cardStyle, children }: Props) {
  const { colors } = useTheme();
  const move = useMotion();
  const id = useId();
  const translateX = useAnimatedValue(0);
  const [isOpen, setIsOpen] = useState(false);
  // The buttons exist only while some of them can be seen, which keeps a row cheap to mount.
  const [isAside, setIsAside] = useState(false);
  const openX = -actions.length * (ACTION_WIDTH + ACTION_GAP);
  const startX = isOpen ? openX : 0;

  async function settle(open: boolean) {
    setIsOpen(open);
    await move(translateX, open ? openX : 0);
    setIsAside(open);
  }

  useEffect(() => (isOpen ? useSwipedRow.subscribe(() => void settle(false)) : undefined));

  const pan = usePanGesture({
    activeOffsetX: SIDEWAYS,
    failOffsetY: SIDEWAYS,
    onActivate() {
      useSwipedRow.setState(id, true);
      setIsAside(true);
    },
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.min(0, Math.max(openX, startX + translationX))),
    onDeactivate: ({ translationX, velocityX }) =>
      void settle(startX + translationX + velocityX * FLICK_SECONDS < openX / 2),
  });

  function run(action: Action) {
    void settle(false);
    return action.onPress();
  }

  return (
    <View style={style}>
      {isAside && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {actions.map((action) => (
            <Control
              key={action.label}
              label={action.label}
              onPress={() => run(action)}
              style={[styles.action, { backgroundColor: colors[action.tone].wash }]}
            >
              <Icon name={action.icon} ink={action.tone} />
              <Text variant="caption" ink={action.tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Control>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.card, { transform: [{ translateX }] }]}>
          <Control
            label={label}
            onPressIn={() => isOpen && void settle(false)}
            onPress={() => isAside || onPress()}
            actions={actions}
            style={cardStyle}
          >
            {children}
          </Control>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: '100%' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: ACTION_GAP },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: ACTION_WIDTH,
    borderRadius: radius.card,
  },
  actionLabel: { textAlign: 'center' },
});
