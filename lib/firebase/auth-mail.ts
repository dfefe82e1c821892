import { sendPasswordResetEmail } from 'firebase/auth';

import type { Mail } from '@/lib/mail';

import type { Firebase } from './open-firebase';
import { request } from './request';

/** Mail that Firebase Authentication writes and sends. */
export function createAuthMail({ auth }: Firebase): Mail {
  return {
    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return request(() => sendPasswordResetEmail(auth, email));
    },
  };
}
