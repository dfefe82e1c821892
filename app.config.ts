import 'tsx/cjs';

import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { accents, colors } from './constants/design';
import { parseSettings, type Settings } from './core/settings';
import { version } from './package.json';

const APP_ID = 'app.leerna';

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
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APP_ID,
      // A backup restored on a second phone would count time under the first one's id.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        backgroundColor: accents.brand.color,
      },
      blockedPermissions: [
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
      ['expo-localization', { supportedLocales: ['fr', 'en'] }],
      [
        'expo-splash-screen',
        { image: asset('splash.png'), imageWidth: 120, backgroundColor: colors.background },
      ],
    ],
    extra: { settings },
  };
}

export default ({ projectRoot }: ConfigContext) =>
  describeApp(parseSettings(process.env), projectRoot);
