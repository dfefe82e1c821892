import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { asFailure } from '@/core/failure';
import { credentialsSchema, emailSchema } from '@/core/schemas/credentials';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';
import { continueWithEmail } from '@/lib/firebase/sign-in';

export function useEmailSignIn() {
  const { firebase, mail } = useServices();
  const { i18n } = useTranslation();
  const [resetSentTo, setResetSentTo] = useState<string>();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = useAction(
    form.handleSubmit(async (credentials) => {
      try {
        await continueWithEmail(firebase, credentials);
      } catch (error) {
        const { reason } = asFailure(error);
        if (reason === 'weak-password')
          return form.setError('password', { message: 'weakPassword' });
        if (reason === 'wrong-password') form.setError('password', { message: 'wrongPassword' });
        throw error;
      }
    }),
  );

  const sendReset = useAction(async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    await mail.sendPasswordReset(email, i18n.language);
    form.clearErrors();
    setResetSentTo(email);
  });

  return { form, submit, sendReset, resetSentTo };
}
