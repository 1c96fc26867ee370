import fc from 'fast-check';
import {
  deleteCategory,
  moveCategory,
  saveCategory,
} from '../../../src/features/categories/changes';
import { indexArbitrary, selectEntry, type Action } from './action';

export const categoryNameArbitrary = fc.constantFrom('Home', 'HOME', 'Büro', 'BÜRO', 'Travel');

const COLOR = '#4BAE8A';

export const CATEGORY_ACTIONS: Record<string, Action> = {
  'add a category': {
    weight: 3,
    input: { newName: categoryNameArbitrary },
    createCommand: ({ model }, { newName }) => ({
      run: (services) => saveCategory(services, { name: newName, color: COLOR }),
      isAllowed: () => !model.findCategory(newName),
      updateModel: () => model.categories.push(newName),
    }),
  },

  'rename a category': {
    weight: 2,
    input: { index: indexArbitrary, newName: categoryNameArbitrary },
    createCommand({ model, categoryIdsByName }, { index, newName }) {
      const oldName = selectEntry(model.categories, index);
      if (!oldName) return null;
      const id = categoryIdsByName.get(oldName);
      return {
        run: (services) => saveCategory(services, { name: newName, color: COLOR }, id),
        isAllowed: () => (model.findCategory(newName) ?? oldName) === oldName,
        updateModel: () => model.replaceCategory(oldName, newName),
      };
    },
  },

  'move a category': {
    weight: 1,
    input: { index: indexArbitrary, toIndex: fc.nat(2) },
    createCommand({ model, categoryIdsByName }, { index, toIndex }) {
      const name = selectEntry(model.categories, index);
      if (!name) return null;
      return {
        run: (services) => moveCategory(services, categoryIdsByName.get(name), toIndex),
        updateModel() {
          const others = model.categories.filter((other) => other !== name);
          model.categories = others.toSpliced(toIndex, 0, name);
        },
      };
    },
  },

  'delete a category': {
    weight: 2,
    input: { index: indexArbitrary },
    createCommand({ model, categoryIdsByName }, { index }) {
      const name = selectEntry(model.categories, index);
      if (!name) return null;
      return {
        run: (services) => deleteCategory(services, categoryIdsByName.get(name)),
        updateModel: () => model.replaceCategory(name, null),
      };
    },
  },
};
