import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI, EXPO_ENV, fromRoot } from '../../../scripts/run.js';

test('the store builds ask for no more than the app uses, in both languages, and back nothing up', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    {
      cwd: fromRoot('mobile'),
      env: {
        PATH: process.env.PATH,
        ...EXPO_ENV,
        APP_ID: 'test.example.guide',
        EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID: 'android-key',
        EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS: 'ios-key',
      },
    },
  );
  const config = JSON.parse(stdout);
  const { manifest } = config._internal.modResults.android.manifest;
  const { infoPlist } = config._internal.modResults.ios;

  const asked = manifest['uses-permission']
    .filter(({ $ }) => !$['tools:node'])
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  expect(manifest.application[0].$).toMatchObject({ 'android:allowBackup': 'false', 'android:supportsRtl': 'true' });
  expect(JSON.stringify(manifest)).toContain('android-key');

  const reasons = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  expect(reasons).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const reason of reasons) {
    expect(infoPlist[reason]).toBe(config.locales.en.ios[reason]);
    expect(config.locales.ar.ios[reason]).toMatch(/[\u0600-\u06ff]/);
  }
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(
    1,
  );
  // expo-system-ui reads this string, so that Android's own dialogs and pickers take the app's scheme.
  expect(config._internal.modResults.android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'automatic',
    }),
  );
  expect(infoPlist).toMatchObject({ GMSApiKey: 'ios-key', NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } });
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['test.example.guide', 'test.example.guide']);
});
