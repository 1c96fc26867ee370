import { isStrip, type Size } from '@betimes/shared/imageSize';

/** Where an image lies: points to a pixel, and how far its centre is from its frame's. */
export interface Pose {
  scale: number;
  x: number;
  y: number;
}

// As multiples of the scale at which an image opens.
const DOUBLE_TAP_ZOOM = 2.5;
const GREATEST_ZOOM = 6;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** How gestures move an image in a frame. No pose leaves a gap that the image could fill. */
export function zoomRules(image: Size, frame: Size) {
  const fits = [frame.width / image.width, frame.height / image.height] as const;
  const whole = Math.min(...fits);
  // Seen whole, a long receipt is a sliver. It opens at the frame's width, from its top.
  const opening = isStrip(image) ? fits[0] : whole;

  function moved({ scale, x, y }: Pose, right: number, down: number): Pose {
    const spareX = Math.max(image.width * scale - frame.width, 0) / 2;
    const spareY = Math.max(image.height * scale - frame.height, 0) / 2;
    return { scale, x: clamp(x + right, -spareX, spareX), y: clamp(y + down, -spareY, spareY) };
  }

  /** Keeps still what lies under a point, which is measured from the frame's top left. */
  function zoomed(pose: Pose, factor: number, atX: number, atY: number): Pose {
    const scale = clamp(pose.scale * factor, whole, opening * GREATEST_ZOOM);
    const growth = scale / pose.scale - 1;
    return moved(
      { ...pose, scale },
      (frame.width / 2 + pose.x - atX) * growth,
      (frame.height / 2 + pose.y - atY) * growth,
    );
  }

  function doubleTapped(pose: Pose, atX: number, atY: number): Pose {
    const back = opening / pose.scale;
    const isAsOpened = Math.abs(back - 1) < 0.05;
    return zoomed(pose, isAsOpened ? DOUBLE_TAP_ZOOM : back, atX, atY);
  }

  return { first: moved({ scale: opening, x: 0, y: 0 }, 0, Infinity), moved, zoomed, doubleTapped };
}
