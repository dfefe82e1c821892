import { attemptSchema } from '@/core/schemas/attempt';
import { exerciseSchema } from '@/core/schemas/exercise';
import { figureSchema } from '@/core/schemas/figure';
import { handoutItemSchema, handoutSchema } from '@/core/schemas/handout';
import { lessonSchema, subjectSchema } from '@/core/schemas/lesson';
import { reportSchema } from '@/core/schemas/report';
import { resourceSchema } from '@/core/schemas/resource';
import { solutionSchema } from '@/core/schemas/solution';
import { userSchema } from '@/core/schemas/user';
import { phoneCodeSchema } from '@/functions/phone/phone-code';
import { receiptSchema } from '@/scripts/content/import/receipt';
import { EARNED_ID, loadDocuments, V1 } from '@/test/fixtures/released-formats';
import { db, emptyEmulators } from '@/test/support/admin';
import { createAccount, readDocument } from '@/test/support/data';
import { readDatabase } from '@/test/support/database';

import { call, outcome, setServerClock } from './call';
import { askCode } from './phone';

const awa = { uid: 'awa' };
const exerciseId = EARNED_ID;

test.each(
  Object.entries({
    attempts: attemptSchema,
    exercises: exerciseSchema,
    figures: figureSchema,
    handoutItems: handoutItemSchema,
    handouts: handoutSchema,
    imports: receiptSchema,
    lessons: lessonSchema,
    phoneCodes: phoneCodeSchema,
    reports: reportSchema,
    resources: resourceSchema,
    solutions: solutionSchema,
    subjects: subjectSchema,
    users: userSchema,
  }),
)('version 1’s %s can all be read', (collection, schema) => {
  const paths = Object.keys(V1.firestore).filter((path) => path.startsWith(`${collection}/`));
  expect(paths).not.toEqual([]);
  for (const path of paths) expect(schema.safeParse(V1.firestore[path]).error).toBeUndefined();
});

describe('on version 1’s database', () => {
  beforeEach(async () => {
    await emptyEmulators();
    await Promise.all([createAccount(awa), loadDocuments(db, V1.firestore)]);
  });

  test('what was earned, reported, shared and asked for still stands', async () => {
    const sharePath = Object.keys(V1.firestore).find((path) => path.startsWith('shareEvents/'));
    setServerClock(V1.firestore[sharePath].createdAt.toMillis());

    const { solution } = await call(awa, 'unlockSolution', { exerciseId });
    expect(solution).toEqual({ status: 'verified', text: expect.stringContaining('vaut six') });
    const report = { exerciseId, reason: 'other' };
    expect(await outcome(awa, 'submitReport', report)).toBe('report-already-open');

    for (const shareId of [sharePath.split('_')[1], 'another']) {
      await call(awa, 'recordShare', { exerciseId, shareId });
    }
    expect(await readDocument('quotas/awa')).toMatchObject({ shares: { count: 2 } });

    expect([await askCode(), await askCode('+221770000002')]).toEqual(['sms-too-soon', 'ok']);
    expect(await readDocument('smsQuotas/2027-01-08_total')).toMatchObject({ count: 2 });
  });

  test('a deletion finds all that is the student’s', async () => {
    await call(awa, 'deleteAccount');
    expect(JSON.stringify(await readDatabase())).not.toMatch(/["/]awa["_]/);
  });
});
