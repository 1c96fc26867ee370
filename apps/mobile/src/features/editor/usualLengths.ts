import { addLength, type IsoDate, type Length, type Unit } from '@betimes/shared/calendar';
import type { ItemType } from '@betimes/shared/item/kinds';

const lengths = (unit: Unit, ...counts: number[]): Length[] =>
  counts.map((count) => ({ count, unit }));

export const USUAL_LENGTHS: Record<ItemType, Length[]> = {
  trial: [...lengths('days', 3, 7, 14), ...lengths('months', 1)],
  renewal: [...lengths('months', 1, 3), ...lengths('years', 1)],
  return: lengths('days', 14, 30, 60, 90),
  warranty: lengths('years', 1, 2, 3, 5),
};

export const usualLengthBetween = (type: ItemType, start: IsoDate, end: IsoDate | null) =>
  USUAL_LENGTHS[type].find((length) => addLength(start, length) === end);
