import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { runProgram, startProgram } from '@/scripts/runner/programs';

import { DEV_PROJECT, LOOPBACK, portsAround } from './addresses';
import { CLI_ENV, emulatorEnv, stackConfig } from './stack/config';
import { bundleDevFunctions } from './stack/functions-bundle';
import { stackFiles } from './stack/places';
import { requireFreePorts, requirePrerequisites } from './stack/prerequisites';

interface EmulatorOptions {
  appPort: number;
  /** Whether the functions run beside Auth and Firestore, and follow changes to their source. */
  functions: 'off' | 'built' | 'watched';
  /** Lets other devices on the network call the emulators. */
  lan?: boolean;
  /** A folder that `save` wrote. */
  restoreFrom?: string;
  onLine?: (line: string) => void;
}

const READY = 'All emulators ready';
// The CLI goes on to say that it is ready, with no function to serve.
const BROKEN_FUNCTIONS = 'Failed to load function definition';

/** Production hides whether an e-mail has an account; the emulator does so only when asked. */
async function enableEmailPrivacy(authPort: number) {
  const url = `http://${LOOPBACK}:${authPort}/emulator/v1/projects/${DEV_PROJECT}/config`;
  const response = await fetch(url, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) throw new Error(`Auth refused its settings: ${await response.text()}`);
}

/** Resolves once the emulators answer. They end with this process at the latest. */
export async function startEmulators(options: EmulatorOptions) {
  const { appPort, functions, lan = false, restoreFrom, onLine } = options;
  const { app, ...ports } = portsAround(appPort);
  requirePrerequisites();
  await requireFreePorts(ports);

  const files = stackFiles(app);
  mkdirSync(files.functions, { recursive: true });
  writeFileSync(files.config, JSON.stringify(stackConfig(app, lan), null, 2));
  writeFileSync(files.log, '');
  if (functions !== 'off') await bundleDevFunctions(app, { watch: functions === 'watched' });

  // The CLI finds a project's hub through a file in the temporary folder, so each stack has its own.
  const TMPDIR = mkdtempSync(path.join(tmpdir(), 'leerna-'));
  process.on('exit', () => rmSync(TMPDIR, { recursive: true, force: true }));
  const cli = { cwd: files.folder, env: { ...CLI_ENV, TMPDIR } };
  const project = `--project=${DEV_PROJECT}`;

  const only = `--only=auth,firestore${functions === 'off' ? '' : ',functions'}`;
  const restore = restoreFrom ? [`--import=${restoreFrom}`] : [];
  const program = startProgram('firebase', ['emulators:start', project, only, ...restore], {
    ...cli,
    onLine(styled) {
      const line = stripVTControlCharacters(styled);
      appendFileSync(files.log, `${line}\n`);
      onLine?.(line);
    },
  });

  const outcome = await program.nextLine(new RegExp(`${READY}|${BROKEN_FUNCTIONS}`));
  if (!outcome?.includes(READY)) {
    await program.stop();
    throw program.problem(`The emulators did not start. Their logs are in ${files.folder}.`);
  }
  await enableEmailPrivacy(ports.auth);

  return {
    program,
    env: emulatorEnv(app),
    save: (folder: string) =>
      runProgram('firebase', ['emulators:export', folder, project, '--force'], cli),
  };
}
