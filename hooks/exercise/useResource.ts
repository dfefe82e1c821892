import { useState } from 'react';

import { Failure } from '@/core/failure';
import { isVideoFile, type Resource } from '@/core/schemas/resource';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import { useLoad } from '@/hooks/useLoad';
import { connection } from '@/lib/connection';
import { openOutside } from '@/lib/links/open-outside';
import { probe } from '@/lib/links/probe';
import { resourcesQuery } from '@/lib/queries/catalogue';

export function useResources(exerciseId: string): Resource[] {
  return useLoad({ ...resourcesQuery(useAccount(), exerciseId), staleTime: 0 }).data ?? [];
}

/** Nothing is asked of a resource's address before the tap. */
export function useResource(resource: Resource) {
  const { sync } = useAccount();
  const [state, setState] = useState<'idle' | 'playing' | 'broken'>('idle');

  const open = useAction(async () => {
    const answer = await probe(resource.url);
    if (answer === 'no-answer') {
      // Our own server tells a host that is gone from a phone that is offline.
      if (!connection.getState().offline) await sync.refresh();
      if (connection.getState().offline) throw new Failure('unreachable');
    }
    if (answer !== 'maybe') return setState('broken');
    if (isVideoFile(resource)) return setState('playing');
    setState('idle');
    await openOutside(resource.url);
  });

  return { state, open, stopPlaying: () => setState('idle'), markBroken: () => setState('broken') };
}
