import fc from 'fast-check';
import { deleteItem } from '../../../src/features/deadlines/changes';
import { createItem, editItem } from '../../../src/features/editor/saveItem';
import { deleteAllData } from '../../../src/features/settings/changes';
import type { Context } from '../context';
import { getDayOfMonth } from '../oracle/dates';
import { getChargeDate, getFilesOnDisk } from '../oracle/items';
import {
  indexArbitrary,
  selectEntry,
  selectItem,
  selectItemWithFiles,
  type Action,
} from './action';
import { addModelItem, createForm, FIELD_ARBITRARIES } from './fields';

const EDITABLE_FIELDS = { ...FIELD_ARBITRARIES, title: fc.constant('Retitled') };

function selectCategory({ model, categoryIdsByName }: Context, index: number | null) {
  const category = index === null ? undefined : selectEntry(model.categories, index);
  if (!category) return { category: null, categoryId: null };
  return { category, categoryId: categoryIdsByName.get(category) };
}

export const ITEM_ACTIONS: Record<string, Action> = {
  'create an item': {
    weight: 16,
    input: {
      fields: fc.record(FIELD_ARBITRARIES),
      proof: fc.constantFrom('none', 'none', 'pasted', 'copied'),
      index: indexArbitrary,
      categoryIndex: fc.option(indexArbitrary),
    },
    createCommand(context, { fields, proof, index, categoryIndex }) {
      const { model, createUniqueName } = context;
      const form = createForm(model, { ...fields, title: createUniqueName('Item') });
      const { category, categoryId } = selectCategory(context, categoryIndex);
      const pastedText = proof === 'pasted' ? createUniqueName('Text') : undefined;
      const filesOf = proof === 'copied' ? selectItemWithFiles(context, index)?.id : undefined;
      return {
        run: (services) => createItem(services, form, categoryId, { pastedText, filesOf }),
        updateModel({ id }) {
          const copies = model.items.has(filesOf) ? getFilesOnDisk(model.items.get(filesOf)) : [];
          const files = pastedText ? [{ name: 'Pasted text.txt', content: pastedText }] : copies;
          addModelItem(model, form, { id, category, files });
        },
      };
    },
  },

  'edit an item': {
    weight: 8,
    input: {
      fields: fc.record(EDITABLE_FIELDS),
      changedNames: fc.subarray(Object.keys(EDITABLE_FIELDS), { minLength: 1, maxLength: 3 }),
      index: indexArbitrary,
      categoryIndex: fc.option(indexArbitrary),
    },
    createCommand(context, { fields, changedNames, index, categoryIndex }) {
      const { model } = context;
      const selected = selectItem(context, index);
      if (!selected) return null;
      const changedFields = Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
      const form = createForm(model, changedFields, selected);
      const { category, categoryId } = selectCategory(context, categoryIndex);
      return {
        run: (services) => editItem(services, selected.id, form, categoryId),
        isAllowed: () => model.items.has(selected.id),
        updateModel() {
          const item = model.items.get(selected.id);
          const chargeDate = getChargeDate(form);
          const billingDay =
            chargeDate === getChargeDate(item) ? item.billingDay : getDayOfMonth(chargeDate);
          model.editItem(item.id, { ...form, status: item.status, billingDay, category });
        },
      };
    },
  },

  'delete an item': {
    weight: 2,
    input: { index: indexArbitrary },
    createCommand(context, { index }) {
      const id = selectItem(context, index)?.id;
      if (!id) return null;
      return {
        run: (services) => deleteItem(services, id),
        updateModel: () => context.model.items.delete(id),
      };
    },
  },

  'delete all': {
    weight: 1,
    createCommand: ({ model }) => ({
      run: deleteAllData,
      updateModel: () => model.deleteAllData(),
    }),
  },
};
