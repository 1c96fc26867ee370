import type { Clock } from '@betimes/mobile/src/device/device';
import { usePhone } from '../phone/state';

export const clock: Clock = {
  now: () => Date.now() + usePhone.getState().clockAhead,
  zone: () => usePhone.getState().zone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
