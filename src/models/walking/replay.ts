import type { Day } from '../day';
import { readDailyTable } from './daily-table';
import { judgeWalking } from './judge';
import type { Alert, WalkingStatus } from './records';

export interface Replay {
  days: { day: Day; score: number | null; status: WalkingStatus }[];
  alerts: Pick<Alert, 'day' | 'metric' | 'direction'>[];
}

/** What the app would have said on each day of a daily table. */
export function replayTable(text: string): Replay {
  const { scores, alerts } = judgeWalking(readDailyTable(text));
  return {
    days: scores.map(({ day, score, status }) => ({ day, score, status })),
    alerts: alerts.map(({ day, metric, direction }) => ({ day, metric, direction })),
  };
}
