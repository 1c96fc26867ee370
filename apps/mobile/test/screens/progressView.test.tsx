import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ProgressView } from '../../src/components/overlays/ProgressView';
import { ServicesContext } from '../../src/store/services';
import { runningApp } from '../support/runningApp';

jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

test.each([null, 0.5])('shows an activity indicator when fraction is %s', async (fraction) => {
  const { services } = await runningApp();
  await render(
    <ServicesContext value={services}>
      <ProgressView progress={{ title: 'Importing', fraction }} />
    </ServicesContext>,
  );
  const indicators = screen.container.queryAll(({ type }) => type === 'ActivityIndicator');
  expect(indicators).toHaveLength(1);
});
