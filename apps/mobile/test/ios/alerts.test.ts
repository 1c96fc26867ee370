import { createAlerts } from '../../src/device/ios/alerts';
import { createScheduler } from '../../src/device/ios/scheduler';
import { fakeNotifee, STATUS } from './fakes/notifee';

const subject = { itemId: 'domain', deadlineDate: '2999-01-04', action: 'renewed' };

async function withAlertsDelivered() {
  const { notifee, phone } = fakeNotifee(STATUS.authorized);
  const alerts = createAlerts(notifee);
  const scheduler = createScheduler(notifee);
  const common = { title: 'Title', body: 'Body', fireAt: '2999-01-01T09:00:00.000Z' };
  await scheduler.schedule({ ...common, id: 'item', subject });
  await scheduler.schedule({ ...common, id: 'notice', subject: null });
  phone.deliverAll();
  function listen() {
    const heard = [];
    return { heard, stop: alerts.onResponse((response) => heard.push(response)) };
  }
  return { phone, listen };
}

test.each([
  ['notDetermined', 'unknown'],
  ['denied', 'denied'],
  ['authorized', 'granted'],
  ['provisional', 'granted'],
])('a permission that is %s reads as %s, with no prompt', async (status, permission) => {
  const { notifee } = fakeNotifee(STATUS[status]);
  expect(await createAlerts(notifee).permission()).toBe(permission);
});

test.each(['foreground', 'background'])('taps and buttons arrive in the %s', async (state) => {
  const { phone, listen } = await withAlertsDelivered();
  phone.isInBackground = state === 'background';
  const { heard } = listen();
  phone.tap('item');
  phone.tapButton('item', 'snooze');
  phone.tapButton('item', 'renewed');
  phone.tap('notice');
  expect(heard).toEqual([
    { subject, button: null },
    { subject, button: 'snooze' },
    { subject, button: 'renewed' },
    { subject: null, button: null },
  ]);
});

test('scheduling, delivery and dismissal are not responses', async () => {
  const { phone, listen } = await withAlertsDelivered();
  phone.dismiss('item');
  expect(listen().heard).toEqual([]);
});

test('the tap that starts the app waits for a listener, and is handed over once', async () => {
  const { phone, listen } = await withAlertsDelivered();
  phone.tapButton('item', 'renewed');
  const first = listen();
  first.stop();
  expect(first.heard).toEqual([{ subject, button: 'renewed' }]);
  expect(listen().heard).toEqual([]);
});
