import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseSettings } from '@/core/settings';
import { fromRoot } from '@/scripts/runner/paths';

const EXAMPLE = parseEnv(readFileSync(fromRoot('.env.example'), 'utf8'));

test('settings are read without their stray spaces, and a blank optional one is unset', () => {
  const settings = parseSettings({
    ...EXAMPLE,
    LEERNA_FIREBASE_PROJECT_ID: ' leerna-prod\r',
    LEERNA_WEB_ORIGIN: 'https://App.Example.com/',
    LEERNA_SENTRY_DSN: '  ',
  });
  expect(settings).toMatchObject({
    firebase: { projectId: 'leerna-prod' },
    webOrigin: 'https://app.example.com',
    sentryDsn: undefined,
  });
});

test('every missing or malformed setting is named at once', () => {
  const wrong = {
    LEERNA_FIREBASE_API_KEY: undefined,
    LEERNA_FIREBASE_APP_ID: ' ',
    LEERNA_SUPPORT_WHATSAPP: '77 123 45 67',
    LEERNA_SUPPORT_EMAIL: 'aide',
    LEERNA_WEB_ORIGIN: 'http://example.com',
  };
  expect(() => parseSettings({ ...EXAMPLE, ...wrong })).toThrow(
    [
      'Check these settings (see .env.example):',
      'LEERNA_FIREBASE_API_KEY is missing',
      'LEERNA_FIREBASE_APP_ID is missing',
      'LEERNA_SUPPORT_WHATSAPP must be a number starting with +',
      'LEERNA_SUPPORT_EMAIL must be an e-mail address',
      'LEERNA_WEB_ORIGIN must be an https:// address',
    ].join('\n  '),
  );
});
