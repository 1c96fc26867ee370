import { endsInCharge } from '@betimes/shared/item/kinds';
import type { Item } from '@betimes/shared/schemas/item';
import { useCallback } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import { hasPair } from '../../db/merchants';
import type { Database } from '../../device/database';
import { useRouter } from '../../store/routes';
import { useQuery } from '../../store/useQuery';
import { KIND_LOOKS } from '../deadlines/kindLooks';

/** One purchase has two deadlines. This offers the other one, until it exists. */
export function PairRow({ item }: { item: Item }) {
  const router = useRouter();
  const type = item.type === 'return' ? 'warranty' : 'return';
  const isOffered = useQuery(
    useCallback(
      async (db: Database) => !endsInCharge(item.type) && !(await hasPair(db, item, type)),
      [item, type],
    ),
  );
  if (!isOffered) return null;
  return (
    <RowGroup>
      <Row
        icon={KIND_LOOKS[type].icon}
        label={type === 'warranty' ? 'Add its warranty' : 'Add its return window'}
        onPress={() => router.navigate('Editor', { task: 'pair', itemId: item.id, type })}
      />
    </RowGroup>
  );
}
