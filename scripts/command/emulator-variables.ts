import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { fromRoot } from '@/scripts/runner/paths';
import { Problem } from '@/scripts/runner/problem';

const addressSchema = z.object({ port: z.int() }).transform(({ port }) => `127.0.0.1:${port}`);
const devConfigSchema = z.object({
  emulators: z.object({ auth: addressSchema, firestore: addressSchema }),
});

function defaultAddresses() {
  const config: unknown = JSON.parse(readFileSync(fromRoot('firebase.dev.json'), 'utf8'));
  return devConfigSchema.parse(config).emulators;
}

/** What points the Admin SDK at emulators, or null for a real project. A `demo-` one never is. */
export function emulatorVariables(projectId: string, env: Record<string, string | undefined>) {
  const given = { auth: env.FIREBASE_AUTH_EMULATOR_HOST, firestore: env.FIRESTORE_EMULATOR_HOST };
  if (!given.auth !== !given.firestore) {
    throw new Problem(
      'Set both FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST, or neither.',
    );
  }
  if (!given.auth && !projectId.startsWith('demo-')) return null;
  const { auth, firestore } = given.auth ? given : defaultAddresses();
  return {
    FIREBASE_AUTH_EMULATOR_HOST: auth,
    FIRESTORE_EMULATOR_HOST: firestore,
    METADATA_SERVER_DETECTION: 'none',
  };
}
