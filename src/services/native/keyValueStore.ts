import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../keyValueStore';

/** The default store, which Info.plist and the Android backup rules include in device backups. */
export const keyValueStore: KeyValueStore = AsyncStorage;
