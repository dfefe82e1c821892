import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import * as firestore from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { Failure, isFinal, refusal, refusalSchema } from '@/core/failure';
import { DEV_PROJECT, LOOPBACK } from '@/dev/addresses';
import { toHttpsError } from '@/functions/https-error';
import { toFailure } from '@/lib/firebase/to-failure';

// The real SDKs meet a server that misbehaves, so a change in their errors is caught here.

type Answer = (response: ServerResponse) => void;
let answer: Answer;
const server = createServer((request, response) =>
  request.resume().on('end', () => answer(response)),
);
const app = initializeApp({ projectId: DEV_PROJECT, apiKey: 'none' });

beforeAll(async () => {
  // Auth leaves its own deadline running after a failure.
  jest.useFakeTimers();
  await once(server.listen(0, LOOPBACK), 'listening');
  const { port } = server.address();
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK}:${port}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), LOOPBACK, port);
  firestore.connectFirestoreEmulator(firestore.getFirestore(app), LOOPBACK, port);
  firestore.setLogLevel('silent');
});

afterAll(async () => {
  await deleteApp(app);
  server.close().closeAllConnections();
});

const REQUESTS = {
  Auth: () => signInWithEmailAndPassword(getAuth(app), 'awa@example.com', 'mot-de-passe'),
  Firestore: () => firestore.getDoc(firestore.doc(firestore.getFirestore(app), 'users/awa')),
  Functions: () => httpsCallable(getFunctions(app), 'setLiked')({}),
};

function failureOf(service: string, given: Answer): Promise<Failure> {
  answer = given;
  return REQUESTS[service]().catch(toFailure);
}

const page =
  (status: number): Answer =>
  (response) =>
    response.writeHead(status).end('<html>');
const error =
  (status: number, fields: object): Answer =>
  (response) =>
    response.writeHead(status).end(JSON.stringify({ error: fields }));

describe.each(Object.keys(REQUESTS))('%s is unreachable', (service) => {
  test.each<[string, Answer]>([
    ['the line drops', (response) => response.destroy()],
    ['the line drops mid-answer', (response) => response.write('[{"a', () => response.destroy())],
    ['the answer ends early', (response) => response.end('[{"a')],
    ['the operator answers with its own page', page(200)],
  ])('when %s', async (_, given) => {
    expect((await failureOf(service, given)).kind).toBe('unreachable');
  });
});

test.each([
  ['INVALID_LOGIN_CREDENTIALS', 'wrong-password'],
  ['EMAIL_EXISTS', 'wrong-password'],
  ['WEAK_PASSWORD : Too short', 'weak-password'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'too-many-tries'],
  ['USER_DISABLED', 'account-disabled'],
  ['TOKEN_EXPIRED', 'signed-out'],
  ['INVALID_REFRESH_TOKEN', 'signed-out'],
  ['OPERATION_NOT_ALLOWED', 'unexpected'],
])('Auth’s %s is %s', async (message, outcome) => {
  const { kind, reason } = await failureOf('Auth', error(400, { message }));
  expect(reason ?? kind).toBe(outcome);
});

test.each([
  [401, 'signed-out'],
  [403, 'not-allowed'],
  [429, 'unexpected'],
  [503, 'unreachable'],
])('Firestore’s %i is %s', async (status, kind) => {
  expect((await failureOf('Firestore', error(status, { message: 'No.' }))).kind).toBe(kind);
});

test('Firestore’s crash is unexpected, not a lack of network', async () => {
  const crash = error(500, { message: 'Internal error encountered.' });
  expect((await failureOf('Firestore', crash)).kind).toBe('unexpected');
});

test('each failure that a function throws reaches the app as it was', async () => {
  const kinds = ['not-allowed', 'signed-out', 'not-found', 'unexpected'] as const;
  for (const sent of [
    ...kinds.map((kind) => new Failure(kind)),
    ...refusalSchema.options.map(refusal),
  ]) {
    const thrown = toHttpsError(sent);
    const received = await failureOf('Functions', error(thrown.httpErrorCode.status, thrown));
    expect(received).toMatchObject({ kind: sent.kind, reason: sent.reason });
  }
});

test.each([403, 404, 429, 500, 502, 503])(
  'a %i from the host of the functions is unexpected, and drops no work',
  async (status) => {
    const failure = await failureOf('Functions', page(status));
    expect([failure.kind, isFinal(failure)]).toEqual(['unexpected', false]);
  },
);

test.each([new TypeError('x is undefined'), 'text', undefined])(
  'a bug is unexpected: %s',
  (cause) => {
    expect(toFailure(cause)).toMatchObject({ kind: 'unexpected', cause });
  },
);
