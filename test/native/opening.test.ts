import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { BackHandler } from 'react-native';

import { openApp, openSignedIn, ORIGIN, redrawApp, signIn } from './support/app';
import { followLink, goBack, isAndroid, tap } from './support/phone';
import { bodiesSentTo, server } from './support/server';
import { pages } from './support/web-view';

const LINK = `${ORIGIN}/exercise/tangente`;

const expectHeading = (name: string) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

describe('stored sign-in', () => {
  test('a restart asks for no password, and the server still answers', async () => {
    await openSignedIn('/');

    await openApp();
    expectHeading('Salut, Awa');
    await followLink(LINK);

    expectHeading('Une tangente');
    expect(bodiesSentTo(/signInWithPassword/)).toHaveLength(1);
  });

  test('on a network that never answers, Home opens from the phone', async () => {
    await openSignedIn('/');
    server.silent = true;

    await openApp();

    expect(screen.getByRole('button', { name: /Mathématiques/ })).toBeOnTheScreen();
  });

  test('a sign-out lasts through a restart', async () => {
    await openSignedIn('/profile');
    await tap('Se déconnecter');

    await openApp();

    expect(screen.getByLabelText('Mot de passe')).toBeOnTheScreen();
  });
});

describe('links and Back', () => {
  test.each([LINK, 'leerna://exercise/tangente'])('%s starts the app, over Home', async (link) => {
    await openSignedIn('/');

    await openApp(link);
    expectHeading('Une tangente');
    await goBack();

    expectHeading('Salut, Awa');
  });

  test.each([
    ['starts the app', () => openApp(LINK)],
    ['finds it open', () => openApp().then(() => followLink(LINK))],
  ])('a link that %s signed out opens after sign-in, over Home', async (_, arrive) => {
    await arrive();

    await signIn();
    expectHeading('Une tangente');
    await goBack();

    expectHeading('Salut, Awa');
    if (!isAndroid) return;
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReset();
    await goBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back closes a sheet, and only then leaves its screen', async () => {
    await openSignedIn('/exercise/tangente');
    await tap('Signaler');
    expectHeading('Signaler un problème');

    await goBack();
    expect(screen.queryByText('Signaler un problème')).toBeNull();
    expectHeading('Une tangente');

    await goBack();
    expectHeading('Salut, Awa');
  });
});

describe('a crash', () => {
  test('the way back leads Home, even when the link that started the app caused it', async () => {
    await openSignedIn('/');
    pages.fault = new Error('Broken');
    await openApp(LINK);
    expectHeading('Leerna a rencontré un problème');
    jest.mocked(console.error).mockClear();

    await tap('Retour à l’accueil');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    await redrawApp();
    expectHeading('Salut, Awa');

    pages.fault = undefined;
    await followLink(LINK);
    expectHeading('Une tangente');
  });
});
