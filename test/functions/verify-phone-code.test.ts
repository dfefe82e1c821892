import { MINUTE } from '@/core/time';
import { auth, emptyEmulators } from '@/test/support/admin';

import { atOnce, call, outcome, passTime, tally } from './call';
import { askCode, PHONE_NUMBER as phoneNumber, receiveCode } from './phone';

beforeEach(emptyEmulators);

const guess = (code: string) => outcome(null, 'verifyPhoneCode', { phoneNumber, code });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

async function signIn() {
  const { token } = await call(null, 'verifyPhoneCode', { phoneNumber, code: await receiveCode() });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

test('the first sign-in makes the number’s account, and the next finds it', async () => {
  const uid = await signIn();
  expect((await auth.getUser(uid)).phoneNumber).toBe(phoneNumber);
  passTime(MINUTE);
  expect(await signIn()).toBe(uid);
});

test('a code is good once, also when sent three times at the same moment', async () => {
  const code = await receiveCode();
  expect(tally(await atOnce(3, () => guess(code)))).toEqual({ ok: 1, 'code-expired': 2 });
  expect(await askCode()).toBe('sms-too-soon');
});

test('a code is good for five minutes', async () => {
  for (const [minutes, expected] of [
    [4, 'ok'],
    [5, 'code-expired'],
  ] as const) {
    const code = await receiveCode();
    passTime(minutes * MINUTE);
    expect(await guess(code)).toBe(expected);
  }
});

test('the fifth try may still be right', async () => {
  const code = await receiveCode();
  for (let tries = 0; tries < 4; tries++) expect(await guess(otherThan(code))).toBe('code-wrong');
  expect(await guess(code)).toBe('ok');
});

test('of 20 guesses at the same moment five are weighed, and the code is then void', async () => {
  const code = await receiveCode();
  const outcomes = await atOnce(20, () => guess(otherThan(code)));
  expect(tally(outcomes)).toEqual({ 'code-wrong': 5, 'code-expired': 15 });
  expect(await guess(code)).toBe('code-expired');
  expect((await auth.listUsers()).users).toEqual([]);
});

test('a code opens only the number to which it was sent', async () => {
  expect(await guess(await receiveCode('+221770000002'))).toBe('code-expired');
});

test('a disabled account gets no token', async () => {
  await auth.createUser({ phoneNumber, disabled: true });
  expect(await guess(await receiveCode())).toBe('account-disabled');
});

test('a new code comes with five new tries', async () => {
  const first = await receiveCode();
  await atOnce(5, () => guess(otherThan(first)));
  passTime(MINUTE);
  expect(await guess(await receiveCode())).toBe('ok');
});
