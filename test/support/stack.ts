import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startEmulators } from '@/dev/emulators';
import { bundleDevFunctions } from '@/dev/stack/functions-bundle';
import { stackFiles } from '@/dev/stack/places';

import { TEST_PORTS } from './addresses';
import { followEmulatorLog } from './emulator-log';

/** Only emulators that were kept for the tests are reused: any others may hold someone's data. */
const keeperPidFile = (appPort: number) => path.join(stackFiles(appPort).folder, 'keeper.pid');

function emulatorsAreKept(appPort: number) {
  try {
    return process.kill(Number(readFileSync(keeperPidFile(appPort), 'utf8')), 0);
  } catch {
    return false;
  }
}

/** Holds the tests' emulators up until Ctrl-C, so that other runs skip their start. */
export async function keepEmulators() {
  const appPort = TEST_PORTS.app;
  const { program } = await startEmulators({ appPort, functions: 'built' });
  writeFileSync(keeperPidFile(appPort), String(process.pid));
  process.on('exit', () => rmSync(keeperPidFile(appPort), { force: true }));
  console.log('The emulators are up, and `npm test` will reuse them. Ctrl-C stops them.');
  await program.succeeded;
  throw program.problem('The emulators stopped.');
}

/** Starts the tests' emulators, or brings the kept ones up to date. They follow the rules file. */
export async function provideEmulators({ functions = false, appPort = TEST_PORTS.app }) {
  if (!emulatorsAreKept(appPort)) {
    await startEmulators({ appPort, functions: functions ? 'built' : 'off' });
  } else if (functions) {
    const log = followEmulatorLog(stackFiles(appPort).log);
    await bundleDevFunctions(appPort);
    await log.lineWith('Loaded functions definitions');
  }
}
