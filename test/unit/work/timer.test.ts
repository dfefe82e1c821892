import fc from 'fast-check';

import { HOUR, MINUTE, SECOND } from '@/core/time';
import { createOutbox } from '@/core/work/outbox';
import { startTimer } from '@/core/work/timer';

import { simulateTime } from './simulated-time';

function setUp(unlockSeconds: number) {
  const time = simulateTime();
  const seen = { dateError: 0, stored: 0, shown: [0], sentAt: [] as number[] };
  const clock = { ...time, now: () => time.now() + seen.dateError };
  const outbox = createOutbox({
    restored: { attempts: {}, entries: {}, readUntil: 0 },
    storage: {
      saveEntry: async (_id, entry) => void (seen.stored = entry!.milliseconds),
      saveAttempts: async () => {},
    },
    clock,
    newId: () => 'phone',
  });
  const sync = { send: async () => void seen.sentAt.push(seen.stored) };
  const onTick = (seconds: number) => seen.shown.push(seconds);
  const start = () => startTimer({ outbox, sync, clock, exerciseId: 'a', unlockSeconds, onTick });
  return { time, seen, start };
}

const lasting = (kind: string, min: number, max: number) =>
  fc.record({ kind: fc.constant(kind), length: fc.noBias(fc.integer({ min, max })) });

const spells = fc.array(
  fc.oneof(
    lasting('work', 1, 30 * SECOND),
    lasting('busy phone', 250, 4_750),
    lasting('suspended', 5_001, 10 * MINUTE),
    lasting('away', 1, MINUTE),
    lasting('clock set', -HOUR, HOUR),
  ),
  { maxLength: 30, size: 'max' },
);

test('counts the time on show, whatever the ticks and the date do', async () => {
  const property = fc.asyncProperty(spells, fc.constantFrom(60, 3_600), async (history, unlock) => {
    const { time, seen, start } = setUp(unlock);
    let stop = start();
    let worked = 0;
    // A suspension takes with it the part of a tick that came before.
    let doubt = 0;

    for (const { kind, length } of history) {
      if (kind === 'work') await time.pass(length);
      if (kind === 'clock set') seen.dateError += length;
      if (kind === 'busy phone' || kind === 'suspended') {
        time.freezeFor(length);
        await time.pass(0);
      } else if (kind === 'away') {
        stop();
        await time.pass(length);
        stop = start();
      }
      if (kind === 'work' || kind === 'busy phone') worked += length;
      if (kind === 'suspended') doubt += 250;
      expect(seen.stored).toBeGreaterThan(Math.min(unlock * SECOND, worked - doubt) - 5 * SECOND);
    }
    stop();

    expect(seen.stored).toBeLessThanOrEqual(Math.min(unlock * SECOND, worked));
    expect(seen.stored).toBeGreaterThanOrEqual(Math.min(unlock * SECOND, worked - doubt));
    expect(seen.shown.every((seconds, at) => seconds >= (seen.shown[at - 1] ?? 0))).toBe(true);
    expect(seen.sentAt.at(-1)).toBe(seen.stored);
  });
  await fc.assert(property, { numRuns: 300, seed: 2027 });
});

test('sends every 15 s and on leaving, once', async () => {
  const { time, seen, start } = setUp(120);
  const stop = start();
  await time.pass(37_100);
  stop();
  stop();
  await time.pass(MINUTE);
  expect(seen.sentAt).toEqual([15_000, 30_000, 37_100]);
});

test('stops by itself at the unlock time, and sends at once', async () => {
  const { time, seen, start } = setUp(20);
  start();
  await time.pass(MINUTE);
  expect(seen.sentAt).toEqual([15_000, 20_000]);
  expect(seen.shown.at(-1)).toBe(20);
});

test('adds up visits shorter than a second', async () => {
  const { time, seen, start } = setUp(120);
  for (let visit = 0; visit < 10; visit += 1) {
    const stop = start();
    await time.pass(600);
    stop();
  }
  expect(seen.stored).toBe(6 * SECOND);
});
