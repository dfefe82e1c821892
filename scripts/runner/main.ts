import { constants } from 'node:os';

import { Problem } from './problem';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const lastSteps: (() => Promise<void>)[] = [];
let exiting = false;

/** Runs however the command ends, while the programs that it started are still up. */
export function beforeExit(step: () => Promise<void>) {
  lastSteps.push(step);
}

function report(error: unknown) {
  console.error(error instanceof Problem ? error.message : error);
  process.exitCode = 1;
}

async function exit() {
  // npm passes on the Ctrl-C that the terminal has already delivered.
  if (exiting) return;
  exiting = true;
  for (const step of lastSteps) await step().catch(report);
  process.stdout.write('', () => process.exit());
}

/** Ends through `process.exit` on success, failure or a signal, so that exit listeners clean up. */
export function runMain(main: () => Promise<void>) {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      process.exitCode = 128 + constants.signals[signal];
      void exit();
    });
  }
  // A closed terminal or pipe must not cut the last steps short.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', exit);
  void main().catch(report).then(exit);
}
