import { daysBetween, type IsoDate } from '@betimes/shared/calendar';
import type { Format } from '@betimes/shared/format';
import { endsInCharge } from '@betimes/shared/item/kinds';
import { chargeDate } from '@betimes/shared/item/renewal';
import type { Item } from '@betimes/shared/schemas/item';
import { capitalised, perPeriod } from '@betimes/shared/words';
import type { WallTime } from '@betimes/shared/zone';
import type { ToneName } from '@betimes/theme';

const SOON_DAYS = 7;

export function urgencyOf(
  { status, deadlineDate }: Pick<Item, 'status' | 'deadlineDate'>,
  today: IsoDate,
): ToneName {
  if (status !== 'active') return 'quiet';
  if (deadlineDate < today) return 'alarm';
  return daysBetween(today, deadlineDate) <= SOON_DAYS ? 'soon' : 'calm';
}

/** How a finished item ended: "Cancelled", "Done", "Archived". */
export const endingOf = ({ status, outcome }: Pick<Item, 'status' | 'outcome'>): string =>
  capitalised(status === 'done' ? (outcome ?? status) : status);

const nearDay = (date: IsoDate, today: IsoDate) => ['today', 'tomorrow'][daysBetween(today, date)];

/** "today", "tomorrow", or the date with its weekday. */
export const dayName = (date: IsoDate, today: IsoDate, format: Format): string =>
  nearDay(date, today) ?? format.day(date, today);

export const alertName = ({ date, time }: WallTime, today: IsoDate, format: Format): string =>
  `${nearDay(date, today) ?? format.date(date, today)}, ${format.time(time)}`;

/** "$17.99 a month". Null if the item has no amount. */
export function priceOf(item: Item, format: Format): string | null {
  if (item.amount === null) return null;
  return `${format.money(item.amount, item.currency)} ${perPeriod(item.planPeriod ?? item.renewalPeriod)}`.trim();
}

/** What missing the deadline costs: "Or pay $17.99 a month from Jan 9". */
export function stakeOf(item: Item, today: IsoDate, format: Format): string | null {
  const price = priceOf(item, format);
  if (!endsInCharge(item.type))
    return (
      price && (item.type === 'return' ? `To get ${price} back` : `Covers a purchase of ${price}`)
    );
  const charge = format.date(chargeDate(item), today);
  if (!price) return `Or be charged on ${charge}`;
  const isOnce = (item.planPeriod ?? item.renewalPeriod) === 'none';
  return `Or pay ${price} ${isOnce ? 'on' : 'from'} ${charge}`;
}
