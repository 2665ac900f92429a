import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies } from '../package.json';

const expo = (...args) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1' },
  });

describe('the final native configuration', () => {
  let ios;
  let manifest;
  beforeAll(() => {
    const { modResults } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal;
    ({ ios } = modResults);
    ({ manifest } = modResults.android.manifest);
  });

  test('iOS has HealthKit and no other entitlement or background mode', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('iOS asks for health, Face ID and location while in use', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSFaceIDUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // For development builds only: expo-dev-client strips it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('Android asks for the least, counting what libraries merge in', () => {
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const removed = own
      .filter((permission) => permission['tools:node'] === 'remove')
      .map((permission) => permission['android:name']);
    const merged = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .flatMap((path) =>
        [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(
          ([, name]) => name,
        ),
      );
    const asked = new Set(
      [...own.map((permission) => permission['android:name']), ...merged].filter(
        (name) => !removed.includes(name),
      ),
    );
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'health.READ_STEPS',
    ]);
  });

  test('Android backup and update checks are off', () => {
    const [application] = manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

test('the generated iOS project excludes the database from backup before React Native starts', () => {
  const copy = mkdtempSync(join(tmpdir(), 'spine-prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets'])
      cpSync(name, join(copy, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    expo('prebuild', copy, '--no-install', '--platform', 'ios');
    expect(readFileSync(join(copy, 'ios/SpineTracker/AppDelegate.swift'), 'utf8')).toMatch(
      /didFinishLaunchingWithOptions[^{]*\{[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*setResourceValues[^}]*ExpoReactNativeFactory/,
    );
  } finally {
    rmSync(copy, { recursive: true });
  }
});
