import { captureException, init } from '@sentry/react-native';

import { withoutUserContent } from './without-user-content';

export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, taps and logs; sessions and client reports spend students' data.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: withoutUserContent,
  });
  return (error) => void captureException(error);
}
