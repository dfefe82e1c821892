import { auth, emptyEmulators } from '@/test/support/admin';
import { createAccount, createEditor, createStudent, readDocument } from '@/test/support/data';

import { atOnce, call, outcome } from './call';

beforeAll(emptyEmulators);

const profile = { displayName: ' N’Dèye  Ba ', grade: 10, track: 'science' };

test('a double tap makes one student, with the name tidied', async () => {
  const { uid } = await createAccount();
  const [first, second] = await atOnce(2, () => call({ uid }, 'createProfile', profile));

  const stored = await readDocument(`users/${uid}`);
  expect(stored).toMatchObject({
    id: uid,
    authUid: uid,
    role: 'student',
    displayName: 'N’Dèye Ba',
  });
  expect(first).toEqual({ ...stored, createdAt: stored.createdAt.toMillis() });
  expect(second).toEqual(first);
});

test('a repeat resets neither the role nor the age', async () => {
  const editor = await createEditor();
  const user = await call(editor, 'createProfile', profile);
  expect(user).toMatchObject({ role: 'editor', createdAt: editor.createdAt });
});

test('the token of a deleted account makes no profile', async () => {
  const { uid } = await createAccount();
  await auth.deleteUser(uid);
  expect(await outcome({ uid }, 'createProfile', profile)).toBe('permission-denied');
  expect(await readDocument(`users/${uid}`)).toBeUndefined();
});

test('it cannot call off a deletion', async () => {
  const leaving = await createStudent({ deletionRequestedAt: Date.now() });
  expect(await outcome(leaving, 'createProfile', profile)).toBe('permission-denied');
});
