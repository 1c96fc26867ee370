import { Notice } from '../../components/Cards';
import { attempt } from '../../components/overlays/attempt';
import { useLive, useServices } from '../../store/services';

/** Says so whenever the phone won't deliver the reminders that the app shows. */
export function ReminderNotice() {
  const { device, reminders } = useServices();
  const permission = useLive((state) => state.permission);
  const hasFailed = useLive((state) => state.remindersFailed);

  if (permission === 'denied') {
    const openSettings = () => attempt("Couldn't open Settings", () => device.links.openSettings());
    return (
      <Notice
        tone="soon"
        icon="notifications-off-outline"
        title="Reminders off"
        body="Allow notifications to be alerted."
        action={{ label: 'Open Settings', onPress: openSettings }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="alarm"
      icon="alert-circle-outline"
      title="Some reminders couldn't be set"
      action={{ label: 'Try again', onPress: reminders.sync }}
    />
  );
}
