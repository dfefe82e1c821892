import { isMap, isNode } from 'yaml';
import type { z } from 'zod';

import { lineWithin, type SourceFile } from '@/scripts/content/problems';

import { describeIssue } from './messages';
import { parseYaml, withPlainSpacing } from './yaml';

type FieldPath = PropertyKey[];

const isFence = (line = '') => /^-{3,}$/.test(line.trim());

/** The indexes of the front matter's first line and of the body's. */
export function findFrontMatter(lines: string[]): { start: number; bodyStart: number } | undefined {
  const opening = lines.findIndex((line) => line.trim());
  const closing = lines.findIndex((line, index) => index > opening && isFence(line));
  if (!isFence(lines[opening]) || closing < 0) return undefined;
  return { start: opening + 1, bodyStart: closing + 1 };
}

/** Reads the fields between the two `---` lines. Any problem leaves `fields` undefined. */
export function readFrontMatter<Schema extends z.ZodObject>(
  file: SourceFile,
  lines: string[],
  schema: Schema,
): { fields?: z.output<Schema>; bodyStart: number; lineOf(path: FieldPath): number } | undefined {
  const span = findFrontMatter(lines);
  if (!span) {
    file.report(1, 'Le fichier doit commencer par un en-tête (title…) entre deux lignes « --- ».');
    return undefined;
  }
  const { start, bodyStart } = span;
  const text = lines
    .slice(start, bodyStart - 1)
    .map(withPlainSpacing)
    .join('\n');
  const lineAt = (offset: number) => lineWithin({ file: file.path, line: start + 1, text }, offset);
  const names = Object.keys(schema.shape);
  const { document, fault } = parseYaml(text, names);
  function lineOf(path: FieldPath) {
    const node = document.getIn(path, true);
    return isNode(node) && node.range ? lineAt(node.range[0]) : start;
  }
  if (fault) {
    file.report(lineAt(fault.offset), fault.message);
    return { bodyStart, lineOf };
  }

  const filled = Object.entries(isMap(document.contents) ? document.toJS() : {}).filter(
    ([, value]) => value,
  );
  const parsed = schema.safeParse(Object.fromEntries(filled));
  for (const issue of parsed.error?.issues ?? []) {
    const unknown = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...unknown];
    file.report(lineOf(path), describeIssue(issue, document.getIn(path), names));
  }
  return { fields: parsed.data, bodyStart, lineOf };
}
