import { useState } from 'react';

import type { WholeExercise } from '@/core/editor/exercise-form';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { fetchWholeExercise } from '@/lib/firebase/editor/exercises';

import { editorQuery } from './editor-queries';
import { useVerdict } from './useVerdict';

/** Null for an exercise with no solution to read. */
export function useSolvedExercise(id: string) {
  const { server } = useAccount();
  return useLoad({
    ...editorQuery('review', id),
    async queryFn() {
      const whole = await fetchWholeExercise(server, id);
      return whole?.solution ? whole : null;
    },
  });
}

const textsOf = ({ exercise, solution }: WholeExercise) =>
  JSON.stringify([exercise.statement, exercise.instructions, solution?.text]);

/** The text under review never changes beneath its reader: a newer one waits to be asked for. */
export function useReview(latest: WholeExercise, onVerified: () => void) {
  const [read, setRead] = useState(latest);
  const verdict = useVerdict(onVerified);
  const changed = textsOf(read) !== textsOf(latest);
  const shown = changed ? read : latest;
  return {
    shown,
    changed,
    showLatest: () => setRead(latest),
    verify: { busy: verdict.busy, run: () => verdict.run(shown) },
  };
}
