import { spawnSync } from 'node:child_process';

function introspectConfig(apiUrl) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

let androidManifest;
let infoPlist;

beforeAll(() => {
  const { android, ios } = JSON.parse(introspectConfig('https://api.minikent.test').stdout)._internal.modResults;
  androidManifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

it('asks Android only for the camera, notifications and exact alarms beyond the basics', () => {
  const permissions = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
});

it('asks iOS only for the camera', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
});

it('keeps cached data out of Android backups and device transfers', () => {
  expect(androidManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('forbids cleartext requests to the internet on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('registers the minikent scheme', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('minikent');
});

it('refuses to build with a non-HTTPS API address', () => {
  expect(introspectConfig('http://api.minikent.test')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be an https:// URL'),
  });
});
