import type { AppStateStatus } from 'react-native';

export const appStateListeners = new Set<(status: AppStateStatus) => void>();
