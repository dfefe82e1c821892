import type { TexCursor } from './cursor';
import { named, type Call, type Notation, type Notations } from './notation';
import { writeTex } from './tree';

/** French TeX accepts a comma in a length. */
const length = (typed: string) => typed.replace(',', '.');
const braced = ({ command, cursor }: Call) => `{${length(cursor.word(command))}}`;

/** xcolor's `red!40` is a shade of red. */
const colour = ({ command, cursor }: Call) => `{${cursor.word(command).replace(/!.*/, '')}}`;

/** Reads the `[2mm]` after a line break, and leaves an interval that starts the next line. */
export function readGap(cursor: TexCursor): string {
  if (!cursor.accept('[')) return '';
  const size = cursor.takeWhile(/^[-\d.,a-z ]$/);
  const isLength = /\d *(pt|[cm]m|e[mx]|in|mu) *$/.test(size.join(''));
  if (isLength && cursor.accept(']')) return `[${length(size.join(''))}]`;
  cursor.putBack(['[', ...size]);
  return '';
}

/** Skips settings that only make sense on paper. */
const skip = (count: number, { command, cursor }: Call) => {
  cursor.accept('*');
  cursor.option();
  for (let done = 0; done < count; done += 1) cursor.argument(command);
  return '';
};

const words = ({ command, cursor, text }: Call) => `{${text(cursor.argument(command))}}`;

/** Commands whose arguments are lengths, colours or delimiters rather than mathematics. */
export const LAYOUT: Notations = {
  '\\\\': ({ cursor }) => `\\\\${readGap(cursor)} `,
  ...named<Notation>(
    'left right middle big Big bigg Bigg bigl Bigl biggl Biggl bigr Bigr biggr Biggr',
    ({ command, cursor }) => writeTex([command, ...cursor.argument(command)]),
  ),
  ...named<Notation>('sqrt xrightarrow xleftarrow xrightleftharpoons smash', (call) => {
    const option = call.cursor.option();
    return call.command + (option ? `[${call.math(option)}]` : '');
  }),
  '\\hspace': (call) => `${skip(0, call)}\\hspace${braced(call)}`,
  '\\rule': (call) => `\\rule${readGap(call.cursor)}${braced(call)}${braced(call)}`,
  '\\raisebox': (call) => `\\raisebox${braced(call)}${skip(0, call)}${skip(0, call)}${words(call)}`,
  '\\scalebox': (call) => `${skip(1, call)}\\text${words(call)}`,
  '\\resizebox': (call) => `${skip(2, call)}\\text${words(call)}`,
  '\\parbox': (call) => `${skip(1, call)}\\text${words(call)}`,
  '\\tag': (call) => `\\tag${call.cursor.accept('*') ? '*' : ''}${words(call)}`,
  ...named<Notation>('color textcolor', (call) => call.command + colour(call)),
  '\\colorbox': (call) => `\\colorbox${colour(call)}${words(call)}`,
  '\\fcolorbox': (call) => `\\fcolorbox${colour(call)}${colour(call)}${words(call)}`,
  ...named<Notation>('label vspace cellcolor rowcolor columncolor', (call) => skip(1, call)),
  ...named<Notation>('setlength addtolength', (call) => skip(2, call)),
};
