import { createForegroundWatch } from '../../src/device/ios/foreground';
import { fakeAppState } from './fakes/reactNative';

test.each([
  ['the launch', 0, 'inactive', ['active']],
  ['a launch that repeats its state', 0, 'active', ['active']],
  ['a visit to another app', 1, 'active', ['inactive', 'background', 'active']],
  ['the permission prompt', 1, 'active', ['inactive', 'active']],
  ['leaving before the app was ready', 1, 'background', ['active']],
])('%s counts as %i returns', (_, returns, initial, states) => {
  const { appState, passThrough } = fakeAppState(initial);
  const listener = jest.fn();
  createForegroundWatch(appState)(listener);
  passThrough(...states);
  expect(listener).toHaveBeenCalledTimes(returns);
});

test('a listener that has left hears no more', () => {
  const { appState, passThrough } = fakeAppState('active');
  const listener = jest.fn();
  const stop = createForegroundWatch(appState)(listener);
  stop();
  passThrough('background', 'active');
  expect(listener).not.toHaveBeenCalled();
});
