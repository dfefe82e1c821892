import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';

import { withoutUserContent } from './without-user-content';

export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `leerna@${Constants.expoConfig?.version}`,
    // The native layer sends its own reports, with their messages and an id, past `beforeSend`.
    enableNative: false,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, taps and logs; sessions and client reports spend students' data.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: withoutUserContent,
  });
  return (error) => void captureException(error);
}
