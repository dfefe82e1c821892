import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { inOrderOf } from '@/core/listing/sorts';
import type { Exercise } from '@/core/schemas/exercise';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { fetchExercisesById } from '@/lib/firebase/catalogue';

import { editorQuery } from './editor-queries';

/** A handout's exercises, in its order. One that was just picked is not read again. */
export function useHandoutExercises(ids: string[]) {
  const { server } = useAccount();
  const [picked, setPicked] = useState<Exercise[]>([]);
  const toRead = ids.filter((id) => !picked.some((each) => each.id === id)).sort();
  const load = useLoad<Exercise[], unknown[]>({
    ...editorQuery('chosen', toRead),
    queryFn: () => fetchExercisesById(server, toRead),
    placeholderData: keepPreviousData,
  });
  const known = load.data && [...picked, ...load.data];
  return {
    ...load,
    data: known && inOrderOf(ids, known),
    notePicked: (exercise: Exercise) => setPicked([exercise, ...picked]),
  };
}
