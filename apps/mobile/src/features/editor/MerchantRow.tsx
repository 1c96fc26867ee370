import { lengthBetween, type IsoDate } from '@betimes/shared/calendar';
import { chargeDate } from '@betimes/shared/item/renewal';
import { periodLength } from '@betimes/shared/period';
import type { Item } from '@betimes/shared/schemas/item';
import { space } from '@betimes/theme';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { attempt } from '../../components/overlays/attempt';
import { InputRow } from '../../components/Rows';
import { readLastFromMerchant, readMerchants } from '../../db/merchants';
import type { Database } from '../../device/database';
import { useServices, useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { withLength, type Draft } from './draft';
import { notesOn, type Form } from './form';
import { usualLengthBetween } from './usualLengths';

function lengthOf(item: Item) {
  if (item.type === 'renewal' || !item.startDate) return periodLength(item.renewalPeriod);
  const charge = chargeDate(item);
  // From June 1, "30 days" and "1 month" end alike. The kind's usual length is the likelier.
  return (
    usualLengthBetween(item.type, item.startDate, charge) ?? lengthBetween(item.startDate, charge)
  );
}

/** Brings the category and length of an earlier item, where the owner hasn't chosen them yet. */
function likeLastTime(draft: Draft, last: Item, today: IsoDate): Draft {
  const length = !draft.deadlineDate && last.type === draft.type && lengthOf(last);
  return {
    ...(length ? withLength(draft, length, today) : draft),
    categoryId: draft.categoryId ?? last.categoryId,
  };
}

export function MerchantRow({ form }: { form: Form }) {
  const { draft, set, update } = form;
  const { db } = useServices();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const merchants = useQuery(
    useCallback((database: Database) => readMerchants(database, typed), [typed]),
  );

  function type(merchant: string) {
    set({ merchant });
    setTyped(merchant);
  }
  async function accept(merchant: string) {
    set({ merchant });
    setTyped('');
    const last = await attempt("Couldn't look up that merchant", () =>
      readLastFromMerchant(db, merchant, draft.type),
    );
    if (last) update((latest) => likeLastTime(latest, last, today));
  }

  return (
    <>
      <InputRow
        icon="storefront-outline"
        label="Merchant"
        autoCapitalize="words"
        value={draft.merchant}
        onChangeText={type}
        {...notesOn(form, 'merchant')}
      />
      {!!merchants?.length && (
        <View style={styles.suggestions}>
          <ChipGroup>
            {merchants.map((merchant) => (
              <Chip
                key={merchant}
                role="button"
                text={merchant}
                label={`Use ${merchant}`}
                onPress={() => accept(merchant)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingBottom: space.m } });
