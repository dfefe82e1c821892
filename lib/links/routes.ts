import { createURL } from 'expo-linking';

/** Stands for no exercise: the screen is opened with it, unseen, so that its page is warm. */
export const WARM_UP_ID = '_';

/** With a handout, « Exercice suivant » follows it. */
const within = (handoutId?: string) =>
  handoutId ? `?handout=${encodeURIComponent(handoutId)}` : '';

export const exerciseRoute = (id: string, handoutId?: string) =>
  `/exercise/${encodeURIComponent(id)}${within(handoutId)}`;

export const solutionRoute = (id: string, handoutId?: string) =>
  `${exerciseRoute(id)}/solution${within(handoutId)}`;

export const lessonRoute = (id: string) => `/lesson/${encodeURIComponent(id)}`;

export const handoutRoute = (id: string) => `/handout/${encodeURIComponent(id)}`;

/** An https link where there is an origin, since WhatsApp does not make `leerna://` tappable. */
export function exerciseLink(id: string, webOrigin: string | undefined): string {
  return webOrigin ? webOrigin + exerciseRoute(id) : createURL(exerciseRoute(id));
}

/** Where to go after signing in. The value comes from the address, so it may point anywhere. */
export function routeWithinApp(next: unknown): string {
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : '/';
}
