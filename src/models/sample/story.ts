/** The sample patient's story, in days before today. */
export const SURGERY_DAYS_AGO = 135;
const DECLINE_DAYS = 13;

/** 0 to 1: how far the decline of the last fortnight has gone. */
export function decline(daysAgo: number): number {
  return Math.max(0, Math.min(1, (DECLINE_DAYS - daysAgo) / 4));
}

/** 1 just after surgery, fading over about six weeks; 0 before it. */
export function soreness(daysAgo: number): number {
  const since = SURGERY_DAYS_AGO - daysAgo;
  return since < 0 ? 0 : Math.exp(-since / 16);
}
