import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { createAuthMail } from '@/lib/firebase/auth-mail';
import { openFirebase } from '@/lib/firebase/open-firebase';
import { readSettings } from '@/lib/settings';
import { start } from '@/start';

import { portsAround } from './addresses';

const servedFrom = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${servedFrom}`);
const ports = portsAround(Number(port));

const settings = readSettings();
const firebase = openFirebase(settings.firebase);
connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.db, hostname, ports.firestore);
connectFunctionsEmulator(firebase.functions, hostname, ports.functions);

start({ settings, firebase, mail: createAuthMail(firebase) });
