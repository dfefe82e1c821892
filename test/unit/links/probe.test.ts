import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { probe } from '@/lib/links/probe';

type Reply = number | 'hangs up' | 'says nothing';

async function probeSite(replies: { HEAD: Reply; GET: Reply }) {
  const asked: string[] = [];
  const site = createServer(({ method, headers, socket }, response) => {
    asked.push([method, headers.range].join(' ').trim());
    const reply = replies[method as keyof typeof replies];
    if (reply === 'hangs up') socket.destroy();
    else if (reply !== 'says nothing') response.writeHead(reply).end();
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const answer = await probe(`http://127.0.0.1:${(site.address() as AddressInfo).port}/cours.pdf`);
  site.close().closeAllConnections();
  return { answer, asked };
}

test.each<[Reply, Reply, string]>([
  [200, 200, 'maybe'],
  [404, 404, 'gone'],
  [410, 410, 'gone'],
  ['hangs up', 'hangs up', 'no-answer'],
  [405, 200, 'maybe'],
  [404, 206, 'maybe'],
  ['hangs up', 200, 'maybe'],
  [403, 403, 'maybe'],
  [503, 503, 'maybe'],
  ['says nothing', 200, 'maybe'],
])('HEAD %p and GET %p give "%s"', async (HEAD, GET, expected) => {
  expect((await probeSite({ HEAD, GET })).answer).toBe(expected);
});

test('a probe asks for one byte at most, and only to confirm a fault', async () => {
  expect((await probeSite({ HEAD: 200, GET: 200 })).asked).toEqual(['HEAD']);
  expect((await probeSite({ HEAD: 404, GET: 404 })).asked).toEqual(['HEAD', 'GET bytes=0-0']);
});
