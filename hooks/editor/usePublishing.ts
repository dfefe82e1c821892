import { t } from 'i18next';
import { useState } from 'react';

import { toggled } from '@/core/editor/id-lists';
import { asFailure, type Failure } from '@/core/failure';
import type { Exercise } from '@/core/schemas/exercise';
import { useAccount } from '@/hooks/account/AccountProvider';
import { publishExercise } from '@/lib/firebase/editor/exercises';

import { readAgain } from './editor-queries';
import { useWrite } from './useWrite';

const AT_A_TIME = 3;

/** Publishes several of the listed exercises. One that is refused holds back no other. */
export function usePublishing(listed: Exercise[] = []) {
  const { server, queries } = useAccount();
  const [ticked, setTicked] = useState<string[]>([]);
  const [refused, setRefused] = useState<Record<string, Failure>>({});
  const candidates = listed.filter((each) => !each.published && each.ownerUid === server.uid);
  const chosen = candidates.filter(({ id }) => ticked.includes(id));
  const allChosen = chosen.length === candidates.length;

  async function publishOne(exercise: Exercise): Promise<boolean> {
    try {
      await publishExercise(server, exercise);
      return true;
    } catch (error) {
      const failure = asFailure(error);
      if (failure.kind !== 'refused' && failure.kind !== 'not-found') throw error;
      setRefused((others) => ({ ...others, [exercise.id]: failure }));
      return false;
    }
  }

  const publish = useWrite(async () => {
    setRefused({});
    let count = 0;
    try {
      for (let from = 0; from < chosen.length; from += AT_A_TIME) {
        const outcomes = await Promise.all(chosen.slice(from, from + AT_A_TIME).map(publishOne));
        count += outcomes.filter(Boolean).length;
      }
    } catch (error) {
      if (count > 0) void readAgain(queries);
      throw error;
    }
    setTicked([]);
    const done = t('editor:publishing.done', { count });
    const left = chosen.length - count;
    return left > 0 ? `${done} ${t('editor:publishing.refused', { count: left })}` : done;
  });

  return {
    ...{ candidates, chosen, allChosen, refused, publish },
    toggle: (id: string) => setTicked(toggled(ticked, id)),
    toggleAll: () => setTicked(allChosen ? [] : candidates.map(({ id }) => id)),
  };
}
