import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import sirv from 'sirv';

import { LOOPBACK } from '@/dev/addresses';
import { DEV_ROOT } from '@/dev/stack/places';
import { requireFreePorts } from '@/dev/stack/prerequisites';
import { EXPO_ENV } from '@/scripts/build/expo';
import { runProgram } from '@/scripts/runner/programs';

import { TEST_FILES, TEST_PORTS } from './addresses';

const COMPRESSIBLE = /\.(js|css|html|json|ttf)$/;

/** Bundles the dev entry for the web, in production mode. */
export async function exportWebApp() {
  if (process.env.LEERNA_SAME_APP && existsSync(path.join(TEST_FILES.web, 'index.html'))) {
    return console.log('Testing the app as the last run bundled it.');
  }
  const args = ['export', '--platform', 'web', '--output-dir', TEST_FILES.web];
  await runProgram('expo', args, { cwd: DEV_ROOT, env: EXPO_ENV });

  for (const name of readdirSync(TEST_FILES.web, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(TEST_FILES.web, name);
    if (COMPRESSIBLE.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

/** Serves the export as a static host would: gzipped, with index.html for every route. */
export async function serveWebApp(port = TEST_PORTS.app) {
  await requireFreePorts({ app: port });
  const server = createServer(sirv(TEST_FILES.web, { single: true, gzip: true, etag: true }));
  await once(server.listen(port, LOOPBACK), 'listening');
}
