import { createFormat } from '../src/format';

test('a month has its Gregorian name in a region with another calendar', () => {
  const format = createFormat({
    locale: 'en-US-u-ca-persian',
    currency: 'USD',
    decimalSeparator: '.',
    uses24HourClock: true,
  });
  expect(format.month('2027-06-01')).toBe('June 2027');
});
