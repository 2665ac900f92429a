import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import expected from '@test/fixtures/walking-cases/expected.json';

const replay = (...paths) =>
  spawnSync('npm', ['run', '-s', 'replay', '--', ...paths], { encoding: 'utf8' });

test('a folder gives one line a table, with every day from first to last', () => {
  const { stdout, status } = replay('test/fixtures/walking-cases');
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(status).toBe(0);
  expect(
    Object.fromEntries(
      results.map(({ file, days, alerts }) => [file, { alerts, lastDay: days.at(-1) }]),
    ),
  ).toEqual(expected);
  expect(results.find(({ file }) => file === 'gait-every-fourth-day.csv').days).toHaveLength(24);
});

test('bad and oversized files are named, the good one is still replayed, and the status is 1', () => {
  const folder = mkdtempSync(join(tmpdir(), 'spine-replay-'));
  writeFileSync(join(folder, 'bad.csv'), 'day,speed\n2026-03-01,fast');
  writeFileSync(join(folder, 'big.csv'), Buffer.alloc(5 * 1024 * 1024 + 1));
  writeFileSync(join(folder, 'good.csv'), 'day,speed\n2026-03-01,1');
  const { stdout, stderr, status } = replay(folder);
  rmSync(folder, { recursive: true });
  expect(stderr).toMatch(
    /bad\.csv: Row 2: speed “fast” is not a number.\n.*big\.csv: .*limit of 5 MB/,
  );
  expect([JSON.parse(stdout).file, status]).toEqual(['good.csv', 1]);
});
