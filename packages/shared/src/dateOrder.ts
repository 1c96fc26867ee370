import { remembered } from './remembered';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** Which part comes first when people in a locale write a date in numbers. */
export const dateOrderOf = remembered((locale: string): DateOrder => {
  const written = new Intl.DateTimeFormat(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(Date.UTC(2033, 10, 22));
  const first = /\d+/.exec(written)?.[0];
  if (first === '11') return 'month-first';
  return first === '2033' ? 'year-first' : 'day-first';
});
