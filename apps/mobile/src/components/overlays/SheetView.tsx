import { radius, space } from '@betimes/theme';
import { useEffect } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { useMotion } from '../../theme/useMotion';
import { IconButton } from '../Button';
import { useAnnouncement } from '../FieldNotes';
import { useBottomGap } from '../Screen';
import { Text } from '../Text';
import { useOverlays, type Sheet } from './overlays';

const SLIDE_DISTANCE = 80;
/** A downward drag dismisses the sheet if it exceeds either threshold (points, points per second). */
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export function SheetView({ sheet: { id, title, content, isOpen, dismiss } }: { sheet: Sheet }) {
  const styles = useStyles();
  const move = useMotion();
  const presence = useAnimatedValue(0);
  const dragOffset = useAnimatedValue(0);
  const topGap = useSafeAreaInsets().top + space.xl;
  const bottomGap = useBottomGap() + space.s;
  useAnnouncement(title);

  useEffect(() => {
    if (isOpen) return void move(presence, 1);
    void move(presence, 0, 'quick').then(() =>
      useOverlays.setState(({ sheet }) => (sheet?.id === id ? { sheet: null } : {})),
    );
  }, [id, isOpen, move, presence]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate({ translationY, velocityY }) {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismiss();
      else void move(dragOffset, 0, 'quick');
    },
  });

  const slideOffset = presence.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  const transform = [{ translateY: slideOffset }, { translateY: dragOffset }];
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: topGap, opacity: presence }]}
    >
      <Pressable
        accessibilityRole="none"
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { transform }]}
      >
        <View style={styles.grabber} />
        <GestureDetector gesture={dragGesture}>
          <View style={styles.titleRow}>
            <Text
              variant="heading"
              accessibilityRole="header"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" ink="muted" onPress={dismiss} />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottomGap }]}
        >
          {content}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: `0 -1px 0 ${colors.hairline}`,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.l,
    paddingBottom: space.s,
    paddingLeft: space.l + space.xs,
    paddingRight: space.m,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet.fill,
  },
  title: { flex: 1 },
  content: { gap: space.m, paddingHorizontal: space.l },
}));
