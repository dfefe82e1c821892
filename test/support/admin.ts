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

export async function emptyEmulators() {
  const project = `emulator/v1/projects/${DEV_PROJECT}`;
  for (const address of [
    `http://${env.FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`,
    `http://${env.FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`,
  ]) {
    const response = await fetch(address, { method: 'DELETE' });
    if (!response.ok) throw new Error(`${address} answered ${await response.text()}`);
  }
}
