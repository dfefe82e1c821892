import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/core/time';
import { decideUnlock, storedSeconds } from '@/core/unlock-rule';

const now = 100 * DAY;
const claim = { workedSeconds: 600, unlockSeconds: 600, spentUntil: now - HOUR, now };

test.each([
  [{ secondsSpent: 0, secondsByDevice: {} }, 0],
  [{ secondsSpent: 60, secondsByDevice: { a: 60, b: 45 } }, 105],
  [{ secondsSpent: 90, secondsByDevice: { a: 60 } }, 90],
])('%j has stored %i seconds', (attempt, seconds) => {
  expect(storedSeconds(attempt)).toBe(seconds);
});

test.each([
  [{}, { state: 'unlocked', spentUntil: now - 50 * MINUTE }],
  [{ spentUntil: now - 10 * MINUTE }, { state: 'unlocked', spentUntil: now }],
  [{ workedSeconds: 599.5 }, { state: 'locked', secondsToGo: 1 }],
  [
    { workedSeconds: 3_600, spentUntil: now - MINUTE },
    { state: 'locked', secondsToGo: 540 },
  ],
])('ten minutes of work with %j give %j', (change, decision) => {
  expect(decideUnlock({ ...claim, ...change })).toEqual(decision);
});

/** The seconds of unlocks that a script gets by claiming each of these after its wait. */
function secondsGranted(createdAt: number, asks: { wait: number; unlockSeconds: number }[]) {
  const state = { now, spentUntil: createdAt };
  let granted = 0;
  for (const { wait, unlockSeconds } of asks) {
    state.now += wait;
    const decision = decideUnlock({ ...state, unlockSeconds, workedSeconds: unlockSeconds });
    if (decision.state === 'locked') continue;
    state.spentUntil = decision.spentUntil;
    granted += unlockSeconds;
  }
  return granted;
}

test('an old account unlocks 24 hours of work at once, and no more', () => {
  expect(secondsGranted(0, Array(30).fill({ wait: 0, unlockSeconds: 3_600 })) * SECOND).toBe(DAY);
});

test('nobody earns solutions faster than time passes', () => {
  const ask = fc.record({
    wait: fc.nat(20 * MINUTE),
    unlockSeconds: fc.integer({ min: 60, max: 3_600 }),
  });
  const property = fc.property(fc.nat(2 * HOUR), fc.array(ask), (age, asks) => {
    const lived = asks.reduce((sum, { wait }) => sum + wait, age);
    expect(secondsGranted(now - age, asks) * SECOND).toBeLessThanOrEqual(lived);
  });
  fc.assert(property, { seed: 1 });
});
