import type { BrowserContext, Page, Request } from '@playwright/test';

import { LOOPBACK } from '@/dev/addresses';

const FAILED_REQUEST = 'Failed to load resource';
/** On loopback, only a test can cause this. */
const CUT_OFF = 'net::ERR_INTERNET_DISCONNECTED';

type Excuse = (fault: string) => boolean;
const excusesOf = new WeakMap<BrowserContext, Excuse[]>();

/** Lets requests to a matching address be refused, as a wrong password is. */
export function expectRefusal(page: Page, address: RegExp) {
  const excuses = excusesOf.get(page.context());
  excuses?.push((fault) => fault.startsWith(FAILED_REQUEST) && address.test(fault));
}

/** Lets the page throw or log an error that the test causes. */
export function expectError(page: Page, message: RegExp) {
  excusesOf.get(page.context())?.push((fault) => message.test(fault));
}

function leavesLoopback(request: Request) {
  const { protocol, hostname } = new URL(request.url());
  return protocol.startsWith('http') && hostname !== LOOPBACK;
}

/** Starts watching, and returns a function that lists what has gone wrong so far. */
export function watchForFaults(context: BrowserContext) {
  const excuses: Excuse[] = [(fault) => fault.includes(CUT_OFF)];
  excusesOf.set(context, excuses);

  const errors: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} at ${message.location().url}`);
  });
  context.on('weberror', (thrown) => errors.push(thrown.error().stack || thrown.error().message));

  const outside = new Set<Request>();
  context.on('request', (request) => leavesLoopback(request) && outside.add(request));
  // The browser reaches no other host, so an answer comes from a route of the test's own.
  context.on('response', (response) => outside.delete(response.request()));

  return () => [
    ...errors.filter((error) => !excuses.some((excuse) => excuse(error))),
    ...[...outside].map((request) => `A request left loopback: ${request.url()}`),
  ];
}
