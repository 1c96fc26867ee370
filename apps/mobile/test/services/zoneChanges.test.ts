import { readScheduled } from '../../src/db/reminders';
import { addItems } from '../../src/features/deadlines/addItems';
import { markDone } from '../../src/features/deadlines/changes';
import { resume } from '../../src/features/launch/launch';
import { snoozeAlert } from '../../src/features/reminders/alertButtons';
import { edit, fieldsWith, runningApp, save } from '../support/runningApp';

/** Launches the app in `zone` with one trial, which alerts on 2027-06-10 at `alertTime`. */
async function launchWithTrial(zone: string, alertTime = '09:00') {
  const { phone, services } = await runningApp({ zone });
  const item = await save(services, { reminderOffsets: [0], alertTime });
  function resumeAt(instant: string, newZone = phone.zone) {
    phone.notifications.setClock(instant);
    phone.zone = newZone;
    return resume(services);
  }
  return { phone, services, item, resumeAt };
}

describe('an alert whose time a zone change skipped', () => {
  async function skipAlertTime() {
    const app = await launchWithTrial('America/New_York');
    await app.resumeAt('2027-06-10T08:00Z', 'Europe/Berlin');
    return app;
  }

  test('fires 30 seconds after the next sync', async () => {
    const { phone } = await skipAlertTime();
    expect(phone.notifications.pending()).toMatchObject([
      { title: 'Trial ends today', fireAt: '2027-06-10T08:00:30.000Z' },
    ]);
  });

  test('is not postponed by a second sync', async () => {
    const { phone, resumeAt } = await skipAlertTime();
    await resumeAt('2027-06-10T08:00:20Z');
    expect(phone.pendingTimes()).toEqual(['2027-06-10T08:00:30.000Z']);
  });

  test('is cancelled when the item is marked done', async () => {
    const { phone, services, item } = await skipAlertTime();
    await markDone(services, item.id);
    await services.reminders.settled();
    expect(phone.pendingTimes()).toEqual([]);
  });

  test('says that the deadline has passed if the date has changed', async () => {
    const { phone, resumeAt } = await launchWithTrial('America/New_York', '20:00');
    await resumeAt('2027-06-10T23:00Z', 'Europe/Berlin');
    expect(phone.notifications.pending()).toMatchObject([{ title: 'Trial ended 1 day ago' }]);
  });

  test('fires if it is still listed as pending after its original instant', async () => {
    const { phone, resumeAt } = await launchWithTrial('America/New_York');
    const pending = phone.notifications.pending();
    jest.spyOn(phone.device.scheduler, 'listPending').mockResolvedValueOnce(pending);
    await resumeAt('2027-06-10T15:00Z', 'Europe/Berlin');
    expect(phone.pendingTimes()).toEqual(['2027-06-10T15:00:30.000Z']);
  });
});

test('an alert is cancelled when an edit moves its time into the past', async () => {
  const { phone, services, item, resumeAt } = await launchWithTrial('Europe/Berlin');
  await resumeAt('2027-06-10T06:00Z');
  await edit(services, item, { alertTime: '07:00' });
  expect(phone.pendingTimes()).toEqual([]);
});

describe('a delivered alert', () => {
  test('is not repeated after a change to a zone further west', async () => {
    const { phone, resumeAt } = await launchWithTrial('Asia/Tokyo');
    await resumeAt('2027-06-10T00:05Z');
    await resumeAt('2027-06-10T12:00Z', 'America/Los_Angeles');
    expect(phone.pendingTimes()).toEqual([]);
  });

  test('can be snoozed to the wall time at which it was delivered', async () => {
    const { phone, services, resumeAt } = await launchWithTrial('Asia/Tokyo');
    await resumeAt('2027-06-10T08:00Z', 'Pacific/Honolulu');
    await snoozeAlert(services, phone.notifications.delivered[0].subject);
    await services.reminders.settled();
    expect(phone.pendingTimes()).toEqual(['2027-06-10T19:00Z']);
  });

  test('takes no slot from 61 later reminders', async () => {
    const { phone, services, resumeAt } = await launchWithTrial('Asia/Tokyo');
    const entries = Array.from({ length: 61 }, (_, index) => ({
      fields: fieldsWith({ deadlineDate: `${2028 + index}-01-10`, reminderOffsets: [0] }),
      category: null,
    }));
    await addItems(services, entries);
    await services.reminders.settled();
    await resumeAt('2027-06-10T08:00Z', 'Pacific/Honolulu');
    // 60 reminders and the "Open Betimes" notice.
    expect(phone.pendingTimes()).toHaveLength(61);
  });

  test('is scheduled again after a clock that was set ahead is corrected', async () => {
    const { phone, resumeAt } = await launchWithTrial('Europe/Berlin');
    await resumeAt('2027-06-10T08:00Z');
    await resumeAt('2027-06-09T08:00Z');
    expect(phone.pendingTimes()).toEqual(['2027-06-10T07:00Z']);
  });

  test('has its row deleted after two days', async () => {
    const { services, resumeAt } = await launchWithTrial('Europe/Berlin');
    await resumeAt('2027-06-12T07:00Z');
    expect(await readScheduled(services.db)).toEqual([]);
  });
});
