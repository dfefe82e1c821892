import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';

import { asFailure, type Refusal, refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { type PhoneCountry, presetCountry } from '@/core/phone/countries';
import { regionOf } from '@/core/phone/region';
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
  const [country, setCountry] = useState(() =>
    presetCountry(regionOf(getLocales()[0].regionCode, getCalendars()[0].timeZone)),
  );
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
        if (asFailure(error).reason !== 'sms-too-soon') throw error;
        // No new code is coming, but the last may still serve, as after a reply that was lost.
        setRefused('sms-too-soon');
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
    country,
    typedNumber,
    code,
    refused,
    sendCode,
    verify,
    sentTo: sent?.formatted,
    secondsToResend: useSecondsUntil(sent?.resendAt ?? 0),
    chooseCountry(chosen: PhoneCountry) {
      setCountry(chosen);
      setRefused(undefined);
    },
    typeNumber(typed: string) {
      setTypedNumber(typed);
      setRefused(undefined);
    },
    typeCode(typed: string) {
      const digits = typed.replace(/\D/g, '').slice(0, LIMITS.phoneCode.digits);
      if (digits === code) return;
      setCode(digits);
      setRefused(undefined);
      if (digits.length === LIMITS.phoneCode.digits) void verify.run(digits);
    },
    changeNumber() {
      setSent(undefined);
      setRefused(undefined);
    },
  };
}
