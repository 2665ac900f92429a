import type { followTimeZone as OnPhones } from './time-zone';

/** Browsers follow the time zone by themselves. */
export const followTimeZone: typeof OnPhones = (health) => health;
