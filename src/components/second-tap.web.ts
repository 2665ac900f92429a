import type { isSecondTap as OnPhones } from './second-tap';

/** The browser counts the clicks itself. */
export const isSecondTap: typeof OnPhones = (event) =>
  (event?.nativeEvent as unknown as MouseEvent).detail > 1;
