import type { CallableName } from '@/core/callables';
import { createFunctions } from '@/functions/create-functions';

export const sms = { send: jest.fn(async (_to: string, _text: string) => {}) };
export const functions = createFunctions({ sms });

type Who = { uid: string } | null;

export function requestOf(who: Who, data: unknown, forwardedFor = '192.0.2.1'): any {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return { data, auth: who ?? undefined, rawRequest };
}

/** Runs a callable in this process: over HTTP, a burst makes the emulator start a worker per call. */
export function call(who: Who, name: CallableName, data: unknown = {}): Promise<any> {
  return functions[name].run(requestOf(who, data));
}

/** `ok`, the reason of a refusal, or the code of another error. A crash is thrown. */
export function outcomeOf(reply: Promise<unknown>): Promise<string> {
  return reply.then(
    () => 'ok',
    (error) =>
      error.httpErrorCode ? (error.details?.reason ?? error.code) : Promise.reject(error),
  );
}

export const outcome = (...args: Parameters<typeof call>) => outcomeOf(call(...args));

export function atOnce<T>(length: number, start: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length }, (_, index) => start(index)));
}

/** `['ok', 'ok', 'in-use']` gives `{ ok: 2, 'in-use': 1 }`. */
export function tally(outcomes: string[]) {
  return outcomes.reduce((counts, each) => ({ ...counts, [each]: (counts[each] ?? 0) + 1 }), {});
}

/** Stops the functions' clock at this instant until the test ends. The SDKs keep their timers. */
export function setServerClock(instant: number | string) {
  jest.useFakeTimers({
    now: new Date(instant).getTime(),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

export const passTime = (span: number) => setServerClock(Date.now() + span);

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  sms.send.mockReset().mockResolvedValue();
});
