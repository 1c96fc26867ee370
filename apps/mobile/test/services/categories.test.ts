import { readCategories } from '../../src/db/categories';
import { moveCategory, saveCategory } from '../../src/features/categories/changes';
import { runningApp } from '../support/runningApp';

async function withCategories(...names: string[]) {
  const { services } = await runningApp();
  const name = (text: string, id?: string) =>
    saveCategory(services, { name: text, color: '#4BAE8A' }, id);
  const ids = (await Promise.all(names.map((text) => name(text)))).map(({ id }) => id);
  const stored = async () => (await readCategories(services.db)).map((category) => category.name);
  return { services, ids, name, stored };
}

test('names are unique in any letter case and any script', async () => {
  const { ids, name, stored } = await withCategories('Küche', 'Дача');
  await expect(name('KÜCHE')).rejects.toThrow('You already have a category named “Küche”.');
  await expect(name('Ku\u0308che')).rejects.toThrow('already');
  await expect(name('дача', ids[0])).rejects.toThrow('already');
  await name('KÜCHE', ids[0]);
  expect(await stored()).toEqual(['KÜCHE', 'Дача']);
});

test('an empty or overlong name is refused', async () => {
  const { name } = await withCategories();
  await expect(name('  ')).rejects.toThrow('Enter a name.');
  await expect(name('x'.repeat(41))).rejects.toThrow('40 characters');
});

test('a moved category keeps its place, and a new one joins at the end', async () => {
  const { services, ids, name, stored } = await withCategories('A', 'B', 'C');
  await moveCategory(services, ids[2], 0);
  await name('D');
  expect(await stored()).toEqual(['C', 'A', 'B', 'D']);
});
