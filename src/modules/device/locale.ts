import { getCalendars, getLocales } from 'expo-localization';

import { localeFor } from '@/models/locale';
import type { Locale } from '@/models/services';

export function deviceLocale(): Locale {
  const [{ regionCode, measurementSystem }] = getLocales();
  return localeFor({
    region: regionCode,
    measurementSystem,
    firstWeekday: getCalendars()[0].firstWeekday,
  });
}
