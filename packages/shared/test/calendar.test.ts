import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { addDays, addLength, daysBetween, isIsoDate, lengthBetween } from '../src/calendar';
import { UNITS } from '../src/period';
import { instantAt, wallTimeAt } from '../src/zone';

const date = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2024-01-01', days));

test.each([
  ['2027-08-31', 6, 'months', '2028-02-29'],
  ['2028-02-29', 2, 'years', '2030-02-28'],
  ['2027-10-15', 30, 'days', '2027-11-14'],
] as const)('%s plus %i %s is %s', (start, count, unit, end) => {
  expect(addLength(start, { count, unit })).toBe(end);
  expect(lengthBetween(start, end)).toEqual({ count, unit });
});

test('date arithmetic agrees with Temporal', () => {
  fc.assert(
    fc.property(
      date,
      fc.integer({ min: -60, max: 60 }),
      fc.constantFrom(...UNITS),
      (start, count, unit) => {
        const end = Temporal.PlainDate.from(start).add({ [unit]: count });
        expect(addLength(start, { count, unit })).toBe(end.toString());
        expect(daysBetween(start, end.toString())).toBe(end.since(start).days);
      },
    ),
    { seed: 1 },
  );
});

test.each(['2027-02-30', '2027-13-01', '2027-6-1', '0001-01-01', '2027-06-01T00:00', ''])(
  '%j is no date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('instants agree with Temporal through every clock change of a year', () => {
  const zones = [
    'America/New_York',
    'Europe/Berlin',
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Nuuk',
    'America/Havana',
  ];
  for (const zone of zones) {
    let change = Temporal.Instant.from('2027-01-01T00:00Z').toZonedDateTimeISO(zone);
    for (let count = 0; count < 2; count++) {
      change = change.getTimeZoneTransition('next')!;
      for (let minutes = -120; minutes <= 120; minutes += 15) {
        const wall = change.toPlainDateTime().add({ minutes });
        const [day, time] = wall.toString({ smallestUnit: 'minute' }).split('T');
        expect(instantAt(day, time, zone)).toBe(wall.toZonedDateTime(zone).epochMilliseconds);
      }
    }
  }
});

test.each([
  ['12', 'AM', '00:30'],
  ['24', undefined, '00:30'],
  ['12', 'PM', '12:30'],
  ['9', 'PM', '21:30'],
])('reads hour %s %s, which Hermes can give, as %s', (hour, dayPeriod, time) => {
  const parts = Object.entries({
    year: '2027',
    month: '6',
    day: '1',
    hour,
    minute: '30',
    dayPeriod,
  });
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce(parts.map(([type, value]) => ({ type, value })));
  expect(wallTimeAt(Date.parse('2027-06-01T10:30Z'), 'UTC')).toEqual({ date: '2027-06-01', time });
});
