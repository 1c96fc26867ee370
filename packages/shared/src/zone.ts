import { DateTime, IANAZone } from 'luxon';
import { MINUTE_MS, type IsoDate } from './calendar';
import { remembered } from './remembered';

/** A time of day, as HH:mm. */
export type ClockTime = string;

/** What a clock and a calendar on the wall show. */
export interface WallTime {
  date: IsoDate;
  time: ClockTime;
}

/** Luxon's own offset lookup misreads the hour when the phone's 12-hour setting leaks into Hermes. */
class HermesSafeZone extends IANAZone {
  private readonly wallFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: this.name,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  override offset(instant: number): number {
    const parts = this.wallFormat.formatToParts(instant);
    const text = (type: string) => parts.find((part) => part.type === type)?.value;
    const field = (type: string) => Number(text(type));
    const half = text('dayPeriod');
    const hour = half ? (field('hour') % 12) + (/^p/i.test(half) ? 12 : 0) : field('hour') % 24;
    const wall = Date.UTC(field('year'), field('month') - 1, field('day'), hour, field('minute'));
    return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  }
}

const zoneNamed = remembered((name: string) => new HermesSafeZone(name));

export function wallTimeAt(instant: number, zone: string): WallTime {
  const shifted = new Date(instant + zoneNamed(zone).offset(instant) * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/**
 * When the clocks of a zone show this date and time. A time that a clock change skips comes that
 * much later; one that it repeats counts the first time.
 */
export const instantAt = remembered((date: IsoDate, time: ClockTime, zone: string): number => {
  const readings = DateTime.fromISO(`${date}T${time}`, {
    zone: zoneNamed(zone),
  }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
});
