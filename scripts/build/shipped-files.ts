import { Problem } from '@/scripts/runner/problem';

/** Metro writes a project's files as /dev/index.ts, and esbuild as dev/index.ts. */
const relativeToRoot = (source: string) => source.replace(/^\//, '');

/** Refuses a production bundle that was made from anything in dev/ or test/. */
export function checkShippedFiles(bundle: string, entry: string, sources: string[]) {
  const files = sources.map(relativeToRoot);
  if (!files.includes(entry)) {
    throw new Problem(`The ${bundle} bundle cannot be checked: its sources do not list ${entry}.`);
  }
  const strays = files.filter((file) => /^(dev|test)\//.test(file));
  if (strays.length > 0) {
    throw new Problem(`The ${bundle} bundle holds files that must not ship: ${strays.join(', ')}`);
  }
  return `${bundle}: ${files.length} source files, none from dev/ or test/`;
}
