import path from 'node:path';

import type { z } from 'zod';

import type { ExerciseInput } from '@/core/schemas/exercise';
import type { handoutInputSchema } from '@/core/schemas/handout';
import type { lessonInputSchema } from '@/core/schemas/lesson';
import { fromRoot } from '@/scripts/runner/paths';

export function starterCatalogueFolder(): string {
  return path.relative('.', fromRoot('content')) || '.';
}

export type Figure = { id: string; dataUri: string };

export type LessonEntry = { id: string; fields: z.output<typeof lessonInputSchema> };

type Illustrated = { id: string; figures: Figure[] };

export type ExerciseEntry = Illustrated & {
  fields: Omit<ExerciseInput, 'id' | 'baseVersion' | 'published'>;
  solution?: string;
};

export type HandoutEntry = Illustrated & {
  fields: Omit<z.output<typeof handoutInputSchema>, 'published'>;
};

export type Catalogue = {
  lessons: LessonEntry[];
  exercises: ExerciseEntry[];
  handouts: HandoutEntry[];
};
