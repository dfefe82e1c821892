import { FieldValue, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { attemptIdOf } from '@/core/schemas/attempt';
import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';
import { DAY, utcDay } from '@/core/time';
import { unlockSecondsOf } from '@/core/unlock-rule';
import { parseDocument } from '@/functions/documents';
import type { ImportRun } from '@/scripts/content/import/receipt';

import type { People } from './people';
import {
  chance,
  countsFor,
  progressOn,
  SAMPLE_REPORTS,
  type SampleProgress,
  sampleSolutionOf,
} from './samples';
import { setSampleVerdict } from './verdicts';

type Writing = ImportRun & { batch: WriteBatch; people: People };

const daysAgo = (days: number) => Timestamp.fromMillis(Math.round(Date.now() - days * DAY));

function addCountsAndDate({ db, batch }: Writing, exercise: Exercise) {
  const counts = Object.entries(countsFor(exercise));
  batch.update(db.doc(`exercises/${exercise.id}`), {
    ...Object.fromEntries(counts.map(([name, count]) => [name, FieldValue.increment(count)])),
    createdAt: daysAgo(15 + 200 * chance(exercise.id, 'age')),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function addVerdict({ batch, ...run }: Writing, { id, answerKeyStatus }: Exercise) {
  const state = sampleSolutionOf(id);
  if (answerKeyStatus === 'pending' && state !== 'none') setSampleVerdict(run, batch, id, state);
}

function attemptFields(exercise: Exercise, progress: SampleProgress) {
  const isHalfWorked = progress === 'half-worked';
  const seconds = unlockSecondsOf(exercise) / (isHalfWorked ? 2 : 1);
  const workedAt = daysAgo(isHalfWorked ? 1 : 2 + 12 * chance(exercise.id, 'worked'));
  return {
    secondsSpent: seconds,
    secondsByDevice: { sample: seconds },
    lastViewDay: utcDay(workedAt.toMillis()),
    updatedAt: workedAt,
    ...(!isHalfWorked && { unlockedAt: workedAt }),
    ...(progress === 'done' && { completedAt: workedAt, liked: exercise.relevance === 5 }),
  };
}

function addProgress({ db, batch, people }: Writing, exercise: Exercise) {
  const progress = progressOn(exercise);
  if (!progress) return;
  const userId = people.premiere.id;
  const attempt = { userId, exerciseId: exercise.id, ...attemptFields(exercise, progress) };
  batch.set(db.doc(`attempts/${attemptIdOf(userId, exercise.id)}`), attempt);
}

function addReports({ db, batch, people }: Writing, { id }: Exercise) {
  for (const { from, daysAgo: age, ...report } of SAMPLE_REPORTS) {
    if (report.exerciseId !== id) continue;
    const reference = db.collection('reports').doc();
    const sent = { userId: people[from].id, state: 'open', createdAt: daysAgo(age) };
    batch.create(reference, { ...report, ...sent, id: reference.id });
  }
}

/** Gives each exercise its made-up past once, in one write with the note that it has had it. */
export async function addActivity(run: ImportRun, people: People, exerciseIds: string[]) {
  const { db } = run;
  const note = db.doc('seed/activity');
  const served: string[] = (await note.get()).get('exerciseIds') ?? [];
  const newIds = exerciseIds.filter((id) => !served.includes(id));
  if (newIds.length === 0) return;

  const writing = { ...run, batch: db.batch(), people };
  const stored = await db.getAll(...newIds.map((id) => db.doc(`exercises/${id}`)));
  const exercises = stored.flatMap((document) => parseDocument(exerciseSchema, document) ?? []);
  for (const exercise of exercises) {
    for (const add of [addCountsAndDate, addVerdict, addProgress, addReports]) {
      add(writing, exercise);
    }
  }
  writing.batch.set(note, { exerciseIds: [...served, ...exercises.map(({ id }) => id)] });
  await writing.batch.commit();
}
