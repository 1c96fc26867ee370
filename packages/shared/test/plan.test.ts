import { addDays } from '../src/calendar';
import { refillNotice } from '../src/reminders/messages';
import { momentAt } from '../src/reminders/occurrences';
import { planReminders, type Plannable } from '../src/reminders/plan';
import { snoozeUntil } from '../src/reminders/snooze';

const at = (instant: string) => momentAt(Date.parse(instant), 'Europe/Berlin');
const june1 = at('2027-06-01T10:00Z');

const item = (fields: Partial<Plannable>): Plannable => ({
  id: 'item',
  deadlineDate: '2027-06-10',
  noticeDays: 0,
  billingDay: null,
  renewalPeriod: 'none',
  reminderOffsets: [1],
  alertTime: '09:00',
  snooze: null,
  ...fields,
});
const datesOf = (plan: ReturnType<typeof planReminders>) =>
  plan.scheduled.map(({ occurrence }) => occurrence.date);

test('a monthly renewal alerts for a year, and a notice comes before it would stop', () => {
  const plan = planReminders([item({ renewalPeriod: 'monthly' })], june1);
  expect(datesOf(plan)).toHaveLength(12);
  expect(datesOf(plan).at(-1)).toBe('2028-05-09');
  expect(refillNotice(plan)?.fireAt).toBe('2028-06-08T07:00:00.000Z');
});

test('the next period is planned even when it is more than a year away', () => {
  expect(datesOf(planReminders([item({ renewalPeriod: 'every 3 years' })], june1))).toEqual([
    '2027-06-09',
    '2030-06-09',
  ]);
});

test('a renewal that is years overdue still alerts for its coming period', () => {
  const plan = planReminders(
    [item({ deadlineDate: '2021-01-31', renewalPeriod: 'monthly' })],
    june1,
  );
  expect(plan.scheduled[0].occurrence).toEqual({
    deadlineDate: '2027-06-30',
    date: '2027-06-29',
    time: '09:00',
  });
});

test('later periods take at most 20 slots, so a distant trial keeps its alert', () => {
  const plan = planReminders(
    [item({ renewalPeriod: 'daily' }), item({ id: 'trial', deadlineDate: '2027-12-01' })],
    june1,
  );
  expect(plan.scheduled).toHaveLength(22);
  expect(plan.scheduled.at(-1)?.item.id).toBe('trial');
  expect(plan.firstLeftOut?.occurrence.date).toBe('2027-06-30');
});

test('where two periods would alert at one instant, the nearer deadline speaks', () => {
  const { scheduled } = planReminders(
    [item({ renewalPeriod: 'weekly', reminderOffsets: [7, 0] })],
    june1,
  );
  expect(
    scheduled.slice(0, 3).map(({ occurrence }) => [occurrence.date, occurrence.deadlineDate]),
  ).toEqual([
    ['2027-06-03', '2027-06-10'],
    ['2027-06-10', '2027-06-10'],
    ['2027-06-17', '2027-06-17'],
  ]);
});

test('exactly 60 reminders need no notice, and 61 do', () => {
  const items = Array.from({ length: 61 }, (_, day) =>
    item({ id: `${day}`, deadlineDate: addDays('2027-07-01', day) }),
  );
  expect(refillNotice(planReminders(items.slice(1), june1))).toBeNull();
  expect(refillNotice(planReminders(items, june1))).not.toBeNull();
});

test.each([
  ['2027-06-09T07:05Z', '2027-06-10 09:00'],
  ['2027-06-10T07:05Z', '2027-06-10 12:05'],
  ['2027-06-10T20:30Z', '2027-06-10 23:59'],
  ['2027-06-10T21:59:30Z', null],
  ['2027-06-11T07:00Z', null],
])('a snooze at %s for a deadline on June 10 comes back at %s', (now, expected) => {
  const snooze = snoozeUntil('2027-06-10', '09:00', at(now));
  expect(snooze && `${snooze.date} ${snooze.time}`).toBe(expected);
});

test('a snooze does not yield to a later-period alert that has no slot', () => {
  const fields = { deadlineDate: '2027-05-03', renewalPeriod: 'monthly' } as const;
  const snooze = { deadlineDate: '2027-06-03', date: '2027-06-02', time: '10:00' };
  const earlierItems = Array.from({ length: 20 }, (_, index) =>
    item({ ...fields, id: `${index}` }),
  );
  const snoozedItem = item({ ...fields, alertTime: '10:00', snooze });
  const { scheduled } = planReminders([...earlierItems, snoozedItem], june1);
  expect(scheduled.at(-1)?.occurrence).toEqual(snooze);
});

test('an offset longer than the period is planned when other renewals fill the 20 slots', () => {
  const dailyItem = item({ id: 'daily', deadlineDate: '2027-06-01', renewalPeriod: 'daily' });
  // July 31 has only its own day left, but August 31 alerts on June 2.
  const monthlyItem = item({
    deadlineDate: '2027-05-31',
    renewalPeriod: 'monthly',
    reminderOffsets: [90, 0],
  });
  const { scheduled } = planReminders([dailyItem, monthlyItem], june1);
  expect(scheduled.find((planned) => planned.item === monthlyItem)?.occurrence).toMatchObject({
    date: '2027-06-02',
    deadlineDate: '2027-08-31',
  });
});
