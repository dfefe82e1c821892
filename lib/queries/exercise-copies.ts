import { z } from 'zod';

import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';

import { checkLessons } from './catalogue';
import { findListed, type Sources } from './sources';

// An exercise is stored once, whichever list brought it, and a stored list holds only ids.
// So every exercise of a list opens offline, and a correction shows in every list.

/** Null marks one that was withdrawn. */
const copySchema = exerciseSchema.nullable();
const idsSchema = z.array(z.string());
const nameOf = (id: string) => `exercise:${id}`;

export const exerciseKeyOf = (id: string) => ['exercise', id];
export const LISTS = 'exercises';

export async function restoreExercises({ storage }: Sources, ids: string[]) {
  const copies = await storage.copy.readMany(ids.map(nameOf), copySchema);
  if (!copies.includes(undefined)) return copies;
  const earned = await storage.earned.readMany(ids.map(nameOf), copySchema);
  return copies.map((copy, index) => (copy === undefined ? earned[index] : copy));
}

export async function restoreExercise(sources: Sources, id: string) {
  return (await restoreExercises(sources, [id]))[0];
}

export async function restoreList(sources: Sources, name: string) {
  const ids = await sources.storage.copy.read(name, idsSchema);
  const copies = ids && (await restoreExercises(sources, ids));
  // With some evicted, what is left would pass for the whole list.
  return copies?.includes(undefined) ? undefined : copies?.filter((copy) => !!copy);
}

export function keepExercises({ storage }: Sources, exercises: Exercise[], listName?: string) {
  const values = exercises.map((each): [string, unknown] => [nameOf(each.id), each]);
  if (listName) values.push([listName, exercises.map(({ id }) => id)]);
  return storage.copy.writeMany(values);
}

export function findInLists({ queries }: Sources, id: string): Exercise | undefined {
  return findListed<Exercise>(queries, LISTS, id);
}

/** Stores the latest state of one exercise, and shows it in the lists that hold it. */
export function keepExercise(sources: Sources, id: string, latest: Exercise | null) {
  const { queries, storage } = sources;
  checkLessons(sources, id, latest);
  for (const [key, list] of queries.getQueriesData<Exercise[]>({ queryKey: [LISTS] })) {
    if (!list?.some((exercise) => exercise.id === id)) continue;
    const changed = list.flatMap((exercise) => (exercise.id === id ? (latest ?? []) : exercise));
    queries.setQueryData(key, changed, { updatedAt: queries.getQueryState(key)?.dataUpdatedAt });
  }
  return storage.copy.write(nameOf(id), latest);
}

/** From memory, else from the phone. */
export async function findKnown(sources: Sources, id: string) {
  const opened = sources.queries.getQueryData<Exercise | null>(exerciseKeyOf(id));
  return findInLists(sources, id) ?? opened ?? restoreExercise(sources, id);
}

/** A solution is read beside its statement, which must last as long as it does. */
export async function keepAsEarned(sources: Sources, id: string): Promise<void> {
  const known = await findKnown(sources, id);
  if (known) await sources.storage.earned.write(nameOf(id), known);
}
