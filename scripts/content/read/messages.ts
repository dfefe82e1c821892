import type { z } from 'zod';

import { LIMITS } from '@/core/limits';
import { resourceInputSchema } from '@/core/schemas/resource';

const between = ({ min, max }: { min: number; max: number }) => `un entier de ${min} à ${max}`;

/** What each message key of the core schemas asks for. */
const EXPECTED: Record<string, string> = {
  required: 'un texte',
  titleLength: `${LIMITS.titleLength} caractères au plus`,
  relevance: between(LIMITS.relevance),
  unlockMinutes: between(LIMITS.unlockMinutes),
  https: 'une adresse qui commence par https://',
};

/** A refused front matter field: its name, what was typed and what it takes. */
export function describeIssue(issue: z.core.$ZodIssue, typed: unknown, fields: string[]): string {
  if (issue.code === 'unrecognized_keys') {
    const known = issue.path.length === 0 ? fields : Object.keys(resourceInputSchema.shape);
    return `Champ inconnu « ${issue.keys.join(' », « ')} ». Les champs sont : ${known.join(', ')}.`;
  }
  const field = issue.path.filter((step) => typeof step === 'string').join('.');
  const isResource = issue.code === 'invalid_type' && issue.expected === 'object';
  const expected = isResource ? 'type, title et url' : (EXPECTED[issue.message] ?? issue.message);
  if (!typed) return `Il manque « ${field} » : ${expected}.`;
  const quoted = typeof typed === 'string' ? `, pas « ${typed.slice(0, LIMITS.titleLength)} »` : '';
  return `« ${field} » attend ${expected}${quoted}.`;
}
