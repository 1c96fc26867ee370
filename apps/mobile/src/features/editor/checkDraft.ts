import { normalizeDigits } from '@betimes/shared/digits';
import type { Region } from '@betimes/shared/format';
import { parseDecimal } from '@betimes/shared/money';
import { itemFieldsSchema, type ItemFields } from '@betimes/shared/schemas/item';
import { getBillingDay, renewalPeriodOf, startOf, type Draft, type DraftField } from './draft';

export type DraftErrors = Partial<Record<DraftField, string>>;

/** Returns null for empty `text`, and NaN, which the schema rejects, if it is not a number. */
function parseAmount(text: string, { decimalSeparator }: Region): number | null {
  if (text.trim() === '') return null;
  return parseDecimal(normalizeDigits(text), normalizeDigits(decimalSeparator)) ?? NaN;
}

/** The item that a draft makes, or else the first error of each field. */
export function checkDraft(
  draft: Draft,
  region: Region,
): { fields: ItemFields | null; errors: DraftErrors } {
  const { data, error } = itemFieldsSchema.safeParse({
    ...draft,
    startDate: startOf(draft),
    amount: parseAmount(draft.amount, region),
    renewalPeriod: renewalPeriodOf(draft),
    planPeriod: draft.type === 'trial' ? draft.period : null,
    billingDay: getBillingDay(draft),
    status: 'active',
    outcome: null,
  });
  const errors: DraftErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] as DraftField] ??= message;
  return { fields: data ?? null, errors };
}
