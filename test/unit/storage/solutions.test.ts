import { QueryClient } from '@tanstack/react-query';

import { exerciseSchema } from '@/core/schemas/exercise';
import { keepExercises, restoreExercise } from '@/lib/queries/exercise-copies';
import { keepSolution } from '@/lib/queries/solutions';
import { V1, WAITING_ID } from '@/test/fixtures/released-formats';

import { kilobytes, sharedPhone } from './shelves';

test('an earned solution keeps its statement when every copy has given way', async () => {
  const { awa, moussa, names } = sharedPhone();
  const sources = { storage: awa, queries: new QueryClient() };
  const exercise = exerciseSchema.parse(
    V1.phone[`leerna:v1:awa:copy:exercise:${WAITING_ID}`].value,
  );
  await keepExercises(sources, [exercise]);
  await keepSolution(sources, exercise.id, { text: 'On trouve 6.', status: 'verified' });

  for (let figure = 0; figure < 50; figure++) {
    await moussa.copy.write(`figure:${figure}`, kilobytes(100));
  }

  expect(names()).not.toContain(`awa:copy:exercise:${exercise.id}`);
  expect(await restoreExercise(sources, exercise.id)).toEqual(exercise);
});
