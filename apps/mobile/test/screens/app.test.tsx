import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { readCategories } from '../../src/db/categories';
import { saveCategory } from '../../src/features/categories/changes';
import {
  findByLabel,
  performAccessibilityAction,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { runningApp, save } from '../support/runningApp';

// These need React Native's own renderer: a browser has no VoiceOver actions or announcements.

test('VoiceOver can mark a row done without swiping, and hears the result', async () => {
  const { phone, services } = await runningApp();
  await save(services);
  await renderApp(phone);
  await performAccessibilityAction(
    /^Film club, Trial, in 9 days, Jun 10, Uncategorized$/,
    'Mark done',
  );
  expect(await findByLabel('Done/Archived, 1 deadline')).toBeCollapsed();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Marked done. Undo is available',
    { queue: true },
  );
});

test('VoiceOver can reorder categories without dragging', async () => {
  const { phone, services } = await runningApp();
  for (const name of ['Home', 'Sport']) await saveCategory(services, { name, color: '#4BAE8A' });
  await renderApp(phone);
  await pressControl('Categories');
  await performAccessibilityAction(/^Sport, /, 'Move up');
  await screen.unmount();
  expect(await readCategories((await phone.launch()).db)).toMatchObject([
    { name: 'Sport' },
    { name: 'Home' },
  ]);
});

test('VoiceOver hears an error in the editor', async () => {
  await renderApp((await runningApp()).phone);
  await pressControl('Add deadline');
  await pressControl('Save');
  await findByLabel('Enter a title.');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter a title.',
    { queue: true },
  );
});

test("an alert's button works from a cold start", async () => {
  const { phone, services } = await runningApp();
  await save(services, { amount: 17.99 });
  phone.notifications.setClock('2027-06-07T08:00Z');
  phone.notifications.press(phone.notifications.delivered[0], 'cancelled');
  await renderApp(phone);
  await findByLabel('Make active');
  expect(screen.getByText('You saved $17.99')).toBeOnTheScreen();
});

test('an overdue renewal is shown as due, with a past charge', async () => {
  const { phone, services } = await runningApp();
  await save(services, { type: 'renewal', renewalPeriod: 'monthly', deadlineDate: '2027-05-30' });
  await renderApp(phone);
  await pressControl(/^Film club, /);
  expect(await findByLabel('Past charge, May 30')).toBeOnTheScreen();
  expect(screen.getByText('Renewal · Due 2 days ago')).toBeOnTheScreen();
});
