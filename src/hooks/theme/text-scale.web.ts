import { useState } from 'react';

import type { useTextScale as OnPhones } from './text-scale';

/** Follows the browser's own font size setting. */
export const useTextScale: typeof OnPhones = () => {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  );
  return scale;
};
