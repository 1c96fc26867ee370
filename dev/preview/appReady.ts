import type { Services } from '@betimes/mobile/src/store/services';

const firstStart = Promise.withResolvers<Services>();
let latest: Services | undefined;

/** The app calls this each time that it has started and shown its list. */
export function appReady(services: Services): void {
  latest = services;
  firstStart.resolve(services);
}

export const appServices = async (): Promise<Services> => latest ?? firstStart.promise;
