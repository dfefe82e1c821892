import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '@/functions/create-functions';

import { terminalSms } from './terminal-sms';

initializeApp();

module.exports = createFunctions({ sms: terminalSms });
