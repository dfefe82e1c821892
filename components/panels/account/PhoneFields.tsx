import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Refusal } from '@/core/failure';
import { CALLING_CODES, PHONE_COUNTRIES } from '@/core/phone/countries';
import { formatMinutesSeconds } from '@/core/time';
import type { PhoneSignIn } from '@/hooks/account/usePhoneSignIn';

/** The refusals that the student can mend by typing. For the others, there is e-mail. */
const FIELD_ERRORS = {
  'phone-invalid': 'failure.phone-invalid',
  'invalid-input': 'validation.code',
  'code-wrong': 'failure.code-wrong',
  'code-expired': 'failure.code-expired',
} as const;

const isFieldError = (refusal?: Refusal): refusal is keyof typeof FIELD_ERRORS =>
  !!refusal && refusal in FIELD_ERRORS;

interface StepProps {
  phone: PhoneSignIn;
  error?: string;
}

function NumberStep({ phone, error }: StepProps) {
  const { t } = useTranslation();
  return (
    <>
      <Select
        label={t('signIn.country')}
        value={phone.country}
        onChange={phone.chooseCountry}
        options={PHONE_COUNTRIES.map((value) => ({
          value,
          label: t(`countries.${value}`),
          detail: `+${CALLING_CODES[value]}`,
        }))}
      />
      <TextField
        label={t('signIn.number')}
        hint={t('signIn.numberHint')}
        error={error}
        value={phone.typedNumber}
        onChangeText={phone.typeNumber}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => phone.sendCode.run()}
      />
    </>
  );
}

function CodeStep({ phone, error }: StepProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('signIn.code')}
        hint={t('signIn.codeSent', { number: phone.sentTo })}
        error={error}
        value={phone.code}
        onChangeText={phone.typeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => phone.verify.run()}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Button variant="link" label={t('signIn.changeNumber')} onPress={phone.changeNumber} />
        {phone.secondsToResend > 0 ? (
          <Text size="caption" tone="muted">
            {t('signIn.resendIn', { time: formatMinutesSeconds(phone.secondsToResend) })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('signIn.resend')}
            busy={phone.sendCode.busy}
            onPress={phone.sendCode.run}
          />
        )}
      </View>
    </>
  );
}

export function PhoneFields({ phone, onUseEmail }: { phone: PhoneSignIn; onUseEmail(): void }) {
  const { t } = useTranslation();
  const { refused } = phone;
  const error = isFieldError(refused) ? t(FIELD_ERRORS[refused]) : undefined;
  return (
    <>
      {refused && !error && (
        <Notice
          icon="chatbubble-outline"
          text={t(`failure.${refused}`)}
          action={{ label: t('signIn.useEmail'), onPress: onUseEmail }}
        />
      )}
      {phone.sentTo ? (
        <CodeStep phone={phone} error={error} />
      ) : (
        <NumberStep phone={phone} error={error} />
      )}
    </>
  );
}
