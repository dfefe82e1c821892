import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/panels/shell/AppRoot';
import { startCrashReports } from '@/lib/crash-reports/crash-reports';
import { startTranslations } from '@/lib/i18n/translations';
import type { Services } from '@/lib/services';

export function start(services: Services): void {
  void preventAutoHideAsync();
  startCrashReports(services.settings.sentryDsn);
  startTranslations();

  const routes = require.context('./app', true, /\.tsx$/);
  registerRootComponent(function Leerna() {
    return <AppRoot services={services} routes={routes} />;
  });
}
