import type { AlertButton, AlertSubject, Reminder } from '@betimes/shared/reminders/reminder';
import type { Permission } from '@betimes/shared/schemas/settings';

export interface PendingReminder extends Reminder {
  notificationId: string;
}

export interface ReminderScheduler {
  /** Shows the system prompt if it has never been answered. */
  requestPermission(): Promise<Permission>;
  /**
   * Resolves the notification's id, replacing any pending one that has the reminder's id.
   * Does nothing and resolves null without permission, or if the time has passed.
   */
  schedule(reminder: Reminder): Promise<string | null>;
  /** Removes a pending notification. One that was delivered stays in Notification Center. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every notification, pending or delivered. */
  cancelAll(): Promise<void>;
  listPending(): Promise<PendingReminder[]>;
}

export interface AlertResponse {
  /** Null for an alert that is about no item. */
  subject: AlertSubject | null;
  /** Null for a tap on the alert itself. */
  button: AlertButton | null;
}

/** What the app needs of notifications beyond scheduling them. */
export interface Alerts {
  /** Never prompts. */
  permission(): Promise<Permission>;
  /** Responses that came while nobody listened, as on a cold start, are handed over first, once. */
  onResponse(listener: (response: AlertResponse) => void): () => void;
}
