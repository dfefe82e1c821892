import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** A site, or what expo-linking puts in its place. */
const BEFORE_ROUTE = /^(https?:\/\/[^/?]+|leerna:|exp:\/\/[^/?]+(\/--)?)\/*/;

/**
 * The route of the latest link. The phone then forgets it, so that a link that crashed the app is
 * not opened again by the restart.
 */
export function takeLinkedRoute(link = getLinkingURL()): string {
  clearInitialURL();
  return link && BEFORE_ROUTE.test(link) ? link.replace(BEFORE_ROUTE, '/') : '/';
}
