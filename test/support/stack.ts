import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startEmulators } from '@/dev/emulators';
import { bundleDevFunctions } from '@/dev/stack/functions-bundle';

import { TEST_FILES, TEST_PORTS } from './addresses';
import { followEmulatorLog } from './emulator-log';

const appPort = TEST_PORTS.app;

/** Only emulators that were kept for the tests are reused: any others may hold someone's data. */
const KEEPER_PID_FILE = path.join(TEST_FILES.folder, 'keeper.pid');

function emulatorsAreKept() {
  if (!existsSync(KEEPER_PID_FILE)) return false;
  try {
    return process.kill(Number(readFileSync(KEEPER_PID_FILE, 'utf8')), 0);
  } catch {
    return false;
  }
}

/** Holds the tests' emulators up until Ctrl-C, so that other runs skip their start. */
export async function keepEmulators() {
  const { program } = await startEmulators({ appPort, functions: 'built' });
  writeFileSync(KEEPER_PID_FILE, String(process.pid));
  process.on('exit', () => rmSync(KEEPER_PID_FILE, { force: true }));
  console.log('The emulators are up, and `npm test` will reuse them. Ctrl-C stops them.');
  await program.succeeded;
  throw program.problem('The emulators stopped.');
}

/** Starts the tests' emulators, or brings the kept ones up to date. They follow the rules file. */
export async function provideEmulators({ functions }: { functions: boolean }) {
  if (!emulatorsAreKept()) {
    await startEmulators({ appPort, functions: functions ? 'built' : 'off' });
  } else if (functions) {
    const log = followEmulatorLog();
    await bundleDevFunctions(appPort);
    await log.lineWith('Loaded functions definitions');
  }
}
