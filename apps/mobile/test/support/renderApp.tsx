import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../app/App';
import type { Device } from '../../src/device/device';
import type { Services } from '../../src/store/services';

jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const WAIT_OPTIONS = { timeout: 20_000 };

export const renderApp = ({ device }: { device: Device }, onReady?: (services: Services) => void) =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App device={device} textScale={1} onReady={onReady} />
    </SafeAreaInsetsContext>,
  );

export const findByLabel = (label: string | RegExp) =>
  screen.findByLabelText(label, {}, WAIT_OPTIONS);

export const findByText = (text: string | RegExp) => screen.findByText(text, {}, WAIT_OPTIONS);

export const pressControl = async (label: string | RegExp) =>
  fireEvent.press(await findByLabel(label));

export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

export const enterText = async (label: string, text: string) =>
  fireEvent.changeText(await findByLabel(label), text);

export const performAccessibilityAction = async (label: string | RegExp, actionName: string) =>
  fireEvent(await findByLabel(label), 'accessibilityAction', { nativeEvent: { actionName } });
