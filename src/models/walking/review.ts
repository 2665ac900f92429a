import { MEASURES } from '@/constants/walking';

import { addDays, localDay } from '../day';
import type { Records } from '../records';
import { reconcileAlerts } from './alerts';
import { judgeWalking, type RaisedAlert } from './judge';
import type { Metric, Reading } from './metrics';
import type { GaitSample } from './records';

export function sampleOf(
  { metric, day, value }: Reading,
  id: string,
  partial: boolean,
): GaitSample {
  return { id, metric, day, value, unit: MEASURES[metric].unit, partial };
}

/** The scores, baselines and alerts that follow from the samples, up to yesterday. `firstSeen` are the measures whose history has only just arrived. */
export function reviewWalking(
  stored: Pick<Records, 'gaitSamples' | 'baselines' | 'baselineResets' | 'alerts'>,
  { now, newId, firstSeen }: { now: Date; newId: () => string; firstSeen: readonly Metric[] },
): Pick<Records, 'walkingScores' | 'baselines' | 'alerts'> {
  const today = localDay(now);
  const yesterday = addDays(today, -1);
  const readings = stored.gaitSamples.filter((sample) => !sample.partial && sample.day < today);
  const { scores, baselines, alerts } = judgeWalking({
    readings,
    period: { from: readings[0]?.day ?? today, to: yesterday },
    baselines: stored.baselines,
    resets: stored.baselineResets,
  });
  // Flying west can put a day that was already judged back into the present.
  const judged = stored.alerts.filter(({ day }) => day < today);
  // Measured to the last day with data: silence is not recovery.
  const isOver = ({ metric, episodeEnds }: RaisedAlert): boolean =>
    firstSeen.includes(metric) && episodeEnds <= readings.at(-1)!.day;
  return {
    walkingScores: scores,
    baselines,
    alerts: reconcileAlerts(alerts, judged, { now, newId, isOver }),
  };
}
