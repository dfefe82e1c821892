import { limit, orderBy, where } from 'firebase/firestore/lite';

import { type FilledHandout, handoutItemSchema, handoutSchema } from '@/core/schemas/handout';
import type { Grade } from '@/core/schemas/school';

import { onlyPublished } from './catalogue';
import { nullIfDenied, readInGroups, readLinked, readMany } from './reads';
import type { Server } from './server';

/** The rules look up each item's handout, and may look up only ten documents a query. */
const HANDOUTS_PER_QUERY = 8;

/** Returns the way to find each of these handouts' exercises, in order. */
async function fetchItems(server: Server, handoutIds: string[]) {
  const items = await readInGroups(handoutIds, HANDOUTS_PER_QUERY, (group) =>
    readMany(server, handoutItemSchema, 'handoutItems', where('handoutId', 'in', group)),
  );
  items.sort((a, b) => a.position - b.position);
  return (id: string) =>
    items.filter((item) => item.handoutId === id).map((item) => item.exerciseId);
}

/** Newest first. */
export async function fetchHandouts(server: Server, grade: Grade, most?: number) {
  const handouts = await readMany(
    server,
    handoutSchema,
    'handouts',
    where('grade', '==', grade),
    onlyPublished,
    ...(most ? [orderBy('createdAt', 'desc'), limit(most)] : []),
  );
  const exerciseIdsOf = await fetchItems(
    server,
    handouts.map(({ id }) => id),
  );
  return handouts
    .sort((a, b) => b.createdAt - a.createdAt)
    .map((handout): FilledHandout => ({ ...handout, exerciseIds: exerciseIdsOf(handout.id) }));
}

/** Also an unpublished one, for an editor. */
export async function fetchHandout(server: Server, id: string): Promise<FilledHandout | null> {
  const [handout, exerciseIdsOf] = await Promise.all([
    readLinked(server, handoutSchema, 'handouts', id),
    fetchItems(server, [id]).catch(nullIfDenied),
  ]);
  return handout && exerciseIdsOf && { ...handout, exerciseIds: exerciseIdsOf(id) };
}
