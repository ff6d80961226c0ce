import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { appStateListeners } from './appStateListeners';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's AppState mock discards its listeners.
AppState.addEventListener = (type, listener) => {
  if (type === 'change') {
    appStateListeners.add(listener);
  }
  return { remove: () => appStateListeners.delete(listener) };
};

// Screens read the database before they render, which can exceed the default 1 s under load.
configure({ asyncUtilTimeout: 10_000 });

/** The DOM's types declare a timer as a number. */
function unrefTimer(timer: unknown): NodeJS.Timeout {
  return (timer as NodeJS.Timeout).unref();
}

// A query's garbage collection timer can outlive the tree, and must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => unrefTimer(setTimeout(callback, delay)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => unrefTimer(setInterval(callback, delay)),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  AppState.currentState = 'active';
});
