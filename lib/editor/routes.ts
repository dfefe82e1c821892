export type ContentKind = 'subject' | 'lesson' | 'exercise' | 'handout';
export type Section = `${ContentKind}s` | 'verify' | 'reports';

/** In place of an id, opens an empty form. */
export const NEW = 'new';

export const CONSOLE_ROUTE = '/editor';

export const sectionRoute = (section: Section) => `${CONSOLE_ROUTE}/${section}`;

export const itemRoute = (section: Section, id: string) =>
  `${sectionRoute(section)}/${encodeURIComponent(id)}`;

export const EXERCISE_TABS = ['statement', 'solution', 'resources'] as const;
export type ExerciseTab = (typeof EXERCISE_TABS)[number];

/** Opens an exercise's form from a queue, which its Back then returns to. */
export const correctionRoute = (id: string, from: 'verify' | 'reports', tab: ExerciseTab) =>
  `${itemRoute('exercises', id)}?from=${from}&tab=${tab}`;

export function routeBackFrom(exerciseId: string, from: string | undefined): string {
  if (from === 'verify') return itemRoute('verify', exerciseId);
  return sectionRoute(from === 'reports' ? 'reports' : 'exercises');
}

export const lessonsRoute = (subjectId: string, grade: number) =>
  `${sectionRoute('lessons')}?subject=${subjectId}&grade=${grade}`;
