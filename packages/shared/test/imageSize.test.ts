import fc from 'fast-check';
import { storedSize } from '../src/imageSize';

test.each([
  [3024, 4032, 1500, 2000],
  [8064, 6048, 2000, 1500],
  [2001, 1000, 2000, 1000],
  [2000, 2000, 2000, 2000],
  [640, 480, 640, 480],
  [1500, 4500, 667, 2000],
  [1500, 4501, 1000, 3001],
  [1170, 9000, 1000, 7692],
  [9000, 1170, 7692, 1000],
  [800, 9000, 800, 9000],
])('an image of %i by %i is kept at %i by %i', (width, height, keptWidth, keptHeight) => {
  expect(storedSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
});

test('an image keeps its shape in whole pixels, and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const kept = storedSize({ width, height });
      expect([kept.width, kept.height].every((n) => Number.isInteger(n) && n >= 1)).toBe(true);
      expect(kept.width).toBeLessThanOrEqual(width);
      expect(Math.abs(kept.width * height - kept.height * width)).toBeLessThanOrEqual(
        Math.max(width, height) / 2,
      );
    }),
    { seed: 3 },
  );
});
