import { readFileSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_FILES } from './addresses';

const PATIENCE_MS = 60_000;

/** Follows what the emulators print from now on. */
export function followEmulatorLog(file = TEST_FILES.log) {
  const start = statSync(file).size;
  const lines = () => readFileSync(file).subarray(start).toString().split('\n');

  /** Waits for a line that holds `text`, past the first `skip` of them. */
  async function lineWith(text: string, skip = 0) {
    const deadline = Date.now() + PATIENCE_MS;
    while (Date.now() < deadline) {
      const line = lines().filter((each) => each.includes(text))[skip];
      if (line) return line;
      await sleep(100);
    }
    throw new Error(`The emulators never printed "${text}". See ${file}.`);
  }

  return { lines, lineWith };
}
