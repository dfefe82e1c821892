import { Failure } from '@/core/failure';

/** On the web a dynamic import is a download, which fails like any other request. */
export function loadPart<T>(importing: Promise<T>): Promise<T> {
  return importing.catch((cause: unknown) => {
    throw new Failure('unreachable', { cause });
  });
}
