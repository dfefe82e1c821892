import { complexityRankOf, type ExerciseSummary } from '@/core/schemas/exercise';
import type { Lesson } from '@/core/schemas/lesson';

export function exercise(id: string, fields: Partial<ExerciseSummary> = {}): ExerciseSummary {
  const { complexity = 'easy' } = fields;
  return {
    ...{ id, title: id, lessonId: 'lesson', subjectId: 'math', grade: 11, createdAt: 0 },
    ...{ complexity, complexityRank: complexityRankOf(complexity), relevance: 3 },
    ...{ unlockMinutes: 10, answerKeyStatus: 'verified', solutionIsDraft: false },
    ...{ viewCount: 0, completedCount: 0, likeCount: 0, shareCount: 0 },
    ...fields,
  };
}

/** Holds one exercise, of the same id, unless told. */
export function lesson(id: string, order: number, fields: Partial<Lesson> = {}): Lesson {
  const place = { subjectId: 'math', grade: 11, ownerUid: null } as const;
  return { ...place, id, title: id, order, tracks: [], exerciseIds: [id], ...fields };
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

export const among = (doneIds: string[]) => (id: string) => doneIds.includes(id);
