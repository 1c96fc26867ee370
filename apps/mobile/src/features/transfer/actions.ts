import type { Services } from '../../store/services';

export const offerBundle: (services: Services, itemId: string) => Promise<void> = async () =>
  undefined;
