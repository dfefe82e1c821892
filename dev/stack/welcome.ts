import { networkInterfaces } from 'node:os';

import { LOOPBACK } from '@/dev/addresses';
import { ONE_MINUTE_EXERCISES, SAMPLE_ACCOUNTS } from '@/dev/seed/accounts';

function phoneAddresses(port: number) {
  const hosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `${address}:${port}`);
  return [
    '\nAnyone on this network can reach the app and its data. On a phone, open:',
    ...hosts.map((host) => `  exp://${host} in Expo Go, or http://${host} in a browser`),
  ];
}

export function welcome(port: number, lan: boolean) {
  const width = Math.max(...SAMPLE_ACCOUNTS.map(({ email }) => email.length));
  return [
    `\nLeerna is running at http://${LOOPBACK}:${port}`,
    ...(lan ? phoneAddresses(port) : []),
    '\nCreate an account, or sign in with one of these e-mails and passwords:',
    ...SAMPLE_ACCOUNTS.map(
      ({ email, password, description }) => `  ${email.padEnd(width)}  ${password}  ${description}`,
    ),
    '\nThese exercises unlock after one minute:',
    ...ONE_MINUTE_EXERCISES.map(({ grade, title }) => `  Grade ${grade}: ${title}`),
    '\nSMS codes and password reset links show here. Ctrl-C saves the data and stops.\n',
  ].join('\n');
}
