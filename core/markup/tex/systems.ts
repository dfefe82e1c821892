import { named, type Notation, type Notations } from './notation';
import { writeRows } from './rows';
import { splitAt, type TexNode } from './tree';

const isRelation = (node: TexNode) =>
  typeof node === 'string' && /^([=<>]|\\([lg]eq?(slant)?|neq?|approx|equiv))$/.test(node);
const isDigit = (node?: TexNode) => typeof node === 'string' && /^\d$/.test(node);
const hasRelation = (nodes: TexNode[]) => nodes.flat().some(isRelation);

/** A comma between digits is decimal, unless it has a whole equation on each side. */
function splitEquations(nodes: TexNode[]): TexNode[][] {
  if (nodes.includes(';')) return splitAt(nodes, ';');
  const equations: TexNode[][] = [];
  for (const part of splitAt(nodes, ',')) {
    const last = equations[equations.length - 1];
    const betweenDigits = last && isDigit(last[last.length - 1]) && isDigit(part[0]);
    if (betweenDigits && !(hasRelation(part) && hasRelation(last))) last.push(',', ...part);
    else equations.push(part);
  }
  return equations;
}

const system: Notation = ({ command, cursor, math }) => {
  cursor.accept('*');
  while (cursor.option());
  const rows = splitEquations(cursor.argument(command)).map((equation) => {
    const relationAt = Math.max(0, equation.findIndex(isRelation));
    return { cells: [math(equation.slice(0, relationAt)), math(equation.slice(relationAt))] };
  });
  return `\\left\\{\\begin{aligned}${writeRows(rows)}\\end{aligned}\\right.`;
};

export const SYSTEMS: Notations = named('systeme', system);
