import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Button } from '../../src/components/Button';
import { Screen, ScreenBody, TopBar } from '../../src/components/Screen';
import { Paragraph, Section } from '../../src/components/Section';
import { readCategories } from '../../src/db/categories';
import { readItem } from '../../src/db/items';
import { readSnooze } from '../../src/db/reminders';
import type { Database } from '../../src/device/database';
import { DeadlineCard } from '../../src/features/detail/DeadlineCard';
import { Facts } from '../../src/features/detail/Facts';
import { MainActions } from '../../src/features/detail/MainActions';
import { MoreButton } from '../../src/features/detail/MoreButton';
import { PairRow } from '../../src/features/detail/PairRow';
import { ConfirmationOffer } from '../../src/features/proof/ConfirmationOffer';
import { ProofSection } from '../../src/features/proof/ProofSection';
import { ReminderNotice } from '../../src/features/reminders/ReminderNotice';
import type { ScreenProps } from '../../src/store/routes';
import { useQuery } from '../../src/store/useQuery';

async function readDetail(db: Database, itemId: string) {
  const [item, snooze, categories] = await Promise.all([
    readItem(db, itemId),
    readSnooze(db, itemId),
    readCategories(db),
  ]);
  return (
    item && {
      item,
      snooze,
      categoryName: categories.find(({ id }) => id === item.categoryId)?.name,
    }
  );
}

export function DetailScreen({ route, navigation }: ScreenProps<'Detail'>) {
  const { itemId } = route.params;
  const detail = useQuery(useCallback((db: Database) => readDetail(db, itemId), [itemId]));
  const isFocused = useIsFocused();

  const isDeleted = detail === null;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  if (!detail) return null;

  const { item } = detail;
  return (
    <Screen>
      <TopBar
        right={
          <>
            <Button
              kind="link"
              label="Edit"
              onPress={() => navigation.navigate('Editor', { task: 'edit', itemId })}
            />
            <MoreButton item={item} />
          </>
        }
      />
      <ScreenBody key={item.id}>
        <DeadlineCard item={item} />
        {item.status === 'active' && <ReminderNotice />}
        <ConfirmationOffer item={item} />
        <MainActions item={item} />
        <Facts {...detail} />
        <ProofSection item={item} />
        <PairRow item={item} />
        {item.notes !== '' && (
          <Section title="Notes">
            <Paragraph selectable>{item.notes}</Paragraph>
          </Section>
        )}
      </ScreenBody>
    </Screen>
  );
}
