import {
  collection,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import type { ZodType } from 'zod';

import { fixedFields, type Narrowing } from '@/core/editor/narrowing';
import { parseDocument } from '@/lib/firebase/reads';
import type { Server } from '@/lib/firebase/server';

const PAGE_SIZE = 25;

export type Cursor = QueryDocumentSnapshot | null;

export interface Page<T> {
  items: T[];
  /** Where the next page starts. Null after the last. */
  next: Cursor;
}

export function filtersOf(narrowing: Narrowing) {
  return fixedFields(narrowing).map(([field, value]) => where(field, '==', value));
}

/** Firestore merges one index for each filtered field, so any mix of them can be ordered so. */
export const newestFirst = orderBy('createdAt', 'desc');

export function readPage<T>(
  server: Server,
  schema: ZodType<T>,
  collectionName: string,
  constraints: QueryConstraint[],
  after: Cursor,
): Promise<Page<T>> {
  return server.firestore(async (db) => {
    // One more than a page tells whether there is another.
    const range = [...(after ? [startAfter(after)] : []), limit(PAGE_SIZE + 1)];
    const { docs } = await getDocs(query(collection(db, collectionName), ...constraints, ...range));
    const shown = docs.slice(0, PAGE_SIZE);
    return {
      items: shown.map((each) => parseDocument(schema, each)),
      next: (docs.length > PAGE_SIZE && shown.at(-1)) || null,
    };
  });
}

/** Costs one read for each thousand documents. */
export function countAll(server: Server, collectionName: string, constraints: QueryConstraint[]) {
  return server.firestore(async (db) => {
    const counted = await getCount(query(collection(db, collectionName), ...constraints));
    return counted.data().count;
  });
}
