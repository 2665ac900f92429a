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

const args = process.argv.slice(2);
// Hermes ships no compiler for Linux on Arm.
if (args[0] === 'export' && process.platform === 'linux' && process.arch !== 'x64')
  args.push('--no-bytecode');

process.exitCode =
  spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' }).status ?? 1;
