import { complexityRankOf, type Exercise } from '@/core/schemas/exercise';

/** Published, with a verified solution, unless told. */
export function sampleExercise(id: string, fields: Partial<Exercise> = {}): Exercise {
  const { complexity = 'easy' } = fields;
  return {
    id,
    lessonId: 'lesson',
    subjectId: 'math',
    grade: 11,
    title: id,
    statement: 'Rien.',
    instructions: '',
    complexity,
    complexityRank: complexityRankOf(complexity),
    relevance: 3,
    unlockMinutes: 2,
    published: true,
    answerKeyStatus: 'verified',
    solutionIsDraft: false,
    viewCount: 0,
    completedCount: 0,
    likeCount: 0,
    shareCount: 0,
    ownerUid: null,
    version: 1,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}
