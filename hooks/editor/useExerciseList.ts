import { useState } from 'react';

import type { Narrowing } from '@/core/editor/narrowing';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAfterPause } from '@/hooks/useAfterPause';
import { useLoad } from '@/hooks/useLoad';
import { countExercises, fetchExercisePage } from '@/lib/firebase/editor/exercises';

import { editorQuery } from './editor-queries';
import { usePages } from './usePages';

/** Exercises a page at a time, narrowed on the server: by `fixed`, then by the editor. */
export function useExerciseList(fixed: Narrowing = {}) {
  const { server } = useAccount();
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const asked = { ...narrowing, ...fixed, title: useAfterPause(narrowing.title?.trim() ?? '') };
  const pages = usePages(['exercises', asked], (_, after) =>
    fetchExercisePage(server, asked, after),
  );
  const countable = !!pages.more && !asked.title;
  const counted = useLoad(
    { ...editorQuery('count', asked), queryFn: () => countExercises(server, asked) },
    countable,
  );

  return {
    pages,
    /** Unknown for a title that fills more than a page. */
    total: pages.more ? counted.data : pages.data?.length,
    narrowing,
    narrow: (change: Narrowing) => setNarrowing((current) => ({ ...current, ...change })),
    clear: () => setNarrowing({}),
  };
}
