import { attempt } from '../../components/overlays/attempt';
import type { Services } from '../../store/services';

export const offerBundle = (services: Services, itemId: string): Promise<void> =>
  attempt("Couldn't share this bundle", async () =>
    (await import('./offers')).presentBundle(services, itemId),
  );

export const offerBackup = (services: Services): Promise<void> =>
  attempt("Couldn't make the backup", async () =>
    (await import('./offers')).presentBackup(services),
  );
