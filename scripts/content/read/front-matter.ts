import { isMap, isNode, LineCounter, parseDocument, visit, type YAMLError } from 'yaml';
import type { z } from 'zod';

import type { SourceFile } from '@/scripts/content/problems';

import { describeIssue } from './messages';
import { slugOf } from './slug';

type FieldPath = PropertyKey[];

const isFence = (line = '') => /^-{3,}$/.test(line.trim());

/** The indexes of the front matter's first line and of the body's. */
export function findFrontMatter(lines: string[]): { start: number; bodyStart: number } | undefined {
  const opening = lines.findIndex((line) => line.trim());
  const closing = lines.findIndex((line, index) => index > opening && isFence(line));
  if (!isFence(lines[opening]) || closing < 0) return undefined;
  return { start: opening + 1, bodyStart: closing + 1 };
}

/** French word processors put no-break spaces around a colon, where YAML knows only plain ones. */
function withPlainSpacing(line: string): string {
  return line
    .trimEnd()
    .replace(/^[\s-]*(\w+\s*:\s*)?/, (lead) => lead.replace(/[^\S\t]/g, ' ').replace(/:$/, ': '));
}

function describeSyntaxError({ code }: YAMLError, line: string): string {
  if (code === 'DUPLICATE_KEY') return 'Ce champ est écrit deux fois.';
  if (code === 'TAB_AS_INDENT')
    return 'Cette ligne commence par une tabulation : mets des espaces.';
  if (code === 'BAD_DQ_ESCAPE') return 'Entre guillemets droits, « \\ » s’écrit « \\\\ ».';
  if (code === 'BLOCK_AS_IMPLICIT_KEY' && /:.*:/.test(line)) {
    return 'Un deux-points dans la valeur casse l’en-tête : mets-la entre guillemets droits, comme title: "Lumière : ondes".';
  }
  return 'L’en-tête (YAML) est illisible ici : écris un « champ: valeur » par ligne, sans retrait, la valeur entre deux guillemets droits si elle contient des signes.';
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
  const source = lines.slice(start, bodyStart - 1).map(withPlainSpacing);
  const lineCounter = new LineCounter();
  // With the failsafe schema every value is text, so a title such as 1.10 stays as typed.
  const document = parseDocument(source.join('\n'), { schema: 'failsafe', lineCounter });
  const lineAt = (offset: number) => start + lineCounter.linePos(offset).line;
  const lineOfNode = (node: unknown) =>
    isNode(node) && node.range ? lineAt(node.range[0]) : start;
  const lineOf = (path: FieldPath) => lineOfNode(document.getIn(path, true));

  const faults = [...document.errors, ...document.warnings].slice(0, 1).map((error) => {
    const line = lineAt(error.pos[0]);
    return { line, message: describeSyntaxError(error, lines[line - 1] ?? '') };
  });
  const names = new Map(Object.keys(schema.shape).map((name) => [slugOf(name), name]));
  if (faults.length === 0) {
    visit(document, {
      Scalar(role, node, parents) {
        const name = names.get(slugOf(String(node.value)));
        const map = parents.at(-2);
        if (role === 'key' && name && isMap(map) && !map.has(name)) node.value = name;
        const isTitle = isMap(map) && map.get('title', true) === node;
        if (isTitle && node.type === 'PLAIN' && (node.comment || node.anchor)) {
          const message =
            'Un « # » ou un « & » couperait ce titre : mets-le entre guillemets droits.';
          faults.push({ line: lineOfNode(node), message });
        }
      },
      Alias(_, node) {
        const message = 'Une valeur qui commence par « * » se met entre guillemets droits.';
        faults.push({ line: lineOfNode(node), message });
      },
    });
  }
  for (const { line, message } of faults) file.report(line, message);
  if (faults.length > 0) return { bodyStart, lineOf };

  const filled = Object.entries(isMap(document.contents) ? document.toJS() : {}).filter(
    ([, value]) => value,
  );
  const parsed = schema.safeParse(Object.fromEntries(filled));
  for (const issue of parsed.error?.issues ?? []) {
    const unknown = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...unknown];
    file.report(lineOf(path), describeIssue(issue, document.getIn(path), [...names.values()]));
  }
  return { fields: parsed.data, bodyStart, lineOf };
}
