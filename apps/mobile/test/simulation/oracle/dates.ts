import { Temporal } from '@js-temporal/polyfill';

// The oracle imports no app code. The app computes dates with Luxon and its own functions.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Caches `compute` in nested maps, one level for each argument, because the polyfill is slow. */
function memoize<Args extends unknown[], Result>(compute: (...args: Args) => Result) {
  const root = new Map();
  return (...args: Args): Result => {
    let cache = root;
    for (let index = args.length - 1; index > 0; index--) {
      if (!cache.has(args[index])) cache.set(args[index], new Map());
      cache = cache.get(args[index]);
    }
    if (!cache.has(args[0])) cache.set(args[0], compute(...args));
    return cache.get(args[0]);
  };
}

const toZonedDateTime = (instant: number, zone: string) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);

function toWallTime(dateTime: Temporal.PlainDateTime) {
  const text = dateTime.toString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export const addDays = memoize((date: string, days: number) =>
  Temporal.PlainDate.from(date).add({ days }).toString(),
);

/** The result falls on `day` of its month, clamped to the length of that month. */
export const addMonths = memoize((date: string, months: number, day: number) =>
  Temporal.PlainDate.from(date).add({ months }).with({ day }).toString(),
);

export const countDays = memoize(
  (from: string, to: string) => Temporal.PlainDate.from(from).until(to).days,
);

export const getDayOfMonth = (date: string) => Number(date.slice(8));

/** A time in a DST gap moves forward by the gap. A time in an overlap takes the earlier instant. */
export const getInstant = memoize(
  (date: string, time: string, zone: string) =>
    Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone, {
      disambiguation: 'compatible',
    }).epochMilliseconds,
);

export const getWallTime = memoize((instant: number, zone: string) =>
  toWallTime(toZonedDateTime(instant, zone).toPlainDateTime()),
);

/** Returns a wall time inside the first DST gap or overlap after `instant`, or null if none comes. */
export function getNextDstWallTime(instant: number, zone: string) {
  const transition = toZonedDateTime(instant, zone).getTimeZoneTransition('next');
  if (!transition) return null;
  const before = transition.subtract({ minutes: 1 }).toPlainDateTime().add({ minutes: 1 });
  const [start] = [before, transition.toPlainDateTime()].sort(Temporal.PlainDateTime.compare);
  return toWallTime(start.add({ minutes: 15 }));
}
