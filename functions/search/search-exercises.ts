import type { Grade } from '@/core/schemas/school';
import { accountCallable } from '@/functions/callable';

import { LiveIndex } from './live-index';
import { searchGrade } from './search-grade';

/** They last as long as the instance. */
const indexes: Partial<Record<Grade, LiveIndex>> = {};

/** Open to any signed-in account, as the published exercises themselves are. */
export const searchExercises = accountCallable(
  'searchExercises',
  (query, { db }) => searchGrade((indexes[query.grade] ??= new LiveIndex(db, query.grade)), query),
  { memory: '1GiB' },
);
