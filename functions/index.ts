import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './create-functions';
import { readGateway } from './settings';
import { createKannelSender } from './sms/kannel';

initializeApp();

const gateway = readGateway(process.env);

module.exports = createFunctions({ sms: gateway && createKannelSender(gateway) });
