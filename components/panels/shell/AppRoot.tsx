import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { ServicesProvider } from '@/hooks/ServicesProvider';
import { relaunches } from '@/lib/device/launch';
import type { Services } from '@/lib/services';

interface Props {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, routes }: Props) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot key={useStore(relaunches)} context={routes} />
    </ServicesProvider>
  );
}
