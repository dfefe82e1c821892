import { NotationError } from '@/core/markup/notation-error';
import type { TexCursor } from './cursor';
import { writeTex, type TexNode } from './tree';

export type Macro = {
  arity: number;
  body: TexNode[];
  /** Makes the first argument optional. */
  fallback?: TexNode[];
};

export const DEFINING_COMMAND =
  /^\\((new|renew|provide)command|g?def|Declare(MathOperator|SIUnit))$/;

/** Reads what follows `\newcommand`, `\def` or one of their kin. */
export function readDefinition(command: string, cursor: TexCursor): [name: string, macro: Macro] {
  cursor.accept('*');
  const name = cursor.word(command);
  const arity = command.endsWith('def')
    ? cursor.takeWhile(/^[#\d ]$/).filter((token) => token === '#').length
    : Number(writeTex(cursor.option() ?? []));
  if (!/^\\[a-zA-Z]+$/.test(name) || !/^\d$/.test(String(arity))) {
    throw new NotationError(
      'Définition illisible : écris \\newcommand{\\nom}{…}, ou \\newcommand{\\nom}[1]{… #1 …}.',
      command,
    );
  }
  const fallback = cursor.option();
  const body = cursor.argument(command);
  if (command === '\\DeclareMathOperator') return [name, { arity, body: ['\\operatorname', body] }];

  const isOneFormula = body[0] === '$' && body.indexOf('$', 1) === body.length - 1;
  return [
    name,
    { arity, fallback, body: isOneFormula ? ['\\ensuremath', body.slice(1, -1)] : body },
  ];
}
