export const MoneyItemsScreen = () => null;
