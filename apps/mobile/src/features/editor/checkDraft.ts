import type { Region } from '@betimes/shared/format';
import { parseDecimal } from '@betimes/shared/money';
import { itemFieldsSchema, type ItemFields } from '@betimes/shared/schemas/item';
import { renewalPeriodOf, startOf, type Draft, type DraftField } from './draft';

export type DraftErrors = Partial<Record<DraftField, string>>;

/** The item that a draft makes, or else the first error of each field. */
export function checkDraft(
  draft: Draft,
  region: Region,
): { fields: ItemFields | null; errors: DraftErrors } {
  const { data, error } = itemFieldsSchema.safeParse({
    ...draft,
    startDate: startOf(draft),
    amount:
      draft.amount.trim() === ''
        ? null
        : (parseDecimal(draft.amount, region.decimalSeparator) ?? NaN),
    renewalPeriod: renewalPeriodOf(draft),
    planPeriod: draft.type === 'trial' ? draft.period : null,
    billingDay: null,
    status: 'active',
    outcome: null,
  });
  const errors: DraftErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] as DraftField] ??= message;
  return { fields: data ?? null, errors };
}
