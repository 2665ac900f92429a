import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { noMedicationLookup } from '@/models/absent-devices';
import type { Devices } from '@/models/services';

import { files } from './files';
import { health } from './health';
import { deviceLocale } from './locale';
import { lock } from './lock';
import { notifier } from './notifier';
import { places } from './places';
import { printer } from './printer';
import { followTimeZone } from './time-zone';

export function createDevices(): Devices {
  return {
    now: () => new Date(),
    newId: () => randomUUID(),
    locale: deviceLocale(),
    files,
    health: followTimeZone(health),
    lock,
    notifier,
    places,
    printer,
    medicationLookup: noMedicationLookup,
    preferences: {
      get: (key) => AsyncStorage.getItem(key),
      set: (key, value) => AsyncStorage.setItem(key, value),
      // `clear` rejects on iOS when nothing was ever stored.
      clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
    },
  };
}
