import { showToast } from '@/components/ui/toasts';
import { asFailure } from '@/core/failure';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import type { Server } from '@/lib/firebase/server';

import { readAgain } from './editor-queries';

/**
 * A change to the catalogue. `write` returns the words that confirm it, or nothing if it wrote
 * nothing; every screen then shows the change.
 */
export function useWrite<Args extends unknown[]>(
  write: (server: Server, ...args: Args) => Promise<string | undefined>,
  onDone?: () => void,
) {
  const { server, queries } = useAccount();
  return useAction(async (...args: Args) => {
    const message = await write(server, ...args).catch(async (error: unknown) => {
      // Often because what the screen shows is out of date.
      if (['refused', 'not-found'].includes(asFailure(error).kind)) await readAgain(queries);
      throw error;
    });
    if (message === undefined) return;
    onDone?.();
    await readAgain(queries);
    showToast({ message });
  });
}
