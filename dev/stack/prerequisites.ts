import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK } from '@/dev/addresses';
import { engines } from '@/package.json';
import { Problem } from '@/scripts/runner/problem';

const OLDEST_NODE = engines.node.replace('>=', '');

function succeeds(command: string) {
  return spawnSync(command, { shell: true }).status === 0;
}

export function requirePrerequisites() {
  const nodeIsOld = process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0;
  const missing = [
    nodeIsOld && `Node ${OLDEST_NODE} or later is needed, and this is ${process.versions.node}.`,
    !succeeds('java -version') &&
      'Java is missing, and the Firestore emulator runs on it. Install Java 21 (17 is enough for Firebase CLI 14).',
    !succeeds('command -v firebase') &&
      'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
    !succeeds('command -v pgrep') &&
      'pgrep is missing, and the emulators cannot be stopped without it. Install the procps package.',
  ].filter(Boolean);
  if (missing.length > 0) throw new Problem(missing.join('\n'));
}

async function isFree(port: number) {
  const server = createServer().listen(port, LOOPBACK);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

export async function requireFreePorts(ports: Record<string, number>) {
  const busy: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isFree(port))) busy.push(`Port ${port} (${name}) is already in use.`);
  }
  if (busy.length === 0) return;
  const advice = 'Stop what is running there, or move all ports with, say, LEERNA_PORT=9100.';
  throw new Problem([...busy, advice].join('\n'));
}
