import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { lineSchema } from './fields';

export const emailSchema = lineSchema.toLowerCase().pipe(z.email('email').max(254, 'email'));

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(LIMITS.passwordLength.signIn, 'passwordLength')
    .max(LIMITS.passwordLength.max, 'passwordLength'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export function isStrongEnough(password: string): boolean {
  return password.trim().length >= LIMITS.passwordLength.min;
}

/** Who is signed in. The contact is an e-mail address or a phone number. */
export const identitySchema = z.object({ uid: z.string(), contact: z.string() });
export type Identity = z.infer<typeof identitySchema>;
