import { useState } from 'react';

import { SECOND } from '@/core/time';
import { hasUnsentWork } from '@/core/work/progress';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';
import { connection } from '@/lib/connection';

import { useAccount } from './AccountProvider';

/** The next student is waiting for the phone. */
const PATIENCE = 6 * SECOND;

/** Sends what waits, then signs out, or asks first if it could not. */
export function useSignOut() {
  const { session } = useServices();
  const { sync, outbox } = useAccount();
  const [doubt, setDoubt] = useState({ asking: false, offline: false, unsent: false });

  const start = useAction(async () => {
    const answered = await Promise.race([
      sync.refresh().then(() => !connection.getState().offline),
      new Promise<false>((resolve) => setTimeout(() => resolve(false), PATIENCE)),
    ]);
    const unsent = hasUnsentWork(outbox.store.getState());
    if (answered && !unsent) await session.signOut();
    else setDoubt({ asking: true, offline: !answered, unsent });
  });

  return {
    start,
    doubt,
    confirm: session.signOut,
    cancel: () => setDoubt({ ...doubt, asking: false }),
  };
}
