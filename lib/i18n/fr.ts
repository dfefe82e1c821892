import * as account from './fr/account';
import * as catalogue from './fr/catalogue';
import * as common from './fr/common';
import * as exercise from './fr/exercise';
import * as markup from './fr/markup';

export const fr = { ...common, ...account, ...catalogue, ...exercise, ...markup };
