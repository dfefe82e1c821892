import type { SearchResult } from 'minisearch';

import { CLOSENESS, type Sought } from './query';

/** Spaced so that a kindred word in a title still beats the very word in a lesson's. */
export const FIELD_POINTS = { title: 20, lessonTitle: 12, statement: 3 };
export type Field = keyof typeof FIELD_POINTS;

/** A filler word only parts exercises that the topic leaves level. */
const FILLER_SHARE = 0.02;

/** What one word of the query found in one exercise. */
export interface Finding {
  required: boolean;
  /** Where it counts most, and for how much. */
  field: Field;
  points: number;
  /** BM25: higher for a word that is rare, repeated, or in a short text. */
  score: number;
  termsToMark: string[];
}

export function findingOf({ terms, required }: Sought, { match, score }: SearchResult): Finding {
  let best = { field: 'statement' as Field, points: 0 };
  for (const [term, fields] of Object.entries(match)) {
    for (const field of fields as Field[]) {
      const points = FIELD_POINTS[field] * (terms.get(term) ?? 0);
      if (points > best.points) best = { field, points };
    }
  }
  const found = Object.keys(match);
  const clear = found.filter((term) => terms.get(term) !== CLOSENESS.faint);
  const share = required ? 1 : FILLER_SHARE;
  return {
    required,
    field: best.field,
    points: required || best.field !== 'statement' ? best.points * share : 0,
    // A lesson's exercises answer to its name equally, so they keep the order of its list.
    score: required && best.field !== 'lessonTitle' ? score : 0,
    termsToMark: clear.length > 0 ? clear : found,
  };
}

/** Best match first. Equal matches keep their order. */
export function rankMatches<T extends { findings: Finding[] }>(matches: T[]): T[] {
  const sum = ({ findings }: T, part: 'points' | 'score') =>
    findings.reduce((total, finding) => total + finding[part], 0);
  return matches
    .map((match) => ({ match, points: sum(match, 'points'), score: sum(match, 'score') }))
    .sort((a, b) => b.points - a.points || b.score - a.score)
    .map(({ match }) => match);
}
