import 'katex/contrib/mhchem';
import { named, type Notation, type Notations } from './notation';
import { checkLength, SIZE_LIMITS } from './size-limits';
import { writeTex } from './tree';

/** mhchem has a grammar of its own, in which spaces matter, so it gets its argument as typed. */
const mhchem: Notation = ({ command, cursor }) => {
  const reaction = checkLength(cursor.word(command), SIZE_LIMITS.reaction);
  return `${command}{${reaction.replace(/\\[^]|%/g, (sign) => (sign === '%' ? '\\%' : sign))}}`;
};

export const CHEMISTRY: Notations = {
  ...named('ce pu', mhchem),
  // Before a chemical symbol it is chemformula's \ce; otherwise the hyperbolic cosine.
  '\\ch': (call) => {
    const next = call.cursor.peek();
    const isSpecies = Array.isArray(next) && /[A-Z]|^e\^?-$/.test(writeTex(next));
    return isSpecies ? mhchem({ ...call, command: '\\ce' }) : call.command;
  },
  '\\isotope': ({ command, cursor, math }) => {
    const [mass = [], charge = []] = [cursor.option(), cursor.option()];
    return `\\ce{^{${writeTex(mass)}}_{${writeTex(charge)}}}\\mathrm{${math(cursor.argument(command))}}`;
  },
};
