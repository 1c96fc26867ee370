import { renderHook } from '@testing-library/react-native';
import { showToast, useOverlays, withProgress } from '../../src/components/overlays/overlays';
import { useToastLifecycle } from '../../src/components/overlays/useToastLifecycle';

const getToastMessage = () => useOverlays.getState().toast?.message;

beforeEach(async () => {
  jest.useFakeTimers();
  await renderHook(useToastLifecycle);
});

afterEach(() => jest.useRealTimers());

test('a plain toast is hidden after 4 seconds', () => {
  showToast({ message: 'Deleted' });
  jest.advanceTimersByTime(3999);
  expect(getToastMessage()).toBe('Deleted');
  jest.advanceTimersByTime(1);
  expect(getToastMessage()).toBeUndefined();
});

test('a toast with an action is hidden after 9 seconds', () => {
  showToast({ message: 'Archived', action: { label: 'Undo', onPress: jest.fn() } });
  jest.advanceTimersByTime(8999);
  expect(getToastMessage()).toBe('Archived');
  jest.advanceTimersByTime(1);
  expect(getToastMessage()).toBeUndefined();
});

test('a new toast cancels the timer of the previous one', () => {
  showToast({ message: 'Deleted' });
  jest.advanceTimersByTime(3000);
  showToast({ message: 'Removed' });
  jest.advanceTimersByTime(3000);
  expect(getToastMessage()).toBe('Removed');
});

test('starting a blocking task hides the current toast', async () => {
  showToast({ message: 'Deleted' });
  expect(await withProgress('Backing up', async () => getToastMessage())).toBeUndefined();
});
