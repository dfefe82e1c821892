import { screen } from '@testing-library/react-native';

import { openSignedIn, ORIGIN, signIn } from './support/app';
import { followLink, goBack, tap, wait } from './support/phone';

test('not a second is gained while another screen covers the exercise', async () => {
  await openSignedIn('/exercise/tangente');
  const countdown = () =>
    screen.getByText(/^Corrigé disponible dans/, { includeHiddenElements: true }).props.children;

  await followLink(`${ORIGIN}/profile/data`);
  const whenCovered = countdown();
  await wait(300_000);
  expect(countdown()).toBe(whenCovered);

  await goBack();
  await wait(2_000);
  expect(countdown()).not.toBe(whenCovered);
});

test('a link that arrives after a sign-out opens for the next student', async () => {
  await openSignedIn('/profile');
  await tap('Se déconnecter');

  await followLink(`${ORIGIN}/exercise/tangente`);
  await signIn();

  expect(screen.getByRole('heading', { name: 'Une tangente' })).toBeOnTheScreen();
});
