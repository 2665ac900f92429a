import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import { noMedicationLookup } from '@/models/absent-devices';
import { localeFor } from '@/models/locale';
import type { Devices } from '@/models/services';

import { files } from './files';
import { health } from './health';
import { lock } from './lock';
import { notifier } from './notifier';
import { places } from './places';
import { printer } from './printer';
import { followTimeZone } from './time-zone';

export function createDevices(): Devices {
  const [{ regionCode, measurementSystem }] = getLocales();
  return {
    now: () => new Date(),
    newId: () => randomUUID(),
    locale: localeFor({
      region: regionCode,
      measurementSystem,
      firstWeekday: getCalendars()[0].firstWeekday,
    }),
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
