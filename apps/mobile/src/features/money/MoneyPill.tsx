export const MoneyPill = () => null;
