import { readItem } from '../../src/db/items';
import { deleteCategory, saveCategory } from '../../src/features/categories/changes';
import {
  archive,
  keepTrial,
  markDone,
  reactivate,
  renew,
  settle,
} from '../../src/features/deadlines/changes';
import { edit, runningApp, save } from '../support/runningApp';

const monthly = { type: 'renewal', renewalPeriod: 'monthly', deadlineDate: '2027-01-31' } as const;

test('Renewed keeps the billing day through short months and restarts', async () => {
  const { phone, services } = await runningApp();
  const { id } = await save(services, monthly);
  const dates = [];
  for (let count = 0; count < 4; count++)
    dates.push((await renew(await phone.launch(), id)).item.deadlineDate);
  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
});

test.each([
  [{ notes: 'Locker 12' }, '2027-03-31'],
  [{ deadlineDate: '2027-02-27' }, '2027-03-27'],
  [{ deadlineDate: '2027-02-27', noticeDays: 1 }, '2027-03-30'],
])('after the edit %j, Renewed gives %s', async (changes, next) => {
  const { services } = await runningApp();
  const { item } = await renew(services, (await save(services, monthly)).id);
  await edit(services, item, changes);
  expect((await renew(services, item.id)).item.deadlineDate).toBe(next);
});

test('an overdue renewal moves one period at a time, never from today', async () => {
  const { phone, services } = await runningApp();
  const { id } = await save(services, {
    ...monthly,
    deadlineDate: '2027-04-10',
    reminderOffsets: [1],
  });
  expect((await renew(services, id)).item.deadlineDate).toBe('2027-05-10');
  expect((await renew(services, id)).item.deadlineDate).toBe('2027-06-10');
  await services.reminders.settled();
  expect(phone.pendingTimes()[0]).toBe('2027-06-09T07:00Z');
});

test.each([
  ['Mark done', markDone],
  ['Archive', archive],
  ['I cancelled', settle],
  ['Keep it', (services, id) => keepTrial(services, id, 'yearly')],
])('%s can be undone, reminders and all', async (_, change) => {
  const { phone, services } = await runningApp();
  const item = await save(services, { amount: 17.99, planPeriod: 'monthly' });
  const pending = phone.notifications.pending();
  const { undo } = await change(services, item.id);
  await services.reminders.settled();
  await undo();
  await services.reminders.settled();
  expect(await readItem(services.db, item.id)).toEqual({ ...item, updatedAt: expect.any(String) });
  expect(phone.notifications.pending()).toEqual(pending);
});

test('undo never overwrites a later edit', async () => {
  const { services } = await runningApp();
  const { item, undo } = await markDone(services, (await save(services)).id);
  await edit(services, item, { notes: 'Refund promised' });
  await expect(undo()).rejects.toThrow('has changed since');
  expect(await readItem(services.db, item.id)).toMatchObject({
    notes: 'Refund promised',
    status: 'done',
  });
});

test('undo works after the category has gone', async () => {
  const { services } = await runningApp();
  const category = await saveCategory(services, { name: 'Films', color: '#4BAE8A' });
  const { item, undo } = await markDone(services, (await save(services, {}, category.id)).id);
  await deleteCategory(services, category.id);
  await undo();
  expect(await readItem(services.db, item.id)).toMatchObject({
    status: 'active',
    categoryId: null,
  });
});

test('an item made active again no longer counts as saved', async () => {
  const { services } = await runningApp();
  const { id } = await save(services, { type: 'return' });
  expect((await settle(services, id)).item.outcome).toBe('returned');
  expect((await reactivate(services, id)).item).toMatchObject({ status: 'active', outcome: null });
});

test("changing a settled item's type updates its outcome", async () => {
  const { services } = await runningApp();
  const trial = await save(services);
  await settle(services, trial.id);
  expect((await edit(services, trial, { type: 'return' })).outcome).toBe('returned');
});
