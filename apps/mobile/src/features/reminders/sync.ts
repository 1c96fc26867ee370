import type { Services } from '../../store/services';
import { reconcileReminders, type ReconcileContext } from './reconcile';

/** Runs one reconcile at a time. Requests that come during a run share the single run after it. */
export function createReminderSync(context: ReconcileContext): Services['reminders'] {
  let last: Promise<void> = Promise.resolve();
  let isWaiting = false;

  async function run() {
    isWaiting = false;
    const remindersFailed = await reconcileReminders(context).then(
      () => false,
      () => true,
    );
    context.live.setState({ remindersFailed });
  }

  return {
    sync() {
      if (!isWaiting) last = last.then(run);
      isWaiting = true;
      return last;
    },
    async settled() {
      for (let awaited; awaited !== last;) await (awaited = last);
    },
  };
}
