import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';

import { LOOPBACK } from '@/dev/addresses';
import { createKannelSender } from '@/functions/sms/kannel';

const account = { username: 'leerna', password: 'secret&to=1', from: 'Leerna' };
const message = { to: '+221770000001', text: '123456 expire après 5 minutes' };

/** Sends to a gateway that answers with this status, or hangs up. Returns the fields that it got. */
async function sendTo(status: number | 'hang up') {
  let fields: object;
  const gateway = createServer((request, response) => {
    fields = Object.fromEntries(new URL(request.url, 'http://gateway').searchParams);
    if (status === 'hang up') response.destroy();
    else response.writeHead(status, { location: '/elsewhere' }).end(request.url);
  });
  await once(gateway.listen(0, LOOPBACK), 'listening');
  const url = `http://${LOOPBACK}:${(gateway.address() as AddressInfo).port}/cgi-bin/sendsms`;
  const sending = createKannelSender({ url, ...account }).send(message.to, message.text);
  await sending.finally(() => gateway.close());
  return fields;
}

test('the gateway gets every field whole, and is asked to keep the accents', async () => {
  expect(await sendTo(202)).toEqual({ ...account, ...message, coding: '2', charset: 'UTF-8' });
});

test.each([200, 302, 400, 403, 500, 503, 'hang up'] as const)(
  '%s is a failure that can be logged',
  async (status) => {
    const error = await sendTo(status).catch((failure) => failure);
    expect(error.message).toMatch(/^The SMS gateway/);
    expect(inspect(error)).not.toMatch(/secret|123456|770000001/);
  },
);
