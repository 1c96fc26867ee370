import { Refusal } from '@betimes/shared/refusal';
import { TEST_REMINDER_ID } from '@betimes/shared/reminders/messages';
import type { Services } from '../../store/services';

/** Long enough to lock the phone and see the alert as it will really come. */
export const TEST_DELAY_SECONDS = 5;

export async function sendTestReminder({
  device: { scheduler, clock },
  reminders,
}: Services): Promise<void> {
  await scheduler.requestPermission();
  await reminders.sync();
  const notificationId = await scheduler.schedule({
    id: TEST_REMINDER_ID,
    title: 'Reminders are working',
    body: 'This is how Betimes will alert you before a deadline.',
    fireAt: new Date(clock.now() + TEST_DELAY_SECONDS * 1000).toISOString(),
    subject: null,
  });
  if (!notificationId)
    throw new Refusal('Notifications are off', 'Allow them in iOS Settings, then try again.');
}
