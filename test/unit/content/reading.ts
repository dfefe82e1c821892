import { checkCatalogue } from '@/scripts/content/check/check-catalogue';
import { formatProblems } from '@/scripts/content/problems';
import { type Files, writeCatalogue } from '@/test/support/content-files';

/** The problems of the sample catalogue with these changes, as `name.md:line: message`. */
export function problemsWith(changes: Files): string[] {
  const { problems } = checkCatalogue(writeCatalogue(changes));
  const lines = formatProblems(problems).split('\n').filter(Boolean);
  return lines.map((line) => line.replace(/^[^:]*\//, ''));
}

export function catalogueWith(changes: Files = {}) {
  const { catalogue, problems } = checkCatalogue(writeCatalogue(changes));
  expect(problems).toEqual([]);
  return catalogue;
}
