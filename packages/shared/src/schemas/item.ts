import { z } from 'zod';
import { endsInCharge, ITEM_TYPES, OUTCOMES, STATUSES } from '../item/kinds';
import { LIMITS } from '../limits';
import { hostOf, withScheme } from '../link';
import { fromCents, toCents } from '../money';
import { isPeriod, type Period } from '../period';
import { clockTime, isoDate, ownerText, reminderDays, wholeDays } from './fields';

const period = z.custom<Period>(isPeriod, 'Use a period such as monthly or every 3 months.');

const amount = z
  .number('Enter an amount such as 19.99.')
  .min(0, "The amount can't be negative.")
  .max(LIMITS.amount, 'Keep the amount under a billion.')
  .refine((value) => fromCents(toCents(value)) === value, 'Use at most 2 decimal places.');

/** The rules for an item, whether it was typed, pasted or imported. */
export const itemFieldsSchema = z
  .object({
    title: ownerText('the title', LIMITS.title).min(1, 'Enter a title.'),
    type: z.enum(ITEM_TYPES, 'The type must be trial, renewal, return or warranty.'),
    merchant: ownerText('the merchant', LIMITS.merchant),
    startDate: isoDate('Choose a start date.').nullable(),
    /** The last day to act. The charge, if there is one, falls `noticeDays` later. */
    deadlineDate: isoDate('Choose a length or a date.'),
    amount: amount.nullable(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Use a 3-letter code such as USD.'),
    renewalPeriod: period,
    reminderOffsets: reminderDays,
    alertTime: clockTime,
    notes: ownerText('notes', LIMITS.notes),
    status: z.enum(STATUSES, 'The status must be active, done or archived.'),
    noticeDays: wholeDays(LIMITS.noticeDays),
    /** The day of the month that a short month moved the charge from. Null: the charge's own day. */
    billingDay: z.int().min(1).max(31).nullable(),
    /** How often a trial is charged if it is kept. Null until the owner says. */
    planPeriod: period.nullable(),
    link: z
      .string()
      .trim()
      .overwrite(withScheme)
      .pipe(ownerText('the link', LIMITS.link))
      .refine(
        (link) => link === '' || hostOf(link) !== null,
        'Use a web address such as example.com/cancel.',
      ),
    reference: ownerText('the number', LIMITS.reference),
    outcome: z.enum(OUTCOMES).nullable(),
  })
  .refine((item) => item.startDate === null || item.startDate <= item.deadlineDate, {
    path: ['startDate'],
    message: "The start date can't be after the deadline.",
  })
  .refine((item) => item.type === 'renewal' || item.renewalPeriod === 'none', {
    path: ['renewalPeriod'],
    message: 'Only a renewal has a renewal period.',
  })
  .refine((item) => item.type === 'trial' || item.planPeriod === null, {
    path: ['planPeriod'],
    message: 'Only a trial has a plan that follows it.',
  })
  .refine((item) => endsInCharge(item.type) || item.noticeDays === 0, {
    path: ['noticeDays'],
    message: 'Only trials and renewals have a notice period.',
  })
  .refine((item) => item.status !== 'active' || item.outcome === null, {
    path: ['outcome'],
    message: "An active deadline can't have ended.",
  });

/** What an item says, apart from where and when it was stored. */
export type ItemFields = z.output<typeof itemFieldsSchema>;

export interface Item extends ItemFields {
  id: string;
  categoryId: string | null;
  createdAt: string;
  updatedAt: string;
}
