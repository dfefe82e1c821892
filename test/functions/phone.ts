import { functions, outcomeOf, requestOf, sms } from './call';

export const PHONE_NUMBER = '+221770000001';

export function askCode(phoneNumber = PHONE_NUMBER, { from = '192.0.2.1', via = functions } = {}) {
  return outcomeOf(via.requestPhoneCode.run(requestOf(null, { phoneNumber }, from)));
}

/** Asks for a code and reads it in the message that was sent. */
export async function receiveCode(phoneNumber = PHONE_NUMBER): Promise<string> {
  expect(await askCode(phoneNumber)).toBe('ok');
  return sms.send.mock.lastCall[1].match(/\d{6}/)[0];
}
