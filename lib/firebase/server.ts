import { signOut } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import {
  type Call,
  type CallableName,
  type CallableOutput,
  type CallableRequest,
  CALLABLES,
} from '@/core/callables';
import { Failure } from '@/core/failure';

import type { Firebase } from './open-firebase';
import { request } from './request';
import { toFailure } from './to-failure';

/** The server as one account sees it. */
export interface Server {
  uid: string;
  call: Call;
  firestore<T>(send: (db: Firestore) => Promise<T>): Promise<T>;
}

export async function callFunction<N extends CallableName>(
  { functions }: Firebase,
  name: N,
  input: CallableRequest<N>,
): Promise<CallableOutput<N>> {
  // The SDK would send a field left undefined as null, which the schemas refuse.
  const defined: unknown = JSON.parse(JSON.stringify(input ?? {}));
  const { data } = await httpsCallable(functions, name)(defined);
  return CALLABLES[name].output.parse(data) as CallableOutput<N>;
}

export function serverFor(firebase: Firebase, uid: string): Server {
  const { auth, db } = firebase;

  /** On a shared phone, one student's request must never leave with another's token. */
  function ownUser() {
    if (auth.currentUser?.uid !== uid) throw new Failure('signed-out');
    return auth.currentUser;
  }

  /** Without this, a token that cannot be refreshed offline would look like a sign-out. */
  async function refreshToken(force: boolean): Promise<void> {
    await ownUser()
      .getIdToken(force)
      .catch(async (error: unknown) => {
        const { kind, reason } = toFailure(error);
        if (kind !== 'signed-out' && reason !== 'account-disabled') throw error;
        if (auth.currentUser?.uid === uid) await signOut(auth);
      });
  }

  function asAccount<T>(send: () => Promise<T>) {
    return async function trySending(isGivenUp: () => boolean, newToken = false): Promise<T> {
      await auth.authStateReady();
      await refreshToken(newToken);
      ownUser();
      // On a silent network Auth can take a minute to start, while requests pile up behind it.
      if (isGivenUp()) throw new Failure('unreachable');
      return send().catch((error: unknown) => {
        // A phone whose clock was set back takes an expired token for a valid one.
        if (newToken || toFailure(error).kind !== 'signed-out') throw error;
        return trySending(isGivenUp, true);
      });
    };
  }

  return {
    uid,
    call: (name, input) =>
      request(
        asAccount(() => callFunction(firebase, name, input)),
        { toFunctions: true },
      ),
    firestore: (send) => request(asAccount(() => send(db))),
  };
}
