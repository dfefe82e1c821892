import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { fromRoot } from '@/scripts/runner/paths';
import { runProgram } from '@/scripts/runner/programs';

import { EXPO_ENV } from './expo';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Hermes's compiler has no build for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Bundles the app into `folder`, with its source maps set aside, and lists its source files. */
export async function bundleApp(platform: string, folder: string) {
  const args = ['--platform', platform, '--output-dir', folder, '--source-maps', 'external'];
  await runProgram('expo', ['export', ...args, ...BYTECODE], { env: EXPO_ENV });

  const mapsFolder = fromRoot('dist/source-maps', platform);
  rmSync(mapsFolder, { recursive: true, force: true });
  mkdirSync(mapsFolder, { recursive: true });

  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const map = path.join(mapsFolder, path.basename(name));
      renameSync(path.join(folder, name), map);
      return sourceMapSchema.parse(JSON.parse(readFileSync(map, 'utf8'))).sources;
    });
}
