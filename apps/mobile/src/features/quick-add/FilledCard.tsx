import { Notice } from '../../components/Cards';
import { useAnnouncement } from '../../components/FieldNotes';
import { RowGroup, SwitchRow } from '../../components/Rows';
import type { QuickAdd } from './useQuickAdd';

/** Says what a pasted or typed text gave, and takes it back on a tap. */
export function FilledCard({ quickAdd: { fill, undo } }: { quickAdd: QuickAdd }) {
  const title = fill?.quote ? 'Filled in. Check it, then save.' : 'No deadline in this text';
  useAnnouncement(fill ? title : undefined);
  if (!fill) return null;
  return (
    <Notice
      tone={fill.quote ? 'calm' : 'soon'}
      icon={fill.quote ? 'sparkles' : 'help-circle-outline'}
      title={title}
      body={fill.quote ? `“${fill.quote}”` : 'Choose a length or a date below.'}
      action={{ label: 'Undo', onPress: undo }}
    />
  );
}

export function KeepTextSwitch({
  quickAdd: { fill, keepsText, setKeepsText },
}: {
  quickAdd: QuickAdd;
}) {
  if (!fill?.pastedText) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon="document-text-outline"
        label="Keep the text as proof"
        isOn={keepsText}
        onChange={setKeepsText}
      />
    </RowGroup>
  );
}
