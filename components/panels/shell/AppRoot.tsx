import { ExpoRoot } from 'expo-router';
import { type ComponentProps, useState } from 'react';

import { ServicesProvider } from '@/hooks/ServicesProvider';
import { takeLinkedRoute } from '@/lib/links/incoming-links';
import type { Services } from '@/lib/services';

interface Props {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, routes }: Props) {
  // Left to find it on Android, the router loses the link on a slow phone and on the way to sign-in.
  const [firstRoute] = useState(takeLinkedRoute);
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} location={firstRoute} />
    </ServicesProvider>
  );
}
