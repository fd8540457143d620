import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://semestay.test',
    },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('Info.plist has our own purpose string for each protected API that a library links', () => {
  const purposeStrings = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const ownText = expect.stringMatching(/^Semestay/);
  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSCameraUsageDescription: ownText,
    NSLocationWhenInUseUsageDescription: ownText,
    NSMotionUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
  });
});

test('the entitlements associate the host of EXPO_PUBLIC_API_URL', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:semestay.test',
  ]);
});

test('the manifest verifies app and share links on that host', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const { data } = intentFilters.find((filter) => filter.$?.['android:autoVerify'] === 'true');
  expect(data.map((rule) => Object.values(rule.$).join(' '))).toEqual([
    'https semestay.test /app',
    'https semestay.test /app/',
    `https semestay.test /l/${'.'.repeat(36)}`,
  ]);
});

test('the manifest asks for no camera, microphone, motion or background location', () => {
  const permissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  expect(permissions).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(permissions.join()).not.toMatch(/CAMERA|RECORD_AUDIO|ACTIVITY_RECOGNITION|BACKGROUND/);
});

test("the manifest removes the camera permission that expo-image-picker's manifest adds", () => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.CAMERA', 'tools:node': 'remove' },
  });
});
