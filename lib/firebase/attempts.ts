import {
  collection,
  doc,
  getDocs,
  limit,
  maximum,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { attemptIdOf, attemptSchema } from '@/core/schemas/attempt';
import type { WorkServer } from '@/core/work/deliveries';
import type { AttemptsById } from '@/core/work/known-attempts';

import type { Server } from './server';

/** Small enough for each page to meet its deadline on a weak network. */
const PAGE_SIZE = 500;

async function fetchAttempts(server: Server, changedAfter: number): Promise<AttemptsById> {
  const attempts: AttemptsById = {};
  let lastOfFullPage: QueryDocumentSnapshot | undefined;
  do {
    lastOfFullPage = await server.firestore(async (db) => {
      const { docs } = await getDocs(
        query(
          collection(db, 'attempts'),
          where('userId', '==', server.uid),
          where('updatedAt', '>', Timestamp.fromMillis(changedAfter)),
          orderBy('updatedAt'),
          ...(lastOfFullPage ? [startAfter(lastOfFullPage)] : []),
          limit(PAGE_SIZE),
        ),
      );
      for (const each of docs) attempts[each.get('exerciseId')] = attemptSchema.parse(each.data());
      return docs[PAGE_SIZE - 1];
    });
  } while (lastOfFullPage);
  return attempts;
}

export function workServerOf(server: Server): WorkServer {
  return {
    call: server.call,
    fetchAttempts: (changedAfter) => fetchAttempts(server, changedAfter),
    // With `maximum`, a repeated or late write can neither double nor lose time.
    saveSeconds: (exerciseId, { deviceId, own, total }) =>
      server.firestore((db) =>
        setDoc(
          doc(db, 'attempts', attemptIdOf(server.uid, exerciseId)),
          {
            userId: server.uid,
            exerciseId,
            secondsSpent: maximum(total),
            secondsByDevice: { [deviceId]: maximum(own) },
            updatedAt: serverTimestamp(),
          },
          { merge: true },
        ),
      ),
  };
}
