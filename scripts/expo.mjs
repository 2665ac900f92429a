// Runs the Expo command line with telemetry, version look-ups and the DevTools download off.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

process.exitCode =
  spawnSync(process.execPath, [cli, ...process.argv.slice(2)], { env, stdio: 'inherit' }).status ??
  1;
