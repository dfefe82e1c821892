import { Readable } from 'node:stream';

import type { Catalogue, LessonEntry } from '@/scripts/content/catalogue';

import { importExercise } from './exercises';
import { importHandout } from './handouts';
import { importLesson, importSubject } from './lessons';
import type { Outcome } from './outcome';
import type { ImportRun } from './receipt';
import { readStored } from './stored-exercises';

/** A lesson's exercises go one by one, since each of them writes the lesson's list. */
const LESSONS_AT_ONCE = 30;

type OnProgress = (latest: Outcome[], files: { done: number; total: number }) => void;

export async function importCatalogue(
  run: ImportRun,
  { lessons, exercises, handouts }: Catalogue,
  onProgress?: OnProgress,
): Promise<Outcome[]> {
  const subjectIds = new Set([...lessons, ...handouts].map(({ fields }) => fields.subjectId));
  const total = subjectIds.size + lessons.length + exercises.length + handouts.length;
  const finished: Outcome[][] = [];
  const finish = (...latest: Outcome[]) => {
    finished.push(latest);
    onProgress?.(latest, { done: finished.length, total });
  };

  for (const subjectId of subjectIds) finish(await importSubject(run, subjectId));
  await Readable.from(lessons).forEach(
    async (lesson: LessonEntry) => {
      finish(await importLesson(run, lesson));
      const entries = exercises.filter(({ fields }) => fields.lessonId === lesson.id);
      for (const { entry, stored } of await readStored(run.db, entries)) {
        finish(...(await importExercise(run, entry, stored)));
      }
    },
    { concurrency: LESSONS_AT_ONCE },
  );
  for (const handout of handouts) finish(await importHandout(run, handout));
  return finished.flat();
}
