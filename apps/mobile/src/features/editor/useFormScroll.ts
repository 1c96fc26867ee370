import { useEffect, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import type { DraftErrors } from './checkDraft';

/** Room under the focused field for its error or its suggestions. */
const ROOM_BELOW = 64;

/** Scrolls the form so that the focused field, or the first error, can be seen. */
export function useFormScroll() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);
  const detailsTop = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_x, fieldTop, _width, fieldHeight) =>
          scrollRef.current
            ?.getNativeScrollRef()
            ?.measureInWindow((_left, formTop, _formWidth, formHeight) => {
              const hidden = fieldTop + fieldHeight + ROOM_BELOW - (formTop + formHeight);
              if (hidden > 0) scrollRef.current?.scrollTo({ y: scrolled.current + hidden });
            }),
      ),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    onScroll: (event: { nativeEvent: NativeScrollEvent }) =>
      void (scrolled.current = event.nativeEvent.contentOffset.y),
    onDetailsLayout: (event: LayoutChangeEvent) =>
      void (detailsTop.current = event.nativeEvent.layout.y),
    showFirstError({ title, deadlineDate, amount, notes, ...details }: DraftErrors) {
      if (title || deadlineDate || amount) scrollRef.current?.scrollTo({ y: 0 });
      else if (Object.keys(details).length > 0)
        scrollRef.current?.scrollTo({ y: detailsTop.current });
      else if (notes) scrollRef.current?.scrollToEnd();
    },
  };
}
