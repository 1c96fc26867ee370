import { drag, named, pick, shown, startAdding, tap } from './support/screens';
import { expect, test } from './support/test';

test('new items take the default reminder days and time', async ({ page, phone }) => {
  await tap(page, 'Settings', /^Default reminder days/, 'Days before: 0', 'Days before: 3', 'Done');
  await pick(page, /^Default alert time/, '18:30');
  await expect(named(page, /^Default alert time, 6:30\sPM/)).toBeVisible();
  await tap(page, 'Deadlines');
  await startAdding(page, 'Film club');
  await tap(page, '7 days', 'Save');
  await phone.answerPrompt('Allow');
  expect(await phone.pending()).toMatchObject([{ fireAt: '2027-06-07T16:30:00.000Z' }]);
  await tap(page, 'Back', 'Settings');
  await expect(shown(page, 'Reminders are set through Jun 7, 2027.')).toBeVisible();
});

test('a test reminder arrives', async ({ page, phone }) => {
  await tap(page, 'Settings', 'Send a test reminder');
  await phone.answerPrompt('Allow');
  await expect(shown(page, /^A test reminder will come/)).toBeVisible();
  await phone.setClock('2027-06-01T11:00Z');
  await expect(phone.banners).toContainText('Reminders are working');
});

test('Delete all data needs its word, and leaves an empty app', async ({ page, phone }) => {
  await phone.loadSampleData();
  await tap(page, 'Settings', 'Delete all data');
  await expect(named(page, 'Delete everything')).toBeDisabled();
  await named(page, 'Type DELETE to confirm').fill('delete');
  await tap(page, 'Delete everything');
  await expect(shown(page, 'All data deleted')).toBeVisible();
  await phone.relaunch();
  await expect(shown(page, 'No deadlines yet')).toBeVisible();
  expect(await phone.pending()).toEqual([]);
});

test('a custom number of days can be added to the default reminder days', async ({ page }) => {
  await tap(page, 'Settings', /^Default reminder days/, 'Custom reminder');
  await named(page, 'Days before').fill('45');
  await tap(page, 'Done');
  await expect(named(page, 'Default reminder days, 45, 3, 1, 0')).toBeVisible();
});

test('dragging a sheet down by its title dismisses it', async ({ page }) => {
  await tap(page, 'Settings', 'Privacy');
  await drag(page.getByRole('dialog').getByRole('heading'), { y: 150 });
  await expect(page.getByRole('dialog')).toBeHidden();
});
