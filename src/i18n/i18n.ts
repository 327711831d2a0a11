import {
  createTranslator,
  localeSchema,
  SHARED_CATALOGUES,
  type Locale,
} from '@potli/common';
import english from './en.json';
import hindi from './hi.json';

export const CATALOGUES = {
  en: {...SHARED_CATALOGUES.en, ...english},
  hi: {...SHARED_CATALOGUES.hi, ...hindi},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof CATALOGUES.en};
  }
}

export const i18n = createTranslator(CATALOGUES);

export function getLocale(): Locale {
  return localeSchema.parse(i18n.language);
}

/** It takes effect at once, because every catalogue is in the bundle. */
export function setLocale(locale: Locale): void {
  void i18n.changeLanguage(locale);
}

/** Returns the function that unsubscribes. */
export function subscribeToLocale(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
