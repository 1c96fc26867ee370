import type { Item } from '@betimes/shared/schemas/item';

export const ProofSection: (props: { item: Item }) => null = () => null;
