import fs from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../app/App';
import { readCategories } from '../../src/db/categories';
import { saveCategory } from '../../src/features/categories/changes';
import { runningApp, save } from '../support/runningApp';

// These need React Native's own renderer: a browser has no VoiceOver actions or announcements.

jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const show = (phone) =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App device={phone.device} textScale={1} />
    </SafeAreaInsetsContext>,
  );
const find = (name: string | RegExp) => screen.findByLabelText(name, {}, { timeout: 20_000 });
const press = async (name: string | RegExp) => fireEvent.press(await find(name));
const pickAction = async (name: RegExp, actionName: string) =>
  fireEvent(await find(name), 'accessibilityAction', { nativeEvent: { actionName } });

test('VoiceOver can mark a row done without swiping, and hears the result', async () => {
  const { phone, services } = await runningApp();
  await save(services);
  await show(phone);
  await pickAction(/^Film club, Trial, in 9 days, Jun 10, Uncategorized$/, 'Mark done');
  expect(await find('Done/Archived, 1 deadline')).toBeCollapsed();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Marked done. Undo is available',
    { queue: true },
  );
});

test('VoiceOver can reorder categories without dragging', async () => {
  const { phone, services } = await runningApp();
  for (const name of ['Home', 'Sport']) await saveCategory(services, { name, color: '#4BAE8A' });
  await show(phone);
  await press('Categories');
  await pickAction(/^Sport, /, 'Move up');
  await screen.unmount();
  expect(await readCategories((await phone.launch()).db)).toMatchObject([
    { name: 'Sport' },
    { name: 'Home' },
  ]);
});

test('VoiceOver hears an error in the editor', async () => {
  await show((await runningApp()).phone);
  await press('Add deadline');
  await press('Save');
  await find('Enter a title.');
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
  await show(phone);
  await find('Make active');
  expect(screen.getByText('You saved $17.99')).toBeOnTheScreen();
});

test.each([
  ['damaged', "Your data can't be opened", (bytes: Buffer) => bytes.fill('x', 0, 200)],
  ['newer', 'Update Betimes to open your data', (bytes: Buffer) => bytes.writeUInt32BE(99, 60)],
])('a %s database gets a clear screen and is left as it is', async (_, message, alter) => {
  const { phone, services } = await runningApp();
  await save(services);
  const bytes = fs.readFileSync(phone.databasePath());
  alter(bytes);
  fs.writeFileSync(phone.databasePath(), bytes);
  const reported = jest.spyOn(console, 'error').mockImplementation();

  await show(phone);
  await find('Try again');
  reported.mockRestore();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(fs.readFileSync(phone.databasePath()).equals(bytes)).toBe(true);
  expect(phone.pendingTimes()).toHaveLength(3);
});

test('a failure to draw gets a screen with a way back to the list', async () => {
  const { phone, services } = await runningApp();
  await save(services);
  phone.device.views.DatePicker = () => {
    throw new Error('The picker broke.');
  };
  const reported = jest.spyOn(console, 'error').mockImplementation();

  await show(phone);
  await press('Add deadline');
  await press(/^Deadline date/);
  await press('Back to Deadlines');
  reported.mockRestore();
  expect(await find(/^Film club, /)).toBeOnTheScreen();
  await act(async () => phone.foreground());
  expect(phone.pendingTimes()).toHaveLength(3);
});
