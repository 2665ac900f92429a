import { SEEDED, walkingHistories } from '@test/properties';
import { daysAgo, repeat, TODAY } from '@test/records';
import { servicesWith } from '@test/services';
import * as fc from 'fast-check';

import { addDays, daysOf } from '@/models/day';
import { isActive } from '@/models/walking/alerts';
import { fixedHealthSource } from '@/models/walking/fixed-source';

import { resetBaseline } from './record';
import { loadDailyTable, refreshWalking } from './refresh';

const USUAL = repeat(14, [1.25, 1.15]);

function series(values, { metric = 'speed', endingOn = daysAgo(1) } = {}) {
  return values.flatMap((value, index) =>
    value === null ? [] : [{ metric, value, day: addDays(endingOn, index + 1 - values.length) }],
  );
}

async function refreshed(services, readings) {
  services.health = fixedHealthSource(readings);
  await refreshWalking(services);
  return services.all();
}

test('opening the app daily or once at the end stores the same scores, baselines and alerts', () =>
  fc.assert(
    fc.asyncProperty(
      walkingHistories,
      fc.option(fc.integer({ min: 2, max: 16 })),
      async ({ period, readings }, resetDaysAgo) => {
        const resetDay = resetDaysAgo && daysAgo(resetDaysAgo);
        const run = async (days) => {
          const services = await servicesWith();
          for (const day of days) {
            services.today = day;
            // Each day is first seen when it is only partly over.
            services.health = fixedHealthSource(
              readings.map((reading) =>
                reading.day === day ? { ...reading, value: reading.value / 3 } : reading,
              ),
            );
            await refreshWalking(services);
            if (day === resetDay) await resetBaseline(services, 'last14');
          }
          const { walkingScores, baselines, alerts } = await services.all();
          return {
            walkingScores,
            baselines,
            alerts: alerts.map(({ day, metric, direction, message, withdrawn }) => ({
              day,
              metric,
              direction,
              message,
              withdrawn,
            })),
          };
        };
        const everyDay = daysOf({ from: period.from, to: TODAY });
        expect(
          await run(everyDay.filter((day) => [everyDay[7], resetDay, TODAY].includes(day))),
        ).toEqual(await run(everyDay));
      },
    ),
    { ...SEEDED, numRuns: 12 },
  ));

test('a day read before it was over is never judged, even when the next read fails', async () => {
  const services = await servicesWith();
  await refreshed(
    services,
    series([...repeat(14, 6000), 2000, 2000, 40], { metric: 'steps', endingOn: TODAY }),
  );
  services.today = daysAgo(-1);
  expect((await refreshed(services, [])).alerts).toEqual([]);
});

test('a late day moves an alert without doubling it or reopening it', async () => {
  const services = await servicesWith();
  const [alert] = (await refreshed(services, series([...USUAL, 1, null, 1, 1]))).alerts;
  await services.store.alerts.put({ ...alert, acknowledged: true });
  const { alerts } = await refreshed(services, series([...USUAL, 1, 1, 1, 1]));
  expect(alerts).toMatchObject([
    { id: alert.id, day: daysAgo(2), acknowledged: true, withdrawn: false },
  ]);
  expect(services.notifier.announceAlert).not.toHaveBeenCalled();
});

test('late days that open an episode much earlier do not double its alert', async () => {
  const services = await servicesWith();
  await refreshed(services, series([...USUAL, ...repeat(10, null), 1, 1, 1]));
  expect((await refreshed(services, series([...USUAL, ...repeat(13, 1)]))).alerts).toMatchObject([
    { day: daysAgo(11) },
  ]);
});

test('a correction updates the status and withdraws its alert; a frozen baseline does not move', async () => {
  const services = await servicesWith();
  const before = await refreshed(services, series([...USUAL, 1, 1, 1]));
  const after = await refreshed(services, series(repeat(17, 1.22)));
  expect([before, after].map(({ walkingScores }) => walkingScores.at(-1).status)).toEqual([
    'watch',
    'noData',
  ]);
  expect(after.alerts).toMatchObject([{ withdrawn: true }]);
  expect(after.baselines).toEqual(before.baselines);
});

test('alerts in the first read are active only while their episode is open', async () => {
  const { alerts } = await refreshed(
    await servicesWith(),
    series([...USUAL, 1, 1, 1, ...repeat(25, 1.2), 1, 1, 1]),
  );
  expect(alerts.map(isActive)).toEqual([false, true]);
});

test('a measure that fails or never returns loses nothing else', async () => {
  jest.useFakeTimers();
  const services = await servicesWith();
  const source = fixedHealthSource(series(USUAL));
  const faults = {
    steps: () => Promise.reject(new Error('locked')),
    asymmetry: () => new Promise(() => undefined),
  };
  services.health = {
    ...source,
    readDaily: (metric, ...range) => faults[metric]?.() ?? source.readDaily(metric, ...range),
  };
  const refresh = refreshWalking(services);
  expect(await services.store.journalEntries.list()).toEqual([]);
  await jest.runAllTimersAsync();
  expect((await refresh).failed).toEqual(['steps', 'asymmetry']);
  expect(await services.store.gaitSamples.count()).toBe(14);
  jest.useRealTimers();
});

test('it reads 60 days, or back to the last stored day', async () => {
  const services = await servicesWith();
  const readings = series(repeat(200, 1.2), { endingOn: daysAgo(-100) });
  expect((await refreshed(services, readings)).gaitSamples[0].day).toBe(daysAgo(60));
  services.today = daysAgo(-100);
  expect((await refreshed(services, readings)).gaitSamples).toHaveLength(161);
});

test('a day’s refresh writes only what changed', async () => {
  const services = await servicesWith();
  await refreshed(services, series(repeat(50, [1.25, 1.15])));
  const writes = [];
  services.driver.beforeSql = (sql) =>
    /^(INSERT|DELETE)/.test(sql) &&
    writes.push(`${/INTO (\w+)/.exec(sql)?.[1]} × ${sql.split('(?').length - 1}`);
  await refreshWalking(services);
  expect(writes).toEqual([]);
  services.today = daysAgo(-1);
  await refreshed(services, series(repeat(51, [1.25, 1.15]), { endingOn: TODAY }));
  expect(writes).toEqual(['gaitSamples × 1', 'walkingScores × 1']);
});

test('past scores stay tied to their baseline, and a second reset that day replaces the first', async () => {
  const services = await servicesWith();
  const before = await refreshed(services, series([...USUAL, ...repeat(14, 1)]));
  await resetBaseline(services, 'last14');
  await resetBaseline(services, 'fresh');
  expect(await services.all()).toEqual({
    ...before,
    baselineResets: [{ day: TODAY, countFrom: TODAY }],
  });
});

test('a bad table stores nothing', async () => {
  const services = await servicesWith();
  services.files.pickText = async () => 'day,speed\n2026-03-01,1.2\n2026-03-02,fast';
  await expect(loadDailyTable(services)).rejects.toThrow('Row 3');
  expect(await services.store.gaitSamples.count()).toBe(0);
});
