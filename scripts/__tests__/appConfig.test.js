import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', DEVELOPMENT_BUILD: '' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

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
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
});
