import type { Format } from '@betimes/shared/format';
import {
  getLaterOccurrences,
  getOccurrences,
  type Moment,
} from '@betimes/shared/reminders/occurrences';
import { listed } from '@betimes/shared/words';
import { Notice } from '../../components/Cards';
import { pickDateOrTime } from '../../components/overlays/pickDateOrTime';
import { Section } from '../../components/Section';
import { useFormat, useLive } from '../../store/services';
import { ReminderDayChips } from '../reminders/ReminderDayChips';
import { getBillingDay, renewalPeriodOf, type Draft } from './draft';
import type { Form } from './form';

/** The dates on which the draft will alert, or a warning that it won't. */
function describeReminders(
  draft: Draft,
  moment: Moment,
  format: Format,
): { text: string; isWarning: boolean } {
  const { deadlineDate, reminderOffsets } = draft;
  if (!draft.isActive) return { text: 'No reminders: it has ended', isWarning: true };
  if (reminderOffsets.length === 0) return { text: 'No reminders', isWarning: true };
  if (!deadlineDate) return { text: 'Alert time', isWarning: false };

  const timing = {
    ...draft,
    deadlineDate,
    renewalPeriod: renewalPeriodOf(draft),
    billingDay: getBillingDay(draft),
  };
  const dates = getOccurrences(timing, moment).map(({ date }) => format.date(date, moment.today));
  if (dates.length > 0) return { text: listed(dates), isWarning: false };

  const [next] = getLaterOccurrences(timing, moment).within;
  const text = next
    ? `These times have passed. The next period alerts on ${format.date(next.date, moment.today)}`
    : 'No reminder left: these times have passed';
  return { text, isWarning: true };
}

export function ReminderFields({ form: { draft, set } }: { form: Form }) {
  const format = useFormat();
  const moment = useLive((state) => state.moment);
  const isPermissionDenied = useLive((state) => state.permission === 'denied');
  const { text, isWarning } = isPermissionDenied
    ? { text: 'Notifications are off', isWarning: true }
    : describeReminders(draft, moment, format);
  const time = format.time(draft.alertTime);

  async function pickTime() {
    const alertTime = await pickDateOrTime('time', 'Alert time', draft.alertTime);
    if (alertTime) set({ alertTime });
  }

  return (
    <Section title="Remind me, days before">
      <ReminderDayChips
        days={draft.reminderOffsets}
        onChange={(reminderOffsets) => set({ reminderOffsets })}
      />
      <Notice
        tone={isWarning ? 'soon' : 'calm'}
        icon={isWarning ? 'notifications-off-outline' : 'notifications-outline'}
        title={text}
        action={{ label: `Alert time, ${time}`, text: time, onPress: pickTime }}
      />
    </Section>
  );
}
