export type MoneySelection = { currency: string };
