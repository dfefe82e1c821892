import { useStore } from 'zustand';

import { useServices } from '@/hooks/ServicesProvider';

export function useSession() {
  return useStore(useServices().session.store);
}
