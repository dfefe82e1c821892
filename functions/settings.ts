import { z } from 'zod';

import { PHONE_COUNTRIES } from '@/core/phone/countries';

import type { KannelGateway } from './sms/kannel';

type Environment = Record<string, string | undefined>;

const amount = z.coerce.number().int().min(0);

const smsLimitsSchema = z
  .object({
    SMS_COUNTRIES: z
      .string()
      .default('SN,CI,BJ,BF,GN,ML,MR,NE,TG')
      .transform((list) =>
        list
          .toUpperCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .pipe(z.array(z.enum(PHONE_COUNTRIES))),
    SMS_PER_DAY: amount.default(1_000),
    SMS_PER_ADDRESS_PER_DAY: amount.default(200),
  })
  .transform((settings) => ({
    countries: settings.SMS_COUNTRIES,
    perDay: settings.SMS_PER_DAY,
    perAddressPerDay: settings.SMS_PER_ADDRESS_PER_DAY,
  }));
export type SmsLimits = z.infer<typeof smsLimitsSchema>;

const gatewaySchema = z
  .object({
    KANNEL_URL: z.url({ protocol: /^https?$/ }),
    KANNEL_USERNAME: z.string(),
    KANNEL_PASSWORD: z.string(),
    KANNEL_FROM: z.string().default('Leerna'),
  })
  .transform((settings) => ({
    url: settings.KANNEL_URL,
    username: settings.KANNEL_USERNAME,
    password: settings.KANNEL_PASSWORD,
    from: settings.KANNEL_FROM,
  }));

/** A setting left empty counts as not set. */
function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value);
  const settings = schema.safeParse(Object.fromEntries(given));
  if (settings.success) return settings.data;
  throw new Error(`Wrong server settings:\n${z.prettifyError(settings.error)}`);
}

export function readSmsLimits(environment: Environment): SmsLimits {
  return read(smsLimitsSchema, environment);
}

/** Null where no gateway is set. */
export function readGateway(environment: Environment): KannelGateway | null {
  return environment.KANNEL_URL ? read(gatewaySchema, environment) : null;
}
