import { parseArgs } from 'node:util';

import { countOf } from './command/count-of';
import { runCommand } from './command/run-command';
import { Problem } from './runner/problem';
import { starterCatalogueFolder } from './content/catalogue';
import { checkCatalogue } from './content/check/check-catalogue';
import { formatProblems } from './content/problems';

const USAGE = 'npm run content:check -- [DIR]';

runCommand(USAGE, () => {
  const [folder = starterCatalogueFolder(), extra] = parseArgs({
    allowPositionals: true,
  }).positionals;
  if (extra) throw new Problem(`Name one folder.\nUsage: ${USAGE}`);
  const { catalogue, checks, problems } = checkCatalogue(folder);
  if (problems.length > 0) {
    console.log(`${formatProblems(problems)}\n${countOf(problems.length, 'problem')}.`);
    return false;
  }
  const counts = [
    countOf(catalogue.lessons.length, 'lesson'),
    countOf(catalogue.exercises.length, 'exercise'),
    countOf(catalogue.handouts.length, 'handout'),
    countOf(checks.length, 'check'),
  ];
  console.log(`No problem in ${counts.join(', ')}.`);
  return true;
});
