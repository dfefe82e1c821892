import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar, StyleSheet, View } from 'react-native';

import { fonts } from '@/constants/design';

import { openApp, openSignedIn, ORIGIN } from './support/app';
import {
  followLink,
  goBack,
  isAndroid,
  SCREEN,
  setInsets,
  setKeyboardHeight,
  tap,
  wait,
} from './support/phone';
import { bodiesSentTo, server } from './support/server';
import { applyStyles, untranslatedClasses } from './support/styles';

const BARS = { top: 24, bottom: 48 };

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

/** Up to the edge of its window, since a modal has its own. */
function viewsAround(node) {
  if (!node || node.type === 'Modal') return [];
  return [...(typeof node.type === 'string' ? [node] : []), ...viewsAround(node.parent)];
}

const sumAround = (node, property: string) =>
  viewsAround(node.parent).reduce((sum, view) => sum + (styleOf(view)[property] ?? 0), 0);

beforeEach(applyStyles);

test('every class has a meaning on a phone', () => {
  // An automatic basis is a phone's default.
  expect(untranslatedClasses()).toEqual(['flex-auto']);
});

test('every screen of a student draws, in the app’s typeface', async () => {
  const log = jest.spyOn(console, 'log');

  await openSignedIn('/');
  for (const [route, name] of Object.entries({
    '/search': 'Recherche',
    '/handouts': 'Fiches',
    '/profile': 'Ton compte',
    '/profile/edit': 'Ton profil',
    '/profile/data': 'Tes données',
    '/subject/math': 'Mathématiques',
    '/lesson/derivation': 'Dérivation',
    '/handout/fiche': 'Tout réviser',
    '/exercise/tangente': 'Une tangente',
    '/exercise/tangente/solution': 'Corrigé',
    '/nowhere': 'Page introuvable',
  })) {
    await followLink(ORIGIN + route);
    expect(screen.getByRole('heading', { name })).toHaveStyle({ fontFamily: fonts.strong });
  }
  // NativeWind logs a class that arrives late and remounts its view.
  expect(log).not.toHaveBeenCalled();
});

describe.each([
  ['a screen', () => openApp(), 'Continuer'],
  ['a sheet', () => openSignedIn('/exercise/tangente').then(() => tap('Signaler')), 'Envoyer'],
])('the main button of %s', (_, open, name) => {
  test('clears the home bar, and sits as close above the keyboard', async () => {
    await open();
    const button = () => screen.getByRole('button', { name });
    const margin = sumAround(button(), 'paddingBottom');
    const lift = () => sumAround(button(), 'paddingBottom') - margin;

    setInsets(BARS);
    fireEvent(button(), 'layout', { persist() {}, nativeEvent: { layout: SCREEN } });
    expect(lift()).toBe(BARS.bottom);
    await setKeyboardHeight(300);
    expect(lift()).toBe(300);
    await setKeyboardHeight(0);
    expect(lift()).toBe(BARS.bottom);
  });
});

test('the report’s comment grows rather than scrolls, so that iOS brings it into view', async () => {
  await openSignedIn('/exercise/tangente');
  await tap('Signaler');

  expect(screen.getByLabelText(/^Commentaire/)).toHaveProp('scrollEnabled', false);
});

test('Home lies between the system’s bars, and pulling it down reads it again', async () => {
  await openSignedIn('/');

  setInsets(BARS);
  expect(sumAround(screen.getByText('Salut, Awa'), 'paddingTop')).toBeGreaterThan(BARS.top);
  expect(sumAround(screen.getByRole('tab', { name: 'Profil' }), 'paddingBottom')).toBe(BARS.bottom);

  server.requests = [];
  fireEvent(screen.root.findByType('RCTRefreshControl'), 'refresh');
  await wait();
  expect(bodiesSentTo(/runQuery/)).toContainEqual(expect.stringContaining('lessons'));
});

describe('the country list', () => {
  const field = () => screen.getByRole('combobox', { name: 'Pays' });
  // The list is a window of its own, which the hidden view that owns it does not hide.
  const mali = () =>
    viewsAround(screen.getByText('Mali', { includeHiddenElements: true })).find(
      (view) => view.props.role === 'menuitem',
    );

  async function openListAt(y: number) {
    View.prototype.measureInWindow.mockImplementation((tell) => tell(16, y, 328, 52));
    await tap('Pays', 'combobox');
    return sumAround(mali(), 'top');
  }

  beforeEach(() => openApp().then(() => tap('Téléphone', 'tab')));

  test('opens against its field, and above it near the foot of the screen', async () => {
    expect(Boolean(StatusBar.currentHeight)).toBe(isAndroid);

    const shift = await openListAt(300);
    expect(sumAround(mali(), 'paddingTop') + shift).toBeCloseTo(300 + 52, -1);
    fireEvent.press(mali());
    expect(field()).toHaveAccessibilityValue({ text: 'Mali' });

    await openListAt(600);
    expect(SCREEN.height - sumAround(mali(), 'paddingBottom') + shift).toBeCloseTo(600, -1);
    if (!isAndroid) return;
    await goBack();
    expect(field()).toBeCollapsed();
  });

  test('offers a screen reader each country as an action', () => {
    fireEvent(field(), 'accessibilityAction', { nativeEvent: { actionName: 'Mali' } });

    expect(field()).toHaveAccessibilityValue({ text: 'Mali' });
  });
});
