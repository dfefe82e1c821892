import { parseArgs } from 'node:util';

import { countOf } from './command/count-of';
import { findEditor } from './command/people';
import { openProject } from './command/project';
import { runCommand } from './command/run-command';
import { starterCatalogueFolder } from './content/catalogue';
import { checkCatalogue } from './content/check/check-catalogue';
import { findMissingFigures } from './content/import/figures';
import { importCatalogue } from './content/import/import-catalogue';
import { describeOutcome, summarize } from './content/import/outcome';
import { type FileProblem, formatProblems } from './content/problems';
import { Problem } from './runner/problem';

const USAGE = 'npm run content:import -- [DIR] --owner WHO [--publish] --project ID';

function stopAt(problems: FileProblem[]) {
  if (problems.length === 0) return;
  const count = countOf(problems.length, 'problem');
  throw new Problem(`${formatProblems(problems)}\n${count}. Nothing was imported.`);
}

runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      owner: { type: 'string' },
      publish: { type: 'boolean', default: false },
      project: { type: 'string' },
    },
  });
  const [folder = starterCatalogueFolder(), extra] = positionals;
  if (extra) throw new Problem(`Name one folder, and quote a phone number.\nUsage: ${USAGE}`);
  if (!values.owner) throw new Problem(`Name an editor with --owner.\nUsage: ${USAGE}`);

  const project = openProject(values.project);
  const reading = checkCatalogue(folder);
  stopAt(reading.problems);
  const owner = await findEditor(project, values.owner);
  stopAt(await findMissingFigures(project.db, reading));

  const run = { db: project.db, ownerUid: owner.id, publish: values.publish };
  const outcomes = await importCatalogue(run, reading.catalogue, (latest, { done, total }) => {
    for (const outcome of latest) console.log(`[${done}/${total}] ${describeOutcome(outcome)}`);
  });
  console.log(`\n${summarize(outcomes)}`);
  for (const { result, kind, id, note } of outcomes) {
    if (result === 'skipped') console.log(`  ${kind} ${id}: ${note}`);
  }
  return true;
});
