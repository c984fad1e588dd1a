import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from '../types';

/** The default store honours RCTAsyncStorageExcludeFromBackup, which keeps the token off iCloud. */
export const storage: StorageAdapter = AsyncStorage;
