import { parseArgs } from 'node:util';

import { userSchema } from '@/core/schemas/user';

import { findUser } from './command/people';
import { openProject } from './command/project';
import { runCommand } from './command/run-command';
import { Problem } from './runner/problem';

const USAGE = 'npm run role -- WHO editor|student --project ID';

runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const role = userSchema.shape.role.safeParse(positionals.at(-1)).data;
  // A phone number typed with spaces and no quotes arrives in pieces.
  const who = positionals.slice(0, -1).join(' ');
  if (!who || !role) throw new Problem(`Name a person and a role.\nUsage: ${USAGE}`);

  const project = openProject(values.project);
  const user = await findUser(project, who);
  const changes = user.role !== role;
  if (changes) await project.db.doc(`users/${user.id}`).update({ role });
  console.log(`${user.displayName} (${who}) ${changes ? 'now' : 'already'} has the ${role} role.`);
  if (changes && role === 'student') {
    console.log('Nobody can edit their content until `npm run content:transfer` hands it on.');
  }
  return true;
});
