import { radius, size, space } from '@betimes/theme';
import { useEffect } from 'react';
import { Animated, useAnimatedValue, View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { useMotion } from '../../theme/useMotion';
import { Icon } from '../Icon';
import { useBottomGap, useTabBarClearance } from '../Screen';
import { Text } from '../Text';
import { Control } from '../Control';
import { showToast, type Toast } from './overlays';

export function ToastView({ toast, hasBottomBar }: { toast: Toast; hasBottomBar: boolean }) {
  const { message, detail, isError, action } = toast;
  const styles = useStyles();
  const move = useMotion();
  const opacity = useAnimatedValue(0);
  const offsetAboveBar = useTabBarClearance();
  const offsetAboveEdge = useBottomGap();
  const bottom = hasBottomBar ? offsetAboveBar : offsetAboveEdge;

  useEffect(() => void move(opacity, 1, 'quick'), [move, opacity]);

  function runAction() {
    showToast(null);
    return action?.onPress();
  }

  return (
    <Animated.View role={isError ? 'alert' : 'status'} style={[styles.toast, { bottom, opacity }]}>
      <View style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          ink={isError ? 'inverseAlarm' : 'inverseAction'}
        />
        <View style={styles.text}>
          <Text variant="smallStrong" ink="inverse">
            {message}
          </Text>
          {!!detail && (
            <Text variant="small" ink="inverse" numberOfLines={8}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Control label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="strong" ink="inverseAction">
            {action.label}
          </Text>
        </Control>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Only its action takes taps, so a toast never stands in the way.
  toast: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    flexDirection: 'row',
    gap: space.m,
    minHeight: size.control,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.inverse.ground,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.m,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
