import * as logger from 'firebase-functions/logger';

import { DAY, MINUTE } from '@/core/time';
import { createFunctions } from '@/functions/create-functions';
import { emptyEmulators } from '@/test/support/admin';
import { readDatabase } from '@/test/support/database';

import { atOnce, passTime, setServerClock, sms, tally } from './call';
import { askCode, PHONE_NUMBER, receiveCode } from './phone';

jest.mock('firebase-functions/logger');

beforeEach(async () => {
  await emptyEmulators();
  setServerClock('2030-01-01T12:00Z');
});

const numberOf = (index: number) => `+221${770_000_100 + index}`;

function deployedWith(settings: Record<string, string>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  return createFunctions({ sms });
}

test('the code goes out in one SMS, and neither it, the number nor the address is stored', async () => {
  const code = await receiveCode('+221 77 000 00 01');
  expect(sms.send.mock.calls).toEqual([[PHONE_NUMBER, expect.stringMatching(/^.{1,70}$/)]]);
  const secrets = new RegExp(`\\b${code}\\b|770000001|192\\.0\\.2`);
  expect(JSON.stringify(await readDatabase())).not.toMatch(secrets);
});

test.each([
  ['+2217700000', 'phone-invalid'],
  ['+221338000001', 'phone-invalid'],
  ['770000001', 'phone-invalid'],
  ['+33612345678', 'phone-country'],
])('%s is refused as %s, with no SMS', async (phoneNumber, reason) => {
  expect(await askCode(phoneNumber)).toBe(reason);
  expect(sms.send).not.toHaveBeenCalled();
  expect(await readDatabase()).toEqual({});
});

test('the countries are a setting', async () => {
  const via = deployedWith({ SMS_COUNTRIES: 'FR' });
  expect(await askCode('+33612345678', { via })).toBe('ok');
  expect(await askCode(PHONE_NUMBER, { via })).toBe('phone-country');
});

test('a number gets one a minute, however it is written and also at the same moment', async () => {
  const outcomes = await atOnce(5, (index) => askCode(`+221${' '.repeat(index)}770000001`));
  expect(tally(outcomes)).toEqual({ ok: 1, 'sms-too-soon': 4 });
  expect(sms.send).toHaveBeenCalledTimes(1);
});

test('a number gets five in any hour', async () => {
  const outcomes = [];
  for (let asked = 0; asked < 7; asked++) {
    outcomes.push(await askCode());
    passTime(11 * MINUTE);
  }
  expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'ok', 'sms-limit', 'ok']);
});

test('a class of 60 behind one router all get theirs at once, each drawn afresh', async () => {
  expect(tally(await atOnce(60, (index) => askCode(numberOf(index))))).toEqual({ ok: 60 });
  expect(new Set(sms.send.mock.calls.map(([, text]) => text)).size).toBeGreaterThan(55);
});

test('an address has its limit, whatever it claims to be forwarding', async () => {
  const via = deployedWith({ SMS_PER_ADDRESS_PER_DAY: '2' });
  const outcomes = await atOnce(4, (index) =>
    askCode(numberOf(index), { via, from: `198.51.100.${index}, 192.0.2.1` }),
  );
  expect(tally(outcomes)).toEqual({ ok: 2, 'sms-limit': 2 });
  expect(await askCode(PHONE_NUMBER, { via, from: '192.0.2.2' })).toBe('ok');
});

test('the daily total holds against requests at the same moment', async () => {
  const via = deployedWith({ SMS_PER_DAY: '3' });
  const outcomes = await atOnce(8, (index) =>
    askCode(numberOf(index), { via, from: `192.0.2.${index}` }),
  );
  expect(tally(outcomes)).toEqual({ ok: 3, 'sms-unavailable': 5 });
  expect(sms.send).toHaveBeenCalledTimes(3);
  passTime(DAY);
  expect(await askCode(PHONE_NUMBER, { via })).toBe('ok');
});

test('with no gateway the student is told so', async () => {
  expect(await askCode(PHONE_NUMBER, { via: createFunctions({ sms: null }) })).toBe(
    'sms-unavailable',
  );
  expect(await readDatabase()).toEqual({});
});

test('a failed send is logged, and told to the student also when they try again', async () => {
  const error = new Error('The SMS gateway answered 503.');
  sms.send.mockRejectedValueOnce(error);
  expect([await askCode(), await askCode()]).toEqual(['sms-unavailable', 'sms-unavailable']);
  expect(logger.error).toHaveBeenCalledWith(expect.not.stringMatching(/\d/), error);

  passTime(MINUTE);
  expect([await askCode(), await askCode()]).toEqual(['ok', 'sms-too-soon']);
});
