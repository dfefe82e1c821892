import { LESSON_FORM, lessonValuesOf } from '@/core/editor/catalogue-forms';
import { EXERCISE_FORM, newExerciseValues } from '@/core/editor/exercise-form';
import { HANDOUT_FORM, handoutValuesOf } from '@/core/editor/handout-form';
import { moved } from '@/core/editor/id-lists';
import { afterVoidedVerdict, solutionValuesOf } from '@/core/editor/solution-form';
import { solutionSchema } from '@/core/schemas/solution';

const typed = { lessonId: 'l', title: 'Titre', statement: 'Énoncé', instructions: 'Consignes' };
const withMinutes = (unlockMinutes: string) =>
  EXERCISE_FORM.rules.safeParse(newExerciseValues('e', { ...typed, unlockMinutes }));

test.each([
  ['1', 1],
  [' 60 ', 60],
  ['05', 5],
  ['10 min', 10],
  ['15mn ', 15],
  ['5 Minutes', 5],
])('« %s » minutes are %i', (text, minutes) => {
  expect(withMinutes(text).data?.unlockMinutes).toBe(minutes);
});

test.each(['', '0', '61', '2,5', '1e1', '0x10', 'dix', '1 h', '1 min 30'])(
  '« %s » minutes get their message',
  (text) => {
    expect(withMinutes(text).error?.issues).toMatchObject([
      { path: ['unlockMinutes'], message: 'unlockMinutes' },
    ]);
  },
);

test.each([
  ['Calculer $1 + 1$.\r\n**Corrigé**\r\nOn trouve 2.', ['holdsSolution']],
  ['Calculer $1 + 1$.\nCorrection : on trouve 2.', ['holdsSolution']],
  ['### Solution tampon\nCalculer son pH.', undefined],
])('a statement pasted with its solution is refused: %j', (statement, messages) => {
  const { error } = EXERCISE_FORM.rules.safeParse(newExerciseValues('e', { ...typed, statement }));
  expect(error?.issues.map(({ message }) => message)).toEqual(messages);
});

test('an empty position is not taken for 0', () => {
  const values = lessonValuesOf(null, { title: 'Suites', order: '' });
  expect(LESSON_FORM.rules.safeParse(values).error?.issues).toMatchObject([
    { message: 'position' },
  ]);
});

test.each([
  [true, [], false],
  [true, ['tangente'], true],
  [false, [], true],
])(
  'a handout, published: %s, with the exercises %j, saves: %s',
  (published, exerciseIds, saves) => {
    const values = handoutValuesOf(null, { title: 'Réviser', published, exerciseIds });
    expect(HANDOUT_FORM.rules.safeParse(values).success).toBe(saves);
  },
);

test('stored starting values that no longer fit are ignored', () => {
  expect(newExerciseValues('e', { grade: 9 })).toEqual(newExerciseValues('e', {}));
});

describe('a solution typed together with a new statement', () => {
  const stored = { id: 'e', exerciseId: 'e', text: 'Six.', status: 'verified', version: 2 };
  const read = solutionValuesOf('e', solutionSchema.parse(stored));
  const now = solutionSchema.parse({ ...stored, status: 'pending', version: 3 });

  test('follows the version that the statement made, and is not verified by it', () => {
    expect(afterVoidedVerdict(read, read, now)).toEqual({ status: 'pending', baseVersion: 3 });
  });

  test('does not follow a version with another text', () => {
    expect(afterVoidedVerdict(read, read, { ...now, text: 'Sept.' }).baseVersion).toBe(2);
  });

  test('does not follow from a draft that was already behind', () => {
    expect(afterVoidedVerdict({ ...read, baseVersion: 1 }, read, now).baseVersion).toBe(1);
  });
});

test.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
] as const)('moving %s by %i gives %s', (id, step, order) => {
  expect(moved([...'abc'], id, step).join('')).toBe(order);
});
