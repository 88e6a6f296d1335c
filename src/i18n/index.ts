// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { hi } from './hi';

type Errors = Record<string, string>;

/** Each area's file translates its own error codes under `errors`. They are looked up in one table. */
function mergeErrors<Areas extends Record<string, { errors: Errors }>>(areas: Areas): Areas & { errors: Errors } {
  return { ...areas, errors: Object.assign({}, ...Object.values(areas).map(area => area.errors)) };
}

export const translations = { en: mergeErrors(en), hi: mergeErrors(hi) };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { errors: typeof en.common.errors } };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, hi: { translation: translations.hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
