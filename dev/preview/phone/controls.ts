// What an owner would change in iOS Settings. Each change ends with a return to the app.
import type { Permission } from '@betimes/shared/schemas/settings';
import { enterForeground } from '../stand-ins/foreground';
import { deliverDue } from '../stand-ins/scheduler';
import { usePhone } from './state';

function change(settings: Partial<ReturnType<typeof usePhone.getState>>): void {
  usePhone.setState(settings);
  deliverDue();
  enterForeground();
}

/** The clock runs on from the instant. Null hands it back to the browser. */
export function setClock(instant: string | number | null): void {
  const clockAhead = instant === null ? 0 : new Date(instant).getTime() - Date.now();
  if (Number.isNaN(clockAhead)) throw new RangeError(`${instant} is not a date and time.`);
  change({ clockAhead });
}

export function setZone(zone: string | null): void {
  // Throws for an unknown zone, which once saved would break every later launch.
  if (zone !== null) new Intl.DateTimeFormat('en', { timeZone: zone });
  change({ zone });
}

export const setLocale = (locale: string | null) => change({ locale });
export const setPermission = (permission: Permission) => change({ permission });
export const setTextScale = (textScale: number) => change({ textScale });
