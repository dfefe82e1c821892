import { adviceFor } from '@/core/markup/advice';
import { NotationError } from '@/core/markup/notation-error';
import { DEFINING_COMMAND } from '@/core/markup/tex/definitions';
import { TEXT_SIGNS } from '@/core/markup/tex/macro-table';
import { named } from '@/core/markup/tex/notation';
import { foundFormula } from './formulas';
import { readGroup, skipArguments } from './groups';
import { matchAt, refused, type Reader } from './piece';

const SIGNS = { ...TEXT_SIGNS, ...named('ldots dots', '…'), ...named('degres degre', '°') };

/** Commands that LaTeX users write with no dollars around them, and their number of arguments. */
const SELF_STANDING = {
  ...named('Oij Oijk Ouv OIJ ieme eme ier iere textcelsius', 0),
  ...named('np numprint nombre num numlist unit si ang up textsuperscript textsubscript', 1),
  ...named('ce ch pu chemfig isotope ensuremath', 1),
  ...named('qty SI numrange qtylist SIlist', 2),
  ...named('qtyrange SIrange', 3),
};

/** From the defining command to the brace that opens the macro's body. */
const DEFINITION_HEAD = /\*? *(\{ *\\[a-zA-Z]+ *\}|\\[a-zA-Z]+)(#\d| ?\[[^\]\n]{0,80}\])*\s*\{/y;

/** A LaTeX command outside any formula. */
export const readCommand: Reader = (source, at, tools) => {
  const command = matchAt(/\\[a-zA-Z]+/y, source, at)?.[0];
  if (!command) return undefined;
  const start = at + command.length;

  if (DEFINING_COMMAND.test(command)) {
    const end = readGroup(source, start, DEFINITION_HEAD)?.end ?? skipArguments(source, start, 2);
    return {
      end: end + (matchAt(/[ \t]*%.*/y, source, end)?.[0].length ?? 0),
      draw: () => {
        tools.typesetter.define(source.slice(at, end));
        return { html: '', flow: 'line' };
      },
    };
  }

  const arity = tools.typesetter.macros.own.get(command)?.arity ?? SELF_STANDING[command];
  if (arity !== undefined) {
    const startsWithNumber = matchAt(/\\unit\{[-+]?\d/y, source, at);
    const end = skipArguments(source, start, startsWithNumber ? 2 : arity);
    return foundFormula(
      source,
      { tex: `\\text{${source.slice(at, end)}}`, display: false, end },
      tools,
    );
  }

  const sign = SIGNS[command];
  if (sign) return { end: skipArguments(source, start, 0), draw: () => ({ html: sign.trim() }) };

  const message =
    adviceFor(command.slice(1), command) ??
    `${command} est hors d’une formule : écris la formule entre deux $, comme $${command}$.`;
  return refused(skipArguments(source, start, 2), new NotationError(message));
};
