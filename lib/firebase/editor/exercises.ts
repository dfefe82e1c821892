import { FieldPath, where } from 'firebase/firestore/lite';

import {
  exerciseRequestOf,
  exerciseValuesOf,
  type WholeExercise,
} from '@/core/editor/exercise-form';
import type { Narrowing } from '@/core/editor/narrowing';
import { keysToSeek, titleMatches } from '@/core/editor/title-keys';
import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';
import { idSchema } from '@/core/schemas/fields';
import { solutionSchema } from '@/core/schemas/solution';
import { fetchResources } from '@/lib/firebase/catalogue';
import { readOne } from '@/lib/firebase/reads';
import type { Server } from '@/lib/firebase/server';

import { countAll, type Cursor, filtersOf, newestFirst, type Page, readPage } from './pages';

/** Keys that many titles share, and few of them match, cost at most this many pages a tap. */
const PAGES_SIFTED = 4;

/** Published or not. Newest first, except by title: no index could order every key. */
export async function fetchExercisePage(server: Server, narrowing: Narrowing, after: Cursor) {
  const { title: typed = '' } = narrowing;
  const byTitle = keysToSeek(typed).map((key) =>
    where(new FieldPath('titleKeys', key), '==', true),
  );
  const constraints = [...filtersOf(narrowing), ...(byTitle.length > 0 ? byTitle : [newestFirst])];

  const found: Page<Exercise> = { items: [], next: after };
  for (let sifted = 0; sifted < PAGES_SIFTED; sifted += 1) {
    const { items, next } = await readPage(
      server,
      exerciseSchema,
      'exercises',
      constraints,
      found.next,
    );
    found.items.push(...items.filter(({ title }) => titleMatches(title, typed)));
    found.next = next;
    if (!next || found.items.length >= items.length) break;
  }
  return found;
}

export function countExercises(server: Server, narrowing: Omit<Narrowing, 'title'>) {
  return countAll(server, 'exercises', filtersOf(narrowing));
}

export function fetchSolution(server: Server, exerciseId: string) {
  return readOne(server, solutionSchema, 'solutions', exerciseId);
}

export async function fetchWholeExercise(
  server: Server,
  id: string,
): Promise<WholeExercise | null> {
  if (!idSchema.safeParse(id).success) return null;
  const [exercise, solution] = await Promise.all([
    readOne(server, exerciseSchema, 'exercises', id),
    fetchSolution(server, id),
  ]);
  // After the exercise, so that they are never older than the version that a save will name.
  return exercise && { exercise, solution, resources: await fetchResources(server, id) };
}

/** A save like any other, so the server checks the owner, the version and the text. */
export async function publishExercise(server: Server, exercise: Exercise): Promise<void> {
  const values = exerciseValuesOf(exercise, await fetchResources(server, exercise.id));
  await server.call('saveExercise', { ...exerciseRequestOf(values), published: true });
}
