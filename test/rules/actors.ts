import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';

import { DEV_PROJECT } from '@/dev/addresses';
import { emptyEmulators } from '@/test/support/admin';
import { createEditor, createStudent } from '@/test/support/data';

/** Each name is also a uid. `deleted` has only a token left; `leaving` is being deleted. */
export const ACTORS = [
  'nobody',
  'student',
  'classmate',
  'editor',
  'colleague',
  'deleted',
  'leaving',
] as const;
export type Actor = (typeof ACTORS)[number];

/** Each actor's own connection, filled by `setUpActors`. */
export const as = {} as Record<Actor, Firestore>;

export function setUpActors() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId: DEV_PROJECT, firestore: { rules } });
    for (const actor of ACTORS) {
      const context =
        actor === 'nobody'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      as[actor] = context.firestore() as unknown as Firestore;
    }
    await emptyEmulators();
    await createStudent({ uid: 'student' });
    await createStudent({ uid: 'classmate' });
    await createEditor({ uid: 'editor' });
    await createEditor({ uid: 'colleague' });
    await createEditor({ uid: 'leaving', deletionRequestedAt: Date.now() });
  });

  afterAll(() => environment.cleanup());
}

/** Any failure other than the rules' refusal is thrown. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
