import type { Notation, Notations } from './notation';
import type { TexNode } from './tree';

export const DEGREE = '{}^{\\circ}';

const TAKES_ONE =
  /^\\(text[a-z]{0,2}|math[a-z]+|mbox|ensuremath|operatorname|boldsymbol|(over|under)(line|rightarrow)|(wide)?(hat|tilde)|bar|vec|d?dot|sqrt|ce|np|num)$/;
const TAKES_TWO = /^\\[dt]?(frac|binom)$/;

/** Puts the braces that LaTeX does without, as in `P_\overline{A}`, `v_\max` and `10^-3`. */
const script: Notation = ({ command, cursor, math }) => {
  cursor.takeWhile(/^ $/);
  const head = cursor.peek();
  const nodes: TexNode[] = [...cursor.argument(command)];
  if (typeof head === 'string') {
    if (head === '-') nodes.push(...cursor.takeWhile(/^\d$/));
    if (TAKES_ONE.test(head)) nodes.push(cursor.argument(head));
    if (TAKES_TWO.test(head)) nodes.push(cursor.argument(head), cursor.argument(head));
  }
  const content = math(nodes);
  return `${command}{${content === DEGREE ? '\\circ' : content}}`;
};

export const SCRIPTS: Notations = { '^': script, _: script, '°': () => DEGREE };
