import fc from 'fast-check';
import { addDays } from '../src/calendar';
import {
  chargeDate,
  deadlineAfter,
  periodsAhead,
  periodsUntil,
  renewed,
  type Billing,
} from '../src/item/renewal';
import { periodOf, UNITS } from '../src/period';

const monthly: Billing = {
  deadlineDate: '2027-01-31',
  noticeDays: 0,
  billingDay: null,
  renewalPeriod: 'monthly',
};

function renewals(item: Billing, times: number): Billing[] {
  return Array.from({ length: times }, () => (item = { ...item, ...renewed(item) }));
}

test('a yearly renewal on a leap day returns to it', () => {
  const dates = renewals({ ...monthly, deadlineDate: '2028-02-29', renewalPeriod: 'yearly' }, 4);
  expect(dates.map((item) => item.deadlineDate)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('the charge moves by the period, and the deadline keeps its notice', () => {
  const dates = renewals({ ...monthly, deadlineDate: '2027-03-01', noticeDays: 30 }, 2);
  expect(dates.map((item) => [item.deadlineDate, chargeDate(item)])).toEqual([
    ['2027-03-31', '2027-04-30'],
    ['2027-05-01', '2027-05-31'],
  ]);
});

test('skipping periods lands where renewing one by one does', () => {
  const billing = fc.record({
    deadlineDate: fc.integer({ min: 0, max: 800 }).map((days) => addDays('2027-01-01', days)),
    noticeDays: fc.integer({ min: 0, max: 45 }),
    billingDay: fc.constant(null),
    renewalPeriod: fc
      .record({ count: fc.integer({ min: 1, max: 6 }), unit: fc.constantFrom(...UNITS) })
      .map(periodOf),
  });
  fc.assert(
    fc.property(billing, fc.integer({ min: 1, max: 30 }), (item, times) => {
      const { deadlineDate } = renewals(item, times).at(-1)!;
      expect(deadlineAfter(item, times)).toBe(deadlineDate);
      expect(periodsAhead(item, deadlineDate)).toBe(times);
      expect(periodsUntil(item, addDays(deadlineDate, 1))).toBe(times + 1);
    }),
    { seed: 2, numRuns: 300 },
  );
});
