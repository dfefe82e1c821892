import { NotationError } from '@/core/markup/notation-error';
import { writeTex, type TexNode } from './tree';

/** Reads nodes from left to right, the way TeX reads a command's arguments. */
export class TexCursor {
  /** Last node first, so that reading and putting back cost nothing. */
  private readonly ahead: TexNode[];

  constructor(nodes: TexNode[]) {
    this.ahead = [...nodes].reverse();
  }

  next(): TexNode | undefined {
    return this.ahead.pop();
  }

  peek(): TexNode | undefined {
    return this.ahead[this.ahead.length - 1];
  }

  putBack(nodes: TexNode[]): void {
    this.ahead.push(...[...nodes].reverse());
  }

  rest(): TexNode[] {
    return this.ahead.splice(0).reverse();
  }

  takeWhile(pattern: RegExp): string[] {
    const taken: string[] = [];
    for (
      let node = this.peek();
      typeof node === 'string' && pattern.test(node);
      node = this.peek()
    ) {
      taken.push(node);
      this.next();
    }
    return taken;
  }

  /** Skips `token`, and the spaces before it, if it comes next. */
  accept(token: string): boolean {
    const spaces = this.takeWhile(/^ $/);
    const found = this.peek() === token;
    if (found) this.next();
    else this.putBack(spaces);
    return found;
  }

  /** Reads up to the `close` that matches an `open` already read. */
  until(open: string, close: string, shown = open): TexNode[] {
    const inside: TexNode[] = [];
    let depth = 1;
    for (let node = this.next(); node !== undefined; node = this.next()) {
      if (node === close) depth -= 1;
      else if (node === open) depth += 1;
      if (depth === 0) return inside;
      inside.push(node);
    }
    throw new NotationError(`${shown} n’est jamais fermé : ajoute ${shown.replace(open, close)}.`);
  }

  /** An argument in square brackets. */
  option(): TexNode[] | undefined {
    return this.accept('[') ? this.until('[', ']') : undefined;
  }

  argument(command: string): TexNode[] {
    this.takeWhile(/^ $/);
    const node = this.next();
    if (node === undefined) throw missingArgument(command);
    return typeof node === 'string' ? [node] : node;
  }

  /** An argument that is a name or a number rather than a formula. */
  word(command: string): string {
    return writeTex(this.argument(command)).trim();
  }
}

export const missingArgument = (command: string) =>
  new NotationError(`Il manque un argument après ${command} : écris ${command}{…}.`, command);
