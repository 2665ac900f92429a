import { localeFor } from '@/models/locale';

import type { deviceLocale as OnPhones } from './locale';

/** expo-localization loads number formats for every language first, a tenth of the start-up time. */
export const deviceLocale: typeof OnPhones = () =>
  localeFor({ region: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] });
