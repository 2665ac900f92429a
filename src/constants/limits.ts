/** In characters. */
export const TEXT_LIMITS = { chip: 40, name: 100, line: 300, note: 2000 };

/** In megabytes. */
export const FILE_LIMITS = { dailyTable: 5, export: 50 };

export const MAX_CHIPS = 50;
export const MAX_QUESTIONS = 3;
export const MAX_AGE = 120;
