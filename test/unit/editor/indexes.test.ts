import { fixedFields, type Narrowing, SOLUTION_STATES } from '@/core/editor/narrowing';
import { indexes } from '@/firestore.indexes.json';

// The emulator answers without indexes, so a missing one would show only in production.

function fieldsOrderedNewestFirst(collection: string) {
  return indexes
    .filter(({ collectionGroup, fields }) => collectionGroup === collection && fields.length === 2)
    .filter(
      ({ fields: [, last] }) => last?.fieldPath === 'createdAt' && last.order === 'DESCENDING',
    )
    .map(({ fields: [first] }) => first?.fieldPath);
}

test.each(SOLUTION_STATES)('every field that narrows %s exercises has its index', (solution) => {
  const narrowing: Required<Narrowing> = {
    subjectId: 'math',
    grade: 11,
    lessonId: 'l',
    published: true,
    title: 't',
    ownerUid: 'u',
    solution,
  };
  const fields = fixedFields(narrowing).map(([field]) => field);
  expect(fieldsOrderedNewestFirst('exercises')).toEqual(expect.arrayContaining(fields));
});

test('so has every field that narrows handouts', () => {
  expect(fieldsOrderedNewestFirst('handouts')).toEqual(['subjectId', 'grade']);
});
