import { addDays } from '@betimes/shared/calendar';
import { readScheduled } from '../../src/db/reminders';
import { archive, deleteItem, markDone } from '../../src/features/deadlines/changes';
import { createItem } from '../../src/features/editor/saveItem';
import { finishLaunch, launch, resume } from '../../src/features/launch/launch';
import { sendTestReminder } from '../../src/features/reminders/testReminder';
import { edit, fieldsWith, newPhone, runningApp, save } from '../support/runningApp';

async function seventyWarranties() {
  const app = await runningApp();
  const items = [];
  for (let day = 69; day >= 0; day--) {
    items[day] = await save(app.services, {
      type: 'warranty',
      deadlineDate: addDays('2027-07-01', day),
      reminderOffsets: [0],
    });
  }
  return { ...app, items };
}

test('permission is asked once, at the first item that has a reminder', async () => {
  const { phone, services } = await runningApp();
  await save(services, { reminderOffsets: [] });
  expect(phone.notifications.prompts).toBe(0);
  await save(services);
  await save(services);
  expect(phone.notifications.prompts).toBe(1);
  expect(phone.pendingTimes()).toHaveLength(6);
});

test('overlapping launch, foreground and save, then relaunches, double nothing', async () => {
  const phone = newPhone();
  phone.notifications.callTakesMs = 50;
  let services = await launch(phone.device);
  await Promise.all([
    finishLaunch(services),
    resume(services),
    createItem(services, fieldsWith({ reminderOffsets: [7, 1] }), null),
  ]);
  await services.reminders.settled();
  for (let count = 0; count < 5; count++) services = await phone.launch();

  expect(phone.pendingTimes()).toEqual(['2027-06-03T07:00Z', '2027-06-09T07:00Z']);
  expect(await readScheduled(services.db)).toMatchObject([
    { offsetDays: 7, fireAt: '2027-06-03T07:00:00.000Z' },
    { offsetDays: 1, fireAt: '2027-06-09T07:00:00.000Z' },
  ]);
});

test('keeps the soonest 60 and refills a freed slot, never passing the cap', async () => {
  const { phone, services, items } = await seventyWarranties();
  const times = () =>
    phone.notifications.pending().flatMap(({ subject, fireAt }) => (subject ? fireAt : []));
  expect([times().length, times().at(-1)]).toEqual([60, '2027-08-29T07:00:00.000Z']);

  await markDone(services, items[0].id);
  await services.reminders.settled();
  expect([times().length, times().at(-1)]).toEqual([60, '2027-08-30T07:00:00.000Z']);
  expect(phone.notifications.mostPending).toBe(61);
  expect(services.live.getState().remindersThrough).toBe('2027-08-30');
});

test('an app left closed asks to be opened before the first reminder that had no slot', async () => {
  const { phone } = await seventyWarranties();
  phone.notifications.setClock('2027-09-09T00:00Z');
  expect(phone.notifications.delivered.filter(({ subject }) => !subject)).toMatchObject([
    { title: 'Open Betimes to keep reminders coming', fireAt: '2027-08-29T07:00:00.000Z' },
  ]);
});

test('a renewal keeps alerting while the app stays closed', async () => {
  const { phone, services } = await runningApp();
  await save(services, { type: 'renewal', renewalPeriod: 'monthly', reminderOffsets: [1] });
  phone.notifications.setClock('2027-09-09T00:00Z');
  expect(phone.notifications.delivered.map(({ fireAt, body }) => [fireAt, body])).toEqual([
    ['2027-06-09T07:00:00.000Z', 'Film club · Jun 10, 2027'],
    ['2027-07-09T07:00:00.000Z', 'Film club · Jul 10, 2027'],
    ['2027-08-09T07:00:00.000Z', 'Film club · Aug 10, 2027'],
  ]);
});

test('a time that the clocks skip fires that much later', async () => {
  const { phone, services } = await runningApp({
    zone: 'America/New_York',
    now: '2027-03-01T12:00Z',
  });
  await save(services, { deadlineDate: '2027-03-15', reminderOffsets: [1, 0], alertTime: '02:30' });
  expect(phone.pendingTimes()).toEqual(['2027-03-14T07:30Z', '2027-03-15T06:30Z']);
});

