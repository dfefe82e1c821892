import { useNavigation } from 'expo-router';

import { showToast } from '@/components/ui/toasts';
import { asFailure } from '@/core/failure';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import type { Server } from '@/lib/firebase/server';

import { readAgain } from './editor-queries';

/**
 * A change to the catalogue. `write` returns the words that confirm it, or nothing if it wrote
 * nothing; every screen then shows the change. `leave` closes the page, if it is still on show.
 */
export function useWrite<Args extends unknown[]>(
  write: (server: Server, ...args: Args) => Promise<string | undefined>,
  leave?: () => void,
) {
  const { server, queries } = useAccount();
  const navigation = useNavigation();
  return useAction(async (...args: Args) => {
    const message = await write(server, ...args).catch(async (error: unknown) => {
      // Often because what the screen shows is out of date.
      if (['refused', 'not-found'].includes(asFailure(error).kind)) await readAgain(queries);
      throw error;
    });
    if (message === undefined) return;
    if (navigation.isFocused()) leave?.();
    await readAgain(queries);
    showToast({ message });
  });
}
