import type { OnProgress } from '../../device/files';

/** Runs the slow part of a job and shows how far it is. The share sheet opens after it. */
export type Watch = <Result>(work: (report: OnProgress) => Promise<Result>) => Promise<Result>;

export const unreported: OnProgress = () => undefined;
export const unwatched: Watch = (work) => work(unreported);

/** Reports one step's progress as the stretch of the whole from `from` to `to`. */
export const stretch =
  (report: OnProgress, from: number, to: number): OnProgress =>
  (fraction) =>
    report(from + (to - from) * fraction);
