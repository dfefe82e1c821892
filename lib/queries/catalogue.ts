import { z } from 'zod';

import type { Exercise } from '@/core/schemas/exercise';
import { type Lesson, lessonSchema, subjectSchema } from '@/core/schemas/lesson';
import { resourceSchema } from '@/core/schemas/resource';
import { type Grade, GRADES } from '@/core/schemas/school';
import {
  fetchFigure,
  fetchLesson,
  fetchLessons,
  fetchResources,
  fetchSubjects,
} from '@/lib/firebase/catalogue';

import type { Sources } from './sources';
import { queryWithCopy, storedQuery } from './stored-query';

const subjectsSchema = z.array(subjectSchema);
const lessonsSchema = z.array(lessonSchema);
const resourcesSchema = z.array(resourceSchema);
const dataUriSchema = z.string().nullable();

export function subjectsQuery({ storage, server }: Sources) {
  return storedQuery(storage.copy, ['subjects'], subjectsSchema, () => fetchSubjects(server));
}

export function lessonsQuery({ storage, server }: Sources, grade: Grade) {
  const fetch = () => fetchLessons(server, grade);
  return storedQuery(storage.copy, ['lessons', grade], lessonsSchema, fetch);
}

/** Has lessons read again when an exercise turns out to have been published, moved or withdrawn. */
export function checkLessons(sources: Sources, id: string, exercise: Exercise | null): void {
  for (const grade of GRADES) {
    const { queryKey } = lessonsQuery(sources, grade);
    const lessons = sources.queries.getQueryData(queryKey);
    const listedIn = lessons?.find(({ exerciseIds }) => exerciseIds.includes(id))?.id;
    const belongsIn = exercise?.grade === grade ? exercise.lessonId : undefined;
    if (listedIn === belongsIn) continue;
    void sources.queries.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** Taken from its grade's lessons where they were read; only a link reads it alone. */
export function lessonQuery(sources: Sources, id: string) {
  const { queries, storage, server } = sources;
  const gradeKeys = GRADES.map((grade) => lessonsQuery(sources, grade).queryKey);
  const among = (lists: (Lesson[] | undefined)[]) => lists.flat().find((each) => each?.id === id);
  const names = [...gradeKeys.map((key) => key.join(':')), `lesson:${id}`];
  return {
    ...queryWithCopy(['lesson', id], () => fetchLesson(server, id), {
      restore: async () => among(await storage.copy.readMany(names, lessonsSchema)),
      keep: (lesson) => storage.copy.write(`lesson:${id}`, lesson ? [lesson] : []),
    }),
    initialData: () => among(gradeKeys.map((key) => queries.getQueryData(key))),
  };
}

export function resourcesQuery({ storage, server }: Sources, exerciseId: string) {
  const fetch = () => fetchResources(server, exerciseId);
  return storedQuery(storage.copy, ['resources', exerciseId], resourcesSchema, fetch);
}

/** A figure never changes, so a stored one is not fetched again. */
export function figureQuery({ storage, server }: Sources, id: string) {
  const name = `figure:${id}`;
  return {
    queryKey: ['figure', id],
    staleTime: Infinity,
    async queryFn() {
      const stored = await storage.copy.read(name, dataUriSchema);
      if (stored) return stored;
      const dataUri = await fetchFigure(server, id);
      void storage.copy.write(name, dataUri);
      return dataUri;
    },
  };
}
