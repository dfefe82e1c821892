import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { ownerSchema } from './fields';

/** `figures/{randomId}`. A figure never changes: another picture gets another id. */
export const figureSchema = z.object({
  dataUri: z
    .string()
    .max(LIMITS.figureLength, 'figureSize')
    .regex(/^data:image\/(svg\+xml|png|jpeg);base64,[A-Za-z0-9+/]+=*$/, 'figureType'),
  ownerUid: ownerSchema,
});
