import type {
  AuthorizationStatus,
  Event,
  IOSNotificationCategory,
  Notification,
  NotificationSettings,
  Trigger,
  TriggerNotification,
} from '@notifee/react-native';
import type { AlertsLibrary } from '../../../src/device/ios/alerts';
import type { SchedulerLibrary } from '../../../src/device/ios/scheduler';

export const STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 } as const;
const EVENT = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, created: 7 } as const;

const timeOf = (trigger: Trigger) => ('timestamp' in trigger ? trigger.timestamp : NaN);

function validate({ id, data = {}, ios = {} }: Notification, trigger: Trigger) {
  if (!id) throw new Error("'notification.id' invalid notification ID");
  if (
    Object.values<unknown>(data).some((value) =>
      [null, undefined, true, false].some((bad) => bad === value),
    )
  ) {
    throw new Error("'notification.data' value is invalid");
  }
  if (Object.values(ios).includes(undefined)) throw new Error("'notification.ios' is invalid");
  if (trigger.type !== 0) throw new Error('Unknown trigger type');
  if (!(timeOf(trigger) > Date.now())) throw new Error("'trigger.timestamp' must be in the future");
}

/** notifee, with the part of iOS behind it. It checks neither the permission nor the cap. */
export function fakeNotifee(status: AuthorizationStatus = STATUS.notDetermined) {
  const foregroundHandlers = new Set<(event: Event) => void>();
  let backgroundHandler: ((event: Event) => Promise<void>) | undefined;

  function emit(event: Event) {
    if (phone.isInBackground) void backgroundHandler?.(event);
    else for (const handler of foregroundHandlers) handler(event);
  }

  function respond(type: Event['type'], id: string, action?: string) {
    const notification = phone.delivered.find((each) => each.id === id);
    if (!notification) throw new Error(`${id} was never delivered.`);
    emit({ type, detail: { notification, ...(action && { pressAction: { id: action } }) } });
  }

  const allBut = (id?: string) => phone.pending.filter((each) => each.notification.id !== id);
  const settings = () => ({ authorizationStatus: phone.status }) as NotificationSettings;

  const phone = {
    status,
    answerToPrompt: STATUS.authorized as AuthorizationStatus,
    isInBackground: false,
    categories: [] as IOSNotificationCategory[],
    pending: [] as TriggerNotification[],
    delivered: [] as Notification[],
    deliverAll() {
      for (const { notification } of phone.pending.splice(0)) {
        phone.delivered.push(notification);
        emit({ type: EVENT.delivered, detail: { notification } });
      }
    },
    buttonsOf: ({ ios }: Notification) =>
      phone.categories.find(({ id }) => id === ios?.categoryId)?.actions ?? [],
    tap: (id: string) => respond(EVENT.press, id, 'default'),
    tapButton: (id: string, button: string) => respond(EVENT.actionPress, id, button),
    dismiss: (id: string) => respond(EVENT.dismissed, id),
  };

  const notifee: SchedulerLibrary & AlertsLibrary = {
    getNotificationSettings: async () => settings(),
    async requestPermission() {
      if (phone.status === STATUS.notDetermined) phone.status = phone.answerToPrompt;
      return settings();
    },
    async setNotificationCategories(categories) {
      phone.categories = categories;
    },
    // Not async: bad input throws before there is a promise.
    createTriggerNotification(notification, trigger) {
      validate(notification, trigger);
      phone.pending = [...allBut(notification.id), { notification, trigger }]
        .sort((a, b) => timeOf(a.trigger) - timeOf(b.trigger))
        .slice(0, 64);
      emit({ type: EVENT.created, detail: { notification } });
      return Promise.resolve(String(notification.id));
    },
    getTriggerNotifications: async () => JSON.parse(JSON.stringify(phone.pending)),
    getTriggerNotificationIds: async () =>
      phone.pending.map((each) => String(each.notification.id)),
    async cancelTriggerNotification(id) {
      phone.pending = allBut(id);
    },
    async cancelAllNotifications() {
      phone.pending = [];
      phone.delivered = [];
    },
    onForegroundEvent(handler) {
      foregroundHandlers.add(handler);
      return () => void foregroundHandlers.delete(handler);
    },
    onBackgroundEvent(handler) {
      backgroundHandler = handler;
    },
  };

  return { notifee, phone };
}
