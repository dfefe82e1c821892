import 'tsx/cjs';

import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { accents, colors } from './constants/design';
import { parseSettings, type Settings } from './core/settings';
import { version } from './package.json';
import { withLightTheme, withNetworkTimeouts } from './scripts/build/android-plugins';

const APP_ID = 'app.leerna';

/** The stores want a higher number with each upload: 1.2.3 is 10203. */
const BUILD_NUMBER = version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0);

export function describeApp(settings: Settings, projectRoot: string): ExpoConfig {
  const asset = (name: string) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  const linkHosts = settings.webOrigin ? [new URL(settings.webOrigin).hostname] : [];

  return {
    name: 'Leerna',
    slug: 'leerna',
    scheme: 'leerna',
    version,
    icon: asset('icon.png'),
    userInterfaceStyle: 'light',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      infoPlist: { CFBundleDevelopmentRegion: 'fr' },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // A backup restored on a second phone would count time under the first one's id.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        backgroundColor: accents.brand.color,
      },
      // Expo's template and the libraries ask for these, and the app uses none.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/exercise/' }],
      })),
    },
    web: {
      output: 'single',
      lang: 'fr',
      favicon: asset('favicon.png'),
      themeColor: colors.background,
      description: 'Cherche d’abord. Le corrigé vient ensuite.',
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // A phone set to Arabic shows French, which must not be mirrored.
      ['expo-localization', { supportedLocales: ['fr', 'en'], supportsRTL: false }],
      [
        'expo-splash-screen',
        { image: asset('splash.png'), imageWidth: 120, backgroundColor: colors.background },
      ],
    ],
    extra: { settings },
  };
}

export default ({ projectRoot }: ConfigContext) =>
  withNetworkTimeouts(withLightTheme(describeApp(parseSettings(process.env), projectRoot)));
