import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { appStateListeners } from './appStateListeners';

/** Moves the app to the foreground (`active`) or the background. */
export async function emitAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => {
    [...appStateListeners].forEach(listener => listener(status));
  });
}
