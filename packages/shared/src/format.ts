import { yearOf, type IsoDate } from './calendar';
import { remembered } from './remembered';
import type { ClockTime } from './zone';

export interface Region {
  /** A language tag such as en-GB. */
  locale: string;
  currency: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export type Format = ReturnType<typeof createFormat>;

const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Dates, times and money as the phone's region writes them. */
export function createFormat({ locale, uses24HourClock, decimalSeparator }: Region) {
  // Formatters are costly to make on the phone, so each waits for its first use.
  function utcFormat(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return remembered((iso: string) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return formatter.format(Date.parse(iso));
    });
  }
  const monthAndDay = utcFormat({ month: 'short', day: 'numeric' });
  const withWeekday = utcFormat({ weekday: 'short', month: 'short', day: 'numeric' });
  const withYear = utcFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const clock = utcFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  const moneyFormat = (options: Intl.NumberFormatOptions) =>
    remembered(
      (currency: string) =>
        new Intl.NumberFormat(locale, { style: 'currency', currency, ...options }),
    );
  const usualDigits = moneyFormat({});
  // Yen are written whole, but an amount that has a fraction must not be rounded away.
  const twoDigits = moneyFormat({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const getWholeMoneyFormatter = moneyFormat({
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });

  return {
    /** "Jan 8, 2027". */
    fullDate: (date: IsoDate) => withYear(date),
    /** "Jan 8", with the year if it isn't this one. */
    date: (date: IsoDate, today: IsoDate) =>
      yearOf(date) === yearOf(today) ? monthAndDay(date) : withYear(date),
    /** "Fri, Jan 8", with the year in place of the weekday if it isn't this one. */
    day: (date: IsoDate, today: IsoDate) =>
      yearOf(date) === yearOf(today) ? withWeekday(date) : withYear(date),
    /** "January 2027". Totals are by Gregorian month, so the region's calendar must not name it. */
    month: utcFormat({ calendar: 'gregory', year: 'numeric', month: 'long' }),
    /** "J". */
    monthInitial: utcFormat({ calendar: 'gregory', month: 'narrow' }),
    time: (time: ClockTime) => clock(`2020-01-01T${time}:00Z`),
    money: (amount: number, currency: string) =>
      (Number.isInteger(amount) ? usualDigits : twoDigits)(currency).format(amount),
    /** "$214". */
    wholeMoney: (amount: number, currency: string) =>
      getWholeMoneyFormatter(currency).format(amount),
    /** "12.4 MB", in powers of ten as iOS counts. */
    bytes(count: number): string {
      if (count < 1000) return count === 1 ? '1 byte' : `${count} bytes`;
      const power = Math.min(Math.floor(Math.log10(count) / 3), BYTE_UNITS.length);
      const size = Number((count / 1000 ** power).toFixed(power === 1 ? 0 : 1));
      return `${String(size).replace('.', decimalSeparator)} ${BYTE_UNITS[power - 1]}`;
    },
  };
}
