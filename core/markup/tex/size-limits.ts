import { NotationError } from '@/core/markup/notation-error';

/** Each is far beyond any real exercise, and below what would stall a phone. */
export const SIZE_LIMITS = {
  /** Nested braces, brackets and environments. */
  depth: 30,
  /** Characters of one formula, once its macros and columns are written out. */
  formula: 6_000,
  /** Characters of one `\ce`, whose cost grows faster than its length. */
  reaction: 500,
  /** Characters handed to KaTeX for one text, and received from it. */
  texPerText: 40_000,
  htmlPerText: 4_000_000,
};

export function checkDepth(depth: number): void {
  if (depth <= SIZE_LIMITS.depth) return;
  throw new NotationError(
    `La formule imbrique plus de ${SIZE_LIMITS.depth} niveaux d’accolades ou de parenthèses : simplifie-la.`,
  );
}

export function checkLength(tex: string, limit: number): string {
  if (tex.length <= limit) return tex;
  throw new NotationError('La formule est trop longue : coupe-la en plusieurs formules.');
}
