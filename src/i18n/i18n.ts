import {
  formatDate,
  formatGrams,
  formatPhone,
  formatRupees,
  formatTime,
} from '@potli/common';
import {createInstance} from 'i18next';
import english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: {escapeValue: false},
});

const {formatter} = i18n.services;
formatter?.add('rupees', formatRupees);
formatter?.add('grams', formatGrams);
formatter?.add('phone', formatPhone);
formatter?.add('time', formatTime);
formatter?.add('day', date => formatDate(date, 'ddd, D MMM'));
formatter?.add('date', date => formatDate(date, 'D MMM YYYY'));
