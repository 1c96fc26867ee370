import { useEffect } from 'react';
import { announceMessage } from '../FieldNotes';
import { showToast, useOverlays, type Toast } from './overlays';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 9000;

function getToastTimeout({ isError, action, detail }: Toast): number {
  return isError || action || detail ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
}

function announceToast({ message, detail, action }: Toast): void {
  const sentences = [message, detail, action && `${action.label} is available`].filter(Boolean);
  announceMessage(sentences.join('. '));
}

/**
 * Announces each toast once and hides it after its timeout. Call this above the screens: ToastView
 * remounts on every navigation, which would restart the timer and repeat the announcement.
 */
export function useToastLifecycle(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useOverlays.subscribe(({ toast }, previousState) => {
      if (toast === previousState.toast) return;
      clearTimeout(timer);
      if (!toast) return;
      announceToast(toast);
      timer = setTimeout(() => showToast(null), getToastTimeout(toast));
    });
    return () => {
      showToast(null);
      unsubscribe();
    };
  }, []);
}
