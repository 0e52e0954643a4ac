import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from './types';

const KEY = 'notchbook.preferences';

export const preferences: Preferences = {
  load: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'),
  save: (values) => AsyncStorage.setItem(KEY, JSON.stringify(values)),
};
