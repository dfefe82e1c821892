import { createAuthMail } from '@/lib/firebase/auth-mail';
import { openFirebase } from '@/lib/firebase/open-firebase';
import { readSettings } from '@/lib/settings';
import { start } from '@/start';

const settings = readSettings();
const firebase = openFirebase(settings.firebase);

start({ settings, firebase, mail: createAuthMail(firebase) });
