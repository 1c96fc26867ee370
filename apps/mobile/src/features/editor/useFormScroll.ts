import { useEffect, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import type { DraftErrors } from './checkDraft';

/** Space kept below the focused field for its error or its suggestions. */
const FOCUSED_FIELD_MARGIN = 64;

type FormSection = 'title' | 'dateAndPrice' | 'details';

function findFirstInvalidSection(errors: DraftErrors): FormSection | null {
  const { title, deadlineDate, amount, notes, ...detailErrors } = errors;
  if (title) return 'title';
  if (deadlineDate || amount) return 'dateAndPrice';
  if (Object.keys(detailErrors).length > 0) return 'details';
  return null;
}

/** Scrolls the form to keep the focused field, or the first invalid field, visible. */
export function useFormScroll() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const sectionOffsets = useRef({ title: 0, dateAndPrice: 0, details: 0 });

  useEffect(() => {
    function scrollToFocusedField() {
      const field = TextInput.State.currentlyFocusedInput();
      const form = scrollRef.current?.getNativeScrollRef();
      field?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        form?.measureInWindow((_formLeft, formTop, _formWidth, formHeight) => {
          const overflow = fieldTop + fieldHeight + FOCUSED_FIELD_MARGIN - (formTop + formHeight);
          if (overflow > 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + overflow });
        });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, []);

  function recordScrollOffset(event: { nativeEvent: NativeScrollEvent }) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  function recordSectionOffset(section: FormSection, event: LayoutChangeEvent) {
    sectionOffsets.current[section] = event.nativeEvent.layout.y;
  }

  function scrollToFirstError(errors: DraftErrors) {
    const section = findFirstInvalidSection(errors);
    if (section) scrollRef.current?.scrollTo({ y: sectionOffsets.current[section] });
    else if (errors.notes) scrollRef.current?.scrollToEnd();
  }

  return { scrollRef, recordScrollOffset, recordSectionOffset, scrollToFirstError };
}
