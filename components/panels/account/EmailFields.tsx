import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/domain/forms/FormText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { useEmailSignIn } from '@/hooks/account/useEmailSignIn';

export function EmailFields({
  form,
  submit,
  sendReset,
  resetSentTo,
}: ReturnType<typeof useEmailSignIn>) {
  const { t } = useTranslation();
  const [passwordShown, setPasswordShown] = useState(false);
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('signIn.password')}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
        trailing={
          <IconButton
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(passwordShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
            tone="muted"
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      {resetSentTo && (
        <Notice
          icon="mail-outline"
          accent="success"
          text={t('signIn.resetSent', { email: resetSentTo })}
        />
      )}
      <Button
        variant="link"
        label={t('signIn.forgot')}
        busy={sendReset.busy}
        onPress={sendReset.run}
        className="-mt-3 self-end"
      />
    </>
  );
}
