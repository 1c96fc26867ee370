import { radius, space } from '@betimes/theme';
import { useEffect } from 'react';
import { ActivityIndicator, Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { useMotion } from '../../theme/useMotion';
import { useAnnouncement } from '../FieldNotes';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import type { Progress } from './overlays';

export function ProgressView({ progress: { title, fraction } }: { progress: Progress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const move = useMotion();
  // It fades in, so that quick work doesn't make the screen flash.
  const opacity = useAnimatedValue(0);
  useEffect(() => void move(opacity, 1), [move, opacity]);
  useAnnouncement(title);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
      <View role="dialog" aria-modal aria-busy aria-label={title} style={styles.card}>
        {/* Also shown with the bar, which does not advance during a database transaction. */}
        <ActivityIndicator aria-hidden color={colors.calm.fill} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { justifyContent: 'center', padding: space.xxl, backgroundColor: colors.scrim },
  card: {
    gap: space.l,
    justifyContent: 'center',
    minHeight: 116,
    padding: space.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  title: { textAlign: 'center' },
}));
