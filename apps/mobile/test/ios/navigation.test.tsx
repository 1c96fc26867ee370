import { act, screen } from '@testing-library/react-native';
import { findByLabel, pressControl, renderApp } from '../support/renderApp';
import { runningApp, save } from '../support/runningApp';

/** Returns the props that react-native-screens receives for each stack screen, bottom first. */
function getStackScreenProps() {
  return screen.container
    .queryAll(({ props }) => props.stackPresentation !== undefined)
    .map(({ props }) => props);
}

test('an alert tapped while the editor is open pushes its detail without a native modal', async () => {
  const { phone, services } = await runningApp();
  await save(services);
  phone.notifications.setClock('2027-06-07T08:00Z');
  await renderApp(phone);
  await pressControl('Add deadline');
  await findByLabel('Save');

  await act(async () => phone.notifications.press(phone.notifications.delivered[0]));
  await findByLabel('Keep it');

  const presentations = getStackScreenProps().map((props) => props.stackPresentation);
  expect(presentations).toEqual(['push', 'push', 'push']);
});

test('the editor slides up and has no back gesture', async () => {
  await renderApp((await runningApp()).phone);
  await pressControl('Add deadline');
  await findByLabel('Save');

  expect(getStackScreenProps().at(-1)).toMatchObject({
    stackAnimation: 'slide_from_bottom',
    gestureEnabled: false,
  });
});

test('VoiceOver announces the current tab as a selected button', async () => {
  await renderApp((await runningApp()).phone);
  await findByLabel('Add your first');

  expect(screen.getByRole('button', { name: 'Deadlines' })).toBeSelected();
});
