import { z } from 'zod';

import { LOOPBACK } from '@/dev/addresses';
import { EXPO_ENV } from '@/scripts/build/expo';
import { startProgram } from '@/scripts/runner/programs';

const READY = /Waiting on/;
const CHATTER = /^\s*$|Logs for your project|Bundled \d+ms|[░▓]|Running application|React DevTools/;

const manifestSchema = z.object({
  extra: z.object({ expoClient: z.object({ hostUri: z.string() }) }),
});

/** The address that Expo gives to phones, which on a network is this machine's. */
async function announcedHost(origin: string) {
  const manifest = await fetch(origin, {
    headers: { 'expo-platform': 'android', accept: 'application/json' },
  });
  return manifestSchema.parse(await manifest.json()).extra.expoClient.hostUri;
}

/** Metro bundles on the first request, which would be a minute of blank page. */
async function bundleAhead(origin: string) {
  const page = await (await fetch(origin)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetch(new URL(script, origin))).arrayBuffer();
}

/** Serves the dev entry with Fast Refresh, and passes on Metro's errors and the app's logs. */
export async function startAppServer(port: number, lan: boolean) {
  let ready = false;
  const args = ['start', 'dev', '--port', String(port), lan ? '--lan' : '--localhost'];
  const program = startProgram('expo', args, {
    // Under CI, Expo stops watching files.
    env: { ...EXPO_ENV, CI: undefined },
    onLine: (line) => ready && !CHATTER.test(line) && console.log(line),
  });
  if (!(await program.nextLine(READY))) throw program.problem('Expo did not start.');
  ready = true;

  const origin = `http://${LOOPBACK}:${port}`;
  await bundleAhead(origin);
  return { program, host: await announcedHost(origin) };
}
