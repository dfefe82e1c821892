import type { TexCursor } from './cursor';
import { writeTex, type TexNode } from './tree';

const isNumber = (nodes: TexNode[]) => /^ ?[-+]?\d/.test(writeTex(nodes));

/** Whether brackets hold siunitx's options. They choose a style, and ours is always French. */
export const isStyle = (option: TexNode[]) => /^ ?([a-z]{3}|$)/.test(writeTex(option));

/**
 * Reads numprint's `\np[m]{5}`, SIunits' `\unit{5}{m}` and units' `\unit[5]{m}` as `\qty{5}{m}`.
 * After any other command it reads nothing.
 */
export function readAsQuantity(command: string, cursor: TexCursor): TexNode[] | undefined {
  if (!/^\\(unit|np|numprint|nombre)$/.test(command)) return undefined;
  const option = cursor.option();
  const first = cursor.argument(command);
  if (command !== '\\unit') {
    if (option) return ['\\qty', first, option];
  } else if (option && !isStyle(option)) {
    return ['\\qty', option, first];
  } else if (isNumber(first) && Array.isArray(cursor.peek())) {
    return ['\\qty', first];
  }
  cursor.putBack([first]);
  return undefined;
}
