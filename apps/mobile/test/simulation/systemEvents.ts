import fc from 'fast-check';
import { assertSameAlerts } from './checkReminders';
import type { Context } from './context';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './oracle/dates';

/** Includes DST transitions at midnight, just before it and of 30 minutes, and the extreme offsets. */
export const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Sets both clocks to `instant` and compares the alerts that each delivers. */
function setClock({ phone: { notifications }, model }: Context, instant: number) {
  const previousCount = notifications.delivered.length;
  notifications.setClock(instant);
  const expected = model.setClock(instant);
  assertSameAlerts('Delivered alerts', notifications.delivered.slice(previousCount), expected);
}

const createClockEvent = (weight: number, minMs: number, maxMs: number) => ({
  weight,
  input: { minutes: fc.integer({ min: minMs / MINUTE_MS, max: maxMs / MINUTE_MS }) },
  apply: (context: Context, { minutes }) =>
    setClock(context, context.model.now + minutes * MINUTE_MS),
});

/** Changes to the phone while the app is in the background or not running. */
export const SYSTEM_EVENTS = {
  'advance by hours': createClockEvent(3, MINUTE_MS, DAY_MS),
  'advance by days': createClockEvent(5, DAY_MS, 14 * DAY_MS),
  'advance by months': createClockEvent(2, 30 * DAY_MS, 450 * DAY_MS),
  'set the clock back': createClockEvent(2, -3 * DAY_MS, -MINUTE_MS),

  'advance to the next alert': {
    weight: 14,
    input: { offsetMs: fc.constantFrom(0, 0, 1000, 20 * MINUTE_MS, -1000, -2 * HOUR_MS) },
    apply(context: Context, { offsetMs }) {
      const { pending, now } = context.model;
      setClock(context, (pending[0]?.fireAt ?? now) + offsetMs);
    },
  },

  'change the zone': {
    weight: 5,
    input: { zone: zoneArbitrary },
    apply({ phone, model }: Context, { zone }) {
      phone.zone = zone;
      model.zone = zone;
    },
  },

  'change the permission': {
    weight: 3,
    input: { permission: fc.constantFrom('granted', 'granted', 'granted', 'denied') },
    apply({ phone, model }: Context, { permission }) {
      // iOS Settings has no switch for an app that has never prompted.
      if (model.permission === 'unknown') return;
      phone.notifications.permission = permission;
      model.permission = permission;
    },
  },
};
