import type { Permission, Preferences } from '@betimes/shared/schemas/settings';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { attempt } from '../../components/overlays/attempt';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { pickDateOrTime } from '../../components/overlays/pickDateOrTime';
import { showToast } from '../../components/overlays/overlays';
import { Row, RowGroup } from '../../components/Rows';
import { Footnote, Section } from '../../components/Section';
import { useFormat, useLive, useServices } from '../../store/services';
import { ReminderDayChips } from '../reminders/ReminderDayChips';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { sendTestReminder, TEST_DELAY_SECONDS } from '../reminders/testReminder';
import { savePreferences } from './changes';

const PERMISSION_NAMES: Record<Permission, string> = {
  granted: 'On',
  denied: 'Off',
  unknown: 'Not asked yet',
};

interface DefaultOffsetsFormProps {
  initialOffsets: number[];
  onChange(offsets: number[]): unknown;
  onClose(): void;
}

/** Reports each change at once, because the prompt for a custom offset replaces this sheet. */
function DefaultOffsetsForm({ initialOffsets, onChange, onClose }: DefaultOffsetsFormProps) {
  const [offsets, setOffsets] = useState(initialOffsets);
  function changeOffsets(newOffsets: number[]) {
    setOffsets(newOffsets);
    onChange(newOffsets);
  }
  return (
    <>
      <SheetText>How many days ahead new deadlines remind you. 0 is the day itself.</SheetText>
      <ReminderDayChips days={offsets} onChange={changeOffsets} />
      <Button kind="main" label="Done" onPress={onClose} />
    </>
  );
}

export function ReminderSettings({ preferences }: { preferences: Preferences }) {
  const services = useServices();
  const format = useFormat();
  const permission = useLive((state) => state.permission);
  const through = useLive((state) => (state.remindersFailed ? null : state.remindersThrough));
  const save = (changes: Partial<Preferences>) =>
    attempt("Couldn't save the setting", () => savePreferences(services, changes));

  async function editDefaultOffsets() {
    await ask('Default reminder days', (close) => (
      <DefaultOffsetsForm
        initialOffsets={preferences.defaultOffsets}
        onChange={(defaultOffsets) => save({ defaultOffsets })}
        onClose={close}
      />
    ));
  }
  async function pickTime() {
    const defaultAlertTime = await pickDateOrTime(
      'time',
      'Default alert time',
      preferences.defaultAlertTime,
    );
    if (defaultAlertTime) await save({ defaultAlertTime });
  }
  const sendTest = () =>
    attempt("Couldn't send a test reminder", async () => {
      await sendTestReminder(services);
      showToast({ message: `A test reminder will come in ${TEST_DELAY_SECONDS} seconds` });
    });

  return (
    <Section title="Reminders">
      <ReminderNotice />
      <RowGroup>
        <Row
          icon="notifications-outline"
          label="Notifications"
          value={PERMISSION_NAMES[permission]}
        />
        <Row
          icon="calendar-outline"
          label="Default reminder days"
          value={preferences.defaultOffsets.join(', ') || 'None'}
          onPress={editDefaultOffsets}
        />
        <Row
          icon="time-outline"
          label="Default alert time"
          value={format.time(preferences.defaultAlertTime)}
          onPress={pickTime}
        />
        <Row icon="paper-plane-outline" label="Send a test reminder" isAction onPress={sendTest} />
      </RowGroup>
      {!!through && <Footnote>Reminders are set through {format.fullDate(through)}.</Footnote>}
    </Section>
  );
}
