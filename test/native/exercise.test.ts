import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { openApp, openSignedIn, ORIGIN, redrawApp } from './support/app';
import {
  followLink,
  goBack,
  isAndroid,
  setAppState,
  setWindowFocus,
  tap,
  wait,
} from './support/phone';
import { bodiesSentTo, server } from './support/server';
import { pages } from './support/web-view';

const ROUTE = '/exercise/tangente';

const isScreenHeld = () => jest.requireMock('expo-keep-awake').heldTags.size > 0;

function secondsLeft() {
  const [, minutes, seconds] = /(\d+):(\d+)/.exec(
    screen.getByText(/^Corrigé disponible dans/).props.children,
  );
  return Number(minutes) * 60 + Number(seconds);
}

async function secondsCountedIn(seconds: number) {
  await wait();
  const before = secondsLeft();
  await wait(seconds * 1_000);
  return before - secondsLeft();
}

describe('the WebView', () => {
  test('the page that a list warmed shows the tapped exercise, up to its solution', async () => {
    await openSignedIn('/lesson/derivation');
    await wait();
    expect(pages).toMatchObject({ loads: 1, sources: [] });

    await tap(/Une tangente/);
    expect(pages).toMatchObject({ loads: 1, sources: ['Dérive $x^2$.'] });

    await wait(125_000);
    await tap('Voir le corrigé');
    expect(pages.sources).toEqual(['On trouve $2x$.']);
    expect(isScreenHeld()).toBe(false);
  });

  test('no time counts until the page has drawn the statement', async () => {
    pages.stuck = true;
    await openSignedIn(ROUTE);

    expect(await secondsCountedIn(10)).toBe(0);
  });
});

describe('on an exercise', () => {
  beforeEach(() => openSignedIn(ROUTE));

  const pullShade = (down: boolean) =>
    isAndroid ? setWindowFocus(!down) : setAppState(down ? 'inactive' : 'active');
  const leaveApp = (away: boolean) => setAppState(away ? 'background' : 'active');

  test.each([
    ['the notification shade', pullShade],
    ['another app', leaveApp],
  ])('%s pauses the timer and lets the screen sleep', async (_, cover) => {
    await cover(true);
    expect([await secondsCountedIn(10), isScreenHeld()]).toEqual([0, false]);

    await cover(false);
    expect([await secondsCountedIn(10), isScreenHeld()]).toEqual([10, true]);
  });

  test('leaving the app saves at once, with no timer or network left to do it', async () => {
    server.silent = true;
    await wait(3_000);
    const left = secondsLeft();

    await leaveApp(true);
    await openApp(ORIGIN + ROUTE);

    expect(left).toBeLessThan(120);
    expect(secondsLeft()).toBe(left);
  });

  test('a sheet pauses the timer, through a visit to another app, until it closes', async () => {
    await tap('Signaler');
    await setWindowFocus(false);
    await leaveApp(true);
    await leaveApp(false);
    expect(await secondsCountedIn(10)).toBe(0);

    await goBack();
    await setWindowFocus(true);
    expect(await secondsCountedIn(10)).toBe(10);
  });

  test('time counts on an enlarged figure, which a link to another exercise closes', async () => {
    const data = JSON.stringify({ type: 'enlarge', uri: 'data:image/png;base64,AA', caption: '' });
    await act(async () =>
      screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } }),
    );
    await setWindowFocus(false);
    expect([await secondsCountedIn(10), isScreenHeld()]).toEqual([10, true]);

    await followLink(`${ORIGIN}/exercise/variations`);
    expect(screen.queryByLabelText(/^Fermer/, { includeHiddenElements: true })).toBeNull();
  });

  test('an app drawn anew keeps its time, and leaves no twin syncing behind it', async () => {
    await wait(10_000);
    await leaveApp(true);
    const left = secondsLeft();

    await redrawApp();
    await followLink(ORIGIN + ROUTE);
    expect(secondsLeft()).toBe(left);

    server.requests = [];
    await leaveApp(false);
    await wait();
    expect(bodiesSentTo(/runQuery/).filter((body) => body.includes('attempts'))).toHaveLength(1);
  });

  test('sharing hands the system the title and the link, and counts once', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await tap('Partager');

    const [{ message }] = share.mock.lastCall;
    expect(message).toContain('Une tangente');
    expect(message).toContain(ORIGIN + ROUTE);
    expect(bodiesSentTo(/recordShare/)).toHaveLength(1);
  });

  test.each([
    ['is dismissed', async () => ({ action: 'dismissedAction' })],
    ...(isAndroid ? [] : [['never answers', () => new Promise(() => {})]]),
  ])('a share sheet that %s counts nothing and frees the timer', async (_, answer) => {
    jest.spyOn(Share, 'share').mockImplementation(answer);

    await tap('Partager');
    await wait(60_000);

    expect(await secondsCountedIn(10)).toBe(10);
    expect(bodiesSentTo(/recordShare/)).toEqual([]);
  });
});
