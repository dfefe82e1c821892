import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { Problem } from '@/scripts/runner/problem';

import { emulatorVariables } from './emulator-variables';

export type Project = { auth: Auth; db: Firestore };

/** The project is never taken from the environment, where the last one used would linger. */
export function openProject(projectId: string | undefined): Project {
  if (!projectId) throw new Problem('Name the Firebase project with --project ID.');
  const emulators = emulatorVariables(projectId, process.env);
  Object.assign(process.env, emulators);
  if (emulators && !projectId.startsWith('demo-')) {
    console.log(
      `Using the emulator at ${emulators.FIRESTORE_EMULATOR_HOST}, not the real project.`,
    );
  }
  const app = initializeApp({ projectId });
  return { auth: getAuth(app), db: getFirestore(app) };
}
