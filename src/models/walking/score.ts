import { recentDays } from './metrics';
import type { WalkingScore, WalkingStatus } from './records';
import { hasValue } from './series';
import type { Track } from './track';

export const MEASURES_FOR_SCORE = 3;

export function scoreOf(tracks: Track[]): Pick<WalkingScore, 'score' | 'metricZ'> {
  const metricZ: WalkingScore['metricZ'] = {};
  let worse = 0;
  let count = 0;
  for (const track of tracks) {
    const z = track.z();
    if (!Number.isFinite(z)) continue;
    // `|| 0` turns −0 into 0, as JSON does.
    metricZ[track.metric] = Math.round(z * 100) / 100 || 0;
    if (z < 0) worse -= z;
    count++;
  }
  const score =
    count < MEASURES_FOR_SCORE ? null : Math.max(0, Math.round(100 - (10 * worse) / count + 1e-9));
  return { score, metricZ };
}

function unscored(tracks: Track[], day: number): WalkingStatus {
  const usable = tracks.filter((track) => !Number.isNaN(track.usual)).length;
  const recent = tracks.filter(({ metric, series }) =>
    hasValue(series, day, recentDays(metric)),
  ).length;
  return usable < MEASURES_FOR_SCORE && recent >= MEASURES_FOR_SCORE ? 'building' : 'noData';
}

/** `lately` covers the 7 days ending that day. A rule that held outranks the score. */
export function statusOf(
  score: number | null,
  tracks: Track[],
  day: number,
  lately: { ruleHeld: boolean; muchSlower: boolean },
): WalkingStatus {
  if (lately.muchSlower || (score !== null && score < 60)) return 'changed';
  if (lately.ruleHeld || (score !== null && score < 80)) return 'watch';
  return score === null ? unscored(tracks, day) : 'stable';
}
