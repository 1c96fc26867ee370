import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { attempt } from '../../components/overlays/attempt';
import { confirm } from '../../components/overlays/dialogs';
import { NO_FILTER, setListFilter } from '../../store/listFilter';
import { useRouter, type EditorTask } from '../../store/routes';
import { useLive, useServices } from '../../store/services';
import type { checkDraft, DraftErrors } from './checkDraft';
import type { Draft } from './draft';
import { createItem, editItem, type FirstProof } from './saveItem';
import { useDraft } from './useDraft';

// The checks need zod, which takes 100 ms to load without a JIT. It loads while the owner types.
const loadChecks = () => import('./checkDraft');

/** Holds the draft, saves it, and guards it against being left unsaved. */
export function useEditor(job: EditorTask, initialDraft: Draft) {
  const services = useServices();
  const router = useRouter();
  const region = useLive((state) => state.region);
  const { draft, setDraft, hasChanges } = useDraft(job, initialDraft);
  // Set by the first Save. From then on errors come and go as the owner types.
  const [check, setCheck] = useState<typeof checkDraft>();
  const [savedId, setSavedId] = useState<string>();
  const hasSaved = useRef(false);

  useEffect(() => void loadChecks(), []);

  usePreventRemove(!savedId && hasChanges, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      body: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (discard) router.dispatch(data.action);
  });

  // Leaving waits for the render in which the guard above is down.
  useEffect(() => {
    if (!savedId) return;
    if (job.task === 'edit') return router.goBack();
    // An active filter could hide the new item from the list.
    setListFilter(NO_FILTER);
    router.replace('Detail', { itemId: savedId });
  }, [savedId, job.task, router]);

  /** Resolves the errors that kept the draft from being saved. */
  async function save(proof: FirstProof): Promise<DraftErrors> {
    const checks = await loadChecks();
    const { fields, errors } = checks.checkDraft(draft, region);
    if (!fields) setCheck(() => checks.checkDraft);
    if (!fields || hasSaved.current) return errors;

    const item = await attempt("Couldn't save this deadline", () =>
      job.task === 'edit'
        ? editItem(services, job.itemId, fields, draft.categoryId)
        : createItem(services, fields, draft.categoryId, proof),
    );
    hasSaved.current = item !== undefined;
    setSavedId(item?.id);
    return errors;
  }

  return { draft, update: setDraft, errors: check?.(draft, region).errors ?? {}, save };
}
