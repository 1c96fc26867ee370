import { LIMITS } from '@betimes/shared/limits';
import type { Item } from '@betimes/shared/schemas/item';
import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { readAttachments } from '../../db/attachments';
import type { Database } from '../../device/database';
import { useServices } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { offerToAttach } from './offerToAttach';

const LABEL = 'Attach the confirmation';

/** Follows "I cancelled" and its like, until a file is added or the item is archived. */
export function ConfirmationOffer({ item: { id, status, outcome, updatedAt } }: { item: Item }) {
  const services = useServices();
  const files = useQuery(useCallback((db: Database) => readAttachments(db, id), [id]));
  if (status !== 'done' || !outcome || !files || files.length >= LIMITS.filesPerItem) return null;
  // An item doesn't record when it ended, so its last change stands for that.
  if (files.some(({ addedAt }) => addedAt >= updatedAt)) return null;
  return (
    <Button
      kind="main"
      icon="attach"
      label={LABEL}
      onPress={() => offerToAttach(services, id, LABEL)}
    />
  );
}
