import { useState } from 'react';

import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';

import { useAccount } from './AccountProvider';

const CONFIRMING_WORD = /^\s*(supprimer|delete)\s*$/i;

export function useDeletion() {
  const { session } = useServices();
  const { server } = useAccount();
  const [word, setWord] = useState('');

  const erase = useAction(async () => {
    await server.call('deleteAccount', {});
    await session.eraseAndSignOut();
  });

  return { word, setWord, confirmed: CONFIRMING_WORD.test(word), erase };
}
