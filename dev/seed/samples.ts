import { createHash } from 'node:crypto';

import type { SolutionState } from '@/core/editor/narrowing';
import type { Counts, Exercise } from '@/core/schemas/exercise';
import type { ReportReason } from '@/core/schemas/report';

import { ONE_MINUTE_EXERCISES, type SAMPLE_PEOPLE } from './accounts';

// Made-up facts, so that every filter, sort and screen has something to show.

/** From 0 up to 1, and the same at every run however the catalogue grows. */
export function chance(exerciseId: string, topic: string): number {
  return createHash('sha256').update(`${topic} ${exerciseId}`).digest().readUInt32BE() / 2 ** 32;
}

export function takesOneMinute(exerciseId: string): boolean {
  return ONE_MINUTE_EXERCISES.some(({ id }) => id === exerciseId);
}

/** The lesson that a newcomer opens first shows every label. */
const CHOSEN_SOLUTIONS: Record<string, SolutionState> = {
  'math-11-derivation-calculs-de-derivees': 'verified',
  'math-11-derivation-polynome-degre-trois': 'verified',
  'math-11-derivation-atelier-de-karite': 'pending',
  'math-11-derivation-asymptote-oblique': 'draft',
  'math-11-derivation-bassin-du-maraicher': 'none',
};

export function sampleSolutionOf(exerciseId: string): SolutionState {
  const draw = takesOneMinute(exerciseId) ? 1 : chance(exerciseId, 'solution');
  const drawn = draw < 0.04 ? 'none' : draw < 0.12 ? 'pending' : 'verified';
  return CHOSEN_SOLUTIONS[exerciseId] ?? drawn;
}

export type SampleProgress = 'done' | 'unlocked' | 'half-worked';

const CHOSEN_PROGRESS: Record<string, SampleProgress> = {
  'math-11-derivation-calculs-de-derivees': 'done',
  'math-11-derivation-atelier-de-karite': 'unlocked',
  'math-11-derivation-polynome-degre-trois': 'half-worked',
};

/** How far the Première student has come with an exercise. */
export function progressOn({ id, grade }: Exercise): SampleProgress | undefined {
  const hasSolution = ['verified', 'pending'].includes(sampleSolutionOf(id));
  if (grade !== 11 || !hasSolution || takesOneMinute(id)) return undefined;
  const draw = chance(id, 'progress');
  return CHOSEN_PROGRESS[id] ?? (draw < 0.2 ? 'done' : draw < 0.25 ? 'unlocked' : undefined);
}

export function countsFor({ id, relevance, complexityRank }: Exercise): Counts {
  const viewCount = Math.round(20 + relevance * 300 * chance(id, 'views') ** 2);
  const share = (topic: string, most: number) =>
    Math.ceil(viewCount * most * (0.3 + 0.7 * chance(id, topic)));
  return {
    viewCount,
    completedCount: share('done', 0.6 / complexityRank),
    likeCount: share('likes', 0.2),
    shareCount: share('shares', 0.05),
  };
}

export const SAMPLE_REPORTS: {
  exerciseId: string;
  from: keyof typeof SAMPLE_PEOPLE;
  reason: ReportReason;
  comment: string | null;
  daysAgo: number;
}[] = [
  {
    exerciseId: 'math-11-derivation-atelier-de-karite',
    from: 'premiere',
    reason: 'wrong_solution',
    comment: 'Je ne trouve pas le même bénéfice maximal que le corrigé.',
    daysAgo: 1,
  },
  {
    exerciseId: 'math-11-derivation-atelier-de-karite',
    from: 'terminale',
    reason: 'typo',
    comment: null,
    daysAgo: 4,
  },
  {
    exerciseId: 'math-10-equations-allee-du-jardin',
    from: 'seconde',
    reason: 'other',
    comment: 'On n’a pas encore vu la forme canonique en classe.',
    daysAgo: 3,
  },
  {
    exerciseId: 'math-12-probabilites-sacs-de-cacao',
    from: 'terminale',
    reason: 'wrong_statement',
    comment: 'Il me semble qu’il manque une donnée pour la dernière question.',
    daysAgo: 2,
  },
];
