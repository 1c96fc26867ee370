import { pickDateOrTime } from '../../components/overlays/pickDateOrTime';
import { InputRow, Row, RowGroup } from '../../components/Rows';
import { readCategories } from '../../db/categories';
import { useFormat, useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { chooseCategory } from '../categories/sheets';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { startOf, withStart } from './draft';
import { notesOn, type Form } from './form';
import { MerchantRow } from './MerchantRow';

export function DetailRows({ form }: { form: Form }) {
  const { draft, set, update } = form;
  const today = useToday();
  const format = useFormat();
  const categories = useQuery(readCategories) ?? [];
  const look = KIND_LOOKS[draft.type];
  const start = startOf(draft);

  async function pickCategory() {
    const categoryId = await chooseCategory(categories, draft.categoryId);
    if (categoryId !== undefined) set({ categoryId });
  }
  async function pickStart() {
    const picked = await pickDateOrTime('date', look.start, start ?? today, start !== null);
    if (picked !== undefined) update((latest) => withStart(latest, picked));
  }

  return (
    <RowGroup>
      <Row
        icon="pricetag-outline"
        label="Category"
        value={categories.find(({ id }) => id === draft.categoryId)?.name ?? 'Uncategorized'}
        onPress={pickCategory}
      />
      <MerchantRow form={form} />
      <Row
        icon="calendar-clear-outline"
        label={look.start}
        value={start ? format.date(start, today) : 'None'}
        onPress={pickStart}
        {...notesOn(form, 'startDate')}
      />
      <InputRow
        icon="link-outline"
        label={look.link}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.link}
        onChangeText={(link) => set({ link })}
        {...notesOn(form, 'link')}
      />
      <InputRow
        icon="barcode-outline"
        label={look.reference}
        autoCapitalize="characters"
        autoCorrect={false}
        value={draft.reference}
        onChangeText={(reference) => set({ reference })}
        {...notesOn(form, 'reference')}
      />
    </RowGroup>
  );
}
