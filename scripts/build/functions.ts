import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildOptions } from 'esbuild';

import { dependencies } from '@/package.json';
import { ROOT } from '@/scripts/runner/paths';

const NODE_VERSION = '22';
/** The runtime must load these itself, so they are installed beside the bundle. */
const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/** Prepares `folder` as Firebase takes it: a package.json, and index.js once the bundler has run. */
export async function functionsBundler(entry: string, folder: string, options?: BuildOptions) {
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(RUNTIME_PACKAGES.map((name) => [name, dependencies[name]])),
  };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));

  return context({
    ...options,
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
    metafile: true,
  });
}
