import type { IsoDate } from '@betimes/shared/calendar';
import type { Format } from '@betimes/shared/format';
import {
  endsInCharge,
  ITEM_TYPES,
  OUTCOME_OF,
  TYPE_NAMES,
  type ItemType,
} from '@betimes/shared/item/kinds';
import { toCents } from '@betimes/shared/money';
import type { ItemSelection, MoneySelection } from '@betimes/shared/spending/selection';
import {
  CHART_MONTHS,
  firstChargeIn,
  firstDeadlineIn,
  monthSpan,
  STAKE_DAYS,
  stakeSpan,
} from '@betimes/shared/spending/spans';
import { capitalised, counted, dotted } from '@betimes/shared/words';
import type { Share } from '../../db/money';
import type { Saving } from '../../db/savings';
import { priceOf } from '../deadlines/describe';
import { KIND_LOOKS } from '../deadlines/kindLooks';

export const FIGURE_WORDS: Record<MoneySelection['show'], { name: string; meaning: string }> = {
  saved: {
    name: 'Saved so far',
    meaning: 'What you cancelled, returned or claimed. Each price counts once.',
  },
  atStake: {
    name: `At stake in ${STAKE_DAYS} days`,
    meaning: 'What you can still avoid paying, or get back, by acting in time.',
  },
  monthly: { name: 'Renewals a month', meaning: 'What your renewals cost in an average month.' },
  yearly: { name: 'Renewals a year', meaning: 'What your renewals cost in an average year.' },
  months: {
    name: `Next ${CHART_MONTHS} months`,
    meaning: 'What your renewals will charge from today on, if you keep them.',
  },
  charges: { name: 'Charges', meaning: 'What your renewals will charge, if you keep them.' },
  unpriced: { name: 'No price', meaning: 'Open a deadline and add its price to have it counted.' },
};

export const nameOf = (selection: MoneySelection, format: Format): string =>
  selection.show === 'charges' ? format.month(selection.month) : FIGURE_WORDS[selection.show].name;

const SAVING_NAMES: Record<ItemType, (count: number) => string> = {
  trial: (count) => `${counted(count, 'trial')} cancelled`,
  renewal: (count) => `${counted(count, 'renewal')} cancelled`,
  return: (count) => counted(count, 'return'),
  warranty: (count) => counted(count, 'claim'),
};

/** "3 trials cancelled · 1 return". */
export const savingsSummary = (kinds: Saving[]): string =>
  dotted(
    ...ITEM_TYPES.map((type) => {
      const saving = kinds.find((kind) => kind.type === type);
      return saving ? SAVING_NAMES[type](saving.count) : null;
    }),
  );

/** Why an item adds what it does to a figure: "Cancel by Jun 8 · 4 × $5.00". */
export function shareNote(
  share: Share,
  selection: ItemSelection,
  today: IsoDate,
  format: Format,
): string {
  const { type, amount, currency, cents } = share;
  const dueBy = (date: IsoDate) => `${KIND_LOOKS[type].deadline} ${format.date(date, today)}`;
  const several = () =>
    amount !== null &&
    cents > toCents(amount) &&
    `${cents / toCents(amount)} × ${format.money(amount, currency)}`;

  switch (selection.show) {
    case 'saved':
      return endsInCharge(type) ? `${TYPE_NAMES[type]} cancelled` : capitalised(OUTCOME_OF[type]);
    case 'monthly':
    case 'yearly':
      return priceOf(share, format) ?? '';
    case 'atStake':
      return dotted(dueBy(firstDeadlineIn(share, stakeSpan(today))), several());
    case 'charges': {
      const date = format.date(
        firstChargeIn(share, monthSpan(selection.month, today)),
        selection.month,
      );
      return several() ? dotted(`From ${date}`, several()) : `On ${date}`;
    }
    case 'unpriced':
      return dueBy(share.deadlineDate);
  }
}
