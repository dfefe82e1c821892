import { readdirSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { deleteApp, getApps } from 'firebase/app';
import { Dimensions, Linking } from 'react-native';

import { AppRoot } from '@/components/panels/shell/AppRoot';
import { createAuthMail } from '@/lib/firebase/auth-mail';
import { openFirebase } from '@/lib/firebase/open-firebase';
import { startTranslations } from '@/lib/i18n/translations';

import { AWA } from './documents';
import { SCREEN, setAppState, setWindowFocus, tap, wait } from './phone';
import { serve, server } from './server';
import { pages } from './web-view';

export const ORIGIN = 'https://app.leerna.example';

const settings = {
  firebase: { apiKey: 'key', projectId: 'demo-leerna', appId: 'app' },
  support: { whatsApp: '+221000000000', email: 'aide@example.com', website: ORIGIN },
  webOrigin: ORIGIN,
};

/** What Metro's `require.context` gives. */
const routes = Object.assign((file: string) => jest.requireActual(path.resolve('app', file)), {
  keys: () =>
    readdirSync('app', { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file}`),
});

let services;
let drawn;

/** Draws the app anew in the same JavaScript runtime, as Android does after reclaiming its window. */
export async function redrawApp() {
  drawn?.unmount();
  drawn = render(<AppRoot services={services} routes={routes} />);
  await wait(2_000);
}

async function killApp() {
  drawn?.unmount();
  await wait();
  await Promise.all(getApps().map(deleteApp));
  jest.clearAllTimers();
  await AsyncStorage.clear();
}

/** Starts the app from its icon or from a link. One that was running gets no time to save. */
export async function openApp(link: string | null = null) {
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await killApp();
  await AsyncStorage.multiSet(disk);
  jest.mocked(getLinkingURL).mockReturnValue(link);
  // A slow Android phone takes its time to tell.
  Linking.getInitialURL = () => new Promise((resolve) => setTimeout(resolve, 400, link));
  const firebase = openFirebase(settings.firebase);
  services = { settings, firebase, mail: createAuthMail(firebase) };
  await redrawApp();
}

export async function signIn() {
  fireEvent.changeText(screen.getByLabelText('Adresse e-mail'), AWA.email);
  fireEvent.changeText(screen.getByLabelText('Mot de passe'), AWA.password);
  await tap('Continuer');
}

export async function openSignedIn(route: string) {
  await openApp(ORIGIN + route);
  await signIn();
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = serve;
  const size = { ...SCREEN, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  startTranslations();
});

beforeEach(async () => {
  jest.spyOn(console, 'error').mockReset();
  Object.assign(server, { silent: false, requests: [] });
  Object.assign(pages, { loads: 0, stuck: false, fault: undefined, sources: [] });
  await setAppState('active');
  await setWindowFocus(true);
});

afterEach(async () => {
  await killApp();
  const logged = jest.mocked(console.error).mock.calls.flat();
  expect(logged.map((part) => part?.stack ?? part)).toEqual([]);
});
