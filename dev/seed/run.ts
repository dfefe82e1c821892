import { DEV_PROJECT } from '@/dev/addresses';
import { countOf } from '@/scripts/command/count-of';
import { openProject } from '@/scripts/command/project';
import { type ExerciseEntry, starterCatalogueFolder } from '@/scripts/content/catalogue';
import { importCatalogue } from '@/scripts/content/import/import-catalogue';
import { describeOutcome } from '@/scripts/content/import/outcome';
import { formatProblems } from '@/scripts/content/problems';
import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import { runMain } from '@/scripts/runner/main';
import { Problem } from '@/scripts/runner/problem';

import { addActivity } from './activity';
import { providePeople } from './people';
import { sampleSolutionOf, takesOneMinute } from './samples';
import { despiteSampleVerdicts } from './verdicts';

function asSample(entry: ExerciseEntry): ExerciseEntry {
  return {
    ...entry,
    fields: takesOneMinute(entry.id) ? { ...entry.fields, unlockMinutes: 1 } : entry.fields,
    solution: sampleSolutionOf(entry.id) === 'none' ? undefined : entry.solution,
  };
}

runMain(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Problem(
      'The seed writes only to emulators: run `npm run dev`, or set FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.',
    );
  }
  const project = openProject(DEV_PROJECT);
  const people = await providePeople(project);
  if (people.editor.role !== 'editor') {
    return console.log('The sample editor has lost the role, so the catalogue stays as it is.');
  }

  // A half-written file is left out, and does not keep the app from starting.
  const { catalogue, problems } = readCatalogue(starterCatalogueFolder());
  if (problems.length > 0) console.log(formatProblems(problems));
  const exercises = catalogue.exercises.map(asSample);
  const run = { db: project.db, ownerUid: people.editor.id, publish: true };
  const outcomes = await despiteSampleVerdicts(run, exercises, () =>
    importCatalogue(run, { ...catalogue, exercises }),
  );
  const skipped = outcomes.filter(({ result }) => result === 'skipped');
  for (const outcome of skipped) console.log(describeOutcome(outcome));

  const loaded = outcomes.filter(({ kind, result }) => kind === 'exercise' && result !== 'skipped');
  const loadedIds = loaded.map(({ id }) => id);
  await addActivity(run, people, loadedIds);
  console.log(`Seeded ${countOf(loaded.length, 'exercise')}.`);
});
