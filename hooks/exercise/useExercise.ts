import { useEffect } from 'react';

import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { WARM_UP_ID } from '@/lib/links/routes';
import { exerciseQuery } from '@/lib/queries/exercises';

/** The exercise that a student opens: read again, counted as a view, and listed among the recent. */
export function useExercise(id: string) {
  const account = useAccount();
  const exercise = useLoad({ ...exerciseQuery(account, id), staleTime: 0 }, id !== WARM_UP_ID);
  const found = Boolean(exercise.data);

  useEffect(() => {
    if (!found) return;
    account.recents.add('exerciseIds', id);
    account.outbox.recordView(id);
    void account.sync.send(id);
  }, [account, found, id]);

  return exercise;
}
