import { exerciseLink, exerciseRoute, routeWithinApp, solutionRoute } from '@/lib/links/routes';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `leerna:/${path}` }));

test('a shared link is https where an origin is set, and else the app’s own', () => {
  expect(exerciseLink('abc', 'https://leerna.example')).toBe('https://leerna.example/exercise/abc');
  expect(exerciseLink('abc', undefined)).toBe('leerna://exercise/abc');
});

test('the handout follows from an exercise to its solution', () => {
  expect(exerciseRoute('abc', 'fiche')).toBe('/exercise/abc?handout=fiche');
  expect(solutionRoute('abc', 'fiche')).toBe('/exercise/abc/solution?handout=fiche');
});

test('an id from a link stays one part of the route', () => {
  expect(exerciseRoute('../a?b', 'c&d')).toBe('/exercise/..%2Fa%3Fb?handout=c%26d');
});

test('signing in leads on to a page of the app', () => {
  expect(routeWithinApp('/exercise/abc?handout=fiche')).toBe('/exercise/abc?handout=fiche');
});

test.each(['https://a.example', '//a.example', '/\\a.example', 'javascript:1', '', undefined])(
  'signing in leads home in place of %p',
  (next) => expect(routeWithinApp(next)).toBe('/'),
);
