import { doc, type Firestore, serverTimestamp, writeBatch } from 'firebase/firestore/lite';

import { isSameContent } from '@/core/editor/form-values';
import { type HandoutValues, handoutValuesOf } from '@/core/editor/handout-form';
import type { Narrowing } from '@/core/editor/narrowing';
import { refusal } from '@/core/failure';
import { handoutItemIdOf, handoutSchema } from '@/core/schemas/handout';
import { fetchHandout } from '@/lib/firebase/handouts';
import type { Server } from '@/lib/firebase/server';

import { type Cursor, filtersOf, newestFirst, readPage } from './pages';

const itemOf = (db: Firestore, handoutId: string, exerciseId: string) =>
  doc(db, 'handoutItems', handoutItemIdOf(handoutId, exerciseId));

export function fetchHandoutPage(
  server: Server,
  narrowing: Pick<Narrowing, 'subjectId' | 'grade'>,
  after: Cursor,
) {
  return readPage(server, handoutSchema, 'handouts', [...filtersOf(narrowing), newestFirst], after);
}

/** Writes the handout and its items together, and returns its version. Safe to repeat. */
export async function saveHandout(server: Server, id: string, input: HandoutValues) {
  const { baseVersion, exerciseIds, ...fields } = input;
  const stored = await fetchHandout(server, id);
  if (stored && isSameContent(handoutValuesOf(stored), input)) return stored.version;
  // The rules hold the version too, but their refusal would not say why.
  if (stored && stored.version !== baseVersion) throw refusal('newer-version');

  const version = (stored?.version ?? 0) + 1;
  const origin = !stored && { id, ownerUid: server.uid, createdAt: serverTimestamp() };
  const dropped = stored?.exerciseIds.filter((each) => !exerciseIds.includes(each)) ?? [];
  await server.firestore((db) => {
    const batch = writeBatch(db);
    batch.set(doc(db, 'handouts', id), { ...origin, ...fields, version }, { merge: true });
    dropped.forEach((exerciseId) => batch.delete(itemOf(db, id, exerciseId)));
    exerciseIds.forEach((exerciseId, position) =>
      batch.set(itemOf(db, id, exerciseId), { handoutId: id, exerciseId, position }),
    );
    return batch.commit();
  });
  return version;
}

export async function deleteHandout(server: Server, id: string): Promise<void> {
  const stored = await fetchHandout(server, id);
  await server.firestore((db) => {
    const batch = writeBatch(db).delete(doc(db, 'handouts', id));
    stored?.exerciseIds.forEach((exerciseId) => batch.delete(itemOf(db, id, exerciseId)));
    return batch.commit();
  });
}
