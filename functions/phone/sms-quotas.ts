import { hash } from 'node:crypto';

import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { DAY, HOUR, SECOND, utcDay } from '@/core/time';
import { parseDocument, readAsLeftBy } from '@/functions/documents';

import { phoneCodeOf, phoneCodeSchema } from './phone-code';

const { perHour, secondsBetween } = LIMITS.phoneCode;

/** For Firestore's time-to-live policy, which only tidies up: no limit depends on it. */
const keptForADay = () => ({ deleteAt: Timestamp.fromMillis(Date.now() + DAY) });

export async function spendOnAddress(db: Firestore, address: string, perDay: number) {
  if ((await countToday(db, hash('sha256', address))) > perDay) throw refusal('sms-limit');
}

export async function spendOnTotal(db: Firestore, perDay: number) {
  if ((await countToday(db, 'total')) > perDay) throw new Error('SMS_PER_DAY has been reached.');
}

async function countToday(db: Firestore, counter: string): Promise<number> {
  const reference = db.doc(`smsQuotas/${utcDay(Date.now())}_${counter}`);
  const oneMore = { count: FieldValue.increment(1), ...keptForADay() };
  const counted = await readAsLeftBy(await reference.set(oneMore, { merge: true }), reference);
  return counted.get('count');
}

export function spendOnNumber(db: Firestore, number: string) {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(phoneCodeOf(db, number));
    const now = Date.now();
    const sentWithin = (span: number) =>
      parseDocument(phoneCodeSchema, stored)?.sentAt.filter((sent) => sent > now - span) ?? [];
    if (sentWithin(HOUR).length >= perHour) throw refusal('sms-limit');
    if (sentWithin(secondsBetween * SECOND).length > 0) {
      // "Too soon" would leave the student waiting for a message that never left.
      throw refusal(stored.get('lastSendFailed') ? 'sms-unavailable' : 'sms-too-soon');
    }

    const sentAt = [...sentWithin(HOUR), now].map((sent) => Timestamp.fromMillis(sent));
    transaction.set(
      stored.ref,
      { sentAt, lastSendFailed: false, ...keptForADay() },
      { merge: true },
    );
  });
}
