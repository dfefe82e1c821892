import i18next from 'i18next';

import * as enLists from '@/lib/i18n/en/editor';
import * as enForms from '@/lib/i18n/en/editor-forms';
import * as frLists from '@/lib/i18n/fr/editor';
import * as frForms from '@/lib/i18n/fr/editor-forms';

const fr = { ...frLists, ...frForms };
const en: typeof fr = { ...enLists, ...enForms };

declare module '@/lib/i18n/translations' {
  interface Namespaces {
    editor: typeof fr;
  }
}

/** The console's texts come with its code, so that students download neither. */
export function addEditorTexts(): void {
  i18next.addResourceBundle('fr', 'editor', fr);
  i18next.addResourceBundle('en', 'editor', en);
}
