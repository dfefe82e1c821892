import { doc, setDoc } from 'firebase/firestore/lite';

import { randomId } from '@/lib/device/random-id';
import type { Server } from '@/lib/firebase/server';

/** Returns the figure's id, which cannot be guessed: a solution's figure is as secret as its text. */
export async function saveFigure(server: Server, dataUri: string): Promise<string> {
  const id = randomId();
  await server.firestore((db) => setDoc(doc(db, 'figures', id), { dataUri, ownerUid: server.uid }));
  return id;
}
