import type { IsoDate } from '../calendar';
import type { WallTime } from '../zone';

/** The button that an alert has beside Snooze, by the kind of its item. */
export const ALERT_ACTIONS = ['cancelled', 'renewed', 'done'] as const;
export type AlertAction = (typeof ALERT_ACTIONS)[number];

export type AlertButton = AlertAction | 'snooze';

export const ALERT_BUTTON_TITLES: Record<AlertButton, string> = {
  snooze: 'Snooze',
  cancelled: 'I cancelled',
  renewed: 'Renewed',
  done: 'Mark done',
};

/** What an alert is about. It travels with the notification and comes back with a tap. */
export interface AlertSubject {
  itemId: string;
  /** The deadline of the alert's own period, which for a renewal can be later than the stored one. */
  deadlineDate: IsoDate;
  action: AlertAction;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** An ISO instant, as `toISOString` writes it. */
  fireAt: string;
  /** Null for the app's own notices, which have no buttons. */
  subject: AlertSubject | null;
}

/** The id contains the wall time, not the instant, so it is the same in every zone. */
export const getReminderId = (itemId: string, { date, time }: WallTime): string =>
  `${itemId}/${date}T${time}`;

/** Extracts the wall time from an id that `getReminderId` returned. */
export function parseWallTime(reminderId: string): WallTime {
  const suffix = reminderId.slice(reminderId.lastIndexOf('/') + 1);
  return { date: suffix.slice(0, 10), time: suffix.slice(11) };
}

/** iOS keeps this many pending notifications for an app, and silently drops the rest. */
export const SYSTEM_CAP = 64;
