import {
  createTranslator,
  localeSchema,
  SHARED_CATALOGUES,
  type Locale,
} from '@potli/common';
import english from './en.json';

const CATALOGUES = {en: {...SHARED_CATALOGUES.en, ...english}};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof CATALOGUES.en};
  }
}

export const i18n = createTranslator(CATALOGUES);

export function getLocale(): Locale {
  return localeSchema.parse(i18n.language);
}
