import type { Item } from '@betimes/shared/schemas/item';

export const ConfirmationOffer: (props: { item: Item }) => null = () => null;
