import { SECOND } from '@/core/time';

/** Short enough that a browser still takes the opening for the student's own tap. */
const PATIENCE = 4 * SECOND;

type Answer = 'gone' | 'no-answer' | 'maybe';

async function ask(url: string, request: RequestInit): Promise<Answer> {
  const anonymous: RequestInit = { ...request, credentials: 'omit' };
  try {
    const { status } = await fetch(url, anonymous).catch(() =>
      // A browser that may not read the answer can still tell that one came.
      fetch(url, { ...anonymous, mode: 'no-cors' }),
    );
    return status === 404 || status === 410 ? 'gone' : 'maybe';
  } catch {
    return request.signal?.aborted ? 'maybe' : 'no-answer';
  }
}

/** Looks at an address without downloading it. What cannot be known is 'maybe', not broken. */
export async function probe(url: string): Promise<Answer> {
  const requests = new AbortController();
  const { signal } = requests;
  const timer = setTimeout(() => requests.abort(), PATIENCE);
  try {
    if ((await ask(url, { method: 'HEAD', signal })) === 'maybe') return 'maybe';
    // Some sites refuse HEAD with a 404, or by hanging up.
    return await ask(url, { headers: { Range: 'bytes=0-0' }, signal });
  } finally {
    clearTimeout(timer);
    requests.abort();
  }
}
