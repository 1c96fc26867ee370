const LONG_SIDE = 2000;

// A long receipt would be unreadable at 2,000 px, so a strip is sized by its short side.
const STRIP_RATIO = 3;
const STRIP_SHORT_SIDE = 1000;

export interface Size {
  width: number;
  height: number;
}

export const isStrip = ({ width, height }: Size): boolean =>
  Math.max(width, height) > STRIP_RATIO * Math.min(width, height);

/** The size in pixels at which an image is kept. It is never enlarged. */
export function storedSize(image: Size): Size {
  const { width, height } = image;
  const scale = isStrip(image)
    ? STRIP_SHORT_SIDE / Math.min(width, height)
    : LONG_SIDE / Math.max(width, height);
  if (scale >= 1) return image;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
