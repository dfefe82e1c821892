import 'katex/contrib/mhchem';
import { TexCursor } from './cursor';
import { unknownCommand } from './explain';
import { named, type Call, type Notation, type Notations } from './notation';
import { QUANTITIES } from './quantities';
import { checkLength, SIZE_LIMITS } from './size-limits';
import { checkReaction } from './slips';
import { writeTex, type TexNode } from './tree';

/** Our macros and quantities reach mhchem between dollars, where it reads plain mathematics. */
function withOwnNotations(nodes: TexNode[], call: Call): TexNode[] {
  const cursor = new TexCursor(nodes);
  const written: TexNode[] = [];
  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    if (typeof node !== 'string') {
      written.push(withOwnNotations(node, call));
      continue;
    }
    let formula = QUANTITIES[node]?.({ ...call, command: node, cursor });
    if (node === '\\ensuremath') formula = call.math(cursor.argument(node));
    if (node === '$') formula = call.math(cursor.until('$', '$'));
    // Without the space, mhchem would read ${ as a delimiter of its own.
    written.push(formula === undefined ? node : `$ ${formula}$`);
  }
  return written;
}

/** mhchem has a grammar of its own, in which spaces matter, so it gets its argument as typed. */
const mhchem: Notation = (call) => {
  const { command, cursor } = call;
  const nodes = cursor.argument(command);
  const reaction = writeTex(command === '\\ce' ? withOwnNotations(nodes, call) : nodes)
    .replace(/\\ensuremath/g, '')
    .replace(/\\[^]|%/g, (sign) => (sign === '%' ? '\\%' : sign))
    .replace(/ -+>/g, ' ->')
    .trim();
  checkLength(reaction, SIZE_LIMITS.reaction);
  if (command === '\\ce') checkReaction(reaction);
  return `${command}{${reaction}}`;
};

const BONDS: Record<string, TexNode> = { '-': ['-'], '=': ['='], '~': ['\\equiv'] };

/** With no angle, branch or ring, `\chemfig{CH_3-OH}` is a formula rather than a drawing. */
const chemfig: Notation = ({ command, cursor, math }) => {
  const nodes = cursor.argument(command);
  const isDrawn = (node: TexNode) => typeof node === 'string' && /^[^-=~\w^+ ,]/.test(node);
  if (nodes.some(isDrawn)) throw unknownCommand(command);
  return `\\mathrm{${math(nodes.map((node) => (typeof node === 'string' && BONDS[node]) || node))}}`;
};

export const CHEMISTRY: Notations = {
  ...named('ce pu', mhchem),
  // Before a chemical symbol it is chemformula's \ce; otherwise the hyperbolic cosine.
  '\\ch': (call) => {
    const next = call.cursor.peek();
    const isSpecies = Array.isArray(next) && /[A-Z]|^e\^?-$/.test(writeTex(next));
    return isSpecies ? mhchem({ ...call, command: '\\ce' }) : call.command;
  },
  '\\chemfig': chemfig,
  '\\isotope': ({ command, cursor, math }) => {
    const [mass = [], charge = []] = [cursor.option(), cursor.option()];
    return `\\ce{^{${writeTex(mass)}}_{${writeTex(charge)}}}\\mathrm{${math(cursor.argument(command))}}`;
  },
};
