import { router } from 'expo-router';

import { takeLinkedRoute } from '@/lib/links/incoming-links';

/** A link to the running app goes the way of a tap. The router's own way cannot pass sign-in. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (initial) return path;
  router.navigate(takeLinkedRoute(path));
  return null;
}