test('a time that comes twice fires once, the first time', async () => {
  const { phone, services } = await runningApp();
  await save(services, { deadlineDate: '2027-10-31', reminderOffsets: [0], alertTime: '02:30' });
  phone.notifications.setClock('2027-10-31T01:00Z');
  await resume(services);
  expect(phone.notifications.delivered).toMatchObject([{ fireAt: '2027-10-31T00:30:00.000Z' }]);
  expect(phone.pendingTimes()).toEqual([]);
});

test('a change of zone moves reminders at the next foreground', async () => {
  const { phone, services } = await runningApp({ zone: 'America/New_York' });
  await save(services, { reminderOffsets: [0] });
  expect(phone.pendingTimes()).toEqual(['2027-06-10T13:00Z']);
  phone.zone = 'Asia/Tokyo';
  await resume(services);
  expect(phone.notifications.pending()).toMatchObject([
    { fireAt: '2027-06-10T00:00:00.000Z', subject: { deadlineDate: '2027-06-10' } },
  ]);
});

test('a new title reaches the pending alert, and no other item is touched', async () => {
  const { phone, services } = await runningApp();
  await save(services, { title: 'Other', deadlineDate: '2027-07-01', reminderOffsets: [0] });
  const item = await save(services, {
    title: 'Flim club',
    merchant: 'Reelhouse',
    reminderOffsets: [1],
  });
  const schedule = jest.spyOn(phone.device.scheduler, 'schedule');
  await edit(services, item, { title: 'Film club' });
  expect(phone.notifications.pending()).toMatchObject([
    { title: 'Trial ends in 1 day', body: 'Film club · Reelhouse · Jun 10, 2027' },
    { title: 'Trial ends today', body: 'Other · Jul 1, 2027' },
  ]);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a time that passes while it is being scheduled costs no other reminder', async () => {
  const { phone, services } = await runningApp({ now: '2027-06-01T09:59:59Z' });
  phone.notifications.callTakesMs = 2000;
  await save(services, { deadlineDate: '2027-06-02', reminderOffsets: [1, 0], alertTime: '12:00' });
  expect(phone.pendingTimes()).toEqual(['2027-06-02T10:00Z']);
  expect(services.live.getState().remindersFailed).toBe(false);
});

test('allowing notifications in Settings brings the reminders, with no edit', async () => {
  const { phone, services } = await runningApp();
  phone.notifications.answer = 'denied';
  await save(services, { reminderOffsets: [3] });
  expect([services.live.getState().permission, phone.pendingTimes()]).toEqual(['denied', []]);
  phone.notifications.permission = 'granted';
  await resume(services);
  expect([services.live.getState().permission, phone.pendingTimes()]).toEqual([
    'granted',
    ['2027-06-07T07:00Z'],
  ]);
});

test.each([markDone, archive, deleteItem])('%p cancels the reminders', async (finish) => {
  const { phone, services } = await runningApp();
  await finish(services, (await save(services)).id);
  await services.reminders.settled();
  expect(phone.pendingTimes()).toEqual([]);
  expect(await readScheduled(services.db)).toEqual([]);
});

test('a foreground with nothing changed schedules, cancels and writes nothing', async () => {
  const { phone, services } = await seventyWarranties();
  const { scheduler } = phone.device;
  const calls = [
    jest.spyOn(scheduler, 'schedule'),
    jest.spyOn(scheduler, 'cancel'),
    jest.spyOn(services.db, 'commit'),
  ];
  phone.notifications.setClock('2027-06-02T15:00Z');
  await resume(services);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});

test('one failed call leaves the other reminders set, is reported, and heals', async () => {
  const { phone, services } = await runningApp();
  jest.spyOn(phone.device.scheduler, 'schedule').mockRejectedValueOnce(new Error('unknown'));
  await save(services);
  expect([phone.pendingTimes().length, services.live.getState().remindersFailed]).toEqual([
    2,
    true,
  ]);
  await resume(services);
  expect([phone.pendingTimes().length, services.live.getState().remindersFailed]).toEqual([
    3,
    false,
  ]);
});

test('a test reminder outlives a sync and arrives, or says why it cannot', async () => {
  const { phone, services } = await runningApp();
  await sendTestReminder(services);
  await resume(services);
  phone.notifications.setClock('2027-06-01T10:01Z');
  expect(phone.notifications.delivered).toMatchObject([{ title: 'Reminders are working' }]);
  phone.notifications.permission = 'denied';
  await expect(sendTestReminder(services)).rejects.toThrow('Notifications are off');
});
