export const MoneyScreen = () => null;
