import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { type CallableOptions, type CallableRequest, onCall } from 'firebase-functions/https';
import type { z } from 'zod';

import {
  type CallableInput,
  type CallableName,
  CALLABLES,
  FUNCTIONS_REGION,
} from '@/core/callables';
import { Failure, refusal } from '@/core/failure';

import { admittedUser, type Caller, type Role } from './caller';
import { toHttpsError } from './https-error';

interface Visitor {
  db: Firestore;
  request: CallableRequest<unknown>;
}

/** A reply before its schema has turned timestamps into milliseconds and dropped unlisted fields. */
export type Reply<N extends CallableName> = z.input<(typeof CALLABLES)[N]['output']>;

/** Every callable admits its caller, checks its input, and answers as `CALLABLES` says. */
function callableBehind<Context>(admit: (visitor: Visitor) => Context | Promise<Context>) {
  return <N extends CallableName>(
    name: N,
    handle: (input: CallableInput<N>, context: Context) => Promise<Reply<N>>,
    options: CallableOptions = {},
  ) =>
    onCall({ region: FUNCTIONS_REGION, ...options }, async (request: CallableRequest<unknown>) => {
      try {
        const context = await admit({ db: getFirestore(), request });
        const input = CALLABLES[name].input.safeParse(request.data);
        if (!input.success) throw refusal('invalid-input');
        return CALLABLES[name].output.parse(await handle(input.data as CallableInput<N>, context));
      } catch (error) {
        throw error instanceof Failure ? toHttpsError(error) : error;
      }
    });
}

function signedIn({ db, request }: Visitor): Caller {
  if (!request.auth) throw new Failure('signed-out');
  return { db, uid: request.auth.uid };
}

/** The role is read at each call, since a token outlives both a role and an account. */
function inRole(role: Role) {
  return async (visitor: Visitor) => {
    const { db, uid } = signedIn(visitor);
    admittedUser(await db.doc(`users/${uid}`).get(), role);
    return { db, uid };
  };
}

export const publicCallable = callableBehind((visitor) => visitor);
/** For a signed-in account, whether or not it has a profile. */
export const accountCallable = callableBehind(signedIn);
export const studentCallable = callableBehind(inRole('student'));
export const editorCallable = callableBehind(inRole('editor'));
