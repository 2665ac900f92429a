import { addDays, type Day, localDay } from '@/models/day';
import type { Services } from '@/models/services';
import type { Tables } from '@/models/store';
import { isPossible, type Metric, METRICS, type Reading } from '@/models/walking/metrics';
import type { Alert, GaitSample } from '@/models/walking/records';
import { reviewWalking, sampleOf } from '@/models/walking/review';

export type Needs = Pick<Services, 'store' | 'now' | 'newId'>;

const earliest = (days: Day[]): Day => days.reduce((first, day) => (day < first ? day : first));

/** The rows that are not already stored exactly as they are. */
function changedOnly<Row>(rows: Row[], stored: Row[]): Row[] {
  const known = new Set(stored.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !known.has(JSON.stringify(row)));
}

/** Runs the rules again and writes what differs. Days before `since` cannot have changed. Returns the new alerts. */
async function review(
  tables: Tables,
  { newId }: Needs,
  now: Date,
  since: Day,
  firstSeen: Metric[],
): Promise<Alert[]> {
  const stored = {
    readings: await tables.gaitSamples.completed(),
    baselines: await tables.baselines.list(),
    baselineResets: await tables.baselineResets.list(),
    alerts: await tables.alerts.list(),
  };
  const { walkingScores, baselines, alerts } = reviewWalking(stored, { now, newId, firstSeen });
  const open = walkingScores.filter(({ day }) => day >= since);
  await tables.walkingScores.put(
    changedOnly(open, await tables.walkingScores.list({ from: since })),
  );
  await tables.baselines.put(changedOnly(baselines, stored.baselines));
  await tables.alerts.put(changedOnly(alerts, stored.alerts));
  return alerts.filter(({ id }) => !stored.alerts.some((alert) => alert.id === id));
}

async function newSamples(
  tables: Tables,
  readings: Reading[],
  newId: () => string,
  openDay: Day | null,
): Promise<GaitSample[]> {
  const changed: GaitSample[][] = [];
  for (const metric of METRICS) {
    const own = readings.filter(
      (reading) => reading.metric === metric && isPossible(metric, reading.value),
    );
    if (own.length === 0) continue;
    const stored = await tables.gaitSamples.list({
      from: earliest(own.map(({ day }) => day)),
      where: { metric },
    });
    const ids = new Map(stored.map(({ day, id }) => [day, id]));
    const samples = own.map((reading) =>
      sampleOf(
        reading,
        ids.get(reading.day) ?? newId(),
        openDay !== null && reading.day >= openDay,
      ),
    );
    changed.push(changedOnly(samples, stored));
  }
  return changed.flat();
}

interface Occasion {
  /** The day that was not over when the readings were taken. Null for a table of completed days. */
  openDay: Day | null;
  /** Alerts found are history rather than news. Always so for a measure's first data. */
  isHistory?: boolean;
}

/** Stores readings with the scores and alerts that follow, all or nothing. It never erases a day. Returns the alerts that are news. */
export function recordReadings(
  services: Needs,
  readings: Reading[],
  { openDay, isHistory = false }: Occasion,
): Promise<Alert[]> {
  return services.store.transaction(async (tables) => {
    const now = services.now();
    const today = localDay(now);
    const lastScore = await tables.walkingScores.last({ to: addDays(today, -1) });
    const changed = await newSamples(tables, readings, services.newId, openDay);
    const known = isHistory || !lastScore ? [] : await tables.gaitSamples.latest(today);
    await tables.gaitSamples.put(changed);

    const completed = changed.filter(({ partial }) => !partial).map(({ day }) => day);
    const unscored = lastScore
      ? addDays(lastScore.day, 1)
      : (await tables.gaitSamples.list({ limit: 1 }))[0]?.day;
    const since = earliest([...completed, unscored ?? today]);
    if (since >= today) return [];
    const firstSeen = METRICS.filter((metric) => !known.some((sample) => sample.metric === metric));
    const raised = await review(tables, services, now, since, firstSeen);
    return raised.filter(
      ({ metric, direction }) => direction === 'worse' && !firstSeen.includes(metric),
    );
  });
}

export const RESET_CHOICES = { last14: 'Use the last 14 days', fresh: 'Start fresh from today' };

/** Earlier baselines, scores and alerts stay. A second reset on one day replaces the first. */
export function resetBaseline(services: Needs, choice: keyof typeof RESET_CHOICES): Promise<void> {
  return services.store.transaction(async (tables) => {
    const now = services.now();
    const day = localDay(now);
    const kept = await tables.baselineResets.count({ to: addDays(day, -1) });
    await tables.baselineResets.removeAll({ from: day });
    for (const baseline of await tables.baselines.list())
      if (baseline.generation > kept) await tables.baselines.remove(baseline);
    await tables.baselineResets.put({
      day,
      countFrom: choice === 'fresh' ? day : addDays(day, -14),
    });
    await review(tables, services, now, day, []);
  });
}
