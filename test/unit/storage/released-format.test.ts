import { z } from 'zod';

import { LESSON_FORM } from '@/core/editor/catalogue-forms';
import { EXERCISE_FORM } from '@/core/editor/exercise-form';
import { HANDOUT_FORM } from '@/core/editor/handout-form';
import { SOLUTION_FORM } from '@/core/editor/solution-form';
import { identitySchema } from '@/core/schemas/credentials';
import { exerciseSchema } from '@/core/schemas/exercise';
import { filledHandoutSchema } from '@/core/schemas/handout';
import { lessonSchema, subjectSchema } from '@/core/schemas/lesson';
import { resourceSchema } from '@/core/schemas/resource';
import { earnedSolutionSchema } from '@/core/schemas/solution';
import { userSchema } from '@/core/schemas/user';
import { openRecents } from '@/lib/account/recents';
import { storageOf } from '@/lib/storage/account-storage';
import { withBudget } from '@/lib/storage/budgeted-disk';
import { restoreWork } from '@/lib/storage/work-storage';
import { V1, WAITING_ID } from '@/test/fixtures/released-formats';

import { createPhoneDisk } from './phone-disk';

const texts = Object.entries({ ...V1.phone, ...V1.editorDrafts }).map(([key, entry]) => [
  key,
  JSON.stringify(entry),
]);
const disk = withBudget(createPhoneDisk(Object.fromEntries(texts)).mount());

const storedUnder = (start: string) =>
  Object.entries(V1.phone)
    .filter(([key]) => key.startsWith(`leerna:v1:${start}`))
    .map(([, { value }]) => value);

test('version 1’s outbox, attempts and recents open whole', async () => {
  const awa = storageOf(disk, 'awa');
  expect(await restoreWork(awa)).toMatchObject({
    entries: { [WAITING_ID]: storedUnder('awa:kept:outbox')[0] },
    ...storedUnder('awa:earned:attempts')[0],
  });
  const { store } = await openRecents(awa);
  expect([store.getState()]).toMatchObject(storedUnder('awa:kept:recents'));
});

test.each([
  ['identity', 'phone', 'kept', identitySchema],
  ['profile', 'awa', 'kept', userSchema],
  ['solution:', 'awa', 'earned', earnedSolutionSchema],
  ['subjects', 'awa', 'copy', z.array(subjectSchema)],
  ['lesson', 'awa', 'copy', z.array(lessonSchema)],
  ['exercise:', 'awa', 'copy', exerciseSchema],
  ['resources:', 'awa', 'copy', z.array(resourceSchema)],
  ['handout:', 'awa', 'copy', filledHandoutSchema],
  ['handouts:', 'awa', 'copy', z.array(filledHandoutSchema)],
])('version 1’s "%s" entries lose no field', async (name, owner, shelf, schema) => {
  const opened = Object.values(await storageOf(disk, owner)[shelf].readAll(name, schema));
  expect(opened).not.toEqual([]);
  expect(opened).toMatchObject(storedUnder(`${owner}:${shelf}:${name}`));
});

test.each([EXERCISE_FORM, SOLUTION_FORM, HANDOUT_FORM, LESSON_FORM])(
  'version 1’s unsaved $name form opens whole',
  async ({ name, shape }) => {
    const [key, { value }] = Object.entries(V1.editorDrafts).find(([each]) => each.endsWith(name));
    const stored = await storageOf(disk, 'diallo').kept.read(key.split(':kept:')[1], shape);
    expect(stored).toEqual(value);
  },
);
