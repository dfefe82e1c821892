import { parseArgs } from 'node:util';

import { tallyOf } from './command/count-of';
import { findEditor, findUser } from './command/people';
import { openProject } from './command/project';
import { runCommand } from './command/run-command';
import {
  findExerciseParts,
  findOwnedBy,
  giveTo,
  notOwnedBy,
  OWNED_KINDS,
} from './content/transfer';
import { Problem } from './runner/problem';

const USAGE =
  'npm run content:transfer -- --to WHO (--exercise ID | --from WHO | --unowned) --project ID';

runCommand(USAGE, async () => {
  const { values } = parseArgs({
    options: {
      to: { type: 'string' },
      exercise: { type: 'string' },
      from: { type: 'string' },
      unowned: { type: 'boolean' },
      project: { type: 'string' },
    },
  });
  const { to, exercise, from, unowned } = values;
  if (!to || [exercise, from, unowned].filter(Boolean).length !== 1) {
    throw new Problem(`Give --to and one of --exercise, --from and --unowned.\nUsage: ${USAGE}`);
  }

  const project = openProject(values.project);
  const { db } = project;
  const heir = await findEditor(project, to);
  const formerUid = from ? (await findUser(project, from)).id : null;
  const { own, colleagues } = exercise
    ? await findExerciseParts(db, exercise)
    : { own: await findOwnedBy(db, formerUid), colleagues: [] };
  const moved = notOwnedBy(own, heir.id);
  await giveTo(db, moved, heir.id);

  const tally = tallyOf(
    OWNED_KINDS,
    (kind) => moved.filter(({ ref }) => ref.parent.id === `${kind}s`).length,
  );
  console.log(`Gave ${tally} to ${heir.displayName} (${to}).`);
  for (const { ref } of notOwnedBy(colleagues, heir.id)) {
    console.log(`${ref.path} stays with the colleague who made it.`);
  }
  return true;
});
