import fc from 'fast-check';
import { ALERT_ACTIONS } from './actions/alerts';
import { ARCHIVE_ACTIONS } from './actions/archives';
import { CATEGORY_ACTIONS } from './actions/categories';
import { CSV_ACTIONS } from './actions/csv';
import { FILE_ACTIONS } from './actions/files';
import { ITEM_ACTIONS } from './actions/items';
import { REVISION_ACTIONS } from './actions/revisions';
import { MAX_SEED } from './random';
import { SYSTEM_EVENTS, zoneArbitrary } from './systemEvents';

const CONCURRENT_ACTIONS = {
  ...ITEM_ACTIONS,
  ...REVISION_ACTIONS,
  ...ALERT_ACTIONS,
  ...FILE_ACTIONS,
  ...ARCHIVE_ACTIONS,
  ...CSV_ACTIONS,
};

export const ACTIONS = { ...CONCURRENT_ACTIONS, ...CATEGORY_ACTIONS };

/** Generates the name and input of one of `definitions`, chosen by weight. */
const createChoiceArbitrary = (definitions) =>
  fc.oneof(
    ...Object.entries(definitions).map(([name, { weight, input }]) => ({
      weight,
      arbitrary: fc.record({ name: fc.constant(name), ...input }),
    })),
  );

/** The UI never overlaps Delete all with a modal action, or with a save that names a category. */
function removeImpossibleOverlaps(actions) {
  if (!actions.some(({ name }) => name === 'delete all')) return actions;
  return actions
    .filter(({ name }) => !ACTIONS[name].isModal)
    .map((action) => ({ ...action, categoryIndex: null }));
}

const eventsArbitrary = fc.array(createChoiceArbitrary(SYSTEM_EVENTS), {
  minLength: 1,
  maxLength: 2,
});

const concurrentActionsArbitrary = fc
  .array(createChoiceArbitrary(CONCURRENT_ACTIONS), { minLength: 2, maxLength: 4 })
  .map(removeImpossibleOverlaps);

const stepArbitrary = fc.record({
  events: fc.oneof(fc.constant([]), eventsArbitrary),
  activation: fc.constantFrom('none', 'none', 'none', 'foreground', 'launch'),
  actions: fc.oneof(
    { weight: 1, arbitrary: fc.constant([]) },
    { weight: 10, arbitrary: fc.tuple(createChoiceArbitrary(ACTIONS)) },
    { weight: 4, arbitrary: concurrentActionsArbitrary },
  ),
});

/** A history is plain data, so that fast-check can print and shrink it. */
export const historyArbitrary = fc.record({
  now: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 3) }),
  zone: zoneArbitrary,
  promptAnswer: fc.oneof(
    { weight: 15, arbitrary: fc.constant('granted') },
    { weight: 1, arbitrary: fc.constant('denied') },
  ),
  /** Seeds the app's ids and the latency of device calls. */
  seed: fc.noShrink(fc.integer({ min: 1, max: MAX_SEED })),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
});
