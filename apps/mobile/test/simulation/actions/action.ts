import fc from 'fast-check';
import type { Services } from '../../../src/store/services';
import type { Context } from '../context';
import type { ModelItem } from '../oracle/items';

/** One call to the app, with its expected effect on the model. */
export interface Command {
  run(services: Services): Promise<unknown>;
  /** Evaluated in queue order. If it returns false, `run` must reject with a `Refusal`. */
  isAllowed?(): boolean;
  /** Takes only ids, paths and `undo` from `result`. */
  updateModel?(result): void;
}

export interface Action {
  weight: number;
  input?: Record<string, fc.Arbitrary<unknown>>;
  /** Whether a picker or a preview blocks the UI while the action runs. */
  isModal?: boolean;
  /** Returns null if the model has nothing that the action applies to. */
  createCommand(context: Context, input): Command | null;
}

const INDEX_COUNT = 1000;

export const indexArbitrary = fc.nat(INDEX_COUNT - 1);

export const selectEntry = <Entry>(entries: Entry[], index: number): Entry | undefined =>
  entries[index % entries.length];

/** The lower half of the indexes prefers items that alerted last, so that actions share targets. */
export function selectItem(
  { model, phone }: Context,
  index: number,
  predicate: (item: ModelItem) => boolean = () => true,
): ModelItem | undefined {
  const recentIds = phone.notifications.delivered.slice(-3).map(({ subject }) => subject?.itemId);
  const items = [...model.items.values()].filter(predicate);
  const recentItems = items.filter(({ id }) => recentIds.includes(id));
  const useRecent = index < INDEX_COUNT / 2 && recentItems.length > 0;
  return selectEntry(useRecent ? recentItems : items, index);
}

export const selectItemWithFiles = (context: Context, index: number) =>
  selectItem(context, index, ({ files }) => files.length > 0);
