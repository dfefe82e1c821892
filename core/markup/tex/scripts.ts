import { NotationError } from '@/core/markup/notation-error';
import type { Notation, Notations } from './notation';
import { checkDepth } from './size-limits';
import type { TexNode } from './tree';

export const DEGREE = '{}^{\\circ}';

const TAKES_ONE =
  /^\\(text[a-z]{0,2}|math[a-z]+|mbox|ensuremath|operatorname|boldsymbol|(over|under)(line|rightarrow)|(wide)?(hat|tilde)|bar|vec|d?dot|sqrt|c[eh]|chemfig|np|num)$/;
export const TAKES_TWO = /^\\[dt]?(frac|binom)$/;

/** LaTeX lifts one digit only: that is meant in `\int_0^12x`, and not in `10^23`. */
function refuseMoreDigits(sign: string, first: string, rest: string): void {
  if (!rest) return;
  const typed = sign + first + rest;
  throw new NotationError(
    `Dans ${typed}, seul le ${first} serait en ${sign === '^' ? 'exposant' : 'indice'} : écris ${sign}{${first}${rest}}, ou ${sign}{${first}}${rest} si c’est voulu.`,
    typed,
  );
}

/** Puts the braces that LaTeX does without, as in `P_\overline{A}`, `10^-3` and `e^(2x)`. */
const script: Notation = ({ command, cursor, math }) => {
  cursor.takeWhile(/^ $/);
  const head = cursor.peek();
  const nodes: TexNode[] = [...cursor.argument(command)];
  if (typeof head === 'string') {
    if (/^\d$/.test(head)) refuseMoreDigits(command, head, cursor.takeWhile(/^\d$/).join(''));
    if (head === '-' || head === '+') nodes.push(...cursor.takeWhile(/^\d$/));
    if (head === '(') {
      nodes.push(...cursor.until('(', ')'), ')');
      checkDepth(nodes.filter((node) => node === '(').length);
    }
    if (TAKES_ONE.test(head)) nodes.push(cursor.argument(head));
    if (TAKES_TWO.test(head)) nodes.push(cursor.argument(head), cursor.argument(head));
  }
  const content = math(nodes);
  return `${command}{${content === DEGREE ? '\\circ' : content}}`;
};

export const SCRIPTS: Notations = { '^': script, _: script, '°': () => DEGREE };
