import type { CallableRequest } from '@/core/callables';
import { newId } from '@/test/support/data';

type Request = CallableRequest<'saveExercise'>;

export const BROKEN_MARKUP = 'Calcule $\\frac{1}{$.';

export const link = (title: string) =>
  ({ type: 'link', title, url: 'https://example.com' }) as const;

export function exerciseInput(fields: Partial<Request> & { lessonId: string }): Request {
  return {
    id: newId(),
    title: 'Variations d’un polynôme',
    statement: 'Étudie $f(x) = x^3 - 3x + 1$.',
    instructions: 'Justifie chaque signe.',
    complexity: 'hard',
    relevance: 4,
    published: true,
    ...fields,
  };
}
