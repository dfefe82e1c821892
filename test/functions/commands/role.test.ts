import { emptyEmulators } from '@/test/support/admin';
import { createAccount, createStudent, readDocument } from '@/test/support/data';

import { runOnProject, writeTimes } from './project';

beforeEach(emptyEmulators);

test('grants the role by e-mail and removes it by phone number, as people type them', async () => {
  const { uid } = await createStudent({ email: 'awa@example.com', phoneNumber: '+221770000001' });
  const before = await readDocument(`users/${uid}`);

  const granted = await runOnProject('role', 'Awa@Example.com', 'editor');
  expect(granted).toMatchObject({ code: 0, stdout: expect.stringContaining('now has the editor') });
  expect(await readDocument(`users/${uid}`)).toEqual({ ...before, role: 'editor' });

  await runOnProject('role', '00221', '77', '000', '00', '01', 'student');
  expect(await readDocument(`users/${uid}`)).toEqual(before);
});

test.each([
  ['inconnu@example.com', 'editor', /No account signs in as inconnu@example.com/],
  ['nouveau@example.com', 'editor', /no profile yet/],
  ['nouveau@example.com', 'admin', /Usage: npm run role/],
])('refuses %s as %s', async (who, role, message) => {
  await createAccount({ email: 'nouveau@example.com' });
  expect(await runOnProject('role', who, role)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
  expect(await writeTimes()).toEqual({});
});
