import { z } from 'zod';

import { type FilledHandout, filledHandoutSchema } from '@/core/schemas/handout';
import type { Grade } from '@/core/schemas/school';
import { fetchHandout, fetchHandouts } from '@/lib/firebase/handouts';

import { findListed, type Sources } from './sources';
import { storedQuery } from './stored-query';

const LISTS = 'handouts';
const listSchema = z.array(filledHandoutSchema);
const copySchema = filledHandoutSchema.nullable();

export function handoutsQuery({ storage, server }: Sources, grade: Grade, most?: number) {
  const fetch = () => fetchHandouts(server, grade, most);
  return storedQuery(storage.copy, [LISTS, grade, most ?? 'all'], listSchema, fetch);
}

export function handoutQuery({ storage, server, queries }: Sources, id: string) {
  return {
    ...storedQuery(storage.copy, ['handout', id], copySchema, async () => {
      const handout = await fetchHandout(server, id);
      return handout?.published ? handout : null;
    }),
    // Shown at once from its list, but stale, so that it is read and kept on its own.
    initialData: () => findListed<FilledHandout>(queries, LISTS, id),
    initialDataUpdatedAt: 1,
  };
}
