import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { packages } from '@/package-lock.json';
import { withNetworkTimeouts } from '@/scripts/build/android-plugins';
import { EXPO_ENV } from '@/scripts/build/expo';

const HOST = 'app.leerna.example';

// The manifest, Info.plist and entitlements that Expo would write for a store build.
const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      ...EXPO_ENV,
      LEERNA_WEB_ORIGIN: `https://${HOST}/`,
    },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

const askedByLibraries = Object.keys(packages)
  .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
  .filter((file) => existsSync(file))
  .flatMap((file) => [
    ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
  ])
  .map(([, name]) => name);

test('Android is asked only for the network and the haptic tap', () => {
  const asked = new Set(askedByLibraries);
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
    else asked.add($['android:name']);
  }

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS is asked for nothing', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /Usage|Background/.test(key))).toEqual([]);
});

test('both phones claim the configured origin’s links, and Android only those of exercises', () => {
  const verified = manifest.application[0].activity[0]['intent-filter'].filter(
    (filter) => filter.$?.['android:autoVerify'] === 'true',
  );

  expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual([
    { 'android:scheme': 'https', 'android:host': HOST, 'android:pathPrefix': '/exercise/' },
  ]);
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
});

test('Android neither copies a student’s storage to another phone nor mirrors the French', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  });
});

test('a phone in dark mode leaves the app light', () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

  expect(theme.$.parent).toBe('Theme.AppCompat.Light.NoActionBar');
  expect(theme.item.find(({ $ }) => $.name === 'android:forceDarkAllowed')._).toBe('false');
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('Android’s HTTP client gets its timeouts before React Native starts', async () => {
  const source = 'package/android/app/src/main/java/com/helloworld/MainApplication.kt';
  const contents = String(execFileSync('tar', ['-xOzf', 'node_modules/expo/template.tgz', source]));
  const { mainApplication } = withNetworkTimeouts({}).mods.android;

  const { modResults } = await mainApplication({ modRequest: {}, modResults: { contents } });

  expect(modResults.contents).toMatch(
    /onCreate\(\).+setOkHttpClientFactory.+readTimeout\(20,.+loadReactNative\(this\)/s,
  );
});
