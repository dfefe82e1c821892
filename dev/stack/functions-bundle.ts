import { functionsBundler } from '@/scripts/build/functions';

import { stackFiles } from './places';

// The process in which the CLI discovers the functions inherits none of its variables.
const NO_METADATA_SERVER = "process.env.METADATA_SERVER_DETECTION = 'none';";

/** A running Functions emulator loads the new bundle by itself. */
export async function bundleDevFunctions(appPort: number, { watch = false } = {}) {
  const bundler = await functionsBundler('dev/functions.ts', stackFiles(appPort).functions, {
    banner: { js: `'use strict';\n${NO_METADATA_SERVER}` },
  });
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
}
