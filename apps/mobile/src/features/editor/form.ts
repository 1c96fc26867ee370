import type { Dispatch, SetStateAction } from 'react';
import type { DraftErrors } from './checkDraft';
import type { Draft, DraftField } from './draft';

/** What each part of the editor is given. */
export interface Form {
  draft: Draft;
  /** Takes a function where the new draft depends on the old, as after a sheet was open. */
  update: Dispatch<SetStateAction<Draft>>;
  set(changes: Partial<Draft>): void;
  errors: DraftErrors;
  /** Whether the field still holds what a pasted or typed text put there. */
  isFilled(field: DraftField): boolean;
}

/** The error and the "filled in" mark of a field, as the props that sections and rows take. */
export const notesOn = (form: Form, field: DraftField) => ({
  error: form.errors[field],
  filled: form.isFilled(field),
});
