import { getAuth } from 'firebase-admin/auth';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { findAccount } from '@/functions/account/sign-in-account';
import { publicCallable } from '@/functions/callable';
import { ifDocumentGone, readAsLeftBy } from '@/functions/documents';

import {
  answers,
  type Challenge,
  phoneCodeOf,
  phoneCodeSchema,
  requireMobileNumber,
} from './phone-code';

export const verifyPhoneCode = publicCallable('verifyPhoneCode', async (input, { db }) => {
  const phoneNumber = requireMobileNumber(input.phoneNumber).number;
  const reference = phoneCodeOf(db, phoneNumber);
  const challenge = await spendTry(reference);
  if (!(await answers(input.code, challenge))) throw refusal('code-wrong');
  await spendCode(reference, challenge);

  const auth = getAuth();
  const account = (await findAccount({ phoneNumber })) ?? (await auth.createUser({ phoneNumber }));
  if (account.disabled) throw refusal('account-disabled');
  return { token: await auth.createCustomToken(account.uid) };
});

/** Counts the guess before it is weighed, and returns what it must answer. */
async function spendTry(reference: DocumentReference): Promise<Challenge> {
  const counted = await reference
    .update({ guesses: FieldValue.increment(1) })
    .catch(ifDocumentGone(refusal('code-expired')));
  const stored = await readAsLeftBy(counted, reference);
  const { challenge, guesses } = phoneCodeSchema.parse(stored.data());
  if (!challenge || guesses > LIMITS.phoneCode.tries || challenge.expiresAt <= Date.now()) {
    throw refusal('code-expired');
  }
  return challenge;
}

function spendCode(reference: DocumentReference, answered: Challenge) {
  return reference.firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.get('challenge.hash') !== answered.hash) throw refusal('code-expired');
    transaction.update(reference, { challenge: null });
  });
}
