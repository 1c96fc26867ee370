import type { ItemFields } from '../schemas/item';
import type { Preferences } from '../schemas/settings';

export const FIRST_PREFERENCES: Preferences = {
  defaultOffsets: [3, 1, 0],
  defaultAlertTime: '09:00',
};

/** Every field that an item can do without, as it is when nobody has set it. */
export function defaultFields(
  preferences: Preferences,
  currency: string,
): Omit<ItemFields, 'title' | 'type' | 'deadlineDate'> {
  return {
    merchant: '',
    startDate: null,
    amount: null,
    currency,
    renewalPeriod: 'none',
    reminderOffsets: preferences.defaultOffsets,
    alertTime: preferences.defaultAlertTime,
    notes: '',
    status: 'active',
    noticeDays: 0,
    billingDay: null,
    planPeriod: null,
    link: '',
    reference: '',
    outcome: null,
  };
}
