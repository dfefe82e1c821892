import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { hideToast, showToast } from '@/components/ui/toasts';
import { createSession, type Session } from '@/lib/account/session';
import type { Services } from '@/lib/services';
import { withBudget } from '@/lib/storage/budgeted-disk';

const NOTICES = {
  onWithdrawn: () => showToast({ message: t('exercise.withdrawn') }),
  onErased: () => showToast({ message: t('deletion.done') }),
  // Either way the last student's toast goes, and with it what its button would do.
  onSignedOut: (byChoice: boolean) =>
    byChoice ? hideToast() : showToast({ message: t('failure.signed-out') }),
};

const ServicesContext = createContext<(Services & { session: Session }) | null>(null);

export function ServicesProvider(props: { services: Services; children: ReactNode }) {
  const [value] = useState(() => ({
    ...props.services,
    session: createSession(props.services.firebase, withBudget(AsyncStorage), NOTICES),
  }));
  useEffect(() => value.session.start(), [value]);
  return <ServicesContext value={value}>{props.children}</ServicesContext>;
}

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
