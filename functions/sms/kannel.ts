import { SECOND } from '@/core/time';

import type { SmsSender } from './sms-sender';

export interface KannelGateway {
  /** The whole address, such as `https://sms.example.org/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  from: string;
}

const ACCEPTED = 202;
const UCS2 = '2';
const DEADLINE = 8 * SECOND;

/** The request's address holds the password and the text, so no error here repeats it. */
export function createKannelSender({ url, ...account }: KannelGateway): SmsSender {
  return {
    async send(to, text) {
      const address = new URL(url);
      const fields = { ...account, to, text, coding: UCS2, charset: 'UTF-8' };
      for (const [name, value] of Object.entries(fields)) address.searchParams.set(name, value);

      const response = await fetch(address, {
        redirect: 'manual',
        signal: AbortSignal.timeout(DEADLINE),
      }).catch(() => {
        throw new Error('The SMS gateway did not answer.');
      });
      await response.body?.cancel();
      if (response.status !== ACCEPTED) {
        throw new Error(`The SMS gateway answered ${response.status}.`);
      }
    },
  };
}
