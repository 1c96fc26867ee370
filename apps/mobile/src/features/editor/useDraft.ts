import { useCallback, useState } from 'react';
import { readItem } from '../../db/items';
import type { Database } from '../../device/database';
import type { EditorTask } from '../../store/routes';
import { useLive } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import type { Draft, DraftField } from './draft';
import { createDraftFromItem } from './firstDraft';

const isEqualJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

const getChangedFields = (draft: Draft, baseline: Draft): Partial<Draft> =>
  Object.fromEntries(
    Object.entries(draft).filter(
      ([field, value]) => !isEqualJson(value, baseline[field as DraftField]),
    ),
  );

/**
 * Holds the editor's draft. An alert's button can change the stored item while the editor is open.
 * Fields that have not been edited then take their new stored values, so Save does not revert them.
 */
export function useDraft(job: EditorTask, initialDraft: Draft) {
  const region = useLive((state) => state.region);
  const [draft, setDraft] = useState(initialDraft);
  const [baseline, setBaseline] = useState(initialDraft);
  const storedItem = useQuery(
    useCallback(
      async (db: Database) => (job.task === 'edit' ? readItem(db, job.itemId) : null),
      [job],
    ),
  );

  const storedDraft = storedItem && createDraftFromItem(storedItem, region);
  if (storedDraft && !isEqualJson(storedDraft, baseline)) {
    setDraft({ ...storedDraft, ...getChangedFields(draft, baseline) });
    setBaseline(storedDraft);
  }

  return { draft, setDraft, hasChanges: !isEqualJson(draft, baseline) };
}
