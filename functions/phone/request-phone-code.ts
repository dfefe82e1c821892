import { hash } from 'node:crypto';

import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { DAY, HOUR, SECOND } from '@/core/time';
import { publicCallable } from '@/functions/callable';
import { oneMoreToday } from '@/functions/daily-quota';
import { parseDocument } from '@/functions/documents';
import type { SmsLimits } from '@/functions/settings';
import type { SmsSender } from '@/functions/sms/sms-sender';

import { drawCode, phoneCodeOf, phoneCodeSchema, requireMobileNumber } from './phone-code';

const { minutesValid, perHour, secondsBetween } = LIMITS.phoneCode;

/** One SMS holds 70 characters. */
const messageWith = (code: string) =>
  `${code} est ton code Leerna. Il expire après ${minutesValid} minutes.`;

export function createRequestPhoneCode(sms: SmsSender | null, limits: SmsLimits) {
  return publicCallable('requestPhoneCode', async ({ phoneNumber }, { db, request }) => {
    const { number, country } = requireMobileNumber(phoneNumber);
    if (!sms) throw refusal('sms-unavailable');
    if (!limits.countries.some((served) => served === country)) throw refusal('phone-country');

    const code = await issueCode(db, { number, address: addressOf(request) }, limits);
    // A failed send stays counted: a gateway that timed out may have sent, and billed, the message.
    await sms.send(number, messageWith(code)).catch((error: unknown) => {
      logger.error('A sign-in code could not be sent.', error);
      throw refusal('sms-unavailable');
    });
    return {};
  });
}

/** Google's front end appends the address that it saw; any before it are the caller's own words. */
function addressOf({ rawRequest }: CallableRequest<unknown>): string {
  const forwarded = String(rawRequest.headers['x-forwarded-for'] ?? '');
  return forwarded.slice(forwarded.lastIndexOf(',') + 1).trim();
}

/** Counts one message against every limit, and stores its code in place of the last one. */
async function issueCode(
  db: Firestore,
  { number, address }: { number: string; address: string },
  limits: SmsLimits,
): Promise<string> {
  const { code, challenge } = await drawCode();
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(phoneCodeOf(db, number));
    const now = Date.now();
    const sentWithin = (span: number) =>
      parseDocument(phoneCodeSchema, stored)?.sentAt.filter((sent) => sent > now - span) ?? [];
    if (sentWithin(secondsBetween * SECOND).length > 0) throw refusal('sms-too-soon');
    if (sentWithin(HOUR).length >= perHour) throw refusal('sms-limit');

    const ofAddress = await transaction.get(db.doc(`smsQuotas/${hash('sha256', address)}`));
    const fromAddress = oneMoreToday(ofAddress, 'sent', limits.perAddressPerDay);
    if (!fromAddress) throw refusal('sms-limit');
    const ofService = await transaction.get(db.doc('smsQuotas/total'));
    const inAll = oneMoreToday(ofService, 'sent', limits.perDay);
    if (!inAll) throw refusal('sms-unavailable');

    const deleteAt = Timestamp.fromMillis(now + DAY);
    const sentAt = [...sentWithin(HOUR), now].map((sent) => Timestamp.fromMillis(sent));
    transaction.set(stored.ref, { challenge, sentAt, deleteAt });
    transaction.set(ofAddress.ref, { sent: fromAddress, deleteAt });
    transaction.set(ofService.ref, { sent: inAll });
  });
  return code;
}
