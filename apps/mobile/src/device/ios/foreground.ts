import type { AppState } from 'react-native';
import type { Device } from '../device';

export type AppStateLibrary = Pick<typeof AppState, 'currentState' | 'addEventListener'>;

export const createForegroundWatch =
  (appState: AppStateLibrary): Device['onForeground'] =>
  (listener) => {
    // A launch starts inactive, so its own step to active is no return.
    let wasAway = appState.currentState === 'background';
    const subscription = appState.addEventListener('change', (state) => {
      const hasReturned = wasAway && state === 'active';
      wasAway = state !== 'active';
      if (hasReturned) listener();
    });
    return () => subscription.remove();
  };
