import {createInstance, type i18n as Translator} from 'i18next';
import {formatRupeeDigits, formatRupees} from '../values/money';
import {formatPhone} from '../values/phone';
import {DEFAULT_LOCALE, localeSchema, type Locale} from './catalogues';
import {
  formatLocalDate,
  formatLocalGrams,
  formatLocalTime,
} from './localFormats';

const DATE_TEMPLATES = {
  weekday: 'dddd',
  day: 'ddd, D MMM',
  shortDate: 'D MMM',
  date: 'D MMM YYYY',
};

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
  formatter?.add('phone', formatPhone);
  formatter?.add('grams', (milligrams, locale) =>
    formatLocalGrams(locale as Locale, milligrams),
  );
  formatter?.add('time', (time, locale) =>
    formatLocalTime(locale as Locale, time),
  );
  for (const [name, template] of Object.entries(DATE_TEMPLATES)) {
    formatter?.add(name, (date, locale) =>
      formatLocalDate(locale as Locale, date, template),
    );
  }
  return translator;
}
