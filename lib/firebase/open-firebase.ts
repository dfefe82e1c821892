import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/core/callables';
import type { Settings } from '@/core/settings';

import { authPersistence } from './auth-persistence';

export interface Firebase {
  auth: Auth;
  /** The Lite client: with no network, the full one answers a query with an empty success. */
  db: Firestore;
  functions: Functions;
}

export function openFirebase(settings: Settings['firebase']): Firebase {
  const app = initializeApp(settings);
  // It would log each failed request, with its content; `request` handles them all.
  setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
