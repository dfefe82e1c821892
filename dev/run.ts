import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { buildMarkupPage } from '@/scripts/build/markup-page';
import { beforeExit, runMain } from '@/scripts/runner/main';
import { fromRoot } from '@/scripts/runner/paths';
import { Problem } from '@/scripts/runner/problem';
import { runProgram } from '@/scripts/runner/programs';

import { portsAround } from './addresses';
import { startEmulators } from './emulators';
import { startAppServer } from './stack/app-server';
import { devAppPort } from './stack/places';
import { requireFreePorts, requirePrerequisites } from './stack/prerequisites';
import { welcome } from './stack/welcome';

/** What the functions print (the SMS too), Auth's reset links, and errors in rules or functions. */
const WORTH_SHOWING = /^> (?!.*"severity":"DEBUG")|To reset the password|ERROR|^⬢ {2}functions/;

async function startBackend(appPort: number, lan: boolean) {
  const data = fromRoot('dev/.data', String(appPort));
  mkdirSync(path.dirname(data), { recursive: true });
  const emulators = await startEmulators({
    appPort,
    lan,
    functions: 'watched',
    restoreFrom: existsSync(data) ? data : undefined,
    onLine: (line) => WORTH_SHOWING.test(line) && console.log(line),
  });

  // Not before now: emulators that are still starting would save less than they were given.
  beforeExit(async () => {
    console.log('\nSaving the data in dev/.data…');
    await emulators.save(data);
  });
  await runProgram('tsx', ['dev/seed/run.ts'], { env: emulators.env, onLine: console.log });
  return emulators.program;
}

runMain(async () => {
  const args = process.argv.slice(2);
  if (args.some((arg) => arg !== '--lan')) throw new Problem('Usage: npm run dev [-- --lan]');
  const lan = args.includes('--lan');
  const appPort = devAppPort();
  requirePrerequisites();
  await requireFreePorts(portsAround(appPort));

  console.log('Starting the emulators and bundling the app. The first time takes a minute or two.');
  await buildMarkupPage();
  const [backend, app] = await Promise.all([
    startBackend(appPort, lan),
    startAppServer(appPort, lan),
  ]);
  console.log(welcome(appPort, lan));

  throw await Promise.race([
    backend.succeeded.then(() => backend.problem('The emulators stopped.')),
    app.succeeded.then(() => app.problem('Expo stopped.')),
  ]);
});
