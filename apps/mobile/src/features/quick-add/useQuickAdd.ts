import type { Reading } from '@betimes/shared/quick-add/readText';
import { Refusal } from '@betimes/shared/refusal';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { attempt } from '../../components/overlays/attempt';
import { useLive, useServices } from '../../store/services';
import { withType, type Draft, type DraftField } from '../editor/draft';
import { read, statedFields, withStated } from './fill';

interface Fill {
  before: Draft;
  after: Draft;
  stated: Partial<Draft>;
  /** The words that gave the deadline. Null if the text has none. */
  quote: string | null;
  pastedText: string | null;
}

export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** Takes back what a fill changed, and keeps what the owner has entered in other fields since. */
function withoutFill(draft: Draft, { before, after }: Fill): Draft {
  const changed = Object.entries(before).filter(
    ([field, value]) => after[field as DraftField] !== value,
  );
  const restored: Draft = { ...draft, ...Object.fromEntries(changed) };
  // A change of type since the fill may have suspended its notice period, which must not return.
  if (after.noticeDays !== before.noticeDays) restored.suspendedBilling = before.suspendedBilling;
  return withType(restored, restored.type);
}

export function useQuickAdd(draft: Draft, setDraft: (draft: Draft) => void) {
  const services = useServices();
  const region = useLive((state) => state.region);
  const [fill, setFill] = useState<Fill | null>(null);
  const [keepsText, setKeepsText] = useState(false);
  const unfilled = fill ? withoutFill(draft, fill) : draft;

  function apply(reading: Reading, pastedText: string | null) {
    const stated = statedFields(reading, region);
    const after = withStated(unfilled, stated);
    Keyboard.dismiss();
    setDraft(after);
    setFill({
      before: unfilled,
      after,
      stated,
      quote: reading.deadlineDate && reading.quote,
      pastedText,
    });
  }

  const paste = () =>
    attempt("Couldn't read the clipboard", async () => {
      const text = await services.device.clipboard.read();
      if (!text.trim())
        throw new Refusal(
          'Nothing to paste',
          'Copy a confirmation, a message or the text of a receipt first.',
        );
      const reading = await read(services, text);
      // A title that the owner typed says more than one taken from the text.
      apply(unfilled.title.trim() ? { ...reading, title: null } : reading, text);
    });

  return {
    fill,
    paste,
    acceptTyped: (reading: Reading) => apply(reading, null),
    undo() {
      setDraft(unfilled);
      setFill(null);
    },
    isFilled: (field: DraftField) =>
      !!fill && field in fill.stated && fill.after[field] === draft[field],
    keepsText,
    setKeepsText,
    textToKeep: (keepsText && fill?.pastedText) || undefined,
  };
}
