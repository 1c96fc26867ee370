/** How long UIKit takes to slide a sheet in or out. No library here reports the end of it. */
const SLIDE_MS = 600;

/** Shows a native sheet. While another is up it shows nothing, and resolves `ifBusy`. */
export type PresentSheet = <Result>(show: () => Promise<Result>, ifBusy: Result) => Promise<Result>;

/**
 * The libraries settle while their sheet is still sliding, and iOS drops whatever is presented
 * during a slide, leaving its promise pending for good. So each result waits for the slide.
 * A request made meanwhile is a double tap, which must not open a second sheet afterwards.
 */
export function createSheets(): PresentSheet {
  let isBusy = false;
  return async (show, ifBusy) => {
    if (isBusy) return ifBusy;
    isBusy = true;
    try {
      return await show();
    } finally {
      await new Promise<void>((resolve) => setTimeout(resolve, SLIDE_MS));
      isBusy = false;
    }
  };
}
