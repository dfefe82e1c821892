import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT } from '@/dev/addresses';
import { emulatorEnv } from '@/dev/stack/config';

import { TEST_PORTS } from './addresses';

const env = Object.assign(process.env, emulatorEnv(TEST_PORTS.app));

initializeApp({ projectId: DEV_PROJECT });

export const db = getFirestore();
export const auth = getAuth();

/** Firestore's answer while a function that the last test left running holds a document. */
const LOCKED = 409;

async function remove(address: string, triesLeft = 5) {
  const response = await fetch(address, { method: 'DELETE' });
  if (response.status === LOCKED && triesLeft > 0) return remove(address, triesLeft - 1);
  if (!response.ok) throw new Error(`${address} answered ${await response.text()}`);
}

export async function emptyEmulators() {
  const project = `emulator/v1/projects/${DEV_PROJECT}`;
  await remove(`http://${env.FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`);
  await remove(`http://${env.FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`);
}
