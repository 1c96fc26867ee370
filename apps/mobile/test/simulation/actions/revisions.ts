import {
  archive,
  keepTrial,
  markDone,
  reactivate,
  renew,
  settle,
} from '../../../src/features/deadlines/changes';
import type { Context } from '../context';
import { advancePeriod, type ModelItem } from '../oracle/items';
import { indexArbitrary, selectItem, type Action, type Command } from './action';
import { periodArbitrary } from './fields';

/** Creates a command that can be undone. `getChanges` returns null if the app must refuse it. */
export function createRevisionCommand(
  context: Context,
  id: string,
  getChanges: (item: ModelItem) => Partial<ModelItem> | null,
  run: Command['run'],
): Command {
  const { model } = context;
  return {
    run,
    isAllowed: () => model.items.has(id) && getChanges(model.items.get(id)) !== null,
    updateModel({ undo }) {
      const before = model.items.get(id);
      context.lastRevision = { undo, before, after: model.editItem(id, getChanges(before)) };
    },
  };
}

const createRevisionAction = (weight: number, callService, getChanges, input = {}): Action => ({
  weight,
  input: { index: indexArbitrary, ...input },
  createCommand(context, { index, period }) {
    const getItemChanges = (item: ModelItem) => getChanges(item, period);
    const isEligible = (item: ModelItem) => getItemChanges(item) !== null;
    const id = (selectItem(context, index, isEligible) ?? selectItem(context, index))?.id;
    if (!id) return null;
    return createRevisionCommand(context, id, getItemChanges, (services) =>
      callService(services, id, period),
    );
  },
});

function getRenewChanges(item: ModelItem) {
  if (item.status !== 'active' || item.renewalPeriod === 'none') return null;
  return advancePeriod(item, item.deadlineDate);
}

function getKeepTrialChanges(item: ModelItem, renewalPeriod: string) {
  if (item.status !== 'active' || item.type !== 'trial') return null;
  return { ...getRenewChanges({ ...item, renewalPeriod }), type: 'renewal', renewalPeriod };
}

export const REVISION_ACTIONS: Record<string, Action> = {
  'mark done': createRevisionAction(2, markDone, () => ({ status: 'done' })),
  settle: createRevisionAction(1, settle, () => ({ status: 'done' })),
  archive: createRevisionAction(1, archive, () => ({ status: 'archived' })),
  reactivate: createRevisionAction(2, reactivate, () => ({ status: 'active' })),
  renew: createRevisionAction(5, renew, getRenewChanges),
  'keep a trial': createRevisionAction(2, keepTrial, getKeepTrialChanges, {
    period: periodArbitrary,
  }),

  undo: {
    weight: 4,
    createCommand({ model, lastRevision }) {
      if (!lastRevision) return null;
      // Undo reverts neither the category nor the files.
      const { category, files, ...before } = lastRevision.before;
      return {
        run: lastRevision.undo,
        isAllowed: () => model.items.get(before.id)?.editedAt === lastRevision.after.editedAt,
        updateModel: () => model.editItem(before.id, before),
      };
    },
  },
};
