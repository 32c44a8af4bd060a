import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@app/services/systemServices';

export const keyValueStorage: KeyValueStorage = {
  getValue: key => AsyncStorage.getItem(key),
  setValue: (key, value) => AsyncStorage.setItem(key, value),
};
