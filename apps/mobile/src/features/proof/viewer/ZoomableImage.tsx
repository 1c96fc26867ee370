import type { Size } from '@betimes/shared/imageSize';
import { useRef } from 'react';
import { Animated, PixelRatio, StyleSheet, useAnimatedValue, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useMotion } from '../../../theme/useMotion';
import { zoomRules, type Pose } from './zoom';

/** A flick glides on for the distance that it would cover in this many seconds. */
const GLIDE_SECONDS = 0.15;
const TAP_SLOP = 24;

interface Props {
  uri: string;
  label: string;
  image: Size;
  frame: Size;
}

export function ZoomableImage({ uri, label, image, frame }: Props) {
  const move = useMotion();
  const { first, moved, zoomed, doubleTapped } = zoomRules(image, frame);
  // iOS decodes an Image at the size of its layout, so it is laid out pixel for pixel and then
  // scaled. Laid out to fit, it would blur when zoomed.
  const density = PixelRatio.get();
  const pose = useRef(first);
  const scale = useAnimatedValue(first.scale * density);
  const translateX = useAnimatedValue(first.x);
  const translateY = useAnimatedValue(first.y);

  function place(next: Pose, set = (value: Animated.Value, to: number) => value.setValue(to)) {
    pose.current = next;
    set(scale, next.scale * density);
    set(translateX, next.x);
    set(translateY, next.y);
  }

  const pinchAndPan = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) =>
        place(zoomed(pose.current, scaleChange, focalX, focalY)),
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => place(moved(pose.current, changeX, changeY)),
      onDeactivate: ({ velocityX, velocityY }) =>
        place(moved(pose.current, velocityX * GLIDE_SECONDS, velocityY * GLIDE_SECONDS), move),
    }),
  );
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => place(doubleTapped(pose.current, x, y), move),
  });
  // A tap accepts any number of fingers, so two quick pinches would also count as a double tap.
  const gestures = useCompetingGestures(pinchAndPan, doubleTap);

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <Animated.Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          accessibilityIgnoresInvertColors
          style={{
            width: image.width / density,
            height: image.height / density,
            transform: [{ translateX }, { translateY }, { scale }],
          }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
