import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { Problem } from '@/scripts/runner/problem';
import { runProgram } from '@/scripts/runner/programs';

import { EXPO_ENV } from './expo';

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});
type SourceMap = z.infer<typeof sourceMapSchema>;

/** Hermes's compiler has no build for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Moves the maps out of the folder that is published, and reads them. */
function takeSourceMaps(from: string, to: string) {
  rmSync(to, { recursive: true, force: true });
  mkdirSync(to, { recursive: true });
  return readdirSync(from, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => {
      const map = path.join(to, path.basename(name));
      renameSync(path.join(from, name), map);
      return sourceMapSchema.parse(JSON.parse(readFileSync(map, 'utf8')));
    });
}

/** Any Expo command that starts meanwhile empties the file where NativeWind keeps the styles. */
function lostItsStyles({ sources, sourcesContent }: SourceMap) {
  return sources.some(
    (name, at) =>
      name.includes('css-interop/.cache/') && name.endsWith('.js') && !sourcesContent[at],
  );
}

/** Bundles the app into `folder`, and lists its source files. `settings` outrank the environment's. */
export async function bundleApp(
  platform: string,
  folder: string,
  settings: Record<string, string> = {},
) {
  const args = ['--platform', platform, '--output-dir', folder, '--source-maps', ...BYTECODE];
  await runProgram('expo', ['export', ...args], { env: { ...EXPO_ENV, ...settings } });

  const maps = takeSourceMaps(folder, path.join(folder, '../source-maps', platform));
  if (maps.some(lostItsStyles)) {
    throw new Problem(
      `The ${platform} bundle has no styles. Build again, with nothing else starting.`,
    );
  }
  return maps.flatMap(({ sources }) => sources);
}
