import { defaultFields, FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import { itemFieldsSchema } from '@betimes/shared/schemas/item';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  getDayOfMonth,
  getNextDstWallTime,
  getWallTime,
} from '../oracle/dates';
import { getChargeDate, PERIOD_LENGTHS, type ModelItem } from '../oracle/items';
import type { Model } from '../oracle/model';

// A value that is repeated in `constantFrom` is generated more often.
export const periodArbitrary = fc.constantFrom(
  'monthly',
  'monthly',
  'weekly',
  ...Object.keys(PERIOD_LENGTHS),
);

export const FIELD_ARBITRARIES = {
  type: fc.constantFrom('trial', 'renewal', 'renewal', 'return', 'warranty'),
  merchant: fc.constantFrom('', 'Corner Shop'),
  deadline: fc.oneof(
    { weight: 5, arbitrary: fc.record({ dayOffset: fc.integer({ min: -10, max: 20 }) }) },
    { weight: 2, arbitrary: fc.record({ dayOffset: fc.integer({ min: -400, max: 800 }) }) },
    { weight: 2, arbitrary: fc.record({ monthEndOffset: fc.integer({ min: -2, max: 2 }) }) },
    { weight: 1, arbitrary: fc.constant({ alertsAtDstTransition: true }) },
  ),
  renewalPeriod: fc.oneof(fc.constant('none'), { weight: 6, arbitrary: periodArbitrary }),
  noticeDays: fc.constantFrom(0, 0, 1, 30),
  reminderOffsets: fc.uniqueArray(fc.constantFrom(0, 0, 1, 1, 2, 3, 7, 14, 30, 90, 365), {
    maxLength: 5,
  }),
  alertTime: fc.constantFrom('09:00', '09:00', '00:00', '02:15', '03:15', '23:15', '23:59'),
};

/** Converts a generated `deadline`, which is relative to the model's clock, to form fields. */
function resolveDeadline({ now, zone }: Model, deadline, reminderOffsets: number[]) {
  const { dayOffset = 0, monthEndOffset, alertsAtDstTransition } = deadline;
  const today = getWallTime(now, zone).date;
  if (monthEndOffset !== undefined) return { deadlineDate: addMonths(today, monthEndOffset, 31) };
  const transition = alertsAtDstTransition && getNextDstWallTime(now, zone);
  if (!transition) return { deadlineDate: addDays(today, dayOffset) };
  const deadlineDate = addDays(transition.date, reminderOffsets[0] ?? 0);
  return { deadlineDate, alertTime: transition.time };
}

/** Returns what the editor submits after the generated fields are entered over `initialValues`. */
export function createForm(model: Model, { deadline, ...fields }, initialValues = {}) {
  const values = { ...initialValues, ...fields };
  return itemFieldsSchema.parse({
    ...defaultFields(FIRST_PREFERENCES, 'USD'),
    ...values,
    ...(deadline && resolveDeadline(model, deadline, values.reminderOffsets)),
    status: 'active',
    billingDay: null,
    renewalPeriod: values.type === 'renewal' ? values.renewalPeriod : 'none',
    noticeDays: ['trial', 'renewal'].includes(values.type) ? values.noticeDays : 0,
  });
}

export function addModelItem(model: Model, form, overrides: Partial<ModelItem>): void {
  model.putItem({
    ...form,
    billingDay: getDayOfMonth(getChargeDate(form)),
    snooze: null,
    files: [],
    editedAt: model.now,
    ...overrides,
  });
}
