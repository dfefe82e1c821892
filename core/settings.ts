import { z } from 'zod';

const required = z.string('is missing').trim();
const https = required.pipe(z.url({ protocol: /^https$/, error: 'must be an https:// address' }));

const settingsSchema = z
  .object({
    LEERNA_FIREBASE_API_KEY: required,
    LEERNA_FIREBASE_PROJECT_ID: required,
    LEERNA_FIREBASE_APP_ID: required,
    LEERNA_SUPPORT_WHATSAPP: required.regex(/^\+[\d .-]{8,}$/, 'must be a number starting with +'),
    LEERNA_SUPPORT_EMAIL: required.pipe(z.email('must be an e-mail address')),
    LEERNA_SUPPORT_WEBSITE: https,
    LEERNA_WEB_ORIGIN: https.optional(),
    LEERNA_SENTRY_DSN: z.url('must be an address').optional(),
  })
  .transform((env) => ({
    firebase: {
      apiKey: env.LEERNA_FIREBASE_API_KEY,
      projectId: env.LEERNA_FIREBASE_PROJECT_ID,
      appId: env.LEERNA_FIREBASE_APP_ID,
    },
    support: {
      whatsApp: env.LEERNA_SUPPORT_WHATSAPP,
      email: env.LEERNA_SUPPORT_EMAIL,
      website: env.LEERNA_SUPPORT_WEBSITE,
    },
    /** Where the web build is served, and so where shared links point. */
    webOrigin: env.LEERNA_WEB_ORIGIN && new URL(env.LEERNA_WEB_ORIGIN).origin,
    sentryDsn: env.LEERNA_SENTRY_DSN,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting that is missing or wrong. */
export function parseSettings(env: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(env).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(`Check these settings (see .env.example):\n${lines.join('\n')}`);
}
