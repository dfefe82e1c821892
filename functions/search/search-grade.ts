import type { CallableInput, CallableOutput } from '@/core/callables';
import type { Sort } from '@/core/listing/sorts';
import { spellingsToSeek } from '@/core/search/query';
import { resultsOf } from '@/core/search/results';

import type { LiveIndex } from './live-index';

const SORTS_BY_COUNT: Sort[] = ['viewed', 'completed', 'liked', 'shared'];

export async function searchGrade(
  live: LiveIndex,
  query: CallableInput<'searchExercises'>,
): Promise<CallableOutput<'searchExercises'>> {
  const needsCounts = query.sort && SORTS_BY_COUNT.includes(query.sort);
  await Promise.all([live.catchUp(), needsCounts && live.catchUpCounts()]);

  const spellings = spellingsToSeek(query.text);
  if (spellings.length === 0) return resultsOf([], query);

  let matches = live.index.find(spellings);
  if (matches.length === 0) {
    // The words may be a lesson's new name. Looking costs what a page of hits would have.
    await live.checkLessons();
    matches = live.index.find(spellings);
  }

  // A hit that has changed can move or leave the page, and the one that replaces it is read too.
  const confirmed = new Set<string>();
  for (;;) {
    const results = resultsOf(matches, query);
    const ids = results.hits.map((hit) => hit.exercise.id).filter((id) => !confirmed.has(id));
    if (!(await live.reread(ids))) return results;
    ids.forEach((id) => confirmed.add(id));
    matches = live.index.find(spellings);
  }
}
