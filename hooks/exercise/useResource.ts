import { useState } from 'react';

import { Failure } from '@/core/failure';
import { isVideoFile, type Resource } from '@/core/schemas/resource';
import { useAccount } from '@/hooks/account/AccountProvider';
import { showFailure } from '@/hooks/show-failure';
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
  const [state, setState] = useState<'unchecked' | 'sound' | 'playing' | 'broken'>('unchecked');

  /** Our own server tells a resource that is gone from a phone that is offline. */
  async function blameResourceOrNetwork(): Promise<void> {
    if (!connection.getState().offline) await sync.refresh();
    if (connection.getState().offline) throw new Failure('unreachable');
    setState('broken');
  }

  const open = useAction(async () => {
    // A second tap opens at once, in case the browser held back a tab that came late.
    const answer = state === 'sound' ? 'maybe' : await probe(resource.url);
    if (answer === 'gone') return setState('broken');
    if (answer === 'no-answer') return blameResourceOrNetwork();
    if (isVideoFile(resource)) return setState('playing');
    setState('sound');
    await openOutside(resource.url);
  });

  // To a browser, a site that shuts other pages out looks like one that is gone.
  const openAnyway = useAction(() => openOutside(resource.url));

  return {
    state,
    open,
    openAnyway,
    stopPlaying: () => setState('unchecked'),
    explainPlayerError() {
      setState('unchecked');
      blameResourceOrNetwork().catch((error: unknown) => showFailure(error, open.run));
    },
  };
}
