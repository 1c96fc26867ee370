/** In the order that the app offers them. */
export const ITEM_TYPES = ['trial', 'renewal', 'return', 'warranty'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const STATUSES = ['active', 'done', 'archived'] as const;
export type Status = (typeof STATUSES)[number];

export const OUTCOMES = ['cancelled', 'returned', 'claimed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const TYPE_NAMES: Record<ItemType, string> = {
  trial: 'Trial',
  renewal: 'Renewal',
  return: 'Return',
  warranty: 'Warranty',
};

/** How each kind ends when the owner acts in time. */
export const OUTCOME_OF: Record<ItemType, Outcome> = {
  trial: 'cancelled',
  renewal: 'cancelled',
  return: 'returned',
  warranty: 'claimed',
};

/** Trials and renewals end in a charge; returns and warranties follow a purchase. */
export const endsInCharge = (type: ItemType): boolean => type === 'trial' || type === 'renewal';
