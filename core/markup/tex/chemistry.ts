import 'katex/contrib/mhchem';
import { named, type Notation, type Notations } from './notation';
import { checkLength, SIZE_LIMITS } from './size-limits';
import { writeTex } from './tree';

export const CHEMISTRY: Notations = {
  // mhchem has a grammar of its own, in which spaces matter, so it gets its argument as typed.
  ...named<Notation>('ce pu', ({ command, cursor }) => {
    const reaction = checkLength(cursor.word(command), SIZE_LIMITS.reaction);
    return `${command}{${reaction.replace(/\\[^]|%/g, (sign) => (sign === '%' ? '\\%' : sign))}}`;
  }),
  '\\isotope': ({ command, cursor, math }) => {
    const [mass = [], charge = []] = [cursor.option(), cursor.option()];
    return `\\ce{^{${writeTex(mass)}}_{${writeTex(charge)}}}\\mathrm{${math(cursor.argument(command))}}`;
  },
};
