import { NotationError } from '@/core/markup/notation-error';
import { TexCursor } from './cursor';
import { DEFINING_COMMAND, readDefinition, type Macro } from './definitions';
import { FRENCH_MACROS } from './macro-table';
import { named } from './notation';
import { readAsQuantity } from './quantity-forms';
import { TAKES_TWO } from './scripts';
import { checkDepth } from './size-limits';
import { parseTex, type TexNode } from './tree';
import { UNITS } from './unit-names';

/** How many nodes macros may add. It is what stops a macro that calls itself. */
const GROWTH = { perFormula: 4_000, perText: 60_000 };

/** Which argument of a command is a unit, where `\N` is the newton and no longer a set. */
const UNIT_ARGUMENT = {
  ...named('unit si', 1),
  ...named('qty SI qtylist SIlist', 2),
  ...named('qtyrange SIrange', 3),
};

const BUILT_IN = new Map<string, Macro>(
  [...FRENCH_MACROS].map(([name, body]) => [
    name,
    { arity: new Set(body.match(/#\d/g)).size, body: parseTex(body) },
  ]),
);

/** The macros of one text: the French ones, and those that the text defines as it goes. */
export class Macros {
  readonly own = new Map<string, Macro>();
  /** Goes up with each definition, after which the same formula may mean something else. */
  generation = 0;
  private growth = 0;
  private growthLimit = 0;

  expand(nodes: TexNode[]): TexNode[] {
    this.growthLimit = Math.min(this.growth + GROWTH.perFormula, GROWTH.perText);
    return this.expandGroup(nodes, 0);
  }

  private expandGroup(nodes: TexNode[], outerDepth: number, inUnit = false): TexNode[] {
    const cursor = new TexCursor(nodes);
    const expanded: TexNode[] = [];
    let depth = outerDepth;
    let argumentsToUnit = 0;
    for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
      if (node === '\\left' || node === '\\begin') depth += 1;
      if (node === '\\right' || node === '\\end') depth = Math.max(outerDepth, depth - 1);
      checkDepth(depth);

      const quantity =
        typeof node === 'string' && !this.own.has(node) && readAsQuantity(node, cursor);
      if (quantity) {
        cursor.putBack(quantity);
      } else if (typeof node !== 'string') {
        argumentsToUnit -= 1;
        expanded.push(this.expandGroup(node, depth + 1, argumentsToUnit === 0));
      } else if (DEFINING_COMMAND.test(node)) {
        this.own.set(...readDefinition(node, cursor));
        this.generation += 1;
      } else if (TAKES_TWO.test(node) && !this.own.has(node)) {
        // In \frac1\ii the whole macro is the argument, not the first sign that it yields.
        cursor.putBack([cursor.argument(node), cursor.argument(node)]);
        expanded.push(node);
      } else if (inUnit && UNITS.has(node) && !this.own.has(node)) {
        expanded.push(node);
      } else {
        argumentsToUnit = UNIT_ARGUMENT[node] ?? argumentsToUnit;
        const name = BUILT_IN.has(`${node}*`) && cursor.accept('*') ? `${node}*` : node;
        const macro = this.own.get(name) ?? BUILT_IN.get(name);
        if (macro) cursor.putBack(this.call(node, macro, cursor));
        else expanded.push(node);
      }
    }
    return expanded;
  }

  private call(name: string, macro: Macro, cursor: TexCursor): TexNode[] {
    // Packages give these forms meanings of their own, and guessing would draw something else.
    if (macro.arity > 0 && !macro.fallback && (cursor.accept('*') || cursor.accept('['))) {
      throw new NotationError(`${name} ne prend ici ni * ni […] : écris ${name}{…}.`, name);
    }
    const values = Array.from({ length: macro.arity }, (_, index) =>
      index === 0 && macro.fallback ? (cursor.option() ?? macro.fallback) : cursor.argument(name),
    );
    const fill = (body: TexNode[], given: TexNode[][]): TexNode[] =>
      body.flatMap((node, index) => {
        this.grow(name);
        if (typeof node !== 'string') return [fill(node, given)];
        if (node === '#' && given[Number(body[index + 1]) - 1]) return [];
        const value = body[index - 1] === '#' && given[Number(node) - 1];
        return value ? fill(value, []) : [node];
      });
    return fill(macro.body, values);
  }

  private grow(name: string): void {
    this.growth += 1;
    if (this.growth <= this.growthLimit) return;
    throw new NotationError(
      `La macro ${name} s’appelle sans fin ou produit une formule trop longue : simplifie sa définition.`,
    );
  }
}
