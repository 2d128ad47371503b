import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PreferenceStorage } from './preferences.types';

export const preferenceStorageAdapter: PreferenceStorage = AsyncStorage;
