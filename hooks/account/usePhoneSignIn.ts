import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { asFailure, type Refusal, refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { presetCountry } from '@/core/phone/countries';
import { SECOND } from '@/core/time';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { deviceClock } from '@/lib/device/clock';
import { continueWithPhoneCode, requestPhoneCode } from '@/lib/firebase/sign-in';
import { loadPart } from '@/lib/load-part';

export type PhoneSignIn = ReturnType<typeof usePhoneSignIn>;

export function usePhoneSignIn() {
  const { firebase } = useServices();
  const [country, setCountry] = useState(() => presetCountry(getLocales()[0].regionCode));
  const [typedNumber, setTypedNumber] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{ number: string; formatted: string; resendAt: number }>();
  const [refused, setRefused] = useState<Refusal>();

  /** A refusal is shown in the form; any other failure becomes a toast. */
  async function attempt(send: () => Promise<void>): Promise<void> {
    setRefused(undefined);
    await send().catch((error: unknown) => {
      if (!asFailure(error).reason) throw error;
      setRefused(asFailure(error).reason);
    });
  }

  const sendCode = useAction(() =>
    attempt(async () => {
      const { readMobileNumber } = await loadPart(import('@/core/phone/mobile-number'));
      const phone = readMobileNumber(typedNumber, country);
      if (!phone) throw refusal('phone-invalid');
      await requestPhoneCode(firebase, phone.number).catch((error: unknown) => {
        // A code is already on its way, as after a reply that was lost.
        if (asFailure(error).reason !== 'sms-too-soon') throw error;
      });
      setCode('');
      setSent({
        ...phone,
        resendAt: deviceClock.elapsed() + LIMITS.phoneCode.secondsBetween * SECOND,
      });
    }),
  );

  const verify = useAction((digits: string = code) =>
    attempt(async () => {
      if (!sent || digits.length !== LIMITS.phoneCode.digits) throw refusal('invalid-input');
      await continueWithPhoneCode(firebase, sent.number, digits);
    }),
  );

  return {
    ...{ country, setCountry, typedNumber, setTypedNumber, code, refused, sendCode, verify },
    sentTo: sent?.formatted,
    secondsToResend: useSecondsUntil(sent?.resendAt ?? 0),
    typeCode(typed: string) {
      const digits = typed.replace(/\D/g, '').slice(0, LIMITS.phoneCode.digits);
      setCode(digits);
      if (digits !== code && digits.length === LIMITS.phoneCode.digits) void verify.run(digits);
    },
    changeNumber() {
      setSent(undefined);
      setRefused(undefined);
    },
  };
}
