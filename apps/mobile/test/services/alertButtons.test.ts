import { readItem } from '../../src/db/items';
import {
  archive,
  deleteItem,
  keepTrial,
  markDone,
  reactivate,
  renew,
} from '../../src/features/deadlines/changes';
import { actOnAlert, snoozeAlert } from '../../src/features/reminders/alertButtons';
import { deleteAllData } from '../../src/features/settings/changes';
import { edit, runningApp, save } from '../support/runningApp';

const SNOOZED_TO = '2027-06-02T07:00Z';

async function alerted(fields: object, until = '2027-06-01T10:00Z') {
  const app = await runningApp({ now: '2027-05-31T10:00Z' });
  const item = await save(app.services, fields);
  app.phone.notifications.setClock(until);
  return {
    ...app,
    item,
    subjects: app.phone.notifications.delivered.map(({ subject }) => subject!),
  };
}

async function snoozed(reminderOffsets = [3]) {
  const app = await alerted({ deadlineDate: '2027-06-04', reminderOffsets });
  await snoozeAlert(app.services, app.subjects[0]);
  await app.services.reminders.settled();
  return app;
}

test('a snooze comes back tomorrow and survives a relaunch, once', async () => {
  const { phone } = await snoozed();
  await phone.launch();
  expect(phone.pendingTimes()).toEqual([SNOOZED_TO]);
  expect(phone.notifications.pending()[0].title).toBe('Trial ends in 2 days');
});

test('a snooze onto a day that alerts anyway gives one alert', async () => {
  expect((await snoozed([3, 2])).phone.pendingTimes()).toEqual([SNOOZED_TO]);
});

test.each([
  [
    'done',
    ({ services, item }) => markDone(services, item.id).then(() => reactivate(services, item.id)),
  ],
  ['archived', ({ services, item }) => archive(services, item.id)],
  ['deleted', ({ services, item }) => deleteItem(services, item.id)],
  ['erased with all data', ({ services }) => deleteAllData(services)],
  ['moved', ({ services, item }) => edit(services, item, { deadlineDate: '2027-07-04' })],
])('a snooze dies when its item is %s', async (_, change) => {
  const app = await snoozed();
  await change(app);
  await app.services.reminders.settled();
  expect(app.phone.pendingTimes()).not.toContain(SNOOZED_TO);
});

test('undoing Mark done brings the snooze back', async () => {
  const { phone, services, item } = await snoozed();
  await (await markDone(services, item.id)).undo();
  await services.reminders.settled();
  expect(phone.pendingTimes()).toEqual([SNOOZED_TO]);
});

test("Renewed moves the deadline just past its alert's period, and older alerts then do nothing", async () => {
  const { services, item, subjects } = await alerted(
    { type: 'renewal', renewalPeriod: 'monthly', reminderOffsets: [1] },
    '2027-08-09T10:00Z',
  );
  const [june, , august] = subjects;
  await actOnAlert(services, august);
  for (const stale of [august, june]) {
    await expect(actOnAlert(services, stale)).rejects.toThrow('out of date');
    await expect(snoozeAlert(services, stale)).rejects.toThrow('out of date');
  }
  expect(await readItem(services.db, item.id)).toMatchObject({ deadlineDate: '2027-09-10' });
});

test.each([
  ['trial', 'cancelled'],
  ['return', null],
  ['renewal', null],
])("a %s's own button ends it", async (type, outcome) => {
  const { services, subjects } = await alerted({ type }, '2027-06-08T10:00Z');
  expect((await actOnAlert(services, subjects[0])).item).toMatchObject({ status: 'done', outcome });
});

test('an old alert does no harm to a trial that was kept, then deleted', async () => {
  const { services, item, subjects } = await alerted({}, '2027-06-08T10:00Z');
  const { item: renewal } = await keepTrial(services, item.id, 'monthly');
  await expect(actOnAlert(services, subjects[0])).rejects.toThrow('out of date');
  expect(await readItem(services.db, item.id)).toEqual(renewal);
  await deleteItem(services, item.id);
  await expect(actOnAlert(services, subjects[0])).rejects.toThrow('has been deleted');
});

describe('a snooze of a later period', () => {
  const snoozeTime = '2027-07-08T07:00Z';

  /** Snoozes the July alert of a monthly renewal whose stored deadline is June 10. */
  async function snoozeJulyAlert() {
    const fields = { type: 'renewal', renewalPeriod: 'monthly', reminderOffsets: [3] };
    const app = await alerted(fields, '2027-07-07T10:00Z');
    await snoozeAlert(app.services, app.subjects[1]);
    return app;
  }

  test('survives renewing the period before it', async () => {
    const { phone, services, item } = await snoozeJulyAlert();
    await renew(services, item.id);
    await services.reminders.settled();
    expect(phone.pendingTimes()).toContain(snoozeTime);
  });

  test('is cancelled by renewing its own period', async () => {
    const { phone, services, subjects } = await snoozeJulyAlert();
    await actOnAlert(services, subjects[1]);
    await services.reminders.settled();
    expect(phone.pendingTimes()).not.toContain(snoozeTime);
  });

  test('is cancelled by an edit that removes its period', async () => {
    const { phone, services, item } = await snoozeJulyAlert();
    await edit(services, item, { renewalPeriod: 'yearly' });
    expect(phone.pendingTimes()).not.toContain(snoozeTime);
  });

  test('is not replaced by an earlier snooze on undo', async () => {
    const { phone, services, item, subjects } = await snoozeJulyAlert();
    const { undo } = await renew(services, item.id);
    await services.reminders.settled();
    phone.notifications.setClock(snoozeTime);
    await snoozeAlert(services, subjects[1]);
    await undo();
    await services.reminders.settled();
    expect(phone.pendingTimes()).toContain('2027-07-09T07:00Z');
  });
});
