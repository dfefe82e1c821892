import { SECOND } from '@/core/time';

/** Short enough that a browser still takes the opening for the student's own tap. */
const PATIENCE = 4 * SECOND;

async function ask(url: string): Promise<'gone' | 'no-answer' | 'maybe'> {
  try {
    const { status } = await fetch(url, { method: 'HEAD', credentials: 'omit' }).catch(() =>
      // A browser that may not read the answer can still tell that one came.
      fetch(url, { method: 'HEAD', credentials: 'omit', mode: 'no-cors' }),
    );
    return status === 404 || status === 410 ? 'gone' : 'maybe';
  } catch {
    return 'no-answer';
  }
}

/** Looks at an address without downloading it. What cannot be known is 'maybe', not broken. */
export function probe(url: string): ReturnType<typeof ask> {
  const tooSlow = new Promise<'maybe'>((resolve) => setTimeout(() => resolve('maybe'), PATIENCE));
  return Promise.race([ask(url), tooSlow]);
}
