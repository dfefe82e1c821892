import { getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { refusal } from '@/core/failure';
import { findAccount } from '@/functions/account/sign-in-account';
import { publicCallable } from '@/functions/callable';
import { parseDocument } from '@/functions/documents';

import { answers, phoneCodeOf, phoneCodeSchema, requireMobileNumber } from './phone-code';

export const verifyPhoneCode = publicCallable('verifyPhoneCode', async (input, { db }) => {
  const phoneNumber = requireMobileNumber(input.phoneNumber).number;
  if (!(await spendTry(db, phoneNumber, input.code))) throw refusal('code-wrong');

  const auth = getAuth();
  const account = (await findAccount({ phoneNumber })) ?? (await auth.createUser({ phoneNumber }));
  if (account.disabled) throw refusal('account-disabled');
  return { token: await auth.createCustomToken(account.uid) };
});

/** A wrong code is returned, not thrown, since throwing would undo the count of tries. */
function spendTry(db: Firestore, phoneNumber: string, code: string): Promise<boolean> {
  const reference = phoneCodeOf(db, phoneNumber);
  return db.runTransaction(async (transaction) => {
    const challenge = parseDocument(phoneCodeSchema, await transaction.get(reference))?.challenge;
    if (!challenge || challenge.triesLeft <= 0 || challenge.expiresAt <= Date.now()) {
      throw refusal('code-expired');
    }
    const isRight = await answers(code, challenge);
    transaction.update(
      reference,
      isRight ? { challenge: null } : { 'challenge.triesLeft': challenge.triesLeft - 1 },
    );
    return isRight;
  });
}
