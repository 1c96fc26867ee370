import { Refusal } from '@betimes/shared/refusal';
import { showToast } from './overlays';

// SQLite, iOS and the file library each have words of their own for a full disk.
const NO_SPACE = /disk is full|no space|enough space|out of space|quota/i;

function showFailure(headline: string, error: unknown): void {
  if (error instanceof Refusal)
    return showToast({ message: error.message, detail: error.detail, isError: true });
  const detail = NO_SPACE.test(String(error))
    ? 'Your iPhone is out of space. Free some and try again.'
    : 'Try again. If it keeps failing, check that your iPhone has free space.';
  showToast({ message: headline, detail, isError: true });
}

/**
 * Runs what the owner asked for. A failure becomes a toast, headed "Couldn't save" or the like
 * unless it is a Refusal with words of its own, and the result is then undefined.
 */
export async function attempt<Result>(
  headline: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    showFailure(headline, error);
    return undefined;
  }
}
