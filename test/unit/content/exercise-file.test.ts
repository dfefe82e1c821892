import fc from 'fast-check';

import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import {
  EXERCISE,
  EXERCISE_ID,
  EXERCISE_PATH,
  exerciseWith,
  LESSON_ID,
  writeCatalogue,
} from '@/test/support/content-files';

import { catalogueWith, problemsWith } from './reading';

test('an exercise file gives its fields, and its solution apart', () => {
  const [{ id, fields, solution, figures }] = catalogueWith().exercises;
  expect(id).toBe(EXERCISE_ID);
  expect(fields).toEqual({
    lessonId: LESSON_ID,
    title: 'Nombre dérivé et tangente',
    complexity: 'hard',
    relevance: 5,
    unlockMinutes: 5,
    resources: [{ type: 'link', title: 'Le cours', url: 'https://example.com/cours' }],
    statement: `Soit $f(x) = x^2$.\nCalcule $f'(3)$.\n\n![La courbe](figure:${figures[0].id})`,
    instructions: 'Justifie ta réponse.',
  });
  expect(solution).toBe(`On trouve $f'(3) = 6$.\n\n![La tangente](figure:${figures[1].id})`);
});

test('minutes, resources, checks and the solution are optional', () => {
  const file =
    '---\ntitle: 1.10\ncomplexity: easy\nrelevance: 1\nchecks:\n---\n## Énoncé\nA\n## Consignes\nB';
  expect(catalogueWith({ [EXERCISE_PATH]: file }).exercises).toMatchObject([
    { fields: { title: '1.10', unlockMinutes: 10, resources: [] }, solution: undefined },
  ]);
});

describe('reads as the clean file does', () => {
  test.each([
    ['CRLF and a BOM', `\uFEFF${EXERCISE.replaceAll('\n', '\r\n')}`],
    ['CR', EXERCISE.replaceAll('\n', '\r')],
    ['decomposed accents', EXERCISE.normalize('NFD')],
    ['blank lines around it', `\n\n${EXERCISE}\n \n`],
  ])('saved with %s', (_, file) => {
    expect(catalogueWith({ [EXERCISE_PATH]: file })).toEqual(catalogueWith());
  });

  test.each([
    ['## ENONCE', '## Énoncé'],
    ['## énoncé :', '## Énoncé'],
    ['##Consigne', '## Consignes'],
    ['# **CORRIGÉ**\u00A0:', '## Corrigé'],
    ['  ### Corrigé ###', '## Corrigé'],
    ['complexity: Difficile', 'complexity: hard'],
    ['Complexity\u00A0:\u00A0HARD ', 'complexity: hard'],
    ['relevance:5', 'relevance: 5'],
    ['unlockminutes: "5"   # court', 'unlockMinutes: 5'],
    ['et tangente  # à revoir', 'et tangente'],
    ['url:\n      https', 'url: https'],
    ['type: Lien', 'type: link'],
    ['(./courbe.svg)', '(courbe.svg)'],
  ])('typed %j', (typed, clean) => {
    expect(catalogueWith(exerciseWith({ [clean]: typed }))).toEqual(catalogueWith());
  });
});

