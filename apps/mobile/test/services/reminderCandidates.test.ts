import { addDays } from '@betimes/shared/calendar';
import { momentAt } from '@betimes/shared/reminders/occurrences';
import { planReminders } from '@betimes/shared/reminders/plan';
import fc from 'fast-check';
import { putItem } from '../../src/db/items';
import { readItemsToPlan } from '../../src/db/reminders';
import { fieldsWith, runningApp } from '../support/runningApp';

const NOW = '2027-06-01T10:00:00.000Z';
const BASE_ITEM = { ...fieldsWith(), categoryId: null, createdAt: NOW, updatedAt: NOW };

const createMoment = (instant: string, zone = 'Europe/Berlin') =>
  momentAt(Date.parse(instant), zone);

/** Replaces all stored items, and returns the new ones as `planReminders` takes them. */
async function replaceItems(db, itemFields: object[]) {
  const items = itemFields.map((fields, index) => ({
    ...BASE_ITEM,
    ...fields,
    id: `item-${index}`,
    snooze: null,
  }));
  await db.commit([{ sql: 'DELETE FROM items' }, ...items.map(putItem)]);
  return items;
}

function serializePlan({ scheduled, firstLeftOut }) {
  const serializeEntry = ({ item, occurrence, fireAt }) =>
    `${item.id} ${occurrence.deadlineDate} ${new Date(fireAt).toISOString()}`;
  return {
    scheduled: scheduled.map(serializeEntry),
    firstLeftOut: firstLeftOut && serializeEntry(firstLeftOut),
  };
}

/** Treats the first `deliveredCount` alerts as already delivered in another zone. */
async function expectSamePlan(db, itemFields: object[], moment, deliveredCount: number) {
  const items = await replaceItems(db, itemFields);
  const delivered = planReminders(items, moment).scheduled.slice(0, deliveredCount);
  const addDeliveredTimes = (item) => ({
    ...item,
    deliveredTimes: delivered
      .filter((entry) => entry.item.id === item.id)
      .map(({ occurrence }) => occurrence),
  });

  const candidates = await readItemsToPlan(db, moment, delivered.length);
  const expected = planReminders(items.map(addDeliveredTimes), moment);
  const actual = planReminders(candidates.map(addDeliveredTimes), moment);
  expect(serializePlan(actual)).toEqual(serializePlan(expected));
}

const momentArbitrary = fc.constantFrom(
  createMoment(NOW),
  createMoment('2027-01-30T05:00Z'),
  createMoment('2027-02-27T22:45Z'),
  createMoment('2028-02-28T12:00Z'),
  // The day before and the day of a daylight saving transition.
  createMoment('2027-03-27T20:00Z'),
  createMoment('2027-03-28T01:10Z'),
);

const scheduleArbitrary = fc.record({
  daysAhead: fc.oneof(fc.integer({ min: -3, max: 5 }), fc.integer({ min: -800, max: 400 })),
  renewalPeriod: fc.constantFrom(
    'none',
    'daily',
    'weekly',
    'monthly',
    'yearly',
    'every 10 days',
    'every 3 months',
    'every 2 years',
  ),
  noticeDays: fc.constantFrom(0, 0, 1, 30),
  billingDay: fc.constantFrom(null, null, 1, 29, 31),
  reminderOffsets: fc.subarray([365, 30, 3, 1, 0]),
  alertTime: fc.constantFrom('02:30', '03:00', '09:00', '23:30'),
  // Copies tie on their fire time. These counts exceed each of the plan's limits.
  copyCount: fc.constantFrom(1, 1, 25, 65),
  daysBetweenCopies: fc.constantFrom(0, 0, 1, 7, 365),
});

test('the candidates yield the same plan as all active items', async () => {
  const { db } = (await runningApp()).services;
  const property = fc.asyncProperty(
    fc.array(scheduleArbitrary, { minLength: 1, maxLength: 6 }),
    momentArbitrary,
    fc.constantFrom(0, 0, 5),
    (schedules, moment, deliveredCount) => {
      const itemFields = schedules.flatMap(({ daysAhead, copyCount, daysBetweenCopies, ...rest }) =>
        Array.from({ length: copyCount }, (_, index) => ({
          ...rest,
          type: 'renewal',
          deadlineDate: addDays(moment.today, daysAhead - index * daysBetweenCopies),
        })),
      );
      return expectSamePlan(db, itemFields, moment, deliveredCount);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 80 });
});

test("includes yesterday's alert that a daylight saving transition delays past midnight", async () => {
  const { db } = (await runningApp()).services;
  // Nuuk skips from 23:00 on March 27 to 00:00 on March 28.
  await replaceItems(db, [{ deadlineDate: '2027-03-27', alertTime: '23:30' }]);
  const moment = createMoment('2027-03-28T01:10Z', 'America/Nuuk');
  expect(moment.today).toBe('2027-03-28');
  expect(await readItemsToPlan(db, moment, 0)).toHaveLength(1);
});

test('reads 61 of 500 items that alert at the same time', async () => {
  const { db } = (await runningApp()).services;
  await replaceItems(db, Array(500).fill({ deadlineDate: '2027-06-20' }));
  expect(await readItemsToPlan(db, createMoment(NOW), 0)).toHaveLength(61);
});

test('reads at most 21 overdue monthly renewals per billing day that alerts by tomorrow', async () => {
  const { db } = (await runningApp()).services;
  const renewals = Array.from({ length: 1000 }, (_, index) => ({
    type: 'renewal',
    renewalPeriod: 'monthly',
    reminderOffsets: [0],
    deadlineDate: addDays('2027-01-01', -index),
  }));
  await replaceItems(db, renewals);
  expect(await readItemsToPlan(db, createMoment(NOW), 0)).toHaveLength(2 * 21);
});
