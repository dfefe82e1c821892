import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { DEFAULT_APP_PORT, LOOPBACK, portsAround } from '@/dev/addresses';
import { stackConfig } from '@/dev/stack/config';
import { devAppPort } from '@/dev/stack/places';
import { requireFreePorts } from '@/dev/stack/prerequisites';
import defaults from '@/firebase.dev.json';
import { startProgram } from '@/scripts/runner/programs';
import { TEST_APP_PORTS } from '@/test/support/addresses';

test('firebase.dev.json holds the ports where the dev app looks, on loopback', () => {
  expect(defaults.emulators).toEqual(stackConfig(DEFAULT_APP_PORT, false).emulators);
});

test('the tests share no port with npm run dev', () => {
  const ports = [devAppPort(), ...TEST_APP_PORTS].flatMap((app) => Object.values(portsAround(app)));
  expect(new Set(ports).size).toBe(ports.length);
});

test('a busy port is named', async () => {
  const server = createServer().listen(0, LOOPBACK).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await expect(requireFreePorts({ auth: port })).rejects.toThrow(`Port ${port} (auth) is already`);
  server.close();
});

test('stopping a program also stops a child that left its process group', async () => {
  // The child holds the output open, so `stop` resolves only once it has ended too.
  const parent = `
    require('node:child_process').spawn('sleep', ['120'], { detached: true, stdio: 'inherit' });
    console.log('started');`;
  const program = startProgram('node', ['-e', parent]);
  expect(await program.nextLine(/started/)).toBe('started');
  await program.stop();
  expect(await program.succeeded).toBe(false);
});
