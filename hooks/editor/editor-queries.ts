import type { QueryClient } from '@tanstack/react-query';

/** Colleagues change the catalogue too, so a console screen reads again whenever it shows. */
export function editorQuery(...key: unknown[]) {
  return { queryKey: ['editor', ...key], staleTime: 0, gcTime: 0 };
}

/** After a write. The console reads again at once, and each student screen when it next shows. */
export function readAgain(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'figure' });
}
