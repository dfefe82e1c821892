import { Timestamp } from 'firebase-admin/firestore';

import { type User, userSchema } from '@/core/schemas/user';
import { DAY } from '@/core/time';
import { parseDocument } from '@/functions/documents';
import type { Project } from '@/scripts/command/project';

import { SAMPLE_PEOPLE, type SampleAccount } from './accounts';

export type People = Record<keyof typeof SAMPLE_PEOPLE, User>;

async function provideUser({ auth, db }: Project, { email, password, profile }: SampleAccount) {
  const [known] = (await auth.getUsers([{ email }])).users;
  const { uid } = known ?? (await auth.createUser({ email, password }));
  const reference = db.doc(`users/${uid}`);
  const stored = parseDocument(userSchema, await reference.get());
  if (stored) return stored;

  const createdAt = Timestamp.fromMillis(Date.now() - 30 * DAY);
  const user = { ...profile, id: uid, authUid: uid, createdAt };
  await reference.create(user);
  return userSchema.parse(user);
}

/** Makes the sample accounts that are missing, and leaves the others as their users left them. */
export async function providePeople(project: Project): Promise<People> {
  return {
    seconde: await provideUser(project, SAMPLE_PEOPLE.seconde),
    premiere: await provideUser(project, SAMPLE_PEOPLE.premiere),
    terminale: await provideUser(project, SAMPLE_PEOPLE.terminale),
    editor: await provideUser(project, SAMPLE_PEOPLE.editor),
  };
}
