import { LOOPBACK } from '@/dev/addresses';
import { EXPO_ENV } from '@/scripts/build/expo';
import { startProgram } from '@/scripts/runner/programs';

import { DEV_ROOT } from './places';

const READY = /Waiting on/;
const CHATTER = /^\s*$|Logs for your project|Bundled \d+ms|[░▓]|Running application|React DevTools/;

/** Metro bundles on the first request, which would be a minute of blank page. */
async function bundleAhead(origin: string) {
  const page = await (await fetch(origin)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetch(new URL(script, origin))).arrayBuffer();
}

/** Serves the dev entry with Fast Refresh, and passes on Metro's errors and the app's logs. */
export async function startAppServer(port: number, lan: boolean) {
  let ready = false;
  const args = ['start', '--port', String(port), lan ? '--lan' : '--localhost'];
  const program = startProgram('expo', args, {
    cwd: DEV_ROOT,
    env: {
      ...EXPO_ENV,
      // Under CI, Expo stops watching files.
      CI: undefined,
      // Metro cannot serve an import() on demand from outside the project root.
      EXPO_NO_METRO_LAZY: '1',
    },
    onLine: (line) => ready && !CHATTER.test(line) && console.log(line),
  });
  if (!(await program.nextLine(READY))) throw program.problem('Expo did not start.');
  ready = true;

  await bundleAhead(`http://${LOOPBACK}:${port}`);
  return program;
}
