import { defaultFields, FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import { itemFieldsSchema, type Item, type ItemFields } from '@betimes/shared/schemas/item';
import { createItem, editItem } from '../../src/features/editor/saveItem';
import type { Services } from '../../src/store/services';
import { createTestPhone, type TestPhone } from './testPhone';

const phones: TestPhone[] = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.dispose())));

/** A phone that is cleared away after the test. */
export function newPhone(options?: Parameters<typeof createTestPhone>[0]): TestPhone {
  const phone = createTestPhone(options);
  phones.push(phone);
  return phone;
}

/** A fresh install, launched. */
export async function runningApp(options?: Parameters<typeof createTestPhone>[0]) {
  const phone = newPhone(options);
  return { phone, services: await phone.launch() };
}

export const fieldsWith = (fields: Partial<ItemFields> = {}): ItemFields =>
  itemFieldsSchema.parse({
    ...defaultFields(FIRST_PREFERENCES, 'USD'),
    title: 'Film club',
    type: 'trial',
    deadlineDate: '2027-06-10',
    ...fields,
  });

/** Saves a new item as the editor does, and waits for its reminders. */
export async function save(
  services: Services,
  fields: Partial<ItemFields> = {},
  categoryId: string | null = null,
) {
  const item = await createItem(services, fieldsWith(fields), categoryId);
  await services.reminders.settled();
  return item;
}

export async function edit(services: Services, item: Item, changes: Partial<ItemFields>) {
  const edited = await editItem(
    services,
    item.id,
    fieldsWith({ ...item, ...changes }),
    item.categoryId,
  );
  await services.reminders.settled();
  return edited;
}
