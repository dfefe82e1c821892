import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { titleSchema } from './fields';

export const RESOURCE_TYPES = ['pdf', 'link', 'video'] as const;

const httpsUrlSchema = z
  .string('https')
  .trim()
  .max(LIMITS.urlLength, 'https')
  .regex(/^https:\/\/[^\s/]/i, 'https')
  .pipe(z.url('https'));

export const resourceInputSchema = z.strictObject({
  type: z.enum(RESOURCE_TYPES, 'required'),
  title: titleSchema,
  url: httpsUrlSchema,
});

/** `resources/{id}`. Its owner and visibility are its exercise's. */
export const resourceSchema = z.object({
  ...resourceInputSchema.shape,
  id: z.string(),
  exerciseId: z.string(),
  position: z.int().default(0),
});
export type Resource = z.infer<typeof resourceSchema>;

/** Only a media file plays in the app; a video's page opens outside. */
export function isVideoFile({ type, url }: Resource): boolean {
  return type === 'video' && /\.(mp4|m4v|mov|webm|3gp|m3u8)$/i.test(new URL(url).pathname);
}
