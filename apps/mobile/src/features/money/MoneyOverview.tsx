import { counted } from '@betimes/shared/words';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { MessageCard, Notice } from '../../components/Cards';
import { Chip, ChipGroup } from '../../components/Chip';
import { ScreenBody } from '../../components/Screen';
import type { Database } from '../../device/database';
import { useRouter } from '../../store/routes';
import { useLive, useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { Figures } from './Figures';
import { readOverview } from './overview';

export function MoneyOverview() {
  const router = useRouter();
  const today = useToday();
  const home = useLive((state) => state.region.currency);
  const [chosen, setChosen] = useState<string>();
  const overview = useQuery(
    useCallback((db: Database) => readOverview(db, today, home, chosen), [today, home, chosen]),
  );
  if (!overview) return null;
  const { currencies, currency, unpriced } = overview;

  return (
    <ScreenBody>
      {currencies.length > 1 && (
        <ChipGroup>
          {currencies.map((code) => (
            <Chip
              key={code}
              text={code}
              selected={code === currency}
              onPress={() => setChosen(code)}
            />
          ))}
        </ChipGroup>
      )}
      {currencies.length > 0 ? (
        <Figures overview={overview} />
      ) : (
        <MessageCard
          icon="wallet-outline"
          title="Nothing to count yet"
          body="Add a trial, a renewal or a return with its price. You'll see what is at stake, and what you save by acting in time."
        >
          <Button
            kind="main"
            icon="add"
            label="Add a deadline"
            onPress={() => router.navigate('Editor', { task: 'add' })}
          />
        </MessageCard>
      )}
      {unpriced.count > 0 && (
        <Notice
          icon="pricetag-outline"
          tone="quiet"
          title="Not counted"
          body={`${counted(unpriced.count, 'deadline')} with no price`}
          action={{
            label: 'Show deadlines with no price',
            text: 'Show',
            onPress: () => router.navigate('MoneyItems', { show: 'unpriced' }),
          }}
        />
      )}
    </ScreenBody>
  );
}
