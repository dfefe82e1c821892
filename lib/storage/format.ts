import { z, type ZodType } from 'zod';

/** A new version needs a migration from this one; `test/fixtures` holds a sample of each. */
export const KEY_PREFIX = 'leerna:v1:';

/**
 * In the order in which they give way when room is short: copies of the catalogue, then what
 * the student earned and the server can give again. What is kept never does.
 */
export const SHELVES = ['copy', 'earned', 'kept'] as const;
export type Shelf = (typeof SHELVES)[number];

export function keyOf(owner: string, shelf: Shelf, name: string): string {
  return `${KEY_PREFIX}${owner}:${shelf}:${name}`;
}

export function shelfOf(key: string): Shelf {
  return SHELVES.find((shelf) => shelf === key.split(':')[3]) ?? 'copy';
}

export function encode(value: unknown, savedAt: number): string {
  return JSON.stringify({ savedAt, value });
}

/** Read without parsing the value, which may be large. */
export function savedAtOf(text: string): number {
  return Number(/^\{"savedAt":(\d+)/.exec(text)?.[1] ?? 0);
}

const envelopeSchema = z.object({ value: z.unknown() });

/** A missing entry and a corrupt one read the same. */
export function decode<T>(schema: ZodType<T>, text: string | null): T | undefined {
  try {
    return text === null ? undefined : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}
