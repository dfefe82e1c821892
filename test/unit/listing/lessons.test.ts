import { lessonsOf, nextLesson, splitByTrack, summariseSubjects } from '@/core/listing/lessons';

import { among, idsOf, lesson } from './samples';

const lessons = [
  lesson('suites', 10),
  lesson('angles', 2, { tracks: ['science', 'technical'] }),
  lesson('degre', 1, { exerciseIds: ['degre', 'degre-2'] }),
  lesson('limites', 3, { tracks: ['science', 'technical', 'economics'] }),
  lesson('espace', 11, { tracks: ['science'] }),
  lesson('unwritten', 4, { exerciseIds: [] }),
  lesson('travail', 1, { subjectId: 'physics' }),
  lesson('alcanes', 1, { subjectId: 'chemistry', exerciseIds: [] }),
];

test('subjects keep their order, and count only what is published', () => {
  const subjects = (['math', 'chemistry', 'physics'] as const).map((id, index) => ({
    id,
    name: id,
    order: 9 - index,
    ownerUid: null,
  }));
  expect(summariseSubjects(subjects, lessons)).toEqual([
    { id: 'physics', lessonCount: 1, exerciseCount: 1 },
    { id: 'math', lessonCount: 5, exerciseCount: 6 },
  ]);
});

test.each([
  ['science', 'degre angles limites suites espace', ''],
  ['other', 'degre angles limites suites espace', ''],
  ['technical', 'degre angles limites suites', 'espace'],
  ['economics', 'degre limites suites', 'angles espace'],
  ['literature', 'degre suites', 'angles limites espace'],
] as const)('the %s track sees "%s", then "%s"', (track, first, rest) => {
  const { forTrack, others } = splitByTrack(lessonsOf('math', lessons), track);
  expect([idsOf(forTrack).join(' '), idsOf(others).join(' ')]).toEqual([first, rest]);
});

test.each([
  ['the one that follows', 'science', 'degre', [], 'angles'],
  ['not one that is finished', 'science', 'degre', ['angles'], 'limites'],
  ['not one with nothing published', 'science', 'limites', [], 'suites'],
  ['in the student’s track', 'literature', 'degre', [], 'suites'],
  ['an unfinished earlier one before another track’s', 'literature', 'suites', ['degre'], 'degre'],
  ['another track’s in the end', 'literature', 'suites', ['degre', 'degre-2'], 'espace'],
  ['none when all are done', 'science', 'degre', idsOf(lessons), undefined],
] as const)('the next lesson is %s', (_, track, id, done, expected) => {
  expect(nextLesson({ id, subjectId: 'math' }, lessons, track, among([...done]))?.id).toBe(
    expected,
  );
});
