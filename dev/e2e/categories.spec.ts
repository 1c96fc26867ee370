import { drag, named, shown, tap } from './support/screens';
import { expect, test } from './support/test';

const inCategory = (category: string, title = 'Thing') => ({
  title,
  category,
  type: 'warranty',
  deadlineDate: '2028-01-01',
});
const order = (page) => expect(named(page, /^\w+, \d+ deadlines?$/));

test('deleting a category leaves its items uncategorized', async ({ page, phone }) => {
  await phone.seed(['Laptop', 'Camera', 'Radio'].map((title) => inCategory('Electronics', title)));
  await tap(page, 'Electronics', 'Categories', 'Edit Electronics', 'Delete');
  await expect(shown(page, 'Its 3 deadlines will move to Uncategorized.')).toBeVisible();
  await tap(page, 'Delete');
  await expect(shown(page, 'No categories yet')).toBeVisible();
  await tap(page, 'Deadlines');
  await expect(named(page, /, Uncategorized$/)).toHaveCount(3);
});

test('a category is added, refused a taken name, renamed and recolored', async ({
  page,
  phone,
}) => {
  await phone.seed([inCategory('Home')]);
  await tap(page, 'Categories', 'Add category');
  await named(page, 'Name').fill('HOME');
  await tap(page, 'Add');
  await expect(shown(page, 'You already have a category named “Home”.')).toBeVisible();
  await named(page, 'Name').fill('Sprot');
  await tap(page, 'Add', 'Edit Sprot', 'Rename or recolor');
  await named(page, 'Name').fill('Sport');
  await tap(page, 'Plum', 'Save', 'Edit Sport', 'Rename or recolor');
  await expect(named(page, 'Plum')).toBeChecked();
});

test('categories are reordered by dragging and from their menu', async ({ page, phone }) => {
  await phone.seed(['Home', 'Sport', 'Work'].map((name) => inCategory(name)));
  await tap(page, 'Categories');
  await drag(page.getByTestId('drag-Home'), { y: 150 });
  await order(page).toHaveText([/Sport/, /Work/, /Home/]);
  await tap(page, 'Edit Work', 'Move up');
  await order(page).toHaveText([/Work/, /Sport/, /Home/]);
  await phone.relaunch();
  await tap(page, 'Categories');
  await order(page).toHaveText([/Work/, /Sport/, /Home/]);
});

test('tapping a category shows its deadlines', async ({ page, phone }) => {
  await phone.seed([inCategory('Home', 'Kettle'), inCategory('Sport', 'Racket')]);
  await tap(page, 'Categories', 'Sport, 1 deadline');
  await expect(named(page, 'Sport')).toBeInViewport();
  await expect(named(page, /, Warranty, /)).toHaveText([/Racket/]);
});
