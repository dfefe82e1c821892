import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import type { Section } from '@/lib/editor/routes';
import { countExercises } from '@/lib/firebase/editor/exercises';
import { countOpenReports } from '@/lib/firebase/editor/reports';

import { editorQuery } from './editor-queries';

const COUNTS = editorQuery('queues');

/** What waits in each queue, counted again at each move through the console. */
export function useQueueCounts(): Partial<Record<Section, number>> {
  const { server, queries } = useAccount();
  const counts = useLoad({
    ...COUNTS,
    async queryFn() {
      const [verify, reports] = await Promise.all([
        countExercises(server, { solution: 'pending' }),
        countOpenReports(server),
      ]);
      return { verify, reports };
    },
  });
  const pathname = usePathname();
  useEffect(() => {
    void queries.invalidateQueries({ queryKey: COUNTS.queryKey }, { cancelRefetch: false });
  }, [queries, pathname]);
  return counts.data ?? {};
}
