import {createInstance, type i18n as Translator} from 'i18next';
import * as z from 'zod';
import {formatDate, formatTime} from '../values/dates';
import {formatRupeeDigits, formatRupees} from '../values/money';
import {formatPhone} from '../values/phone';
import {formatGrams} from '../values/weights';
import english from './en.json';

export const localeSchema = z.enum(['en']);
export type Locale = z.infer<typeof localeSchema>;

export const DEFAULT_LOCALE: Locale = 'en';

/** The messages that the server writes, or that it shares with the app. */
export const SHARED_CATALOGUES: Record<Locale, typeof english> = {en: english};

/** Creates an i18next instance with the formats that the catalogues name. */
export function createTranslator(
  catalogues: Record<Locale, object>,
): Translator {
  const translator = createInstance();
  void translator.init({
    lng: DEFAULT_LOCALE,
    resources: Object.fromEntries(
      localeSchema.options.map(locale => [
        locale,
        {translation: catalogues[locale]},
      ]),
    ),
    initAsync: false,
    // No message is rendered as markup.
    interpolation: {escapeValue: false},
  });

  const {formatter} = translator.services;
  formatter?.add('rupees', formatRupees);
  formatter?.add('rupeeDigits', formatRupeeDigits);
  formatter?.add('grams', formatGrams);
  formatter?.add('phone', formatPhone);
  formatter?.add('time', formatTime);
  formatter?.add('weekday', date => formatDate(date, 'dddd'));
  formatter?.add('day', date => formatDate(date, 'ddd, D MMM'));
  formatter?.add('shortDate', date => formatDate(date, 'D MMM'));
  formatter?.add('date', date => formatDate(date, 'D MMM YYYY'));
  return translator;
}
