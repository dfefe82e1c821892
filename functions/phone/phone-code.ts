import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { readMobileNumber } from '@/core/phone/mobile-number';
import { instantSchema } from '@/core/schemas/fields';
import { MINUTE } from '@/core/time';

const { digits, minutesValid } = LIMITS.phoneCode;
const HASH_BYTES = 32;

const challengeSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  expiresAt: instantSchema,
});
export type Challenge = z.infer<typeof challengeSchema>;

/** `phoneCodes/{sha256 of the number}`. The challenge goes once its code has been used. */
export const phoneCodeSchema = z.object({
  challenge: challengeSchema.nullish(),
  guesses: z.int().default(0),
  sentAt: z.array(instantSchema),
});

export function phoneCodeOf(db: Firestore, phoneNumber: string) {
  return db.doc(`phoneCodes/${hash('sha256', phoneNumber)}`);
}

export function requireMobileNumber(phoneNumber: string) {
  const mobile = readMobileNumber(phoneNumber);
  if (!mobile) throw refusal('phone-invalid');
  return mobile;
}

// A slow hash, since there are only a million codes to try against a copy of the database.
const slowHash = promisify<string, string, number, Buffer>(scrypt);

export async function drawCode() {
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const salt = randomBytes(16).toString('base64');
  const challenge = {
    salt,
    hash: (await slowHash(code, salt, HASH_BYTES)).toString('base64'),
    expiresAt: Timestamp.fromMillis(Date.now() + minutesValid * MINUTE),
  };
  return { code, challenge };
}

export async function answers(code: string, challenge: Challenge) {
  const given = await slowHash(code, challenge.salt, HASH_BYTES);
  return timingSafeEqual(given, Buffer.from(challenge.hash, 'base64'));
}
