import { type User, userSchema } from '@/core/schemas/user';
import { parseDocument } from '@/functions/documents';
import { Problem } from '@/scripts/runner/problem';

import { readLogin } from './login';
import type { Project } from './project';

export async function findUser({ auth, db }: Project, who: string): Promise<User> {
  // Each command's first request, so a wrong project or missing credentials end here.
  const { users } = await auth.getUsers([readLogin(who)]).catch((error: Error) => {
    throw new Problem(`The project's accounts cannot be read. ${error.message}`);
  });
  const [account] = users;
  if (!account) throw new Problem(`No account signs in as ${who}. They must sign up in the app.`);
  const user = parseDocument(userSchema, await db.doc(`users/${account.uid}`).get());
  if (!user) throw new Problem(`${who} has no profile yet. They must set one up in the app.`);
  if (user.deletionRequestedAt) throw new Problem(`The account of ${who} is being deleted.`);
  return user;
}

export async function findEditor(project: Project, who: string): Promise<User> {
  const user = await findUser(project, who);
  if (user.role === 'editor') return user;
  throw new Problem(`${who} is not an editor. Grant the role first with \`npm run role\`.`);
}
