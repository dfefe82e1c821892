import { type Document, isMap, isScalar, parseDocument, visit, type YAMLError } from 'yaml';

import { slugOf } from '@/core/slug';

type Fault = { offset: number; message: string };

/** French word processors put no-break spaces around a colon, where YAML knows only plain ones. */
export function withPlainSpacing(line: string): string {
  return line
    .trimEnd()
    .replace(/^[\s-]*([a-z]+\s*:(?!\/)\s*)?/i, (lead) =>
      lead.replace(/[^\S\t]/g, ' ').replace(/:$/, ': '),
    );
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

/** Sound YAML that would not mean what a teacher meant: `Exercice #2`, `&Co`, `*Titre*`. */
function findMisreading(document: Document): Fault | undefined {
  let fault: Fault | undefined;
  visit(document, {
    Pair(_, { key, value }) {
      if (String(key) !== 'title' || !isScalar(value) || value.type !== 'PLAIN') return;
      if (!value.anchor && !/^(\S|\s*\d)/.test(value.comment ?? '')) return;
      const message = 'Un « # » ou un « & » couperait ce titre : mets-le entre guillemets droits.';
      fault ??= { offset: value.range?.[0] ?? 0, message };
    },
    Alias(_, { range }) {
      const message = 'Une valeur qui commence par « * » se met entre guillemets droits.';
      fault ??= { offset: range?.[0] ?? 0, message };
    },
  });
  return fault;
}

function respellKeys(document: Document, names: string[]) {
  visit(document, {
    Pair(_, { key }, parents) {
      const map = parents.at(-1);
      const name = names.find((known) => slugOf(known) === slugOf(String(key)));
      if (name && isScalar(key) && isMap(map) && !map.has(name)) key.value = name;
    },
  });
}

/** Keys may be typed in any case. Every value is text, so a title such as 1.10 stays as it is. */
export function parseYaml(source: string, names: string[]): { document: Document; fault?: Fault } {
  const document = parseDocument(source, { schema: 'failsafe' });
  respellKeys(document, names);
  // Errors after the first are mostly its echoes.
  const [error] = [...document.errors, ...document.warnings];
  if (!error) return { document, fault: findMisreading(document) };
  const line = source.split('\n')[(error.linePos?.[0].line ?? 1) - 1] ?? '';
  return { document, fault: { offset: error.pos[0], message: describeSyntaxError(error, line) } };
}
