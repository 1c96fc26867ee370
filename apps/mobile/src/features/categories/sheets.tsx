import type { Category } from '@betimes/shared/schemas/category';
import { counted } from '@betimes/shared/words';
import { useState } from 'react';
import { Dot } from '../../components/Icon';
import { attempt } from '../../components/overlays/attempt';
import { ask, choose, confirm } from '../../components/overlays/dialogs';
import { Prompt, toPromptResult } from '../../components/overlays/Prompt';
import { nextCategoryColor, type CountedCategory } from '../../db/categories';
import { useServices, type Services } from '../../store/services';
import { deleteCategory, saveCategory } from './changes';
import { ColorChoice } from './ColorChoice';

interface FormProps {
  first: { id?: string; name: string; color: string };
  onDone(category: Category): void;
}

function CategoryForm({ first, onDone }: FormProps) {
  const services = useServices();
  const [color, setColor] = useState(first.color);
  const submitName = (name: string) =>
    toPromptResult(
      saveCategory(services, { name, color }, first.id),
      "Couldn't save the category. Try again.",
    );
  return (
    <Prompt
      input={{ label: 'Name', placeholder: 'Name, such as Streaming' }}
      initial={first.name}
      submitLabel={first.id ? 'Save' : 'Add'}
      check={submitName}
      onDone={onDone}
    >
      <ColorChoice color={color} onChange={setColor} />
    </Prompt>
  );
}

export const addCategory = (existing: number) =>
  ask<Category>('New category', (close) => (
    <CategoryForm first={{ name: '', color: nextCategoryColor(existing) }} onDone={close} />
  ));

export const editCategory = (category: Category) =>
  ask<Category>('Edit category', (close) => <CategoryForm first={category} onDone={close} />);

const NEW = Symbol('new category');

/** Resolves the chosen id, null for none, or undefined if the owner leaves the choice. */
export async function chooseCategory(categories: Category[], currentId: string | null) {
  const chosen = await choose<string | null | typeof NEW>('Category', [
    { value: null, label: 'Uncategorized', icon: 'remove-outline', selected: currentId === null },
    ...categories.map(({ id, name, color }) => ({
      value: id,
      label: name,
      icon: <Dot color={color} size={16} />,
      selected: id === currentId,
    })),
    { value: NEW, label: 'New category', icon: 'add' },
  ]);
  return chosen === NEW ? (await addCategory(categories.length))?.id : chosen;
}

export async function confirmAndDeleteCategory(
  services: Services,
  { id, name, itemCount }: CountedCategory,
) {
  const isSure = await confirm({
    title: `Delete “${name}”?`,
    body:
      itemCount === 0
        ? 'It has no deadlines.'
        : `Its ${counted(itemCount, 'deadline')} will move to Uncategorized.`,
    confirmLabel: 'Delete',
  });
  if (isSure) await attempt("Couldn't delete the category", () => deleteCategory(services, id));
}
