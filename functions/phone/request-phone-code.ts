import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { publicCallable } from '@/functions/callable';
import type { SmsLimits } from '@/functions/settings';
import type { SmsSender } from '@/functions/sms/sms-sender';

import { drawCode, phoneCodeOf, requireMobileNumber } from './phone-code';
import { spendOnAddress, spendOnNumber, spendOnTotal } from './sms-quotas';

/** One SMS holds 70 characters. */
const messageWith = (code: string) =>
  `${code} est ton code Leerna. Il expire après ${LIMITS.phoneCode.minutesValid} minutes.`;

export function createRequestPhoneCode(sms: SmsSender | null, limits: SmsLimits) {
  return publicCallable('requestPhoneCode', async ({ phoneNumber }, { db, request }) => {
    const { number, country } = requireMobileNumber(phoneNumber);
    if (!sms) throw refusal('sms-unavailable');
    if (!limits.countries.some((served) => served === country)) throw refusal('phone-country');

    await spendOnAddress(db, addressOf(request), limits.perAddressPerDay);
    await spendOnNumber(db, number);
    const reference = phoneCodeOf(db, number);
    try {
      await spendOnTotal(db, limits.perDay);
      const { code, challenge } = await drawCode();
      await reference.update({ challenge, guesses: 0 });
      await sms.send(number, messageWith(code));
    } catch (error) {
      // It stays counted: a gateway that timed out may have sent, and billed, the message.
      logger.error('A sign-in code could not be sent.', error);
      await reference.update({ lastSendFailed: true });
      throw refusal('sms-unavailable');
    }
    return {};
  });
}

/** Google's front end appends the address that it saw; any before it are the caller's own words. */
function addressOf({ rawRequest }: CallableRequest<unknown>): string {
  const forwarded = String(rawRequest.headers['x-forwarded-for'] ?? '');
  return forwarded.slice(forwarded.lastIndexOf(',') + 1).trim();
}
