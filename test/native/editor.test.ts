import { fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '@/core/limits';

import { openApp, openSignedIn, ORIGIN } from './support/app';
import { AWA, DOCUMENTS } from './support/documents';
import { goBack, tap, wait } from './support/phone';
import { bodiesSentTo } from './support/server';

// Jest cannot run `import()`, which on a phone only requires a module of the same bundle.
jest.mock('@/lib/load-part', () => ({
  loadPart: (importing) =>
    importing.catch(() => jest.requireActual('@/components/panels/editor/editor-console')),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///plan.png', mimeType: 'image/png' }] }),
}));

// A picture that weighs one character a pixel.
jest.mock('expo-image-manipulator', () => {
  const contextOf = ({ width = 4000, height = 3000 }) => ({
    resize: contextOf,
    renderAsync: async () => ({
      ...{ width, height },
      saveAsync: async () => ({ base64: 'A'.repeat(width * height) }),
    }),
  });
  return { SaveFormat: { PNG: 'png', JPEG: 'jpeg' }, ImageManipulator: { manipulate: contextOf } };
});

const onExercise = { id: 'tangente', exerciseId: 'tangente', createdAt: 1 };
Object.assign(DOCUMENTS.users[0], { role: 'editor' });
Object.assign(DOCUMENTS.handouts[0], { ownerUid: AWA.uid });
Object.assign(DOCUMENTS, {
  solutions: [{ ...onExercise, text: 'On trouve $2x$.', status: 'pending' }],
  reports: [{ ...onExercise, reason: 'wrong_solution', state: 'open' }],
});

test('each list of the console opens its page, and Back retraces the way', async () => {
  await openSignedIn('/editor');
  await wait();
  for (const [section, row, title] of [
    [/^Matières/, /Position/, 'Matière'],
    [/^Leçons/, /Dérivation/, 'Leçon'],
    [/^Exercices/, /Une tangente/, 'Exercice'],
    [/^À vérifier/, /Une tangente/, 'Vérifier le corrigé'],
    [/^Fiches/, /Tout réviser/, 'Modifier la fiche'],
    [/^Signalements/, /Une tangente/, 'Exercice'],
  ]) {
    await tap(section);
    await tap(row);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await goBack();
    await goBack();
  }
});

test('a large PNG stays a PNG that fits, and the form outlives the app', async () => {
  const route = '/editor/exercises/new';
  await openSignedIn(route);
  await wait();
  const statement = screen.getByPlaceholderText(/l’énoncé/);
  expect(statement).toHaveProp('scrollEnabled', true);
  fireEvent.changeText(statement, 'Observe.');
  await tap('Figure');
  const [dataUri = ''] = /data:image\/png[^"]+/.exec(bodiesSentTo(/:commit/).join()) ?? [];
  expect(dataUri.length).toBeGreaterThan(LIMITS.figureLength / 2);
  expect(dataUri.length).toBeLessThanOrEqual(LIMITS.figureLength);

  await openApp(ORIGIN + route);
  await wait();
  expect(screen.getByDisplayValue(/^Observe\.\s!\[Figure\]\(figure:\w+\)/)).toBeOnTheScreen();
});
