import type { ReactNode } from 'react';
import { create } from 'zustand';

// Sheets, progress and toasts are plain views inside the focused screen, never native modals. So
// iOS is never asked to present one modal over another, and no toast can hide beneath one.

export interface Sheet {
  id: number;
  title: string;
  content: ReactNode;
  /** False while it slides away. */
  isOpen: boolean;
  dismiss(): void;
}

export interface Progress {
  title: string;
  /** Null until the work says how far it is. */
  fraction: number | null;
}

export interface Toast {
  message: string;
  detail?: string | undefined;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
}

export const useOverlays = create<{
  sheet: Sheet | null;
  progress: Progress | null;
  toast: Toast | null;
  areTapsBlocked: boolean;
}>(() => ({
  sheet: null,
  progress: null,
  toast: null,
  areTapsBlocked: false,
}));

const DOUBLE_TAP_INTERVAL_MS = 300;
let tapBlockTimer: ReturnType<typeof setTimeout> | undefined;

/** Discards the second tap of a double tap. Call it when a tap changes what is under the finger. */
export function blockDoubleTap(): void {
  clearTimeout(tapBlockTimer);
  useOverlays.setState({ areTapsBlocked: true });
  tapBlockTimer = setTimeout(
    () => useOverlays.setState({ areTapsBlocked: false }),
    DOUBLE_TAP_INTERVAL_MS,
  );
}

let sheetsShown = 0;

/** Shows a bottom sheet. Resolves what its content passes to `close`, or undefined if dismissed. */
export function showSheet<Result>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  useOverlays.getState().sheet?.dismiss();
  blockDoubleTap();
  const id = ++sheetsShown;
  return new Promise((resolve) => {
    function close(result?: Result) {
      useOverlays.setState(({ sheet }) =>
        sheet?.id === id ? { sheet: { ...sheet, isOpen: false } } : {},
      );
      resolve(result);
    }
    const sheet = { id, title, content: render(close), isOpen: true, dismiss: () => close() };
    useOverlays.setState({ sheet, toast: null });
  });
}

/** Removes the sheet at once, as when its screen goes. */
export function dropSheet(): void {
  useOverlays.getState().sheet?.dismiss();
  useOverlays.setState({ sheet: null });
}

export const showToast = (toast: Toast | null): void => useOverlays.setState({ toast });

/** Blocks the screen while `work` runs, showing the fraction that it reports. */
export async function withProgress<Result>(
  title: string,
  work: (report: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  let isRunning = true;
  const show = (fraction: number | null) => useOverlays.setState({ progress: { title, fraction } });
  // A toast from an earlier action would cover the progress view and leave its Undo tappable.
  showToast(null);
  show(null);
  try {
    return await work((fraction) => {
      // Whole percents only: work can report thousands of times.
      const rounded = Math.round(fraction * 100) / 100;
      if (isRunning && rounded !== useOverlays.getState().progress?.fraction) show(rounded);
    });
  } finally {
    isRunning = false;
    useOverlays.setState({ progress: null });
  }
}
