import path from 'node:path';

import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import {
  EXERCISE,
  EXERCISE_ID,
  EXERCISE_PATH,
  HANDOUT,
  HANDOUT_ID,
  HANDOUT_PATH,
  LESSON,
  LESSON_ID,
  LESSON_PATH,
  writeCatalogue,
} from '@/test/support/content-files';

import { catalogueWith, problemsWith } from './reading';

const UNILLUSTRATED = EXERCISE.replace(/^!\[.*/gm, '');

test('paths give the ids, subject, grade and order', () => {
  const { lessons, handouts } = catalogueWith({ 'README.md': '# Notes', 'math/.~lock.md': '' });
  const place = { subjectId: 'math', grade: 11 };
  expect(lessons).toEqual([
    {
      id: LESSON_ID,
      fields: { ...place, title: 'Dérivation', order: 5, tracks: ['science', 'technical'] },
    },
  ]);
  expect(handouts).toMatchObject([
    {
      id: HANDOUT_ID,
      fields: { ...place, intro: 'Tout le chapitre en une séance.', exerciseIds: [EXERCISE_ID] },
    },
  ]);
});

test('tracks may be typed in French, without brackets', () => {
  const typed = LESSON.replace('[science, technical]', 'Scientifique, technique');
  expect(catalogueWith({ [LESSON_PATH]: typed })).toEqual(catalogueWith());
});

test('a name with accents and spaces gives a plain id', () => {
  const { exercises } = catalogueWith({
    'math/11/05-derivation/Dérivée d’un quotient.MD': EXERCISE,
  });
  expect(exercises.map(({ id }) => id)).toContain('math-11-derivation-derivee-d-un-quotient');
});

test.each([
  ['math', [1, 1, 1]],
  ['math/11/05-derivation', [1, 1, 0]],
  [EXERCISE_PATH, [1, 1, 0]],
  ['math/11/handouts', [0, 0, 1]],
])('%s can be read alone', (part, counts) => {
  const folder = writeCatalogue({ 'physics/10/01-forces/poids.md': 'En cours…' });
  const { catalogue, problems } = readCatalogue(path.join(folder, part));
  expect(problems).toEqual([]);
  expect(Object.values(catalogue).map(({ length }) => length)).toEqual(counts);
});

test('two paths that give one id are both refused', () => {
  const problems = problemsWith({
    'math/11/05-derivation/et-limites.md': EXERCISE,
    'math/11/06-derivation-et/lesson.md': LESSON,
    'math/11/06-derivation-et/limites.md': UNILLUSTRATED,
    'math/11/07-derivation/lesson.md': LESSON,
  });
  expect(problems).toEqual([
    expect.stringMatching(/^et-limites\.md:1: .*math-11-derivation-et-limites.*06-derivation-et/),
    expect.stringMatching(/^lesson\.md:1: .*07-derivation/),
    expect.stringMatching(/^limites\.md:1: .*05-derivation/),
    expect.stringMatching(/^lesson\.md:1: .*05-derivation/),
  ]);
});

test.each([
  ['maths/11/05-derivation/a.md', /math, physics, chemistry/],
  ['math/13/05-derivation/a.md', /10, 11, 12/],
  ['math/11/a.md', /matière\/classe\/leçon/],
  ['math/11/suites/a.md', /numéro de la leçon/],
  ['math/11/08-suites/a.md', /lesson\.md/],
  ['math/11/05-derivation/a.md.txt', /finir par « \.md »/],
  [`math/11/05-derivation/${'a'.repeat(120)}.md`, /128 caractères/],
])('a file at %s is not passed over', (name, problem) => {
  expect(problemsWith({ [name]: UNILLUSTRATED })).toEqual([expect.stringMatching(problem)]);
});

test.each([
  ['derivation/tangante', /^revisions\.md:5: .*« derivation\/tangante » n’existe pas/],
  ['Dérivation/tangente.md', /^revisions\.md:5: .*deux fois/],
])('a handout cannot also list %s', (name, problem) => {
  const handout = HANDOUT.replace('tangente\n', `tangente\n  - ${name}\n`);
  expect(problemsWith({ [HANDOUT_PATH]: handout })).toEqual([expect.stringMatching(problem)]);
});
