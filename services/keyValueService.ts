import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueService } from '@/types/services.types';

export const keyValueService: KeyValueService = {
  getValue(key) {
    return AsyncStorage.getItem(key);
  },

  async setValues(entries) {
    // `multiSet` throws for an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
};
