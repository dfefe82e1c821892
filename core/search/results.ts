import type { CallableInput, CallableOutput } from '@/core/callables';
import { LIMITS } from '@/core/limits';
import { filterExercises } from '@/core/listing/filters';
import { DEFAULT_SORT, sortExercises } from '@/core/listing/sorts';
import type { SearchHit } from '@/core/schemas/search';

import type { Match } from './exercise-index';
import { excerptOf, markText } from './highlights';
import { rankMatches } from './ranking';

type Listing = Pick<CallableInput<'searchExercises'>, 'filters' | 'sort' | 'page'>;
type Results = CallableOutput<'searchExercises'>;

/** Filters and orders all the matches, then shows one page of them. */
export function resultsOf(matches: Match[], { filters, sort, page }: Listing): Results {
  const matchOf = new Map(matches.map((match) => [match.exercise, match]));
  const admitted = filterExercises([...matchOf.keys()], filters);
  const sorted = sortExercises(admitted, sort ?? DEFAULT_SORT).flatMap(
    (exercise) => matchOf.get(exercise) ?? [],
  );
  const ordered = sort ? sorted : rankMatches(sorted);
  const end = (page + 1) * LIMITS.searchPageSize;
  return {
    hits: ordered.slice(end - LIMITS.searchPageSize, end).map(hitOf),
    total: ordered.length,
    hasMore: ordered.length > end,
    tallies: talliesOf(matches),
  };
}

function hitOf({ exercise, title, lessonTitle, statement, findings }: Match): SearchHit {
  return {
    exercise,
    title: markText(title, findings),
    lessonTitle: markText(lessonTitle, findings),
    excerpt: excerptOf(statement, findings),
  };
}

function talliesOf(matches: Match[]): Results['tallies'] {
  const tallies = new Map<string, Results['tallies'][number]>();
  for (const { exercise } of matches) {
    const { complexity, relevance, answerKeyStatus } = exercise;
    const key = `${complexity} ${relevance} ${answerKeyStatus}`;
    const count = (tallies.get(key)?.count ?? 0) + 1;
    tallies.set(key, { complexity, relevance, answerKeyStatus, count });
  }
  return [...tallies.values()];
}
