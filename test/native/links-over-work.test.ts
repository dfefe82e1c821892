import { screen } from '@testing-library/react-native';

import { openSignedIn, ORIGIN, signIn } from './support/app';
import { followLink, goBack, tap, wait } from './support/phone';

const countdown = () =>
  screen.getByText(/^Corrigé disponible dans/, { includeHiddenElements: true }).props.children;

test('not a second is gained while another screen covers the exercise', async () => {
  await openSignedIn('/exercise/tangente');

  await followLink(`${ORIGIN}/profile/data`);
  const whenCovered = countdown();
  await wait(300_000);
  expect(countdown()).toBe(whenCovered);

  await goBack();
  await wait(2_000);
  expect(countdown()).not.toBe(whenCovered);
});

test.each([
  ['a tab', '/', /Première/],
  ['a lesson', '/lesson/derivation', 'Filtres'],
])('a link closes the sheet left open on %s, and the time counts', async (_, route, opener) => {
  await openSignedIn(route);
  await tap(opener);

  await followLink(`${ORIGIN}/exercise/tangente`);
  const onArrival = countdown();
  await wait(5_000);

  expect(countdown()).not.toBe(onArrival);
  expect(screen.queryByLabelText('Fermer', { includeHiddenElements: true })).toBeNull();
});

test('a link that arrives after a sign-out opens for the next student', async () => {
  await openSignedIn('/profile');
  await tap('Se déconnecter');

  await followLink(`${ORIGIN}/exercise/tangente`);
  await signIn();

  expect(screen.getByRole('heading', { name: 'Une tangente' })).toBeOnTheScreen();
});
