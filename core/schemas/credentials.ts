import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { lineSchema } from './fields';

export const emailSchema = lineSchema.toLowerCase().pipe(z.email('email').max(254, 'email'));

/** Any password may sign in, since the reset page accepts shorter ones than a new account does. */
export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'passwordLength').max(LIMITS.passwordLength.max, 'passwordLength'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export function isStrongEnough(password: string): boolean {
  return password.trim().length >= LIMITS.passwordLength.min;
}
