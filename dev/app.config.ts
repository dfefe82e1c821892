import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { describeApp } from '../app.config';
import { parseSettings } from '../core/settings';
import { DEV_PROJECT, LOOPBACK } from './addresses';

const settings = parseSettings({
  LEERNA_FIREBASE_API_KEY: 'emulator',
  LEERNA_FIREBASE_PROJECT_ID: DEV_PROJECT,
  LEERNA_FIREBASE_APP_ID: 'emulator',
  LEERNA_SUPPORT_WHATSAPP: '+221 00 000 00 00',
  LEERNA_SUPPORT_EMAIL: 'aide@example.com',
  LEERNA_SUPPORT_WEBSITE: `https://${LOOPBACK}`,
});

export default ({ projectRoot }: ConfigContext) => describeApp(settings, projectRoot);
