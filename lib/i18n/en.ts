import * as account from './en/account';
import * as catalogue from './en/catalogue';
import * as common from './en/common';
import * as exercise from './en/exercise';
import * as markup from './en/markup';
import type { fr } from './fr';

export const en: typeof fr = { ...common, ...account, ...catalogue, ...exercise, ...markup };
