import {
  addDays,
  addMonths,
  dayOf,
  daysBetween,
  isIsoDate,
  type IsoDate,
} from '@betimes/shared/calendar';
import { Info } from 'luxon';
import { useState } from 'react';
import { useNow } from '../phone/useNow';
import { region } from './region';

const daysFrom = (first: IsoDate, length: number) =>
  Array.from({ length }, (_, index) => addDays(first, index));

export function MonthGrid({ value, onChange }: { value: IsoDate; onChange(date: IsoDate): void }) {
  const { date: today, format } = useNow();
  const [first, setFirst] = useState(addMonths(value, 0, 1));
  const [previous, next] = [addMonths(first, -1), addMonths(first, 1)];
  const { locale } = region();
  const blanks = (new Date(first).getUTCDay() - Info.getStartOfWeek({ locale }) + 7) % 7;
  const weekday = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });

  return (
    <div className="month-grid">
      <strong aria-live="polite">{format.month(first)}</strong>
      <button
        className="turn"
        aria-label="Previous month"
        disabled={!isIsoDate(previous)}
        onClick={() => setFirst(previous)}
      >
        ‹
      </button>
      <button
        className="turn"
        aria-label="Next month"
        disabled={!isIsoDate(next)}
        onClick={() => setFirst(next)}
      >
        ›
      </button>
      {daysFrom(addDays(first, -blanks), 7).map((date) => (
        <small key={date} aria-hidden>
          {weekday.format(new Date(date))}
        </small>
      ))}
      {daysFrom(first, daysBetween(first, next)).map((date) => (
        <button
          key={date}
          aria-label={format.fullDate(date)}
          aria-pressed={date === value}
          aria-current={date === today ? 'date' : undefined}
          style={date === first ? { gridColumnStart: blanks + 1 } : undefined}
          onClick={() => onChange(date)}
        >
          {dayOf(date)}
        </button>
      ))}
    </div>
  );
}
