import { useStore } from 'zustand';

import { connection } from '@/lib/connection';

export function useOffline(): boolean {
  return useStore(connection, ({ offline }) => offline);
}
