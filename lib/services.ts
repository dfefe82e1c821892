import type { Settings } from '@/core/settings';

import type { Firebase } from './firebase/open-firebase';
import type { Mail } from './mail';

/** What an entry point builds and hands to the app. */
export interface Services {
  settings: Settings;
  firebase: Firebase;
  mail: Mail;
}
