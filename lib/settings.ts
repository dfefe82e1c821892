import Constants from 'expo-constants';

import type { Settings } from '@/core/settings';

/** The settings that `app.config.ts` checked when the app was built. */
export function readSettings(): Settings {
  return Constants.expoConfig?.extra?.settings as Settings;
}
