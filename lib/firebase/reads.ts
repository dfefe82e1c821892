import {
  collection,
  doc,
  type DocumentSnapshot,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { ZodType } from 'zod';

import { asFailure } from '@/core/failure';
import { idSchema } from '@/core/schemas/fields';

import type { Server } from './server';

export function parseDocument<T>(schema: ZodType<T>, snapshot: DocumentSnapshot): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function readOne<T>(
  server: Server,
  schema: ZodType<T>,
  collectionName: string,
  id: string,
): Promise<T | null> {
  return server.firestore(async (db) => {
    const snapshot = await getDoc(doc(db, collectionName, id));
    return snapshot.exists() ? parseDocument(schema, snapshot) : null;
  });
}

export function readMany<T>(
  server: Server,
  schema: ZodType<T>,
  collectionName: string,
  ...constraints: QueryConstraint[]
): Promise<T[]> {
  return server.firestore(async (db) => {
    const { docs } = await getDocs(query(collection(db, collectionName), ...constraints));
    return docs.map((snapshot) => parseDocument(schema, snapshot));
  });
}

/** Reads side by side what one `in` query could not hold. */
export async function readInGroups<T>(
  ids: string[],
  groupSize: number,
  read: (group: string[]) => Promise<T[]>,
): Promise<T[]> {
  const groups = Array.from({ length: Math.ceil(ids.length / groupSize) }, (_, index) =>
    ids.slice(index * groupSize, (index + 1) * groupSize),
  );
  return (await Promise.all(groups.map(read))).flat();
}

/** The rules deny what is unknown and what is unpublished alike: to a student, it is not there. */
export function nullIfDenied(error: unknown): null {
  if (asFailure(error).kind === 'not-allowed') return null;
  throw error;
}

/** The id comes from a link, so it can be anything. */
export async function readLinked<T>(server: Server, schema: ZodType<T>, name: string, id: string) {
  if (!idSchema.safeParse(id).success) return null;
  return readOne(server, schema, name, id).catch(nullIfDenied);
}
