import { addDays, addLength, isIsoDate, type IsoDate, type Length } from '@betimes/shared/calendar';
import type { Region } from '@betimes/shared/format';
import { endsInCharge, type ItemType } from '@betimes/shared/item/kinds';
import { getBillingDayAfterEdit, type Billing } from '@betimes/shared/item/renewal';
import { APP_STORE_SUBSCRIPTIONS } from '@betimes/shared/link';
import { periodLength, type Period } from '@betimes/shared/period';
import type { ItemFields } from '@betimes/shared/schemas/item';

type Unchanged = Pick<
  ItemFields,
  | 'type'
  | 'title'
  | 'merchant'
  | 'startDate'
  | 'currency'
  | 'reminderOffsets'
  | 'alertTime'
  | 'notes'
  | 'noticeDays'
  | 'link'
  | 'reference'
>;

/** An item as the editor holds it, before it is checked. */
export interface Draft extends Unchanged {
  deadlineDate: IsoDate | null;
  /** As typed. */
  amount: string;
  /** A renewal's period, or that of the plan after a trial. */
  period: Period | null;
  categoryId: string | null;
  /** The length that set the deadline, which then follows the start date. */
  length: Length | null;
  /** A start date that the owner didn't choose gives way to an earlier deadline. */
  startIsDefault: boolean;
  /** False for a done or archived item, which gets no reminders. */
  isActive: boolean;
  /** The stored item that is being edited or duplicated. */
  sourceBilling: Billing | null;
  /** What the App Store switch replaced. Turning the switch off restores it. */
  beforeAppleBilling: Pick<ItemFields, 'noticeDays' | 'link'> | null;
  /** What a change to a type without a charge removed. Changing the type back restores it. */
  suspendedBilling: { noticeDays: number; isAppleBilling: boolean } | null;
}

export type DraftField = keyof Draft;

export function amountText(amount: number | null, { decimalSeparator }: Region): string {
  if (amount === null) return '';
  return Number.isInteger(amount)
    ? String(amount)
    : amount.toFixed(2).replace('.', decimalSeparator);
}

export const startOf = ({ startDate, deadlineDate, startIsDefault }: Draft): IsoDate | null =>
  startIsDefault && startDate && deadlineDate && deadlineDate < startDate ? null : startDate;

export const chargeOf = ({ deadlineDate, noticeDays }: Draft): IsoDate | null =>
  deadlineDate && addDays(deadlineDate, noticeDays);

export const renewalPeriodOf = ({ type, period }: Draft): Period =>
  (type === 'renewal' && period) || 'none';

export const getBillingDay = ({ sourceBilling, deadlineDate, noticeDays }: Draft): number | null =>
  sourceBilling && deadlineDate
    ? getBillingDayAfterEdit(sourceBilling, { deadlineDate, noticeDays })
    : null;

/** A length sets the charge date; the deadline comes the notice period before it. */
export function withLength(draft: Draft, length: Length, today: IsoDate): Draft {
  const startDate = draft.startDate ?? today;
  const charge = addLength(startDate, length);
  const deadlineDate = isIsoDate(charge) ? addDays(charge, -draft.noticeDays) : null;
  return {
    ...draft,
    startDate,
    startIsDefault: draft.startIsDefault || !draft.startDate,
    length,
    deadlineDate,
  };
}

export const withDeadline = (draft: Draft, deadlineDate: IsoDate): Draft => ({
  ...draft,
  deadlineDate,
  length: null,
});

export function withStart(draft: Draft, startDate: IsoDate | null): Draft {
  const moved = { ...draft, startDate, startIsDefault: false };
  return startDate && draft.length ? withLength(moved, draft.length, startDate) : moved;
}

/** The charge stays where it is, and the deadline moves. */
export const withNotice = (draft: Draft, noticeDays: number): Draft => ({
  ...draft,
  noticeDays,
  deadlineDate: draft.deadlineDate && addDays(draft.deadlineDate, draft.noticeDays - noticeDays),
});

export const isBilledByApple = ({ link, noticeDays }: Draft): boolean =>
  link === APP_STORE_SUBSCRIPTIONS && noticeDays > 0;

/** Apple takes the payment up to a day before the period ends. */
export function withAppleBilling(draft: Draft, isOn: boolean): Draft {
  if (isOn) {
    const { noticeDays, link } = draft;
    return {
      ...withNotice(draft, Math.max(noticeDays, 1)),
      link: APP_STORE_SUBSCRIPTIONS,
      beforeAppleBilling: { noticeDays, link },
    };
  }
  const { noticeDays, link } = draft.beforeAppleBilling ?? { noticeDays: 0, link: '' };
  return { ...withNotice(draft, noticeDays), link, beforeAppleBilling: null };
}

function suspendBilling(draft: Draft): Draft {
  if (draft.noticeDays === 0) return draft;
  const isAppleBilling = isBilledByApple(draft);
  return {
    ...withNotice(isAppleBilling ? withAppleBilling(draft, false) : draft, 0),
    suspendedBilling: { noticeDays: draft.noticeDays, isAppleBilling },
  };
}

function restoreBilling(draft: Draft): Draft {
  if (!draft.suspendedBilling) return draft;
  const { noticeDays, isAppleBilling } = draft.suspendedBilling;
  return {
    ...withNotice(isAppleBilling ? withAppleBilling(draft, true) : draft, noticeDays),
    suspendedBilling: null,
  };
}

export const withType = (draft: Draft, type: ItemType): Draft => ({
  ...(endsInCharge(type) ? restoreBilling(draft) : suspendBilling(draft)),
  type,
});

/** A renewal that has no date yet is due one period after its start. */
export function withPeriod(draft: Draft, period: Period | null, today: IsoDate): Draft {
  const length = period && periodLength(period);
  const setsDate =
    length && draft.type === 'renewal' && (!draft.deadlineDate || followsPeriod(draft));
  return { ...(setsDate ? withLength(draft, length, today) : draft), period };
}

function followsPeriod({ length, period }: Draft): boolean {
  const own = period && periodLength(period);
  return !!own && own.count === length?.count && own.unit === length.unit;
}
