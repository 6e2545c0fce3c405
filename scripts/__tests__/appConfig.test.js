import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

// Generates the two native projects as a build would, in a folder of their own, and reads what came out.

const folder = mkdtempSync(path.join(tmpdir(), 'native-'));
let ios;
let manifest;

beforeAll(async () => {
  for (const file of ['app.json', 'app.config.js', 'package.json', 'assets'])
    cpSync(file, path.join(folder, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', DEVELOPMENT_BUILD: '' },
  });
  const app = path.join(folder, 'ios', 'ClientPayments');
  const read = (name) => readFileSync(path.join(app, name), 'utf8');
  ios = {
    info: plist.parse(read('Info.plist')),
    entitlements: plist.parse(read(readdirSync(app).find((name) => name.endsWith('.entitlements')))),
    appDelegate: read('AppDelegate.swift'),
  };
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(folder, 'android/app/src/main/AndroidManifest.xml'),
  ));
});

afterAll(() => rmSync(folder, { recursive: true }));

test('Android keeps the data out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android asks only to vibrate, and has the network, camera, microphone and storage removed', () => {
  const names = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(names(false)).toEqual(['VIBRATE']);
  expect(names(true)).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'CAMERA',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
});

test('iOS asks only for photos, and has no push entitlement', () => {
  expect(Object.keys(ios.info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(ios.entitlements)).toEqual([]);
});

test('iOS has a scene manifest and a delegate for it, without which Xcode 27’s build crashes at launch', () => {
  expect(
    ios.info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
  expect(ios.appDelegate).toContain('ExpoReactNativeFactoryProvider');
});

test('iOS shows the app’s place in the Files app', () => {
  expect(ios.info).toMatchObject({ UIFileSharingEnabled: true, LSSupportsOpeningDocumentsInPlace: true });
});
