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
  async function refreshToken(): Promise<void> {
    await ownUser()
      .getIdToken()
      .catch(async (error: unknown) => {
        const { kind, reason } = toFailure(error);
        if (kind !== 'signed-out' && reason !== 'account-disabled') throw error;
        if (auth.currentUser?.uid === uid) await signOut(auth);
      });
  }

  function asAccount<T>(send: () => Promise<T>): Promise<T> {
    return request(async () => {
      await auth.authStateReady();
      await refreshToken();
      ownUser();
      return send();
    });
  }

  return {
    uid,
    call: (name, input) => asAccount(() => callFunction(firebase, name, input)),
    firestore: (send) => asAccount(() => send(db)),
  };
}
