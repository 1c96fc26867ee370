import type { PendingReminder } from '@betimes/mobile/src/device/notifications';
import type { Permission } from '@betimes/shared/schemas/settings';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface PhoneState {
  /** How many milliseconds the phone's clock runs ahead of the browser's. */
  clockAhead: number;
  /** Null follows the browser, as does a null `locale`. */
  zone: string | null;
  locale: string | null;
  textScale: number;
  permission: Permission;
  /** Soonest first. */
  pending: PendingReminder[];
  /** Newest first. */
  delivered: PendingReminder[];
}

/** What iOS itself would keep, outside the app. It outlives a reload. */
export const usePhone = create<PhoneState>()(
  persist(
    (): PhoneState => ({
      clockAhead: 0,
      zone: null,
      locale: null,
      textScale: 1,
      permission: 'unknown',
      pending: [],
      delivered: [],
    }),
    { name: 'betimes.phone' },
  ),
);
