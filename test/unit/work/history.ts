import fc from 'fast-check';

import { DAY, HOUR, SECOND } from '@/core/time';

import { EXERCISE_IDS } from './model-server';
import type { Fate } from './simulated-line';

const phone = fc.constantFrom(0, 1);
// Mostly the same one, so that histories reach the unlock and the two phones meet.
const id = fc.constantFrom(EXERCISE_IDS[0], EXERCISE_IDS[0], ...EXERCISE_IDS);

const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), phone, ...fields }),
});

const steps = fc.oneof(
  step(10, 'wait', { milliseconds: fc.noBias(fc.integer({ min: 1, max: 40 * SECOND })) }),
  step(5, 'open', { id }),
  step(2, 'background'),
  step(1, 'return'),
  step(2, 'kill'),
  step(1, 'set clock', { milliseconds: fc.constantFrom(HOUR, -HOUR, 400 * DAY, -400 * DAY) }),
  step(2, 'switch network'),
  step(6, 'tap', { id, mark: fc.constantFrom('liked', 'done') }),
  step(1, 'share', { id }),
);

const fate = fc.constantFrom<Fate>(
  ...(['answered', 'answered', 'answered', 'slow', 'repeated'] as const),
  ...(['lost', 'late', 'reply lost', 'crashed'] as const),
);

/** What a student does on two phones, and what becomes of each request in turn. */
export const histories = fc.record({
  steps: fc.array(steps, { minLength: 10, maxLength: 50, size: 'max' }),
  fates: fc.array(fate, { minLength: 1, maxLength: 20, size: 'max' }),
});
