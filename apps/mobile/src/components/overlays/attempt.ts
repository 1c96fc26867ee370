import { Refusal } from '@betimes/shared/refusal';
import { isFileSpaceError } from '../../device/errors';
import { showToast } from './overlays';

const SQLITE_FULL_ERROR = /disk is full/i;

function showFailure(headline: string, error: unknown): void {
  if (error instanceof Refusal)
    return showToast({ message: error.message, detail: error.detail, isError: true });
  const isDiskFull = isFileSpaceError(error) || SQLITE_FULL_ERROR.test(String(error));
  const detail = isDiskFull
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
