import path from 'node:path';

import { z } from 'zod';

import { DEFAULT_APP_PORT } from '@/dev/addresses';
import { fromRoot } from '@/scripts/runner/paths';
import { Problem } from '@/scripts/runner/problem';

/** Expo runs from here, because NativeWind reads the app config of the working directory. */
export const DEV_ROOT = fromRoot('dev');

const PORTS = { min: 1024, max: 65000 };

/** The port of `npm run dev`'s app. Every other port, the tests' too, follows from it. */
export function devAppPort() {
  const setting = process.env.LEERNA_PORT || DEFAULT_APP_PORT;
  const port = z.coerce.number().int().min(PORTS.min).max(PORTS.max).safeParse(setting);
  if (port.success) return port.data;
  throw new Problem(
    `LEERNA_PORT must be a number from ${PORTS.min} to ${PORTS.max}, not "${setting}".`,
  );
}

/** Each stack has its own files, so that several run side by side. */
export function stackFiles(appPort: number) {
  const folder = fromRoot('dev/dist', appPort === DEFAULT_APP_PORT ? '' : String(appPort));
  return {
    folder,
    config: path.join(folder, 'firebase.json'),
    functions: path.join(folder, 'functions'),
    web: path.join(folder, 'web'),
    log: path.join(folder, 'emulators.log'),
  };
}
