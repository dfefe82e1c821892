import { type QueryConstraint, where } from 'firebase/firestore/lite';

import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';
import { figureSchema } from '@/core/schemas/figure';
import { lessonSchema, subjectSchema } from '@/core/schemas/lesson';
import { resourceSchema } from '@/core/schemas/resource';
import type { Grade } from '@/core/schemas/school';

import { nullIfDenied, readInGroups, readLinked, readMany } from './reads';
import type { Server } from './server';

const IDS_PER_QUERY = 30;

export const onlyPublished = where('published', '==', true);

export function fetchSubjects(server: Server) {
  return readMany(server, subjectSchema, 'subjects');
}

export function fetchLessons(server: Server, grade: Grade) {
  return readMany(server, lessonSchema, 'lessons', where('grade', '==', grade));
}

export function fetchLesson(server: Server, id: string) {
  return readLinked(server, lessonSchema, 'lessons', id);
}

export function fetchLessonExercises(server: Server, lessonId: string) {
  const inLesson = where('lessonId', '==', lessonId);
  return readMany(server, exerciseSchema, 'exercises', inLesson, onlyPublished);
}

/** In no set order. */
export function fetchExercisesById(server: Server, ids: string[], ...filters: QueryConstraint[]) {
  // By the `id` field: with `documentId()`, one withdrawn exercise would deny the whole query.
  return readInGroups([...new Set(ids)], IDS_PER_QUERY, (group) =>
    readMany(server, exerciseSchema, 'exercises', where('id', 'in', group), ...filters),
  );
}

export function fetchPublishedExercises(server: Server, ids: string[]) {
  return fetchExercisesById(server, ids, onlyPublished);
}

export async function fetchExercise(server: Server, id: string): Promise<Exercise | null> {
  const exercise = await readLinked(server, exerciseSchema, 'exercises', id);
  return exercise?.published ? exercise : null;
}

export async function fetchResources(server: Server, exerciseId: string) {
  const ofExercise = where('exerciseId', '==', exerciseId);
  const found = await readMany(server, resourceSchema, 'resources', ofExercise).catch(nullIfDenied);
  return (found ?? []).sort((a, b) => a.position - b.position);
}

export async function fetchFigure(server: Server, id: string): Promise<string | null> {
  return (await readLinked(server, figureSchema, 'figures', id))?.dataUri ?? null;
}
