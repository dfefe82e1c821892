import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { refusal } from '@/core/failure';
import { type Credentials, type Identity, isStrongEnough } from '@/core/schemas/credentials';

import type { Firebase } from './open-firebase';
import { request } from './request';
import { callFunction } from './server';
import { toFailure } from './to-failure';

export function watchIdentity({ auth }: Firebase, onChange: (identity: Identity | null) => void) {
  return onAuthStateChanged(auth, (user) =>
    onChange(user && { uid: user.uid, contact: user.email ?? user.phoneNumber ?? '' }),
  );
}

/** Signs in, or creates the account. Auth hides which of the two an address needs. */
export async function continueWithEmail({ auth }: Firebase, { email, password }: Credentials) {
  try {
    await request(() => signInWithEmailAndPassword(auth, email, password));
  } catch (error) {
    if (toFailure(error).reason !== 'wrong-password') throw error;
    if (!isStrongEnough(password)) throw refusal('weak-password');
    await request(() => createUserWithEmailAndPassword(auth, email, password));
  }
}

export async function requestPhoneCode(firebase: Firebase, phoneNumber: string) {
  await request(() => callFunction(firebase, 'requestPhoneCode', { phoneNumber }));
}

export async function continueWithPhoneCode(firebase: Firebase, phoneNumber: string, code: string) {
  const { token } = await request(() =>
    callFunction(firebase, 'verifyPhoneCode', { phoneNumber, code }),
  );
  await request(() => signInWithCustomToken(firebase.auth, token));
}

export function endSignIn({ auth }: Firebase): Promise<void> {
  return signOut(auth);
}
