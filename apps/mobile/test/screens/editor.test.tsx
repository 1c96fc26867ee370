import { act, screen } from '@testing-library/react-native';
import { dropSheet } from '../../src/components/overlays/overlays';
import {
  enterText,
  findByLabel,
  findByText,
  pressControl,
  pressControls,
  renderApp,
} from '../support/renderApp';
import { runningApp, save } from '../support/runningApp';

const RENEWAL = { type: 'renewal', renewalPeriod: 'monthly', deadlineDate: '2027-06-10' } as const;

async function renderAppWithItem(fields = {}) {
  const { phone, services } = await runningApp();
  await save(services, fields);
  await renderApp(phone);
  return phone;
}

// The overlay store is global, so a sheet left open would cover the next test's screen.
beforeEach(dropSheet);

test('Save keeps both the typed text and a renewal made from an alert during the edit', async () => {
  const { notifications } = await renderAppWithItem(RENEWAL);
  await pressControls(/^Film club, /, 'Edit');
  await enterText('Merchant', 'Reelhouse');

  notifications.setClock('2027-06-07T08:00Z');
  await act(() => notifications.press(notifications.delivered[0], 'renewed'));
  await findByLabel('Next charge, Jul 10');
  await pressControls('Back', 'Save');

  await findByLabel('Merchant, Reelhouse');
  expect(screen.getByLabelText('Next charge, Jul 10')).toBeOnTheScreen();
});

test('opening the editor hides the Undo of an earlier action', async () => {
  await renderAppWithItem(RENEWAL);
  await pressControls(/^Film club, /, 'Renewed');
  await findByLabel('Undo');
  await pressControl('Edit');
  await findByLabel('Save');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('the editor of a finished item shows no reminder dates', async () => {
  await renderAppWithItem({ status: 'done' });
  await pressControls(/^Done\/Archived/, /^Film club, /, 'Edit');
  expect(await findByText('No reminders: it has ended')).toBeOnTheScreen();
});

test('the editor shows no reminder dates while permission is denied', async () => {
  const { phone } = await runningApp();
  phone.notifications.permission = 'denied';
  await renderApp(phone);
  await pressControls('Add deadline', '7 days');
  expect(await findByText('Notifications are off')).toBeOnTheScreen();
});

test('the duplicate of a finished item shows its reminder dates', async () => {
  await renderAppWithItem({ status: 'done' });
  await pressControls(/^Done\/Archived/, /^Film club, /, 'More', 'Duplicate');
  expect(await findByText('Jun 7, Jun 9 and Jun 10')).toBeOnTheScreen();
});

test('the list shows a new item that the previous search would have hidden', async () => {
  await renderAppWithItem();
  await enterText('Search', 'film');
  await pressControl('Add deadline');
  await enterText('Title', 'Meal kit');
  await pressControls('7 days', 'Save', 'Back');
  expect(await findByLabel(/^Meal kit, Trial, /)).toBeOnTheScreen();
});

test('a length can be typed in Arabic-Indic digits', async () => {
  await renderAppWithItem();
  await pressControls('Add deadline', 'Other length');
  await enterText('How many', '١٠');
  await pressControl('Done');
  expect(await findByLabel('Deadline date, Fri, Jun 11')).toBeOnTheScreen();
});

test('a length of more than 100 years is rejected', async () => {
  await renderAppWithItem();
  await pressControls('Add deadline', 'Other length');
  await enterText('How many', '2029');
  await pressControls('Years', 'Done');
  expect(await findByLabel('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
});

test('the notice period of an undone paste does not return with its type', async () => {
  const phone = await renderAppWithItem();
  phone.clipboard = 'Your free trial ends on June 15, 2027. Cancel at least 24 hours before.';
  await pressControls('Add deadline', 'Paste');
  await findByLabel('Notice period, 1 day');
  await pressControls('Warranty', 'Undo', 'Trial');
  expect(screen.getByLabelText('Notice period, None')).toBeOnTheScreen();
});
