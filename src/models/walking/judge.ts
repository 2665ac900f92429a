import { type Day, dayFromNumber, dayNumber, lengthOf, type Period } from '../day';
import { GroupWatch, QUIET_DAYS } from './episodes';
import { atLeast, groupOf, isPossible, type Metric, METRICS, type Reading } from './metrics';
import type { Alert, Baseline, BaselineReset, Change, WalkingScore } from './records';
import { improvement, worsening } from './rules';
import { scoreOf, statusOf } from './score';
import type { Series } from './series';
import { Track } from './track';

export interface RaisedAlert extends Pick<Alert, 'day' | 'metric' | 'direction' | 'changes'> {
  /** The day on which its episode ended, or will if nothing more happens. */
  episodeEnds: Day;
}

export interface Judgement {
  scores: WalkingScore[];
  alerts: RaisedAlert[];
  baselines: Baseline[];
}

export interface WalkingHistory {
  /** Values for completed days. */
  readings: Iterable<Reading>;
  /** The days to judge. */
  period: Period;
  /** Those that are frozen are kept as they are. */
  baselines?: Baseline[];
  /** Oldest first. */
  resets?: BaselineReset[];
}

function seriesOf(readings: Iterable<Reading>, dates: Day[]): Record<Metric, Series> {
  const slots = new Map(dates.map((date, index) => [date, index]));
  const series = Object.fromEntries(
    METRICS.map((metric) => [metric, new Float64Array(dates.length).fill(NaN)]),
  );
  for (const { metric, day, value } of readings) {
    const slot = slots.get(day);
    if (slot !== undefined && isPossible(metric, value)) series[metric]![slot] = value;
  }
  return series as Record<Metric, Series>;
}

/** Runs the walking rules day by day. Each day is judged only on the data up to it. */
export function judgeWalking({
  readings,
  period,
  baselines: stored = [],
  resets = [],
}: WalkingHistory): Judgement {
  const origin = dayNumber(period.from);
  const dates = Array.from({ length: Math.max(0, lengthOf(period)) }, (_, day) =>
    dayFromNumber(origin + day),
  );
  const series = seriesOf(readings, dates);
  const tracks = METRICS.map((metric) => new Track(metric, series[metric], origin));
  const speed = tracks[0]!;
  const groups = [...new Set(METRICS.map(groupOf))].map((group) => ({
    group,
    watch: new GroupWatch(tracks.filter(({ metric }) => groupOf(metric) === group)),
  }));

  const scores: WalkingScore[] = [];
  const baselines: Baseline[] = [];
  const raised: { alert: Omit<RaisedAlert, 'episodeEnds'>; episode: { lastHeld: number } }[] = [];
  const lastChanges: ({ day: number; change: Change } | undefined)[] = [];
  let lastMuchSlower = -Infinity;
  let toldBetter = false;
  let generation = 0;

  const keepBaselines = (): number =>
    baselines.push(...tracks.flatMap(({ baseline }) => baseline ?? []));
  const applyResets = (day: number): void => {
    for (
      let reset = resets[generation];
      reset && dayNumber(reset.day) - origin <= day;
      reset = resets[generation]
    ) {
      keepBaselines();
      generation++;
      for (const track of tracks)
        track.restart(generation, day, dayNumber(reset.countFrom) - origin, stored);
      for (const { watch } of groups) watch.restart();
      toldBetter = false;
    }
  };

  for (const track of tracks) track.restart(0, 0, 0, stored);
  dates.forEach((date, day) => {
    applyResets(day);
    const today: Change[] = [];
    const lately: Change[] = [];
    tracks.forEach((track, index) => {
      track.advanceTo(day);
      const change = worsening(track, day, series.speed);
      if (change) {
        today.push(change);
        lastChanges[index] = { day, change };
      }
      const last = lastChanges[index];
      if (last && day - last.day < 7) lately.push(last.change);
    });

    for (const { group, watch } of groups) {
      const changes =
        today.length > 0 ? today.filter(({ metric }) => groupOf(metric) === group) : today;
      const metric = watch.observe(day, changes);
      if (metric)
        raised.push({
          alert: { day: date, metric, direction: 'worse', changes },
          episode: watch.episode!,
        });
    }
    const better = toldBetter ? null : improvement(speed, day);
    if (better) {
      toldBetter = true;
      raised.push({
        alert: { day: date, metric: 'speed', direction: 'better', changes: [better] },
        episode: { lastHeld: day },
      });
    }

    if (today.length > 0 && atLeast(1 - speed.week / speed.usual, 0.25)) lastMuchSlower = day;
    const { score, metricZ } = scoreOf(tracks);
    const status = statusOf(score, tracks, day, {
      ruleHeld: lately.length > 0,
      muchSlower: day - lastMuchSlower < 7,
    });
    scores.push({ day: date, score, status, metricZ, changes: lately });
  });
  // A reset made today has no completed day yet, but its baseline can already be shown.
  applyResets(dates.length);
  keepBaselines();

  const alerts = raised.map(({ alert, episode }) => ({
    ...alert,
    episodeEnds: dayFromNumber(origin + episode.lastHeld + QUIET_DAYS),
  }));
  return { scores, alerts, baselines };
}
