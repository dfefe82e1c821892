import './plural-rules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LIMITS } from '@/core/limits';

import { en } from './en';
import { fr } from './fr';

/** The namespaces of typed keys. Texts that load later add theirs to it. */
export interface Namespaces {
  translation: typeof fr;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Namespaces;
    // Texts quote `limits`, which no caller has to pass.
    parseInterpolation: false;
  }
}

/** French, unless the phone's first language is English. */
export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: getLocales()[0].languageCode === 'en' ? 'en' : 'fr',
    resources: { fr: { translation: fr }, en: { translation: en } },
    // React shows every value as text already.
    interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
  });
}
