import { createMailbox } from '@betimes/mobile/src/device/mailbox';
import type {
  AlertResponse,
  Alerts,
  PendingReminder,
} from '@betimes/mobile/src/device/notifications';
import { usePhone } from '../phone/state';

const responses = createMailbox<AlertResponse>();

export const alerts: Alerts = {
  permission: async () => usePhone.getState().permission,
  onResponse: responses.listen,
};

export function dismiss(reminder: PendingReminder): void {
  usePhone.setState(({ delivered }) => ({
    delivered: delivered.filter((other) => other !== reminder),
  }));
}

export function dismissAll(): void {
  usePhone.setState({ delivered: [] });
}

export function respond(reminder: PendingReminder, button: AlertResponse['button']): void {
  dismiss(reminder);
  responses.post({ subject: reminder.subject, button });
}
