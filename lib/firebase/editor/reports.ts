import { orderBy, where } from 'firebase/firestore/lite';

import type { OpenReport } from '@/core/editor/report-groups';
import { reportSchema } from '@/core/schemas/report';
import { fetchExercisesById } from '@/lib/firebase/catalogue';
import type { Server } from '@/lib/firebase/server';

import { countAll, type Cursor, type Page, readPage } from './pages';

const onlyOpen = where('state', '==', 'open');

export function countOpenReports(server: Server) {
  return countAll(server, 'reports', [onlyOpen]);
}

/** Oldest first, each with its exercise. */
export async function fetchReportPage(server: Server, after: Cursor): Promise<Page<OpenReport>> {
  const oldestOpen = [onlyOpen, orderBy('createdAt')];
  const { items, next } = await readPage(server, reportSchema, 'reports', oldestOpen, after);
  const exerciseIds = items.map(({ exerciseId }) => exerciseId);
  const exercises = await fetchExercisesById(server, exerciseIds);
  const exerciseOf = (id: string) => exercises.find((exercise) => exercise.id === id);
  return { next, items: items.map((each) => ({ ...each, exercise: exerciseOf(each.exerciseId) })) };
}
