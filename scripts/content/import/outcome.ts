import { Failure } from '@/core/failure';
import { tallyOf } from '@/scripts/command/count-of';

const KINDS = ['subject', 'lesson', 'exercise', 'solution', 'handout'] as const;
export type Kind = (typeof KINDS)[number];

const RESULTS = ['created', 'changed', 'unchanged', 'skipped'] as const;

/** What the import does with one document. A skip always says why. */
export type Step = { result: (typeof RESULTS)[number]; note?: string };
export type Outcome = Step & { kind: Kind; id: string };

export const skip = (note: string): Step => ({ result: 'skipped', note });

export const writes = ({ result }: Step) => result === 'created' || result === 'changed';

/** The server refuses a save when, for one, an editor saved the same exercise a moment before. */
export function skipIfRefused(error: unknown): Step {
  if (error instanceof Failure && error.kind === 'refused') return skip(`refused: ${error.reason}`);
  throw error;
}

export function describeOutcome({ result, kind, id, note }: Outcome): string {
  return `${result} ${kind} ${id}${note ? ` (${note})` : ''}`;
}

/** A line a result: `created: 1 lesson, 6 exercises`. */
export function summarize(outcomes: Outcome[]): string {
  return RESULTS.map((result) => {
    const count = (kind: string) =>
      outcomes.filter((one) => one.result === result && one.kind === kind).length;
    return `${result}: ${tallyOf(KINDS, count)}`;
  }).join('\n');
}
