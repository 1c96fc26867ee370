import type { ClockTime } from '../../zone';

/** "7;1", "3 days before", "2 weeks, 1 day". */
export function readReminderDays(cell: string): number[] | null {
  const parts = cell.normalize('NFKC').split(/[;,/|&]|\band\b/);
  const days = parts.map((part) => {
    const match = /^(\d+)(?:\.0)? ?(?:d|days?|(w|weeks?))?(?: before| prior| ahead)?$/i.exec(
      part.trim(),
    );
    return Number(match?.[1]) * (match?.[2] ? 7 : 1);
  });
  return days.some(Number.isNaN) ? null : [...new Set(days)];
}

/** "09:00", "9:00:00", "6:30 PM", "9am". */
export function readTime(cell: string): ClockTime | null {
  const [, hours, minutes, half] =
    /^(\d\d?)(?:[:.]([0-5]\d)(?::\d\d)?)?\s*(?:([ap])\.?m\.?)?$/i.exec(cell.normalize('NFKC')) ??
    [];
  if (!minutes && !half) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes ?? '00'}` : null;
}
