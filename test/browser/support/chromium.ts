import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { LOOPBACK } from '@/dev/addresses';
import { Problem } from '@/scripts/runner/problem';
import { APP_URL } from '@/test/support/addresses';

/** The headless shell is the same engine, and takes a third less of the processor. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = candidates.find((file) => existsSync(file));
  if (found) return found;
  throw new Problem('Chromium is missing. Install it, or set CHROMIUM_PATH to it or to Chrome.');
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Nothing leaves loopback, be it the page's request or the browser's own.
    args: ['--no-proxy-server', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`],
  };
}

/** A small phone in Dakar. */
export const PHONE = {
  baseURL: APP_URL,
  viewport: { width: 360, height: 740 },
  locale: 'fr-FR',
  timezoneId: 'Africa/Dakar',
} satisfies BrowserContextOptions;