describe('refuses by line, with the cause', () => {
  test.each([
    ['latin1', 2],
    ['utf16le', 1],
  ] as const)('a file in %s', (encoding, line) => {
    expect(problemsWith({ [EXERCISE_PATH]: Buffer.from(EXERCISE, encoding) })).toEqual([
      expect.stringMatching(`^tangente.md:${line}: .*pas en UTF-8`),
    ]);
  });

  test.each([
    ['Dérivée : tangente', 'Nombre dérivé et tangente', /:2: .*deux-points.*guillemets/],
    ['Exercice #2', 'Nombre dérivé et tangente', /:2: .*couperait ce titre/],
    ['*Tangente*', 'Nombre dérivé et tangente', /:2: .*guillemets/],
    ['complexity: dur', 'complexity: hard', /:3: .*easy \(facile\).*pas « dur »/],
    ['relevance: 4,5', 'relevance: 5', /:4: .*entier de 1 à 5, pas « 4,5 »/],
    ['relevance:', 'relevance: 5', /Il manque « relevance »/],
    ['relevance: 4', 'unlockMinutes: 5', /:5: .*deux fois/],
    ['minutes: 5', 'unlockMinutes: 5', /:5: Champ inconnu « minutes ».*unlockMinutes/],
    ['unlockMinutes: 61', 'unlockMinutes: 5', /:5: .*de 1 à 60/],
    ['http://', 'https://', /:9: .*resources\.url.*https/],
    ['\t- "2', '  - "2', /:11: .*tabulation/],
    ['Rappel\n## Énoncé', '## Énoncé', /:13: « Rappel » ne serait pas affiché/],
    ['### Conseils', '## Consignes', /Il manque la partie « ## Consignes »/],
    ['', 'Justifie ta réponse.', /:20: .*est vide/],
    ['## Énoncé', '## Corrigé', /:24: .*deux fois/],
    ['$\\inconnu$', "$f'(3)$", /:16: .*inconnu/],
    ['$\\frac{1}{2$', "$f'(3) = 6$", /:26: /],
  ])('%j for %j', (typed, clean, problem) => {
    expect(problemsWith(exerciseWith({ [clean]: typed }))).toEqual([
      expect.stringMatching(problem),
    ]);
  });

  test.each([
    ['a title', { tangente: 'e'.repeat(120) }, /:2: .*120 caractères/],
    ['a text', { Justifie: 'mot '.repeat(5_001) }, /:22: .*20.000/],
    ['a file', { Justifie: 'mot '.repeat(300_000) }, /:1: .*1 Mo/],
  ])('%s past its limit', (_, change, problem) => {
    expect(problemsWith(exerciseWith(change))).toEqual([expect.stringMatching(problem)]);
  });

  test('a file with no front matter', () => {
    expect(problemsWith({ [EXERCISE_PATH]: '' })).toEqual([expect.stringMatching(/:1: .*en-tête/)]);
  });
});

describe('a solution never shows with the statement', () => {
  test.each([
    '## Corigé',
    '## Correction',
    '### Corigé',
    '# Corrigé de l’exercice',
    '**Corrigé**',
    'II. Corrigé',
    'Corrigé : voir plus bas',
    'Solution :',
    '### Réponses',
  ])('%j is refused', (typed) => {
    expect(problemsWith(exerciseWith({ '## Corrigé': typed }))).toEqual([
      expect.stringMatching(/^tangente\.md:24: .*## Corrigé/),
    ]);
  });

  test.each(['### Solution tampon', 'Corrige l’erreur de Fatou.', 'Solution : 20 mL d’acide'])(
    '%j is ordinary text',
    (line) => {
      const [exercise] = catalogueWith(exerciseWith({ 'Justifie ta réponse.': line })).exercises;
      expect(exercise.fields.instructions).toBe(line);
    },
  );

  test('whatever one slip of the finger does to its heading', () => {
    const heading = '\n## Corrigé\n';
    const slip = fc.record({
      at: fc.nat(heading.length - 1),
      removed: fc.nat(2),
      added: fc.constantFrom('', ' ', '#', 'e', 'r', '\\', '-', '>'),
    });
    const staysHidden = fc.property(slip, ({ at, removed, added }) => {
      const typed = heading.slice(0, at) + added + heading.slice(at + removed);
      const folder = writeCatalogue(exerciseWith({ [`\n${heading}\n`]: typed }));
      const shown = readCatalogue(folder).catalogue.exercises.map(({ fields }) => fields);
      expect(JSON.stringify(shown)).not.toContain('trouve');
    });
    fc.assert(staysHidden, { seed: 5, numRuns: 200 });
  });
});
