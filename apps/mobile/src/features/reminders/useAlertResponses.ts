import { useEffect } from 'react';
import { attempt } from '../../components/overlays/attempt';
import { showToast } from '../../components/overlays/overlays';
import type { AlertResponse } from '../../device/notifications';
import { useRouter } from '../../store/routes';
import { useServices, type Services } from '../../store/services';
import { perform } from '../deadlines/actions';
import { requireItem } from '../deadlines/changes';
import { alertName } from '../deadlines/describe';
import { presentMoment } from '../../store/live';
import { actOnAlert, snoozeAlert } from './alertButtons';

async function respond(
  services: Services,
  { subject, button }: AlertResponse,
  show: (itemId: string) => void,
) {
  if (!subject) return;
  show((await requireItem(services, subject.itemId)).id);
  if (button === 'snooze') {
    const snooze = await snoozeAlert(services, subject);
    const when = alertName(
      snooze,
      presentMoment(services.device).today,
      services.live.getState().format,
    );
    showToast({ message: `Snoozed until ${when}` });
  } else if (button) {
    await perform(services, () => actOnAlert(services, subject));
  }
}

/** Opens the item of an alert that the owner taps, and does what its button says. */
export function useAlertResponses(): void {
  const services = useServices();
  const router = useRouter();
  useEffect(() => {
    const show = (itemId: string) => router.navigate('Detail', { itemId });
    return services.device.alerts.onResponse(
      (response) =>
        void attempt("Couldn't act on that reminder", () => respond(services, response, show)),
    );
  }, [services, router]);
}
