import { createScheduler } from '../../src/device/ios/scheduler';
import { fakeNotifee, STATUS } from './fakes/notifee';
import { rejection } from './fakes/rejection';

const NOW = Date.parse('2027-03-01T08:00:00Z');
const subject = { itemId: 'gym', deadlineDate: '2027-03-04', action: 'cancelled' };
const reminder = (id, changes = {}) => ({
  id,
  title: 'Trial ends in 3 days',
  body: '50% off “Café” 🧾 · Mar 4, 2027',
  fireAt: '2027-03-01T09:00:00.000Z',
  subject,
  ...changes,
});

function setUp(status = STATUS.authorized) {
  const { notifee, phone } = fakeNotifee(status);
  return { notifee, phone, scheduler: createScheduler(notifee) };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('the pending list gives back exactly what was scheduled', async () => {
  const { scheduler } = setUp();
  const notice = reminder('notice', { subject: null, fireAt: '2027-03-01T09:00:05.123Z' });
  expect(await scheduler.schedule(reminder('a'))).toBe('a');
  await scheduler.schedule(notice);
  expect(await scheduler.listPending()).toStrictEqual([
    { ...reminder('a'), notificationId: 'a' },
    { ...notice, notificationId: 'notice' },
  ]);
});

test.each([
  ['cancelled', 'I cancelled'],
  ['renewed', 'Renewed'],
  ['done', 'Mark done'],
])('the very first "%s" alert sounds, and its buttons open the app', async (action, title) => {
  const { scheduler, phone } = setUp();
  await scheduler.schedule(reminder('a', { subject: { ...subject, action } }));
  const [{ notification }] = phone.pending;
  expect(notification.ios.sound).toBe('default');
  expect(phone.buttonsOf(notification)).toEqual([
    { id: 'snooze', title: 'Snooze', foreground: true },
    { id: action, title, foreground: true },
  ]);
});

test("the app's own notices have no buttons", async () => {
  const { scheduler, phone } = setUp();
  await scheduler.schedule(reminder('notice', { subject: null }));
  expect(phone.buttonsOf(phone.pending[0].notification)).toEqual([]);
});

test.each(['notDetermined', 'denied'])('nothing is scheduled while %s', async (status) => {
  const { scheduler, phone } = setUp(STATUS[status]);
  expect(await scheduler.schedule(reminder('a'))).toBeNull();
  expect(phone).toMatchObject({ pending: [], status: STATUS[status] });
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
])('a prompt that ends %s is reported as %s', async (answer, permission) => {
  const { scheduler, phone } = setUp(STATUS.notDetermined);
  phone.answerToPrompt = STATUS[answer];
  expect(await scheduler.requestPermission()).toBe(permission);
});

test('a time that has come is skipped', async () => {
  const { scheduler, phone } = setUp();
  const fireAt = new Date(NOW).toISOString();
  expect(await scheduler.schedule(reminder('a', { fireAt }))).toBeNull();
  expect(phone.pending).toEqual([]);
});

test.each(['getNotificationSettings', 'createTriggerNotification'])(
  'a time that passes during %s gives null',
  async (call) => {
    const { scheduler, notifee } = setUp();
    const original = notifee[call];
    notifee[call] = (...args) =>
      original(...args).finally(() => jest.setSystemTime(Date.parse(reminder('a').fireAt)));
    expect(await scheduler.schedule(reminder('a'))).toBeNull();
  },
);

test.each(['setNotificationCategories', 'createTriggerNotification'])(
  'a failure of %s is reported, and the next try is whole',
  async (call) => {
    const { scheduler, notifee, phone } = setUp();
    jest.spyOn(notifee, call).mockRejectedValueOnce(rejection('unknown'));
    await expect(scheduler.schedule(reminder('a'))).rejects.toMatchObject({ code: 'unknown' });
    await scheduler.schedule(reminder('a'));
    expect(phone.buttonsOf(phone.pending[0].notification)).toHaveLength(2);
  },
);

test('the 65th reminder is refused aloud, even among overlapping calls', async () => {
  const { scheduler } = setUp();
  const results = await Promise.allSettled(
    Array.from({ length: 65 }, (_, index) => scheduler.schedule(reminder(`r${index}`))),
  );
  expect(results.findIndex(({ status }) => status === 'rejected')).toBe(64);
  expect(results[64].reason.message).toContain('at most 64');
});

test('a reminder replaces the one with its id, even when all places are taken', async () => {
  const { scheduler } = setUp();
  for (let index = 0; index < 64; index++) await scheduler.schedule(reminder(`r${index}`));
  await scheduler.schedule(reminder('r7', { body: 'Renamed' }));
  const pending = await scheduler.listPending();
  expect(pending).toHaveLength(64);
  expect(pending.filter(({ id }) => id === 'r7')).toMatchObject([{ body: 'Renamed' }]);
});

test('cancelling leaves a delivered alert, and cancelling all clears it', async () => {
  const { scheduler, phone } = setUp();
  await scheduler.schedule(reminder('a'));
  phone.deliverAll();
  await scheduler.schedule(reminder('a'));
  await scheduler.schedule(reminder('b'));

  await scheduler.cancel('a');
  expect(await scheduler.listPending()).toMatchObject([{ id: 'b' }]);
  expect(phone.delivered).toHaveLength(1);

  await scheduler.cancelAll();
  expect(phone).toMatchObject({ pending: [], delivered: [] });
});
