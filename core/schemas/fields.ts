import { z } from 'zod';

import { LIMITS } from '@/core/limits';

// An issue's message is a key of the `validation` texts, so that a form can show it in any language.

export const idSchema = z
  .string('required')
  .max(LIMITS.idLength)
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]*$/, 'required');

/** Milliseconds since the epoch, read from a Firestore timestamp or from stored JSON. */
export const instantSchema = z.union([
  z.number(),
  z
    .custom<{ toMillis(): number }>((value) => 'toMillis' in Object(value))
    .transform((timestamp) => timestamp.toMillis()),
]);

/** One line as people type it: stray spaces and invisible marks go, accents are composed. */
export const lineSchema = z.string('required').overwrite((text) =>
  text
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim(),
);

export const titleSchema = lineSchema.min(1, 'required').max(LIMITS.titleLength, 'titleLength');

export const markupSchema = z.string('required').max(LIMITS.markupLength, 'markupLength');

export const requiredMarkupSchema = markupSchema.regex(/\S/, 'required');

export function wholeNumberSchema(range: { min: number; max: number }, message: string) {
  return z.int(message).min(range.min, message).max(range.max, message);
}

export const positionSchema = wholeNumberSchema(LIMITS.position, 'position');

/** Null once the owner has deleted their account, until the content is transferred. */
export const ownerSchema = z.string().nullable().default(null);

/** Rises by one with each save. A form sends back the one it read: 0 for a new document. */
export const versionSchema = z.int().min(0);
